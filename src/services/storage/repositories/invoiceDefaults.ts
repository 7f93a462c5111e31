import type { LastTaxTerms } from '../../../domain/invoices/invoice';
import type { Database } from '../schema';
import { findSystemCategory } from './categories';

/** One row for each business that has an invoice or a quote. */
export function listLastTaxTerms(db: Database): Promise<LastTaxTerms[]> {
  const newestIds = db
    .selectFrom('invoices')
    .select(db.fn.max('id').as('id'))
    .where('kind', '!=', 'creditNote')
    .groupBy('businessId');
  return db
    .selectFrom('invoices')
    .select(['businessId', 'taxPct', 'isTaxIncluded'])
    .where('id', 'in', newestIds)
    .execute();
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
