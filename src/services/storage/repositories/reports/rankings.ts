import { sql } from 'kysely';
import memoize from 'lodash/memoize';
import type { CurrencyGroup } from '../../../../domain/business';
import type { DateRange } from '../../../../domain/dates/isoDate';
import type { Figures } from '../../../../domain/figures';
import type { RankedRecord } from '../../../../domain/reports/ranking';
import { aggregateJsonRows, parseJsonRows } from '../../jsonResults';
import type { Database } from '../../schema';
import { assertExactRow } from '../../sqlHelpers';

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

/** The parts of the query that depend only on `link`. */
const getLinkSql = memoize((link: keyof RankedLinks) => {
  const { columns, figures } = RANKED_LINKS[link];
  const sums = figures.map(name => `sum(${name}) AS ${name}`);
  const names = ['businessId', ...columns, ...figures];
  return {
    assignedColumns: sql.raw(
      [...columns.map(name => `records.${name}`), ...sums].join(),
    ),
    unassignedColumns: sql.raw([...columns.map(() => 'NULL'), ...sums].join()),
    jsonRows: sql.raw(aggregateJsonRows(names.map(name => [name, name]))),
  };
});

/** The figures of each category, contact or project that has transactions in the range. */
export async function listTotalsByLink<Link extends keyof RankedLinks>(
  db: Database,
  link: Link,
  group: CurrencyGroup,
  { from, to }: DateRange,
): Promise<RecordTotal<Link>[]> {
  const { table, hasUnassignedRow } = RANKED_LINKS[link];
  const { assignedColumns, unassignedColumns, jsonRows } = getLinkSql(link);
  const businessIds = sql.join(group.businessIds);
  const linkColumn = sql.id('transactions', link);
  const unassignedTotals = hasUnassignedRow
    ? sql`UNION ALL
        SELECT businessId, ${unassignedColumns} FROM transactions
        WHERE businessId IN (${businessIds}) AND ${linkColumn} ISNULL
          AND date BETWEEN ${from} AND ${to}
        GROUP BY businessId`
    : sql``;
  // CROSS JOIN fixes the join order: each record reads one range of the index.
  const { rows } = await sql<{ json: string }>`
    SELECT ${jsonRows} AS json FROM (
      SELECT records.businessId, ${assignedColumns}
      FROM ${sql.id(table)} AS records CROSS JOIN transactions
        ON transactions.businessId = records.businessId AND ${linkColumn} = records.id
      WHERE records.businessId IN (${businessIds}) AND date BETWEEN ${from} AND ${to}
      GROUP BY records.businessId, records.id
      ${unassignedTotals}
    )`.execute(db);
  return parseJsonRows<RecordTotal<Link>>(rows[0]?.json).map(assertExactRow);
}
