import type { Category } from '../../../domain/category';
import type { TransactionType } from '../../../domain/transactions/transaction';
import type { Classification, PlannedRow } from './types';

export const ROW_KINDS = ['regular', 'refund', 'transfer'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

export function getRowType({
  amount,
  isRefund,
}: Pick<PlannedRow, 'amount' | 'isRefund'>): TransactionType {
  const isMoneyIn = amount > 0;
  return isMoneyIn === isRefund ? 'expense' : 'income';
}

export function isTransferCategory(category: Category | null): boolean {
  return (
    category?.systemKey === 'transferIn' ||
    category?.systemKey === 'transferOut'
  );
}

export function getRowKind({ category, isRefund }: Classification): RowKind {
  if (isTransferCategory(category)) {
    return 'transfer';
  }
  return isRefund ? 'refund' : 'regular';
}

export function classifyAsTransfer(
  { amount }: PlannedRow,
  categories: Category[],
): Classification {
  const systemKey = amount > 0 ? 'transferIn' : 'transferOut';
  return {
    category:
      categories.find(category => category.systemKey === systemKey) ?? null,
    isRefund: false,
  };
}
