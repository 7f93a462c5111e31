import { sql, type SqlBool } from 'kysely';
import compact from 'lodash/compact';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import {
  listBucketCutoffs,
  listClientBalances,
  summarizeAging,
} from '../../../../domain/receivables/aging';
import type {
  AgeBucket,
  Receivable,
  ReceivableFilter,
} from '../../../../domain/receivables/receivable';
import type { Database } from '../../schema';
import { sumColumn } from '../../sqlHelpers';
import { listContactNamesById } from '../contacts';
import { SENT_CLIENT_NAME } from '../invoices/invoices';
import { IS_PENDING } from '../transactions/transactionConditions';
import { getPaymentTimings } from './paymentTimings';

// Pending money outside profit, such as a loan, is expected but not outstanding.
const IS_OUTSTANDING = sql<SqlBool>`outstandingAmount > 0`;

function selectReceivables(db: Database, businessIds: string[]) {
  const ids = sql.join(businessIds);
  const receivables = sql<Receivable>`(
    SELECT 'invoice' AS kind, invoices.id, contactId,
      coalesce(contacts.name, ${SENT_CLIENT_NAME}) AS clientName,
      number AS reference, issueDate AS date, dueDate, balance AS amount, currency,
      baseBalance AS baseAmount, baseBalance AS outstandingAmount
    FROM invoices LEFT JOIN contacts ON contacts.id = contactId
    WHERE invoices.businessId IN (${ids}) AND invoices.kind = 'invoice' AND status = 'sent'
    UNION ALL
    SELECT 'income', transactions.id, contactId, contacts.name,
      notes, date, dueDate, amount, currency, baseAmount, pendingIncome
    FROM transactions LEFT JOIN contacts ON contacts.id = contactId
    WHERE transactions.businessId IN (${ids}) AND ${IS_PENDING}
  )`;
  return db.selectFrom(receivables.as('receivables'));
}

function buildAgeBucket(today: IsoDate) {
  const branches = listBucketCutoffs(today).map(
    ([bucket, cutoff]) => sql`WHEN dueDate <= ${cutoff} THEN ${bucket}`,
  );
  return sql<AgeBucket>`CASE ${sql.join(branches, sql` `)} ELSE 'notDue' END`;
}

function selectOutstanding(
  db: Database,
  { businessIds, contactId, kind, bucket }: ReceivableFilter,
  today: IsoDate,
) {
  const query = selectReceivables(db, businessIds)
    .where(IS_OUTSTANDING)
    .where(build => build.and({ contactId, kind }));
  return bucket ? query.where(buildAgeBucket(today), '=', bucket) : query;
}

function listByDueDate(
  query: ReturnType<typeof selectReceivables>,
): Promise<Receivable[]> {
  return query
    .selectAll()
    .orderBy('dueDate', order => order.asc().nullsLast())
    .orderBy('id')
    .execute();
}

export function listAllReceivables(db: Database, businessIds: string[]) {
  return listByDueDate(selectReceivables(db, businessIds));
}

export function listOutstandingReceivables(
  db: Database,
  filter: ReceivableFilter,
  today: IsoDate,
) {
  return listByDueDate(selectOutstanding(db, filter, today));
}

/** The outstanding figure, split by age, by kind and by client. */
export async function getAgingReport(
  db: Database,
  filter: ReceivableFilter,
  today: IsoDate,
) {
  const rows = await selectOutstanding(db, filter, today)
    .select(['contactId', 'kind', buildAgeBucket(today).as('bucket')])
    .select(sumColumn('baseAmount').as('amount'))
    .groupBy(['contactId', 'kind', 'bucket'])
    .execute();
  const timings = await getPaymentTimings(db, filter.businessIds);
  const contacts = await listContactNamesById(
    db,
    compact([...rows.map(row => row.contactId), ...timings.keys()]),
  );
  return {
    filter,
    aging: summarizeAging(rows),
    clients: listClientBalances(rows, contacts, timings),
  };
}

export type AgingReport = Awaited<ReturnType<typeof getAgingReport>>;
