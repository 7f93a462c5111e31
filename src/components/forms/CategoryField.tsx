import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Category, isAssignableCategory } from '../../domain/category';
import type { TransactionType } from '../../domain/transactions/transaction';
import { useSaveCategory } from '../../state/categories';
import { useAssignableCategories } from '../../state/lookups';
import { toCategoryOption } from './recordOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

interface CategoryFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'label' | 'options'
> {
  businessId: string;
  type: TransactionType;
  /** Categories that are not stored yet, such as those that a statement names. */
  unsavedCategories?: Category[];
}

export function CategoryField<Values extends FieldValues>({
  businessId,
  type,
  unsavedCategories = [],
  ...props
}: CategoryFieldProps<Values>) {
  const { t } = useTranslation();
  const categories = [
    ...useAssignableCategories(businessId, type),
    ...unsavedCategories.filter(category =>
      isAssignableCategory(category, { businessId, type }),
    ),
  ];
  const saveCategory = useSaveCategory();

  async function createOption(name: string) {
    return (await saveCategory({ businessId, type, name })).id;
  }

  return (
    <SelectField
      label={t('common.category')}
      options={categories.map(toCategoryOption)}
      creation={{ label: t('common.newCategory'), createOption }}
      {...props}
    />
  );
}
