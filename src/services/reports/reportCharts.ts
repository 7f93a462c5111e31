import dropRightWhile from 'lodash/dropRightWhile';
import { DAYS_PER_WEEK } from '../../domain/dates/intervals';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { WeekdaySpending } from '../../domain/reports/spending';
import {
  type Trend,
  TREND_FIGURE_NAMES,
  type TrendFigureName,
} from '../../domain/reports/trend';
import type { DateStyle } from '../../i18n/dateFormatters';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/colors';
import type { ChartData, ChartSeries } from '../charts/chartData';
import type { ComparisonSection } from './readComparison';
import { describeRange } from './reportLabels';

const FIGURE_TONES: Record<TrendFigureName, Tone> = {
  income: 'positive',
  expenses: 'negative',
  profit: 'info',
};

const MAX_YEARLESS_MONTH_COUNT = 13;

function buildSeries<Name extends TrendFigureName>(
  name: Name,
  points: Record<Name, number>[],
  kind: ChartSeries['kind'] = 'bar',
): ChartSeries {
  const figure: TrendFigureName = name;
  return {
    label: i18n.t(`money.figures.${figure}`),
    kind,
    tone: FIGURE_TONES[name],
    values: points.map(point => point[name]),
  };
}

function getAxisDateStyle({ unit, points }: Trend): DateStyle {
  switch (unit) {
    case 'day':
      return points.length <= DAYS_PER_WEEK ? 'shortWeekday' : 'dayMonth';
    case 'week':
      return 'dayMonth';
    case 'month':
      return points.length <= MAX_YEARLESS_MONTH_COUNT
        ? 'shortMonth'
        : 'shortMonthYear';
    case 'year':
      return 'year';
  }
}

/** The series follow the order of `TREND_FIGURE_NAMES`. */
export function buildTrendChart(
  trend: Trend,
  currency: string,
  today: IsoDate,
  formatters: Formatters,
): ChartData {
  const { unit, points } = trend;
  const series = [
    buildSeries('income', points),
    buildSeries('expenses', points),
  ];
  // By day or week a profit line would obscure the bars.
  if (unit === 'month' || unit === 'year') {
    const knownPoints = dropRightWhile(
      points,
      ({ from, profit }) => from > today && profit === 0,
    );
    series.push(buildSeries('profit', knownPoints, 'line'));
  }
  return {
    currency,
    series,
    points: points.map(point => ({
      title: describeRange(point, formatters),
      axisLabel: formatters.formatDate(point.from, getAxisDateStyle(trend)),
    })),
  };
}

export function buildWeekdayChart(
  weekdays: WeekdaySpending[],
  currency: string,
  { formatDate }: Formatters,
): ChartData {
  return {
    currency,
    series: [buildSeries('expenses', weekdays)],
    points: weekdays.map(({ date }) => ({
      title: formatDate(date, 'weekday'),
      axisLabel: formatDate(date, 'shortWeekday'),
    })),
  };
}

/** The series follow the order of `TREND_FIGURE_NAMES`. */
export function buildComparisonChart({
  group,
  rows,
}: ComparisonSection): ChartData {
  return {
    currency: group.currency,
    series: TREND_FIGURE_NAMES.map(name => buildSeries(name, rows)),
    points: rows.map(({ name }) => ({ title: name, axisLabel: name })),
  };
}
