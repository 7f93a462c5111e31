import orderBy from 'lodash/orderBy';
import { type Business, groupByBaseCurrency } from '../../domain/business';
import type { DateRange } from '../../domain/dates/isoDate';
import { getFigures } from '../storage/repositories/reports/figures';
import type { Database } from '../storage/schema';

/** One section for each base currency, with its most profitable business first. */
export async function readComparison(
  db: Database,
  businesses: Business[],
  range: DateRange,
) {
  const rows = await Promise.all(
    businesses.map(async ({ id, name, baseCurrency: currency }) => ({
      id,
      name,
      ...(await getFigures(db, { currency, businessIds: [id] }, range)),
    })),
  );
  const rankedRows = orderBy(rows, 'profit', 'desc');
  return groupByBaseCurrency(businesses).map(group => ({
    group,
    range,
    rows: rankedRows.filter(({ id }) => group.businessIds.includes(id)),
  }));
}

export type ComparisonSection = Awaited<
  ReturnType<typeof readComparison>
>[number];
