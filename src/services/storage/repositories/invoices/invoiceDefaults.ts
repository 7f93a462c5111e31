import type { LastTaxTerms } from '../../../../domain/invoices/invoice';
import type { Database } from '../../schema';
import { findSystemCategory } from '../categories';

function selectNewestIds(
  db: Database,
  groupColumn: 'businessId' | 'contactId',
) {
  return db
    .selectFrom('invoices')
    .select(db.fn.max('id').as('id'))
    .where('kind', '!=', 'creditNote')
    .groupBy(groupColumn);
}

/** One row for each business that has an invoice or a quote. */
export function listLastTaxTerms(db: Database): Promise<LastTaxTerms[]> {
  const newestIds = selectNewestIds(db, 'businessId');
  return db
    .selectFrom('invoices')
    .select(['businessId', 'taxPct', 'isTaxIncluded'])
    .where('id', 'in', newestIds)
    .execute();
}

/** The currency of each client's newest invoice or quote, by contact id. */
export async function listLastCurrencies(
  db: Database,
): Promise<Record<string, string>> {
  const newestIds = selectNewestIds(db, 'contactId');
  const rows = await db
    .selectFrom('invoices')
    .select(['contactId', 'currency'])
    .where('id', 'in', newestIds)
    .where('contactId', 'is not', null)
    .execute();
  return Object.fromEntries(rows.map(row => [row.contactId, row.currency]));
}

/** The category of the last invoice payment that counted as income, or else the sales category. */
export async function findPaymentCategoryId(
  db: Database,
  businessId: string,
): Promise<string | null> {
  const lastPayment = await db
    .selectFrom('settlements')
    // A cross join makes SQLite scan the settlements, not the far larger transactions.
    .crossJoin('transactions')
    .select('categoryId')
    .whereRef('transactions.id', '=', 'settlements.transactionId')
    .where('businessId', '=', businessId)
    .where('source', '=', 'invoicePayment')
    .where('treatment', '=', 'standard')
    .orderBy('settlements.sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (lastPayment?.categoryId) {
    return lastPayment.categoryId;
  }
  return (await findSystemCategory(db, businessId, 'sales'))?.id ?? null;
}
