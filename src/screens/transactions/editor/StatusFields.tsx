import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import {
  STORED_INCOME_STATUSES,
  type StoredIncomeStatus,
} from '../../../domain/transactions/transaction';
import { useToday } from '../../../state/today';
import type { TransactionValues } from './transactionValues';

interface StatusFieldsProps {
  wasPending: boolean;
}

export function StatusFields({ wasPending }: StatusFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue, resetField } = useFormContext<TransactionValues>();
  const [status, isRefund] = useWatch({
    control,
    name: ['status', 'isRefund'],
  });
  if (isRefund) {
    return null;
  }

  // Income counts on the day it arrived.
  function moveDateWithStatus(nextStatus: StoredIncomeStatus) {
    if (nextStatus === 'received') {
      setValue('date', today);
    } else {
      resetField('date');
    }
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="status"
        label={t('transactions.status.label')}
        options={STORED_INCOME_STATUSES.map(value => ({
          value,
          label: t(`transactions.status.${value}`),
        }))}
        onSelect={wasPending ? moveDateWithStatus : undefined}
      />
      {status === 'pending' && (
        <DateField
          control={control}
          name="dueDate"
          label={t('transactions.editor.dueDate')}
          isClearable
        />
      )}
    </>
  );
}
