import { sql } from 'kysely';
import type { ContactSummary } from '../../../../domain/contact';
import type { Database } from '../../schema';
import { assertExactRow } from '../../sqlHelpers';
import { getContact } from '../contacts';
import { getOutstanding } from './figures';

export async function getContactSummary(
  db: Database,
  id: string,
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
    ])
    .where('businessId', '=', businessId)
    .where('contactId', '=', id)
    .executeTakeFirstOrThrow();
  const { total, ...parts } = await getOutstanding(db, {
    businessIds: [businessId],
    contactId: id,
  });
  return {
    ...contact,
    ...assertExactRow(totals),
    ...parts,
    outstanding: total,
  };
}
