import type { FieldValues } from 'react-hook-form';
import { getCurrency } from '../../domain/money/currencies';
import { NumberField, type NumberFieldProps } from './NumberField';

interface MoneyFieldProps<
  Values extends FieldValues,
> extends NumberFieldProps<Values> {
  currency: string;
}

/** An amount in `currency`. Pass `maxDecimals` for a unit price. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: MoneyFieldProps<Values>) {
  const { decimals } = getCurrency(currency);
  return (
    <NumberField
      minDecimals={decimals}
      maxDecimals={decimals}
      suffix={currency}
      {...props}
    />
  );
}
