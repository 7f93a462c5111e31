import type { Category } from '../../../domain/category';
import {
  buildTransaction,
  type TransactionFields,
} from '../../../domain/transactions/buildTransaction';
import type { Transaction } from '../../../domain/transactions/transaction';
import {
  insertTransaction,
  updateTransaction,
} from '../../storage/repositories/transactions/transactions';
import { ensureSystemCategory } from '../categories';
import type { CommandContext } from '../defineCommand';

/** The columns that file a transaction under `category`. */
export function toCategoryFields(category: Category) {
  return { categoryId: category.id, treatment: category.treatment };
}

export async function storeTransaction(
  context: CommandContext,
  baseCurrency: string,
  fields: TransactionFields,
): Promise<Transaction> {
  const transaction = buildTransaction(fields, baseCurrency, context.now);
  // Only a stored record has a creation time.
  const writeTransaction = fields.createdAt
    ? updateTransaction
    : insertTransaction;
  await writeTransaction(context.db, transaction);
  // The category for paying the tax office appears once tax is first recorded.
  if (transaction.taxAmount !== 0) {
    await ensureSystemCategory(context, transaction.businessId, 'taxPayment');
  }
  return transaction;
}
