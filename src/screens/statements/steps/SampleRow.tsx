import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { isCurrencyCode } from '../../../domain/money/currencies';
import type { StatementRow } from '../../../services/statements/reading/types';
import { useFormatters } from '../../../state/services';

interface SampleRowProps {
  row: StatementRow;
  currency: string;
}

/** A row as one answer would read it. The amount is not rounded, since its decimals may be in question. */
export function SampleRow({ row, currency }: SampleRowProps) {
  const { formatDate, formatNumber, formatUnitPrice } = useFormatters();
  const isMoneyIn = !row.amount.startsWith('-');
  const amountText = isCurrencyCode(currency)
    ? formatUnitPrice(row.amount, currency)
    : formatNumber(row.amount);
  return (
    <Row>
      <Text variant="label">{formatDate(row.date)}</Text>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {row.payee || row.notes}
        </Text>
      </Column>
      <Text variant="label" color={isMoneyIn ? 'positive' : 'negative'}>
        {isMoneyIn ? `+${amountText}` : amountText}
      </Text>
    </Row>
  );
}
