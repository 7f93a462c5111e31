import { sql } from 'kysely';
import type { CategoryIcon } from '../../../../domain/category';
import type { MinorUnits } from '../../../../domain/money/money';
import type { Transaction } from '../../../../domain/transactions/transaction';

type OwnColumn =
  | 'id'
  | 'businessId'
  | 'type'
  | 'isRefund'
  | 'source'
  | 'treatment'
  | 'amount'
  | 'currency'
  | 'baseAmount'
  | 'date'
  | 'status'
  | 'dueDate'
  | 'notes';

export interface TransactionListRow extends Pick<Transaction, OwnColumn> {
  sequence: number;
  listedAmount: MinorUnits;
  categoryName: string | null;
  categoryColor: string | null;
  categoryIcon: CategoryIcon | null;
  contactName: string | null;
  /** The number of its invoice, or the name of its item. */
  ownerName: string | null;
  hasAttachments: boolean;
}

type Column = keyof TransactionListRow;

const EXPRESSIONS: Record<Column, string> = {
  id: 'transactions.id',
  businessId: 'transactions.businessId',
  type: 'transactions.type',
  isRefund: 'transactions.isRefund',
  source: 'transactions.source',
  treatment: 'transactions.treatment',
  amount: 'transactions.amount',
  currency: 'transactions.currency',
  baseAmount: 'transactions.baseAmount',
  date: 'transactions.date',
  status: 'transactions.status',
  dueDate: 'transactions.dueDate',
  notes: 'transactions.notes',
  sequence: 'page.sequence',
  listedAmount: 'page.listedAmount',
  categoryName: 'categories.name',
  categoryColor: 'categories.color',
  categoryIcon: 'categories.icon',
  contactName: 'contacts.name',
  ownerName: 'coalesce(invoices.number, items.name)',
  hasAttachments:
    'EXISTS (SELECT 1 FROM storedFiles WHERE transactionId = transactions.id)',
};

const INDEXES = Object.fromEntries(
  Object.keys(EXPRESSIONS).map((column, index) => [column, index]),
) as Record<Column, number>;

/**
 * Aggregates the table `page` into `rows`, `firstDate` and `lastDate`. Each row is a
 * JSON array, half the size of an object. CROSS JOIN keeps the order of `page`.
 */
export const PAGE_SUMMARY = sql.raw(`
  SELECT json_group_array(json_array(${Object.values(EXPRESSIONS).join()})) AS rows,
    min(page.date) AS firstDate, max(page.date) AS lastDate
  FROM page CROSS JOIN transactions USING (sequence)
  LEFT JOIN categories ON categories.id = transactions.categoryId
  LEFT JOIN contacts ON contacts.id = transactions.contactId
  LEFT JOIN invoices ON invoices.id = transactions.invoiceId
  LEFT JOIN items ON items.id = transactions.itemId`);

// A literal, because a loop over the columns takes twice as long.
function toListRow(values: unknown[]): Record<Column, unknown> {
  return {
    id: values[INDEXES.id],
    businessId: values[INDEXES.businessId],
    type: values[INDEXES.type],
    isRefund: values[INDEXES.isRefund] === 1,
    source: values[INDEXES.source],
    treatment: values[INDEXES.treatment],
    amount: values[INDEXES.amount],
    currency: values[INDEXES.currency],
    baseAmount: values[INDEXES.baseAmount],
    date: values[INDEXES.date],
    status: values[INDEXES.status],
    dueDate: values[INDEXES.dueDate],
    notes: values[INDEXES.notes],
    sequence: values[INDEXES.sequence],
    listedAmount: values[INDEXES.listedAmount],
    categoryName: values[INDEXES.categoryName],
    categoryColor: values[INDEXES.categoryColor],
    categoryIcon: values[INDEXES.categoryIcon],
    contactName: values[INDEXES.contactName],
    ownerName: values[INDEXES.ownerName],
    hasAttachments: values[INDEXES.hasAttachments] === 1,
  };
}

export function parseListRows(json = '[]'): TransactionListRow[] {
  return JSON.parse(json).map(toListRow);
}
