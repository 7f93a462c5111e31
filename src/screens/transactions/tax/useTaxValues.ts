import { useFormContext, useWatch } from 'react-hook-form';
import type { DecimalText } from '../../../domain/money/decimal';
import type { IncludedTax } from '../../../domain/transactions/includedTax';

export interface TaxValues extends IncludedTax {
  amount: DecimalText | null;
  currency: string;
}

export function useTaxValues(): Omit<TaxValues, 'taxParts'> {
  const { control } = useFormContext<TaxValues>();
  const [amount, currency, taxPct, taxAmount] = useWatch({
    control,
    name: ['amount', 'currency', 'taxPct', 'taxAmount'],
  });
  return { amount, currency, taxPct, taxAmount };
}
