import { sql } from 'kysely';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../../domain/dates/overdue';
import type { InvoiceFilter } from '../../../../domain/invoices/invoiceFilter';
import type { Database } from '../../schema';
import { assertExactRow, containsEveryTerm, sumColumn } from '../../sqlHelpers';
import { SENT_CLIENT_NAME } from './invoices';

const PAGE_SIZE = 50;

function selectMatches(db: Database, filter: InvoiceFilter, today: IsoDate) {
  const { kind = 'invoice', status, contactId, projectId, search } = filter;
  const query = db
    .selectFrom('invoices')
    .leftJoin('contacts', 'contacts.id', 'invoices.contactId')
    .where('invoices.businessId', 'in', filter.businessIds)
    .where(build => build.and({ 'invoices.kind': kind, contactId, projectId }))
    .where(
      containsEveryTerm(
        ['invoices.searchText', 'contacts.searchText'],
        search ?? '',
      ),
    );
  const sentQuery = query.where('status', '=', 'sent');

  switch (status) {
    case undefined:
      return query;
    case 'unpaid':
      return sentQuery;
    case 'sent':
      return sentQuery.where('dueDate', '>', getOverdueCutoff(today));
    case 'overdue':
    case 'expired':
      return sentQuery.where('dueDate', '<=', getOverdueCutoff(today));
    default:
      return query.where('status', '=', status);
  }
}

/** Newest first, except that unpaid and overdue invoices start with the earliest due. */
export function listInvoiceRows(
  db: Database,
  filter: InvoiceFilter,
  today: IsoDate,
  { limit, offset = 0 }: { limit: number; offset?: number },
) {
  const isByDueDate = filter.status === 'unpaid' || filter.status === 'overdue';
  const direction = isByDueDate ? 'asc' : 'desc';
  const dateColumn = isByDueDate ? 'dueDate' : 'issueDate';
  // Choosing the ids first keeps SQLite from parsing `parties` of every invoice.
  const pageIds = selectMatches(db, filter, today)
    .select('invoices.id')
    .orderBy(dateColumn, direction)
    .orderBy('invoices.id', direction)
    .limit(limit)
    .offset(offset);
  return db
    .selectFrom('invoices')
    .leftJoin('contacts', 'contacts.id', 'invoices.contactId')
    .select(['invoices.id', 'invoices.kind', 'number', 'status'])
    .select(['currency', 'total', 'balance', 'issueDate', 'dueDate'])
    .select(
      sql<string | null>`coalesce(${SENT_CLIENT_NAME}, contacts.name)`.as(
        'clientName',
      ),
    )
    .where('invoices.id', 'in', pageIds)
    .orderBy(dateColumn, direction)
    .orderBy('invoices.id', direction)
    .execute();
}

export type InvoiceListRow = Awaited<
  ReturnType<typeof listInvoiceRows>
>[number];

/** The cursor is a row offset. */
export async function listInvoicePage(
  db: Database,
  filter: InvoiceFilter,
  today: IsoDate,
  cursor: number | null = null,
) {
  const offset = cursor ?? 0;
  const rows = await listInvoiceRows(db, filter, today, {
    limit: PAGE_SIZE,
    offset,
  });
  return {
    rows,
    nextCursor: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** One row for each base currency with a match. `unpaid` includes `overdue`. */
export async function listInvoiceTotals(
  db: Database,
  filter: InvoiceFilter,
  today: IsoDate,
) {
  const isOverdue = sql`status = 'sent' AND dueDate <= ${getOverdueCutoff(today)}`;
  const rows = await selectMatches(db, filter, today)
    .innerJoin('businesses', 'businesses.id', 'invoices.businessId')
    .select([
      'baseCurrency as currency',
      db.fn.countAll<number>().as('invoiceCount'),
      sumColumn('baseBalance').as('unpaid'),
      sql<number>`sum(iif(${isOverdue}, baseBalance, 0))`.as('overdue'),
      sql<number>`sum(${isOverdue})`.as('overdueCount'),
    ])
    .groupBy('baseCurrency')
    .execute();
  return rows.map(assertExactRow);
}

/** Each combination of kind and stored status that some document has. */
export function listUsedStatuses(db: Database, businessIds: string[]) {
  return db
    .selectFrom('invoices')
    .select(['kind', 'status'])
    .distinct()
    .where('businessId', 'in', businessIds)
    .execute();
}
