import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { ExchangeRateField } from '../../../components/forms/ExchangeRateField';
import { useSheetForm } from '../../../components/forms/useSheetForm';
import { useSubmit } from '../../../components/forms/useSubmit';
import { showToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import type { ReceiptInput } from '../../../domain/transactions/transactionInput';
import { useBusiness } from '../../../state/scope';
import { useLastRates } from '../../../state/settings';
import { useToday } from '../../../state/today';
import { useMarkIncomeReceived } from '../../../state/transactions';
import type { TransactionValues } from './transactionValues';

interface ReceiptFormProps {
  income: TransactionValues;
  onDone: () => void;
}

/** Confirms the day that pending income arrived, and that day's rate. */
export function ReceiptForm({ income, onDone }: ReceiptFormProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useBusiness(income.businessId);
  const getLastRate = useLastRates();
  const markIncomeReceived = useMarkIncomeReceived();
  const form = useSheetForm<ReceiptInput>({
    id: income.id,
    date: useToday(),
    fxRateToBase:
      getLastRate(income.currency, baseCurrency) ?? income.fxRateToBase,
  });
  const handleConfirm = useSubmit(form, async values => {
    await markIncomeReceived(values);
    showToast(t('transactions.receipt.done'));
    onDone();
  });

  return (
    <>
      <DateField
        control={form.control}
        name="date"
        label={t('transactions.receipt.date')}
      />
      <ExchangeRateField
        control={form.control}
        name="fxRateToBase"
        amount={income.amount}
        currency={income.currency}
        baseCurrency={baseCurrency}
      />
      <Button
        label={t('transactions.receipt.confirm')}
        onPress={handleConfirm}
      />
    </>
  );
}
