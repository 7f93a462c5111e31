import type { CurrencyGroup } from '../../domain/business';
import type { DateRange, IsoDate } from '../../domain/dates/isoDate';
import type { Period, YearStart } from '../../domain/dates/period';
import {
  calculateChange,
  type GrowthRanges,
  listGrowthRanges,
} from '../../domain/reports/growth';
import { calculateInsights } from '../../domain/reports/insights';
import { rankRecords } from '../../domain/reports/ranking';
import { summarizeTax } from '../../domain/reports/taxSummary';
import { getMonthlySpan, TREND_FIGURE_NAMES } from '../../domain/reports/trend';
import {
  getFigures,
  getTrend,
  listDailyFigures,
} from '../storage/repositories/reports/figures';
import { listTotalsByLink } from '../storage/repositories/reports/rankings';
import { getTaxByRate } from '../storage/repositories/reports/taxByRate';
import type { Database } from '../storage/schema';
import { readOverview } from './readOverview';

export interface ReportRequest {
  groups: CurrencyGroup[];
  period: Period;
  yearStart: YearStart;
  today: IsoDate;
}

async function readGrowth(
  db: Database,
  group: CurrencyGroup,
  ranges: GrowthRanges,
) {
  const current = await getFigures(db, group, ranges.currentRange);
  const earlier = await getFigures(db, group, ranges.earlierRange);
  const changes = TREND_FIGURE_NAMES.map(figure => ({
    figure,
    ...calculateChange(current[figure], earlier[figure]),
  }));
  return { ...ranges, changes };
}

export type Growth = Awaited<ReturnType<typeof readGrowth>>;

function hasAmounts({ changes }: Growth): boolean {
  return changes.some(({ current, earlier }) => current !== 0 || earlier !== 0);
}

async function readClientRanking(
  db: Database,
  group: CurrencyGroup,
  range: DateRange,
) {
  const ranking = rankRecords(
    'contactId',
    'income',
    await listTotalsByLink(db, 'contactId', group, range),
  );
  // Income with no client counts towards the shares, but is not a client to rank.
  return { ...ranking, rows: ranking.rows.filter(({ id }) => id !== null) };
}

async function readSection(
  db: Database,
  group: CurrencyGroup,
  { period, yearStart, today }: ReportRequest,
) {
  const [overview, trend, days, clients, taxByRate, growths] =
    await Promise.all([
      readOverview(db, group, period),
      getTrend(db, group, getMonthlySpan(period)),
      listDailyFigures(db, group, period),
      readClientRanking(db, group, period),
      getTaxByRate(db, group, period),
      Promise.all(
        listGrowthRanges(period, today, yearStart).map(ranges =>
          readGrowth(db, group, ranges),
        ),
      ),
    ]);
  const tax = summarizeTax(overview.figures, taxByRate);
  return {
    ...overview,
    trend,
    days,
    clients,
    growths: growths.filter(hasAmounts),
    tax,
    insights: calculateInsights(overview.figures, days, period, today),
    isEmpty: days.length === 0,
    hasSpending: days.some(({ expenses }) => expenses > 0),
  };
}

export type ReportSection = Awaited<ReturnType<typeof readSection>>;

export type RankingName =
  | 'incomeCategories'
  | 'clients'
  | 'expenseCategories'
  | 'deductibleCategories'
  | 'projects';

/** One section for each base currency. The Reports screen and the PDF both show this. */
export function readReport(
  db: Database,
  request: ReportRequest,
): Promise<ReportSection[]> {
  return Promise.all(
    request.groups.map(group => readSection(db, group, request)),
  );
}
