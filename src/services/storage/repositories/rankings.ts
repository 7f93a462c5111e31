import { sql } from 'kysely';
import type { CurrencyGroup } from '../../../domain/business';
import type { DateRange } from '../../../domain/dates/isoDate';
import type { Figures } from '../../../domain/figures';
import type { RankedRecord } from '../../../domain/reports/ranking';
import type { Database } from '../schema';
import { assertExactRow, sumColumns } from '../sqlHelpers';

/** The `figures` of each link are columns of its index, so no transaction row is read. */
const RANKED_LINKS = {
  categoryId: {
    table: 'categories',
    columns: ['id', 'name', 'color', 'icon', 'treatment'],
    figures: ['income', 'expenses', 'deductibleExpenses'],
    hasUnassignedRow: true,
  },
  contactId: {
    table: 'contacts',
    columns: ['id', 'name'],
    figures: ['income'],
    hasUnassignedRow: true,
  },
  projectId: {
    table: 'projects',
    columns: ['id', 'name'],
    figures: ['profit'],
    hasUnassignedRow: false,
  },
} as const;

type RankedLinks = typeof RANKED_LINKS;

type RecordTotal<Link extends keyof RankedLinks> = RankedRecord &
  Pick<Figures, RankedLinks[Link]['figures'][number]>;

/** The figures of each category, contact or project that has transactions in the range. */
export async function listTotalsByLink<Link extends keyof RankedLinks>(
  db: Database,
  link: Link,
  { businessIds }: CurrencyGroup,
  { from, to }: DateRange,
): Promise<RecordTotal<Link>[]> {
  const { table, columns, figures, hasUnassignedRow } = RANKED_LINKS[link];
  const sums = sql.join(sumColumns(figures));
  // CROSS JOIN fixes the join order: each record reads one range of the index.
  const assignedTotals = sql`
    SELECT records.businessId, ${sql.join(columns.map(name => sql.id('records', name)))}, ${sums}
    FROM ${sql.id(table)} AS records CROSS JOIN transactions
      ON transactions.businessId = records.businessId AND ${sql.id('transactions', link)} = records.id
    WHERE records.businessId IN (${sql.join(businessIds)}) AND date BETWEEN ${from} AND ${to}
    GROUP BY records.businessId, records.id`;
  const unassignedTotals = sql`
    SELECT businessId, ${sql.join(columns.map(() => sql.lit(null)))}, ${sums} FROM transactions
    WHERE businessId IN (${sql.join(businessIds)}) AND ${sql.id(link)} ISNULL
      AND date BETWEEN ${from} AND ${to}
    GROUP BY businessId`;
  const query = hasUnassignedRow
    ? sql`${assignedTotals} UNION ALL ${unassignedTotals}`
    : assignedTotals;
  const { rows } = await query.$castTo<RecordTotal<Link>>().execute(db);
  return rows.map(assertExactRow);
}
