import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { CategoryIcon } from '../category';
import type { DateRange } from '../dates/isoDate';
import type { FigureName } from '../figures';
import type { MinorUnits } from '../money/money';
import type { Treatment } from '../transactions/transaction';

/** A category, client or project. `id` and `name` are null for unassigned transactions. */
export interface RankedRecord {
  id: string | null;
  businessId: string;
  name: string | null;
  color?: string | null;
  icon?: CategoryIcon | null;
  treatment?: Treatment | null;
}

export interface RankingRow extends RankedRecord {
  amount: MinorUnits;
  /** The fraction of all positive amounts. Null for a negative amount. */
  share: number | null;
}

export interface Ranking {
  /** The transaction column that a row's `id` matches. */
  link: 'categoryId' | 'contactId' | 'projectId';
  figure: FigureName;
  /** Largest first. */
  rows: RankingRow[];
}

export function rankRecords<Name extends FigureName>(
  link: Ranking['link'],
  figure: Name,
  records: (RankedRecord & Record<Name, MinorUnits>)[],
): Ranking {
  const positiveTotal = sumBy(records, record => Math.max(0, record[figure]));
  const rows = records
    .filter(record => record[figure] !== 0)
    .map(record => {
      const { id, businessId, name, color, icon, treatment } = record;
      const amount: MinorUnits = record[figure];
      const share = amount > 0 ? amount / positiveTotal : null;
      return { id, businessId, name, color, icon, treatment, amount, share };
    });
  return {
    link,
    figure,
    rows: orderBy(rows, ['amount', 'name'], ['desc', 'asc']),
  };
}

/** The filter whose transactions add up to `row.amount`. */
export function toRowFilter(
  { link, figure }: Ranking,
  row: RankingRow,
  range: DateRange,
) {
  return { businessIds: [row.businessId], range, figure, [link]: row.id };
}
