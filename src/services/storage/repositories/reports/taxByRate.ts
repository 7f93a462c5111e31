import { type Expression, sql } from 'kysely';
import type { CurrencyGroup } from '../../../../domain/business';
import type { DateRange } from '../../../../domain/dates/isoDate';
import type {
  TaxByRate,
  TaxRateTotal,
} from '../../../../domain/reports/taxSummary';
import type { Database } from '../../schema';
import { assertExactRow } from '../../sqlHelpers';

const RATE_COLUMNS = sql`isRefund, baseAmount, baseTaxAmount, taxPct, taxParts`;

/** `records` selects `RATE_COLUMNS`. Summing first leaves only the split records to expand. */
async function sumByRate(
  db: Database,
  records: Expression<unknown>,
): Promise<TaxRateTotal[]> {
  const { rows } = await sql<TaxRateTotal>`
    WITH sums AS (
      SELECT isRefund, taxPct, taxParts, count(*) AS recordCount,
        sum(baseAmount) AS amount, sum(baseTaxAmount) AS tax
      FROM (${records}) GROUP BY isRefund, taxPct, taxParts
    ), parts AS (
      SELECT iif(isRefund, -1, 1) AS sign, coalesce(value ->> 'taxPct', taxPct) AS taxPct,
        coalesce(recordCount * (value ->> 'baseAmount'), amount) AS amount,
        coalesce(recordCount * (value ->> 'baseTaxAmount'), tax) AS tax
      FROM sums LEFT JOIN json_each(taxParts)
    )
    SELECT taxPct, sum(sign * (amount - tax)) AS net, sum(sign * tax) AS tax
    FROM parts WHERE taxPct IS NOT '0'
    GROUP BY taxPct ORDER BY CAST(taxPct AS REAL) DESC`.execute(db);
  return rows.filter(({ tax }) => tax !== 0).map(assertExactRow);
}

export async function getTaxByRate(
  db: Database,
  { businessIds }: CurrencyGroup,
  { from, to }: DateRange,
): Promise<TaxByRate> {
  const isInGroup = sql`businessId IN (${sql.join(businessIds)})`;
  // Each condition on transactions repeats that of its partial index.
  const receipts = sql`
    SELECT ${RATE_COLUMNS} FROM transactions INDEXED BY taxedReceipts
    WHERE ${isInGroup} AND taxCollected <> 0 AND date BETWEEN ${from} AND ${to}`;
  const purchases = sql`
    SELECT ${RATE_COLUMNS} FROM transactions INDEXED BY taxedPurchases
    WHERE ${isInGroup} AND taxOnPurchases <> 0 AND date BETWEEN ${from} AND ${to}`;
  const sales = sql`
    SELECT ${RATE_COLUMNS} FROM transactions INDEXED BY taxedSales
    WHERE ${isInGroup}
      AND type = 'income' AND treatment = 'standard' AND invoiceId ISNULL AND baseTaxAmount <> 0
      AND coalesce(saleDate, date) BETWEEN ${from} AND ${to}
    UNION ALL
    SELECT kind = 'creditNote', baseTotal, baseTaxTotal, NULL, taxParts FROM invoices
    WHERE ${isInGroup} AND kind IN ('invoice', 'creditNote') AND baseTaxTotal <> 0
      AND status NOT IN ('draft', 'void') AND issueDate BETWEEN ${from} AND ${to}`;
  return {
    receipts: await sumByRate(db, receipts),
    sales: await sumByRate(db, sales),
    purchases: await sumByRate(db, purchases),
  };
}
