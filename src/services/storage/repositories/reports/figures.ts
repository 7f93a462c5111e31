import { sql } from 'kysely';
import type { CurrencyGroup } from '../../../../domain/business';
import { splitRange } from '../../../../domain/dates/intervals';
import type { DateRange } from '../../../../domain/dates/isoDate';
import { FIGURE_NAMES, type Figures } from '../../../../domain/figures';
import { type MinorUnits, sumAmounts } from '../../../../domain/money/money';
import type { DailyFigures } from '../../../../domain/reports/insights';
import {
  type Trend,
  TREND_FIGURE_NAMES,
  type TrendFigures,
  type TrendSpan,
} from '../../../../domain/reports/trend';
import type { Database } from '../../schema';
import { assertExactRow, sumColumn, sumColumns } from '../../sqlHelpers';
import { IS_PENDING } from '../transactions/transactionConditions';

const FIGURE_SUMS = sumColumns(FIGURE_NAMES);
const TREND_SUMS = sql.join(sumColumns(TREND_FIGURE_NAMES));

export async function getFigures(
  db: Database,
  { businessIds }: CurrencyGroup,
  range: DateRange,
): Promise<Figures> {
  const figures = await db
    .selectFrom('dailyTotals')
    .select(FIGURE_SUMS)
    .where('businessId', 'in', businessIds)
    .where(build => build.between('date', range.from, range.to))
    .executeTakeFirstOrThrow();
  return assertExactRow(figures);
}

const NO_TREND_FIGURES: TrendFigures = { income: 0, expenses: 0, profit: 0 };

/** Has a point for every interval of the span, including those with no transactions. */
export async function getTrend(
  db: Database,
  { businessIds }: CurrencyGroup,
  span: TrendSpan,
): Promise<Trend> {
  const intervals = splitRange(span.range, span.unit);
  // CROSS JOIN fixes the join order: one primary key range scan for each interval.
  const { rows } = await sql<TrendFigures & { position: number }>`
    SELECT intervals.key AS position, ${TREND_SUMS}
    FROM json_each(${JSON.stringify(intervals)}) AS intervals CROSS JOIN dailyTotals
    WHERE businessId IN (${sql.join(businessIds)})
      AND date BETWEEN intervals.value ->> 'from' AND intervals.value ->> 'to'
    GROUP BY intervals.rowid`.execute(db);
  const figuresByPosition = new Map(
    rows.map(({ position, ...figures }) => [position, assertExactRow(figures)]),
  );
  const points = intervals.map((interval, position) => ({
    ...interval,
    ...(figuresByPosition.get(position) ?? NO_TREND_FIGURES),
  }));
  return { ...span, points };
}

/** Only the days that have transactions, earliest first. */
export async function listDailyFigures(
  db: Database,
  { businessIds }: CurrencyGroup,
  range: DateRange,
): Promise<DailyFigures[]> {
  const days = await db
    .selectFrom('dailyTotals')
    .select(['date', ...sumColumns(['income', 'expenses'])])
    .where('businessId', 'in', businessIds)
    .where(build => build.between('date', range.from, range.to))
    .groupBy('date')
    .orderBy('date')
    .execute();
  return days.map(assertExactRow);
}

interface Outstanding {
  pendingIncome: MinorUnits;
  unpaidInvoices: MinorUnits;
  total: MinorUnits;
}

/** Everything owed now, whatever period it dates from. `contactId` limits it to one client. */
export async function getOutstanding(
  db: Database,
  { businessIds, contactId }: { businessIds: string[]; contactId?: string },
): Promise<Outstanding> {
  const parts = await db
    .selectNoFrom([
      db
        .selectFrom('transactions')
        .select(sumColumn('pendingIncome').as('amount'))
        .where('businessId', 'in', businessIds)
        .where(IS_PENDING)
        .where(build => build.and({ contactId }))
        .as('pendingIncome'),
      db
        .selectFrom('invoices')
        .select(sumColumn('baseBalance').as('amount'))
        .where('businessId', 'in', businessIds)
        .where(build =>
          build.and({ kind: 'invoice', status: 'sent', contactId }),
        )
        .as('unpaidInvoices'),
    ])
    .$castTo<Omit<Outstanding, 'total'>>()
    .executeTakeFirstOrThrow();
  const total = sumAmounts([parts.pendingIncome, parts.unpaidInvoices]);
  return { ...parts, total };
}
