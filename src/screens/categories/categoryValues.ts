import type { Category, CategoryInput } from '../../domain/category';
import { createId } from '../../domain/ids';
import { SWATCHES } from '../../domain/swatches';
import {
  isOutsideProfit,
  type TransactionType,
} from '../../domain/transactions/transaction';

export type CategoryValues = Required<CategoryInput>;

export function createBlankCategory(
  businessId: string,
  type: TransactionType,
): CategoryValues {
  return {
    id: createId(),
    businessId,
    type,
    name: '',
    color: SWATCHES.blue,
    icon: 'tag-outline',
    isOutsideProfit: false,
    isDeductibleByDefault: false,
  };
}

export function toCategoryValues(category: Category): CategoryValues {
  return { ...category, isOutsideProfit: isOutsideProfit(category.treatment) };
}
