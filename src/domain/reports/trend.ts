import { getWeekEndingOn, type IntervalUnit } from '../dates/intervals';
import { addMonths, countDays, type DateRange } from '../dates/isoDate';
import { getPeriod, MONTHS_PER_UNIT, type Period } from '../dates/period';
import type { Figures } from '../figures';

export const TREND_FIGURE_NAMES = ['income', 'expenses', 'profit'] as const;

export type TrendFigureName = (typeof TREND_FIGURE_NAMES)[number];

export type TrendFigures = Pick<Figures, TrendFigureName>;

/** The dates that a chart covers, and the length of each of its points. */
export interface TrendSpan {
  range: DateRange;
  unit: IntervalUnit;
}

export interface Trend extends TrendSpan {
  points: (DateRange & TrendFigures)[];
}

const MAX_QUARTER_DAY_COUNT = 92;
const MAX_MONTHLY_DAY_COUNT = 3 * 366;

/** Divides the period itself. A single day is shown with the six days before it. */
export function getBreakdownSpan({ unit, from, to }: Period): TrendSpan {
  switch (unit) {
    case 'day':
      return { range: getWeekEndingOn(to), unit };
    // A month's thirty pairs of bars would be too narrow to read or tap.
    case 'month':
    case 'quarter':
      return { range: { from, to }, unit: 'week' };
    default:
      return { range: { from, to }, unit: 'month' };
  }
}

/** A quarter or less has too few months for a trend, so it shows the twelve that end with it. */
export function getMonthlySpan({ from, to }: DateRange): TrendSpan {
  const dayCount = countDays({ from, to });
  if (dayCount <= MAX_QUARTER_DAY_COUNT) {
    const start = addMonths(
      getPeriod('month', to).from,
      1 - MONTHS_PER_UNIT.year,
    );
    return { range: { from: start, to }, unit: 'month' };
  }
  return {
    range: { from, to },
    unit: dayCount > MAX_MONTHLY_DAY_COUNT ? 'year' : 'month',
  };
}
