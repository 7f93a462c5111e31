import type { Business, CurrencyGroup } from '../../domain/business';
import { sumAmounts } from '../../domain/money/money';
import type { Ranking, RankingRow } from '../../domain/reports/ranking';
import { SWATCHES } from '../../domain/swatches';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { Palette, Tone } from '../../theme/colors';
import type { DoughnutSlice } from '../charts/doughnutLayout';

export interface RankingContext {
  group: CurrencyGroup;
  businesses: Business[];
  formatters: Formatters;
  palette: Palette;
}

const MIN_PRINTED_SHARE = 0.01;
const NAMED_SLICE_COUNT = 8;

function getDefaultTone({ id, amount }: RankingRow): Tone {
  if (id === null) {
    return 'neutral';
  }
  return amount < 0 ? 'negative' : 'positive';
}

function getLabel({ name, treatment }: RankingRow): string {
  // Only the tax on a restock is an expense.
  return treatment === 'restock'
    ? i18n.t('reports.rankings.taxOnly', { name })
    : (name ?? i18n.t('common.uncategorized'));
}

/** The bars are the doughnut's legend, so a repeated color is replaced with an unused one. */
function assignDistinctColors(rows: RankingRow[]): RankingRow[] {
  const colors = rows.slice(0, NAMED_SLICE_COUNT).map(({ color }) => color);
  const unusedColors = Object.values(SWATCHES).filter(
    color => !colors.includes(color),
  );
  return rows.map((row, index) => {
    const isRepeated =
      Boolean(colors[index]) && colors.indexOf(row.color) < index;
    return isRepeated ? { ...row, color: unusedColors.pop() } : row;
  });
}

function formatShare(share: number | null, { formatPercent }: Formatters) {
  if (share === null) {
    return '';
  }
  return share < MIN_PRINTED_SHARE
    ? `<${formatPercent(MIN_PRINTED_SHARE)}`
    : formatPercent(share, 0);
}

/** The first `rowCount` rows, ready for a screen or a PDF to draw. */
export function listRankingViews(
  { figure, rows }: Ranking,
  rowCount: number,
  { group, businesses, formatters, palette }: RankingContext,
) {
  const maxMagnitude = Math.max(...rows.map(({ amount }) => Math.abs(amount)));
  // Several businesses may each have a record of the same name.
  const namedBusinesses = group.businessIds.length > 1 ? businesses : [];
  return assignDistinctColors(rows)
    .slice(0, rowCount)
    .map(row => ({
      row,
      label: getLabel(row),
      detail: namedBusinesses.find(({ id }) => id === row.businessId)?.name,
      value: formatters.formatMoney(row.amount, group.currency),
      isNegative: row.amount < 0,
      // Profits and losses are not parts of a whole.
      share:
        figure === 'profit' ? undefined : formatShare(row.share, formatters),
      ratio: Math.abs(row.amount) / maxMagnitude,
      color: row.color ?? palette.tones[getDefaultTone(row)].vivid,
    }));
}

/** The leading rows, and one slice for the rest. A negative amount cannot be a slice. */
export function listRankingSlices(
  ranking: Ranking,
  context: RankingContext,
): DoughnutSlice[] {
  const otherAmounts = ranking.rows
    .slice(NAMED_SLICE_COUNT)
    .map(({ amount }) => Math.max(0, amount));
  const slices = [
    ...listRankingViews(ranking, NAMED_SLICE_COUNT, context).map(
      ({ row, label, color }) => ({
        label,
        color,
        amount: row.amount,
      }),
    ),
    {
      label: i18n.t('reports.charts.otherSlices'),
      color: context.palette.colors.inputBorder,
      amount: sumAmounts(otherAmounts),
    },
  ];
  return slices.filter(({ amount }) => amount > 0);
}
