import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessField } from '../../components/forms/BusinessField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { ColorField } from '../../components/forms/ColorField';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  listTransactionTypeOptions,
  toCategoryOption,
} from '../../components/forms/recordOptions';
import { TextField } from '../../components/forms/TextField';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { type Category, hasFixedTreatment } from '../../domain/category';
import type { TransactionType } from '../../domain/transactions/transaction';
import { useDeleteCategory, useSaveCategory } from '../../state/categories';
import { useAssignableCategories } from '../../state/lookups';
import { useBusiness, useScope } from '../../state/scope';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import {
  type CategoryValues,
  createBlankCategory,
  toCategoryValues,
} from './categoryValues';
import { IconField } from './IconField';
import { TreatmentFields } from './TreatmentFields';

interface CategoryFormProps {
  /** Null for a new category. */
  saved: Category | null;
  initialType: TransactionType;
}

export function CategoryForm({ saved, initialType }: CategoryFormProps) {
  const { t } = useTranslation();
  const { activeBusiness } = useScope();
  const { form, leaveEditor, handleSave } = useEditorForm<CategoryValues>(
    saved
      ? toCategoryValues(saved)
      : createBlankCategory(activeBusiness.id, initialType),
    useSaveCategory(),
    t('categories.saved'),
  );
  const { control } = form;
  const [businessId, type] = useWatch({
    control,
    name: ['businessId', 'type'],
  });
  const business = useBusiness(businessId);
  const replacements = useAssignableCategories(businessId, type);
  const deleteCategory = useDeleteCategory();
  const isTreatmentFixed = saved !== null && hasFixedTreatment(saved);

  return (
    <FormScreen
      title={t(saved ? 'categories.edit' : 'categories.add')}
      subtitle={business.name}
      onSave={handleSave}
    >
      {!saved && (
        <ChoiceField
          control={control}
          name="type"
          label={t('transactions.type')}
          isLabelHidden
          options={listTransactionTypeOptions()}
        />
      )}
      <Card>
        {!saved && <BusinessField control={control} name="businessId" />}
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          autoFocus={!saved}
        />
        {isTreatmentFixed ? (
          <Notice
            tone="neutral"
            icon="lock-outline"
            message={t('categories.fixed')}
          />
        ) : (
          <TreatmentFields control={control} saved={saved} />
        )}
      </Card>
      <Card>
        <ColorField
          control={control}
          name="color"
          label={t('categories.color')}
        />
        <IconField control={control} />
      </Card>
      {saved && !isTreatmentFixed && (
        <DeleteRecordButton
          column="categoryId"
          record={saved}
          replacements={replacements.map(toCategoryOption)}
          onDelete={deleteCategory}
          deletedMessage={t('categories.deleted')}
          leaveEditor={leaveEditor}
        />
      )}
    </FormScreen>
  );
}
