import { sql } from 'kysely';
import type { CurrencyGroup } from '../../../../domain/business';
import type { DateRange } from '../../../../domain/dates/isoDate';
import {
  assertExact,
  type MinorUnits,
  sumAmounts,
} from '../../../../domain/money/money';
import type { Database } from '../../schema';

/**
 * The tax on sales by the day they were made, paid or not: sent invoices less
 * credit notes, plus income that has no invoice.
 */
export async function getInvoicedTax(
  db: Database,
  { businessIds }: CurrencyGroup,
  { from, to }: DateRange,
): Promise<MinorUnits> {
  // The conditions on transactions repeat those of the partial index `taxedSales`.
  const { rows } = await sql<{ tax: MinorUnits }>`
    SELECT coalesce(sum(iif(kind = 'creditNote', -baseTaxTotal, baseTaxTotal)), 0) AS tax
    FROM invoices
    WHERE businessId IN (${sql.join(businessIds)}) AND kind IN ('invoice', 'creditNote')
      AND status NOT IN ('draft', 'void') AND issueDate BETWEEN ${from} AND ${to}
    UNION ALL
    SELECT coalesce(sum(iif(isRefund, -baseTaxAmount, baseTaxAmount)), 0)
    FROM transactions
    WHERE businessId IN (${sql.join(businessIds)})
      AND type = 'income' AND treatment = 'standard' AND invoiceId ISNULL AND baseTaxAmount <> 0
      AND coalesce(saleDate, date) BETWEEN ${from} AND ${to}`.execute(db);
  return sumAmounts(rows.map(({ tax }) => assertExact(tax)));
}
