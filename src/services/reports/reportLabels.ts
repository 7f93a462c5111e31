import { type DateRange, isSameYear } from '../../domain/dates/isoDate';
import { getPeriod, type PeriodUnit } from '../../domain/dates/period';
import { type FigureName, isOutgoingFigure } from '../../domain/figures';
import type { Change, GrowthRanges } from '../../domain/reports/growth';
import type { Insights } from '../../domain/reports/insights';
import type { TrendSpan } from '../../domain/reports/trend';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/colors';
import { getAmountTone } from '../../theme/theme';

function isCalendarUnit({ from, to }: DateRange, unit: PeriodUnit): boolean {
  const period = getPeriod(unit, from);
  return period.from === from && period.to === to;
}

/** The shortest exact name: "2026", "June 2026", "Apr – Jun 2026", or both dates. */
export function describeRange(
  range: DateRange,
  formatters: Formatters,
): string {
  const { formatDate, formatDateRange } = formatters;
  const { from, to } = range;
  if (isCalendarUnit(range, 'month')) {
    return formatDate(from, 'monthYear');
  }
  const hasWholeMonths =
    getPeriod('month', from).from === from && getPeriod('month', to).to === to;
  if (!hasWholeMonths) {
    return formatDateRange(range);
  }
  if (isCalendarUnit(range, 'year')) {
    return formatDate(from, 'year');
  }
  return i18n.t('common.dateRange', {
    from: formatDate(
      from,
      isSameYear(from, to) ? 'shortMonth' : 'shortMonthYear',
    ),
    to: formatDate(to, 'shortMonthYear'),
  });
}

export function describeGrowthRanges(
  { currentRange, earlierRange }: GrowthRanges,
  formatters: Formatters,
): string {
  return i18n.t('reports.growth.ranges', {
    current: describeRange(currentRange, formatters),
    earlier: describeRange(earlierRange, formatters),
  });
}

/** A percentage where there is a meaningful one, and otherwise the difference in money. */
export function describeChange(
  { figure, difference, ratio }: Change & { figure: FigureName },
  currency: string,
  { formatPercent, formatSignedMoney }: Formatters,
): { text: string; tone: Tone } {
  const tone = getAmountTone(
    isOutgoingFigure(figure) ? -difference : difference,
  );
  if (difference === 0) {
    return { tone, text: i18n.t('reports.growth.noChange') };
  }
  if (ratio === null) {
    return { tone, text: formatSignedMoney(difference, currency) };
  }
  return { tone, text: `${ratio > 0 ? '+' : ''}${formatPercent(ratio)}` };
}

export function describeInsights(
  { margin, bestDay, dayCount, averageIncome, averageExpenses }: Insights,
  currency: string,
  { formatDate, formatMoney, formatPercent }: Formatters,
) {
  const noIncome = { value: '–', detail: i18n.t('reports.insights.noIncome') };
  const averageDetail = i18n.t('reports.insights.averageDetail', {
    count: dayCount,
  });
  return {
    margin: {
      label: i18n.t('reports.insights.margin'),
      ...(margin === null
        ? noIncome
        : {
            value: formatPercent(margin),
            detail: i18n.t('reports.insights.marginDetail'),
          }),
    },
    bestDay: {
      label: i18n.t('reports.insights.bestDay'),
      ...(bestDay === null
        ? noIncome
        : {
            value: formatMoney(bestDay.income, currency),
            detail: formatDate(bestDay.date),
          }),
    },
    averageIncome: {
      label: i18n.t('reports.insights.dailyIncome'),
      value: formatMoney(averageIncome, currency),
      detail: averageDetail,
    },
    averageExpenses: {
      label: i18n.t('reports.insights.dailySpending'),
      value: formatMoney(averageExpenses, currency),
      detail: averageDetail,
    },
  };
}

export function getTrendTitle({ unit }: TrendSpan): string {
  return i18n.t(unit === 'year' ? 'reports.trend.year' : 'reports.trend.month');
}
