import { toMajorText } from '../money/money';
import type { StockMovement } from '../stock/item';
import type { StoredFile } from '../storedFile';
import { toIncludedTax } from './includedTax';
import type { Transaction } from './transaction';
import type { TransactionInput } from './transactionInput';

export interface TransactionDetails {
  transaction: Transaction;
  attachments: StoredFile[];
  /** Its sold items, or the units that a restock added. */
  movements: StockMovement[];
}

/** The input that saves the transaction unchanged. */
export function toTransactionInput({
  transaction,
  attachments,
  movements,
}: TransactionDetails): Required<TransactionInput> {
  const { amount, currency } = transaction;
  return {
    id: transaction.id,
    businessId: transaction.businessId,
    type: transaction.type,
    isRefund: transaction.isRefund,
    amount: toMajorText(amount, currency),
    ...toIncludedTax(transaction),
    currency,
    fxRateToBase: transaction.fxRateToBase,
    date: transaction.date,
    categoryId: transaction.categoryId,
    contactId: transaction.contactId,
    projectId: transaction.projectId,
    status: transaction.status ?? 'received',
    dueDate: transaction.dueDate,
    isDeductible: transaction.isDeductible,
    notes: transaction.notes,
    attachments,
    soldItems: movements.map(({ itemId, quantity }) => ({
      itemId,
      quantity: Math.abs(quantity),
    })),
  };
}
