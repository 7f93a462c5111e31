import { Column } from '../../components/layout/Column';
import { ValueRow } from '../../components/ui/ValueRow';
import {
  buildTotalRows,
  type TotalsSource,
} from '../../services/documents/invoice/amountsView';
import { useFormatters } from '../../state/services';

interface TotalRowsProps {
  source: Omit<TotalsSource, 'formatters'>;
}

/** The rows from subtotal to balance, exactly as the PDF prints them. */
export function TotalRows({ source }: TotalRowsProps) {
  const rows = buildTotalRows({ ...source, formatters: useFormatters() });
  return (
    <Column gap="sm">
      {rows.map((row, index) => (
        <ValueRow key={index} {...row} />
      ))}
    </Column>
  );
}
