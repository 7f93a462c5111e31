import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Decimal,
  type DecimalText,
  MAX_DECIMALS,
} from '../../domain/money/decimal';
import { MAX_AMOUNT, roundToCurrency } from '../../domain/money/money';
import { useFormatters } from '../../state/services';
import type { FieldProps } from './fieldProps';
import { NumberField } from './NumberField';

interface ExchangeRateFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  currency: string;
  baseCurrency: string;
  /** The foreign amount whose conversion shows below the field. */
  amount: DecimalText | null;
}

/** Renders nothing for the base currency. */
export function ExchangeRateField<Values extends FieldValues>({
  control,
  name,
  currency,
  baseCurrency,
  amount,
}: ExchangeRateFieldProps<Values>) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const rate: DecimalText | null = useWatch({ control, name });
  if (currency === baseCurrency) {
    return null;
  }

  function describeConversion(
    foreignAmount: DecimalText,
    rateToBase: DecimalText,
  ) {
    const baseAmount = roundToCurrency(
      Decimal(foreignAmount).times(rateToBase),
      baseCurrency,
    );
    if (baseAmount.abs().gt(MAX_AMOUNT)) {
      return t('money.errors.amountTooLarge');
    }
    return t('money.conversion', {
      foreign: formatUnitPrice(foreignAmount, currency),
      base: formatUnitPrice(baseAmount.toFixed(), baseCurrency),
    });
  }

  return (
    <NumberField
      control={control}
      name={name}
      label={t('money.exchangeRate')}
      prefix={t('money.ratePrefix', { currency })}
      suffix={baseCurrency}
      hint={amount && rate ? describeConversion(amount, rate) : undefined}
      maxDecimals={MAX_DECIMALS.exchangeRate}
      isRate
    />
  );
}
