import { useFormContext, useWatch } from 'react-hook-form';
import { calculateLiveTotals } from '../../../domain/invoices/liveTotals';
import type { InvoiceValues } from './editorValues';

/** Re-renders its component only when a figure changes. */
export function useLiveTotals() {
  const { control } = useFormContext<InvoiceValues>();
  return useWatch({
    control,
    compute: (values: InvoiceValues) => calculateLiveTotals(values),
  });
}
