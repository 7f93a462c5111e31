import { useFormContext } from 'react-hook-form';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { toMajorText } from '../../../domain/money/money';
import type { InvoiceValues } from './invoiceValues';
import { useLiveTotals } from './useLiveTotals';

interface TotalRateFieldProps {
  currency: string;
  baseCurrency: string;
}

/** The exchange rate, with the live total converted below it. */
export function TotalRateField({
  currency,
  baseCurrency,
}: TotalRateFieldProps) {
  const { control } = useFormContext<InvoiceValues>();
  const pricing = useLiveTotals();
  return (
    <ExchangeRateField
      control={control}
      name="fxRateToBase"
      amount={
        pricing && toMajorText(pricing.totals.total, pricing.terms.currency)
      }
      currency={currency}
      baseCurrency={baseCurrency}
    />
  );
}
