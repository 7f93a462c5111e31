import { useFormContext, useWatch } from 'react-hook-form';
import type { StockLine } from '../../../domain/invoices/stockLines';
import { StockShortageNotices } from '../StockShortageNotices';
import type { InvoiceValues } from './invoiceValues';

interface LiveShortageNoticesProps {
  takenLines: StockLine[];
}

export function LiveShortageNotices({ takenLines }: LiveShortageNoticesProps) {
  const { control } = useFormContext<InvoiceValues>();
  const stockLines = useWatch({
    control,
    name: 'lines',
    compute: lines =>
      lines
        .filter(line => line.itemId)
        .map(({ itemId, quantity }) => ({ itemId, quantity })),
  });
  return <StockShortageNotices lines={stockLines} takenLines={takenLines} />;
}
