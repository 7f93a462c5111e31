import type { CurrencyGroup } from '../../domain/business';
import type { IsoDate } from '../../domain/dates/isoDate';
import { getPeriod, type Period } from '../../domain/dates/period';
import { getBreakdownSpan } from '../../domain/reports/trend';
import { getFigures, getTrend } from '../storage/repositories/reports/figures';
import { getFeatureUsage } from '../storage/repositories/reports/usage';
import type { Database } from '../storage/schema';
import { readOverview } from './readOverview';

async function readSection(
  db: Database,
  group: CurrencyGroup,
  period: Period,
  today: IsoDate,
) {
  const [overview, todayFigures, trend, usage] = await Promise.all([
    readOverview(db, group, period),
    getFigures(db, group, getPeriod('day', today)),
    getTrend(db, group, getBreakdownSpan(period)),
    getFeatureUsage(db, group.businessIds),
  ]);
  const isEmpty = !usage.hasTransactions && overview.outstanding.total === 0;
  return {
    ...overview,
    todayFigures,
    trend,
    isEmpty,
    hasProjects: usage.hasProjects,
  };
}

export type DashboardSection = Awaited<ReturnType<typeof readSection>>;

/** One section for each base currency. */
export function readDashboard(
  db: Database,
  groups: CurrencyGroup[],
  period: Period,
  today: IsoDate,
): Promise<DashboardSection[]> {
  return Promise.all(
    groups.map(group => readSection(db, group, period, today)),
  );
}
