import { CompiledQuery } from 'kysely';
import type { CurrencyGroup } from '../../../../domain/business';
import type { DateRange } from '../../../../domain/dates/isoDate';
import { isWholeMonths } from '../../../../domain/dates/period';
import type { Figures } from '../../../../domain/figures';
import type { RankedRecord } from '../../../../domain/reports/ranking';
import { formatJsonObject, parseJsonRows } from '../../jsonResults';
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

/**
 * Its parameters are the range's two dates and each business id.
 * A subquery for each record reads one range of an index, with no rows to group.
 */
function formatLinkQuery(
  link: keyof RankedLinks,
  range: DateRange,
  businessIds: string[],
): string {
  const { table, columns, figures, hasUnassignedRow } = RANKED_LINKS[link];
  const unassignedRecords = hasUnassignedRow
    ? `UNION ALL SELECT id, ${columns.map(() => 'NULL').join()} FROM businesses`
    : '';
  const linkedRows =
    link === 'categoryId' && isWholeMonths(range)
      ? `categoryTotals WHERE categoryId = coalesce(records.id, '')`
      : `transactions WHERE ${link} ${hasUnassignedRow ? 'IS' : '='} records.id`;
  const recordTotal = formatJsonObject([
    ...['businessId', ...columns].map(
      name => [name, `records.${name}`] as const,
    ),
    ...figures.map(name => [name, `sum(${name})`] as const),
  ]);
  return `
    SELECT concat('[', group_concat((
      SELECT ${recordTotal} FROM ${linkedRows}
        AND businessId = records.businessId AND date BETWEEN ? AND ?
      HAVING count(*) > 0
    )), ']') AS json
    FROM (SELECT businessId, ${columns.join()} FROM ${table} ${unassignedRecords}) AS records
    WHERE businessId IN (${businessIds.map(() => '?').join()})`;
}

/** The figures of each category, contact or project that has transactions in the range. */
export async function listTotalsByLink<Link extends keyof RankedLinks>(
  db: Database,
  link: Link,
  { businessIds }: CurrencyGroup,
  range: DateRange,
): Promise<RecordTotal<Link>[]> {
  const parameters = [range.from, range.to, ...businessIds];
  const { rows } = await db.executeQuery<{ json: string }>(
    CompiledQuery.raw(formatLinkQuery(link, range, businessIds), parameters),
  );
  return parseJsonRows<RecordTotal<Link>>(rows[0]?.json).map(assertExactRow);
}
