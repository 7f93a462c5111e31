import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  calculateLiveTotals,
  toPricedLines,
} from '../../../domain/invoices/liveTotals';
import type { InvoiceValues } from './invoiceValues';

function pickPricedContent(values: InvoiceValues) {
  const { currency, taxPct, isTaxIncluded, discount } = values;
  const lines = toPricedLines(values.lines);
  return { currency, taxPct, isTaxIncluded, discount, lines };
}

/** Recalculates and re-renders only when a value that affects the totals changes. */
export function useLiveTotals() {
  const { control } = useFormContext<InvoiceValues>();
  const content = useWatch({ control, compute: pickPricedContent });
  return useMemo(() => calculateLiveTotals(content), [content]);
}
