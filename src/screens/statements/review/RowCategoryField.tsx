import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toCategoryOption } from '../../../components/forms/recordOptions';
import { SelectField } from '../../../components/forms/SelectField';
import { type Category, isAssignableCategory } from '../../../domain/category';
import { useSaveCategory } from '../../../state/categories';
import type { RowValues } from './rowValues';

interface RowCategoryFieldProps extends Pick<Category, 'businessId' | 'type'> {
  control: Control<RowValues>;
  /** Includes the ones that only the file has so far. */
  categories: Category[];
}

export function RowCategoryField({
  control,
  categories,
  ...target
}: RowCategoryFieldProps) {
  const { t } = useTranslation();
  const saveCategory = useSaveCategory();
  return (
    <SelectField
      control={control}
      name="categoryId"
      label={t('common.category')}
      placeholder={t('common.uncategorized')}
      isClearable
      options={categories
        .filter(category => isAssignableCategory(category, target))
        .map(toCategoryOption)}
      creation={{
        label: t('common.newCategory'),
        createOption: async name =>
          (await saveCategory({ ...target, name })).id,
      }}
    />
  );
}
