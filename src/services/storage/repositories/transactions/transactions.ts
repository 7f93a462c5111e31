import type { Category } from '../../../../domain/category';
import { foldText } from '../../../../domain/text';
import type { Transaction } from '../../../../domain/transactions/transaction';
import { insertRows } from '../../bulk/jsonRows';
import { parseJsonColumn, toJsonColumn } from '../../jsonColumns';
import type { Database } from '../../schema';
import { createNotFoundError, omitKeyColumns } from '../../sqlHelpers';

/** Leaves out the generated columns, which a record cannot write back. */
export function selectTransactions(db: Database) {
  return db
    .selectFrom('transactions')
    .select(['id', 'businessId', 'type', 'isRefund', 'source', 'treatment'])
    .select(['amount', 'currency', 'fxRateToBase', 'baseAmount'])
    .select(['taxAmount', 'baseTaxAmount', 'soldItemsCost', 'isDeductible'])
    .select(['date', 'saleDate', 'status', 'dueDate', 'notes'])
    .select(['categoryId', 'contactId', 'projectId', 'invoiceId', 'itemId'])
    .select(['taxPct', 'taxParts', 'parentId', 'createdAt', 'updatedAt']);
}

function toTransaction(
  row: Omit<Transaction, 'taxParts'> & { taxParts: string | null },
): Transaction {
  return { ...row, taxParts: parseJsonColumn(row.taxParts) };
}

export async function findTransaction(
  db: Database,
  id: string,
): Promise<Transaction | undefined> {
  const row = await selectTransactions(db)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toTransaction(row);
}

export async function getTransaction(
  db: Database,
  id: string,
): Promise<Transaction> {
  return toTransaction(
    await selectTransactions(db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

/** Every transaction of an invoice or an item, in recorded order. */
export async function listOwnedTransactions(
  db: Database,
  column: 'invoiceId' | 'itemId',
  owner: { id: string; businessId: string },
): Promise<Transaction[]> {
  const rows = await selectTransactions(db)
    .where('businessId', '=', owner.businessId)
    .where(column, '=', owner.id)
    .orderBy('sequence')
    .execute();
  return rows.map(toTransaction);
}

export function toTransactionRow(transaction: Transaction) {
  return {
    searchText: foldText(transaction.notes ?? ''),
    ...transaction,
    taxParts: toJsonColumn(transaction.taxParts),
  };
}

/** One statement, however many `transactions` there are. */
export function insertTransactions(db: Database, transactions: Transaction[]) {
  return insertRows(db, 'transactions', transactions.map(toTransactionRow));
}

export async function insertTransaction(
  db: Database,
  transaction: Transaction,
) {
  await db
    .insertInto('transactions')
    .values(toTransactionRow(transaction))
    .execute();
}

export async function updateTransaction(
  db: Database,
  transaction: Transaction,
) {
  await db
    .updateTable('transactions')
    .set(omitKeyColumns(toTransactionRow(transaction)))
    .where('id', '=', transaction.id)
    .execute();
}

/** Sets both columns in one statement, as their foreign key requires. */
export async function recategorizeTransactions(
  db: Database,
  category: Category,
  replacement: Category,
) {
  await db
    .updateTable('transactions')
    .set({ categoryId: replacement.id, treatment: replacement.treatment })
    .where('businessId', '=', category.businessId)
    .where('categoryId', '=', category.id)
    .execute();
}

/** Foreign keys cascade to its attachments, stock movements and fee. */
export async function removeTransaction(db: Database, id: string) {
  await db.deleteFrom('transactions').where('id', '=', id).execute();
}
