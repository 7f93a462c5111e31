import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NotesField } from '../../../components/forms/NotesField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { useSubmit } from '../../../components/forms/useSubmit';
import { showToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { Category } from '../../../domain/category';
import type { TransactionDetails } from '../../../domain/transactions/transactionDetails';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { useSaveTransaction } from '../../../state/transactions';
import { AmountFields } from './AmountFields';
import { CategoryChipsField } from './CategoryChipsField';
import { DetailFields } from './DetailFields';
import { PendingIncomeCard } from './PendingIncomeCard';
import { RestockOffer } from './RestockOffer';
import { SavedTransactionActions } from './SavedTransactionActions';
import { SoldItemsCard } from './SoldItemsCard';
import { StatusFields } from './StatusFields';
import { TransactionTaxField } from './TransactionTaxField';
import type { TransactionValues } from './transactionValues';
import { TypeFields } from './TypeFields';
import { useDateRollover } from './useDateRollover';

interface TransactionFormProps {
  initialValues: TransactionValues;
  /** The stored record, when one is being edited. */
  details: TransactionDetails | null;
  recentCategories: Category[];
  onAddAnother: (savedValues: TransactionValues) => void;
}

export function TransactionForm({
  initialValues,
  details,
  recentCategories,
  onAddAnother,
}: TransactionFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { form, leaveEditor, handleSave } = useEditorForm<TransactionValues>(
    initialValues,
    saveValues,
  );
  const { control } = form;
  const saved = details?.transaction;
  const [type, businessId, isRefund] = useWatch({
    control,
    name: ['type', 'businessId', 'isRefund'],
  });
  const business = useBusiness(businessId);
  const saveTransaction = useSaveTransaction();
  useDateRollover(form);

  async function saveValues(values: TransactionValues) {
    const { amount, currency } = await saveTransaction(values);
    showToast(
      t(
        `transactions.editor.saved.${values.isRefund ? 'refund' : values.type}`,
        {
          amount: formatMoney(amount, currency),
        },
      ),
    );
  }

  const handleSaveAndAdd = useSubmit(form, async values => {
    await saveValues(values);
    onAddAnother(values);
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(
          `transactions.editor.${saved ? 'edit' : 'add'}.${isRefund ? 'refund' : type}`,
        )}
        subtitle={business.name}
        onSave={handleSave}
        footerAccessory={
          !saved && (
            <Button
              variant="soft"
              label={t('transactions.editor.saveAndAdd')}
              onPress={handleSaveAndAdd}
            />
          )
        }
      >
        {saved?.status === 'pending' && (
          <PendingIncomeCard transaction={saved} leaveEditor={leaveEditor} />
        )}
        <TypeFields isNew={!saved} recentCategories={recentCategories} />
        <Card>
          <AmountFields
            baseCurrency={business.baseCurrency}
            autoFocus={!saved}
          />
          <TransactionTaxField />
          <CategoryChipsField recentCategories={recentCategories} />
          <DateField
            control={control}
            name="date"
            label={t('common.date')}
            hint={
              saved?.saleDate
                ? t('transactions.editor.soldOn', {
                    date: formatDate(saved.saleDate),
                  })
                : undefined
            }
          />
          {type === 'income' && (
            <StatusFields wasPending={saved?.status === 'pending'} />
          )}
          <NotesField control={control} name="notes" />
        </Card>
        {type === 'income' && (
          <SoldItemsCard
            business={business}
            savedMovements={details?.movements ?? []}
          />
        )}
        <DetailFields />
        {type === 'expense' && !saved && (
          <RestockOffer businessId={businessId} leaveEditor={leaveEditor} />
        )}
        {saved && (
          <SavedTransactionActions
            transaction={saved}
            leaveEditor={leaveEditor}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
