import { sql } from 'kysely';
import type { ContactSummary } from '../../../domain/contact';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { sumAmounts } from '../../../domain/money/money';
import type { Database } from '../schema';
import { assertExactRow, sumColumn } from '../sqlHelpers';
import { getContact } from './contacts';
import { listInvoiceTotals } from './invoicePages';

export async function getContactSummary(
  db: Database,
  id: string,
  today: IsoDate,
): Promise<ContactSummary> {
  const contact = await getContact(db, id);
  const { businessId } = contact;
  const totals = await db
    .selectFrom('transactions')
    .select([
      sql<number>`coalesce(sum(netAmount) FILTER (WHERE type = 'income'), 0)`.as(
        'received',
      ),
      sql<number>`coalesce(sum(-netAmount) FILTER (WHERE type = 'expense'), 0)`.as(
        'paid',
      ),
      sumColumn('pendingIncome').as('pendingIncome'),
    ])
    .where('businessId', '=', businessId)
    .where('contactId', '=', id)
    .executeTakeFirstOrThrow();
  // One business has one base currency, so there is at most one total.
  const [invoiceTotal] = await listInvoiceTotals(
    db,
    { businessIds: [businessId], contactId: id },
    today,
  );
  const unpaidInvoices = invoiceTotal?.unpaid ?? 0;

  return {
    ...contact,
    ...assertExactRow(totals),
    unpaidInvoices,
    outstanding: sumAmounts([totals.pendingIncome, unpaidInvoices]),
  };
}
