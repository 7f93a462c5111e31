import { sql, type SqlBool } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { TransactionFilter } from '../../../domain/transactions/transactionFilter';
import type { Database } from '../schema';
import {
  buildFilterCondition,
  buildListedAmount,
} from './transactionConditions';
import { findIndexCondition } from './transactionSearch';

const PAGE_SIZE = 50;

/** The last row of the previous page. */
export interface TransactionCursor {
  date: IsoDate;
  sequence: number;
}

/** Newest first. Keyset paging costs the same on the last page as on the first. */
export async function listTransactionPage(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
  cursor: TransactionCursor | null = null,
) {
  const indexCondition = await findIndexCondition(
    db,
    filter.search ?? '',
    'page',
  );
  let query = db
    .selectFrom('transactions')
    .leftJoin('categories', 'categories.id', 'transactions.categoryId')
    .leftJoin('contacts', 'contacts.id', 'transactions.contactId')
    .leftJoin('invoices', 'invoices.id', 'transactions.invoiceId')
    .leftJoin('items', 'items.id', 'transactions.itemId')
    .select([
      'transactions.id',
      'transactions.sequence',
      'transactions.businessId',
      'transactions.type',
      'transactions.isRefund',
      'transactions.source',
      'transactions.treatment',
      'transactions.amount',
      'transactions.currency',
      'transactions.baseAmount',
      'transactions.date',
      'transactions.status',
      'transactions.dueDate',
      'transactions.notes',
      'categories.name as categoryName',
      'categories.color as categoryColor',
      'categories.icon as categoryIcon',
      'contacts.name as contactName',
      db.fn.coalesce('invoices.number', 'items.name').as('ownerName'),
      buildListedAmount(filter.figure).as('listedAmount'),
      sql<boolean>`EXISTS (
        SELECT 1 FROM storedFiles WHERE transactionId = transactions.id
      )`.as('hasAttachments'),
    ])
    .where(buildFilterCondition(filter, today, indexCondition))
    .orderBy('transactions.date', 'desc')
    .orderBy('transactions.sequence', 'desc')
    .limit(sql.lit(PAGE_SIZE));
  if (cursor) {
    query = query.where(
      sql<SqlBool>`(transactions.date, transactions.sequence) < (${cursor.date}, ${cursor.sequence})`,
    );
  }

  const rows = await query.execute();
  const lastRow = rows[PAGE_SIZE - 1];
  const nextCursor: TransactionCursor | null = lastRow
    ? { date: lastRow.date, sequence: lastRow.sequence }
    : null;
  return { rows, nextCursor };
}

export type TransactionListRow = Awaited<
  ReturnType<typeof listTransactionPage>
>['rows'][number];
