import { addDays, type DateRange, type IsoDate } from './isoDate';
import { getPeriod } from './period';

export type IntervalUnit = 'day' | 'week' | 'month' | 'year';

export const DAYS_PER_WEEK = 7;

export function getWeekEndingOn(lastDate: IsoDate): DateRange {
  return { from: addDays(lastDate, 1 - DAYS_PER_WEEK), to: lastDate };
}

/** The part of `range` up to and including `lastDate`. */
export function truncateRange(
  { from, to }: DateRange,
  lastDate: IsoDate,
): DateRange {
  return { from, to: to < lastDate ? to : lastDate };
}

function getIntervalEnd(unit: IntervalUnit, from: IsoDate): IsoDate {
  return unit === 'week'
    ? addDays(from, DAYS_PER_WEEK - 1)
    : getPeriod(unit, from).to;
}

/**
 * Covers `range` exactly. Months and years are calendar ones, so the first and
 * last may be partial; weeks count from the start of the range.
 */
export function splitRange(range: DateRange, unit: IntervalUnit): DateRange[] {
  const intervals: DateRange[] = [];
  let { from } = range;
  while (from <= range.to) {
    const interval = truncateRange(
      { from, to: getIntervalEnd(unit, from) },
      range.to,
    );
    intervals.push(interval);
    from = addDays(interval.to, 1);
  }
  return intervals;
}
