import type { Category } from '../../../domain/category';
import { SYSTEM_CATEGORIES } from '../../../domain/categoryTemplates';
import { createId } from '../../../domain/ids';
import { getSwatchColor } from '../../../domain/swatches';
import type { TransactionType } from '../../../domain/transactions/transaction';
import { i18n } from '../../../i18n/i18n';
import { createNameLookup } from './linkRecords';
import type { PlannedRow, PlanningContext } from './types';

/** A column with more names than this holds free text, not categories. */
const MAX_CATEGORY_NAME_COUNT = 200;

const TAX_PAYMENT_FIELDS = {
  ...SYSTEM_CATEGORIES.taxPayment,
  systemKey: 'taxPayment',
} as const;

/** Resolves the category names in a file, and collects the ones that the books lack. */
export function createFileCategories(
  { file, rows }: PlanningContext,
  categories: Category[],
) {
  const newCategories: Category[] = [];
  const lookups = {
    income: createNameLookup(
      categories.filter(({ type }) => type === 'income'),
    ),
    expense: createNameLookup(
      categories.filter(({ type }) => type === 'expense'),
    ),
  };
  const hasCategoryColumn =
    file.format === 'sumleaf' ||
    new Set(rows.map(row => row.source.categoryName)).size <=
      MAX_CATEGORY_NAME_COUNT;
  // The books create this category only with their first tax, so it may be missing.
  const taxPaymentName = categories.some(
    ({ systemKey }) => systemKey === 'taxPayment',
  )
    ? null
    : i18n.t('categories.defaults.taxPayment');

  function findFileCategory(
    { source }: PlannedRow,
    type: TransactionType,
  ): Category | undefined {
    // Only the stock commands create the restock category.
    if (
      !source.categoryName ||
      !hasCategoryColumn ||
      source.sumleaf?.isRestock
    ) {
      return undefined;
    }
    return lookups[type](source.categoryName, name => {
      const category: Category = {
        id: createId(),
        businessId: file.businessId,
        type,
        name,
        color: getSwatchColor(categories.length + newCategories.length),
        icon: 'tag-outline',
        treatment: source.sumleaf?.isOutsideProfit
          ? 'outsideProfit'
          : 'standard',
        isDeductibleByDefault: false,
        systemKey: null,
        ...(type === 'expense' &&
          name === taxPaymentName &&
          TAX_PAYMENT_FIELDS),
      };
      newCategories.push(category);
      return category;
    });
  }

  return { findFileCategory, newCategories };
}
