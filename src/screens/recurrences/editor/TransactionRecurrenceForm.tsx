import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotesField } from '../../../components/forms/NotesField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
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
import { RecurrenceFormFrame } from './RecurrenceFormFrame';
import type { TransactionRecurrenceValues } from './recurrenceValues';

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
  const editor = useEditorForm<TransactionRecurrenceValues>(
    initialValues,
    useSaveTransactionRecurrence(),
    t('recurrences.editor.saved'),
  );
  const { control } = editor.form;
  const [type, businessId] = useWatch({
    control,
    name: ['type', 'businessId'],
  });
  const business = useBusiness(businessId);

  return (
    <RecurrenceFormFrame
      editor={editor}
      kind={type}
      businessName={business.name}
      saved={saved}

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
            <NotesField control={control} name="notes" />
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
