import uniqBy from 'lodash/uniqBy';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '../../../components/forms/CategoryField';
import { toCategoryOption } from '../../../components/forms/recordOptions';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { type Category, isAssignableCategory } from '../../../domain/category';
import { useAssignableCategories } from '../../../state/lookups';
import type { TransactionValues } from './transactionValues';

const RECENT_CHIP_COUNT = 4;

interface CategoryChipsFieldProps {
  recentCategories: Category[];
}

/** The recent categories as chips, with the rest behind a picker. */
export function CategoryChipsField({
  recentCategories,
}: CategoryChipsFieldProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TransactionValues>();
  const [businessId, type, categoryId] = useWatch({
    control,
    name: ['businessId', 'type', 'categoryId'],
  });
  // The live list adds the categories that were created since the editor opened.
  const categories = [
    ...recentCategories.filter(category =>
      isAssignableCategory(category, { businessId, type }),
    ),
    ...useAssignableCategories(businessId, type),
  ];
  const findCategory = (id: unknown) =>
    categories.find(category => category.id === id);
  const selected = findCategory(categoryId);
  const chipCategories = uniqBy(
    categories.slice(0, RECENT_CHIP_COUNT).concat(selected ?? []),
    category => category.id,
  );

  return (
    <CategoryField
      control={control}
      name="categoryId"
      businessId={businessId}
      type={type}
      hint={
        selected?.treatment === 'outsideProfit'
          ? t('transactions.editor.outsideProfit')
          : undefined
      }
      onSelect={id =>
        setValue(
          'isDeductible',
          findCategory(id)?.isDeductibleByDefault ?? false,
        )
      }
      renderControl={({ value, select, openPicker }) => (
        <ChipGroup
          label={t('common.category')}
          options={chipCategories.map(toCategoryOption)}
          value={value ?? ''}
          onChange={select}
        >
          <Chip
            icon="dots-horizontal"
            label={t('transactions.editor.allCategories')}
            onPress={openPicker}
          />
        </ChipGroup>
      )}
    />
  );
}
