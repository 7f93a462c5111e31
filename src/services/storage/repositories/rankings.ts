import { sql } from 'kysely';
import type { CurrencyGroup } from '../../../domain/business';
import type { DateRange } from '../../../domain/dates/isoDate';
import type { Figures } from '../../../domain/figures';
import type { RankedRecord } from '../../../domain/reports/ranking';
import type { Database } from '../schema';
import { assertExactRow, sumColumns } from '../sqlHelpers';

// CROSS JOIN fixes the join order: each record reads one range of a covering index.

const CATEGORY_FIGURE_NAMES = [
  'income',
  'expenses',
  'deductibleExpenses',
] as const;

type CategoryTotal = RankedRecord &
  Pick<Figures, (typeof CATEGORY_FIGURE_NAMES)[number]>;

type ContactTotal = RankedRecord & Pick<Figures, 'income'>;

/** Includes a row for each business's uncategorized transactions. */
export async function listCategoryTotals(
  db: Database,
  { businessIds }: CurrencyGroup,
  { from, to }: DateRange,
): Promise<CategoryTotal[]> {
  const sums = sql.join(sumColumns(CATEGORY_FIGURE_NAMES));
  const { rows } = await sql<CategoryTotal>`
    SELECT categories.id, categories.businessId, name, color, icon, categories.treatment, ${sums}
    FROM categories CROSS JOIN transactions
      ON transactions.businessId = categories.businessId AND categoryId = categories.id
    WHERE categories.businessId IN (${sql.join(businessIds)}) AND date BETWEEN ${from} AND ${to}
    GROUP BY categories.businessId, categories.id
    UNION ALL
    SELECT NULL, businessId, NULL, NULL, NULL, NULL, ${sums} FROM transactions
    WHERE businessId IN (${sql.join(businessIds)}) AND categoryId ISNULL
      AND date BETWEEN ${from} AND ${to}
    GROUP BY businessId`.execute(db);
  return rows.map(assertExactRow);
}

/** Includes a row for each business's transactions that have no contact. */
export async function listContactTotals(
  db: Database,
  { businessIds }: CurrencyGroup,
  { from, to }: DateRange,
): Promise<ContactTotal[]> {
  const { rows } = await sql<ContactTotal>`
    SELECT contacts.id, contacts.businessId, name, sum(income) AS income
    FROM contacts CROSS JOIN transactions
      ON transactions.businessId = contacts.businessId AND contactId = contacts.id
    WHERE contacts.businessId IN (${sql.join(businessIds)}) AND date BETWEEN ${from} AND ${to}
    GROUP BY contacts.businessId, contacts.id HAVING sum(income) <> 0
    UNION ALL
    SELECT NULL, businessId, NULL, sum(income) FROM transactions
    WHERE businessId IN (${sql.join(businessIds)}) AND contactId ISNULL
      AND date BETWEEN ${from} AND ${to}
    GROUP BY businessId`.execute(db);
  return rows.map(assertExactRow);
}
