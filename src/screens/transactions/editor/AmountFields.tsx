import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/AmountField';
import { CurrencyButton } from '../../../components/forms/CurrencyButton';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import type { TransactionValues } from './transactionValues';

type AmountValues = Pick<
  TransactionValues,
  'amount' | 'currency' | 'fxRateToBase'
>;

interface AmountFieldsProps {
  baseCurrency: string;
  label?: string;
  autoFocus?: boolean;
}

/** The amount, its currency and, for a foreign one, its rate. Needs a `FormProvider`. */
export function AmountFields({
  baseCurrency,
  label,
  autoFocus,
}: AmountFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<AmountValues>();
  const [amount, currency] = useWatch({
    control,
    name: ['amount', 'currency'],
  });
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={label ?? t('money.amount')}
        currency={currency}
        autoFocus={autoFocus}
        currencyControl={<CurrencyButton baseCurrency={baseCurrency} />}
      />
      <ExchangeRateField
        control={control}
        name="fxRateToBase"
        amount={amount}
        currency={currency}
        baseCurrency={baseCurrency}
      />
    </>
  );
}
