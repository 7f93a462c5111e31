import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/ui/Card';
import type { Category } from '../../../domain/category';
import type { RecurrenceDetails } from '../../../domain/recurrences/recurrence';
import { useSaveTransactionRecurrence } from '../../../state/recurrences';
import { useBusiness } from '../../../state/scope';
import { AmountFields } from '../../transactions/editor/AmountFields';
import { CategoryChipsField } from '../../transactions/editor/CategoryChipsField';
import { DetailFields } from '../../transactions/editor/DetailFields';
import { SoldItemsCard } from '../../transactions/editor/SoldItemsCard';
import { TransactionTaxField } from '../../transactions/editor/TransactionTaxField';
import { TypeFields } from '../../transactions/editor/TypeFields';
import type { TransactionRecurrenceValues } from './initialValues';
import { RecurrenceFormFrame } from './RecurrenceFormFrame';

interface TransactionRecurrenceFormProps {
  initialValues: TransactionRecurrenceValues;
  saved?: RecurrenceDetails;
  recentCategories: Category[];
}

export function TransactionRecurrenceForm({
  initialValues,
  saved,
  recentCategories,
}: TransactionRecurrenceFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const [type, businessId] = useWatch({
    control,
    name: ['type', 'businessId'],
  });
  const business = useBusiness(businessId);
  const saveRecurrence = useSaveTransactionRecurrence();
  return (
    <RecurrenceFormFrame
      form={form}
      kind={type}
      businessName={business.name}
      saved={saved}
      saveValues={saveRecurrence}
      leadingFields={
        <>
          {!saved && <TypeFields isNew recentCategories={recentCategories} />}
          <Card>
            <AmountFields
              baseCurrency={business.baseCurrency}
              autoFocus={initialValues.amount === null}
            />
            <TransactionTaxField />
            <CategoryChipsField recentCategories={recentCategories} />
            <TextField
              control={control}
              name="notes"
              kind="multiline"
              label={t('common.notes')}
            />
          </Card>
        </>
      }
    >
      {type === 'income' && (
        <SoldItemsCard business={business} savedMovements={[]} />
      )}
      <DetailFields
        hasAttachments={false}
        summary={t(`recurrences.editor.detailsSummary.${type}`)}
      />
    </RecurrenceFormFrame>
  );
}
