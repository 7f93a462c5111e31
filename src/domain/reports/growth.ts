import { truncateRange } from '../dates/intervals';
import {
  addDays,
  addMonths,
  countDays,
  type DateRange,
  type IsoDate,
} from '../dates/isoDate';
import {
  getAdjacentPeriod,
  getPeriod,
  MONTHS_PER_UNIT,
  type Period,
  type YearStart,
} from '../dates/period';
import { type MinorUnits, sumAmounts } from '../money/money';

export type GrowthBasis = 'previousPeriod' | 'lastYear';

export interface GrowthRanges {
  basis: GrowthBasis;
  currentRange: DateRange;
  earlierRange: DateRange;
}

export interface Change {
  current: MinorUnits;
  earlier: MinorUnits;
  difference: MinorUnits;
  /** Null where a percentage would mislead: from zero, or from or to a negative amount. */
  ratio: number | null;
}

function getDateOnePeriodEarlier(date: IsoDate, period: Period): IsoDate {
  const { unit } = period;
  return unit === 'day' || unit === 'custom'
    ? addDays(date, -countDays(period))
    : addMonths(date, -MONTHS_PER_UNIT[unit]);
}

function subtractYear(date: IsoDate): IsoDate {
  return addMonths(date, -MONTHS_PER_UNIT.year);
}

/** A range that ends with February keeps all of it, also in a leap year. */
function getRangeOneYearEarlier({ from, to }: DateRange): DateRange {
  const earlierTo = subtractYear(to);
  const isMonthEnd = getPeriod('month', to).to === to;
  return {
    from: subtractYear(from),
    to: isMonthEnd ? getPeriod('month', earlierTo).to : earlierTo,
  };
}

/**
 * What a period is compared with. While it is unfinished, both sides stop at
 * the same point, so that both ranges cover the same share of their period.
 */
export function listGrowthRanges(
  period: Period,
  today: IsoDate,
  yearStart: YearStart,
): GrowthRanges[] {
  if (today < period.from) {
    return [];
  }
  const currentRange = truncateRange(period, today);
  const createRanges = (
    basis: GrowthBasis,
    range: DateRange,
    matchingDate: IsoDate,
  ) => ({
    basis,
    currentRange,
    earlierRange: truncateRange(
      range,
      today < period.to ? matchingDate : range.to,
    ),
  });

  const previous = createRanges(
    'previousPeriod',
    getAdjacentPeriod(period, -1, yearStart),
    getDateOnePeriodEarlier(today, period),
  );
  const lastYear = getRangeOneYearEarlier(period);
  // For a year or more, last year would repeat or overlap the other ranges.
  const isShorterThanYear = addDays(lastYear.to, 1) < period.from;
  return isShorterThanYear
    ? [previous, createRanges('lastYear', lastYear, subtractYear(today))]
    : [previous];
}

export function calculateChange(
  current: MinorUnits,
  earlier: MinorUnits,
): Change {
  const difference = sumAmounts([current, -earlier]);
  const ratio = earlier > 0 && current >= 0 ? difference / earlier : null;
  return { current, earlier, difference, ratio };
}
