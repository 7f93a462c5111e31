import {
  addDays,
  addMonths,
  countDays,
  type DateRange,
  type IsoDate,
} from './isoDate';

export type PeriodUnit = 'day' | 'month' | 'quarter' | 'year';

export interface Period extends DateRange {
  unit: PeriodUnit | 'custom';
}

/** `MM-DD`, the first day of a financial year. */
export type YearStart = string;

export const CALENDAR_YEAR_START: YearStart = '01-01';

export const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };

function getCalendarMonth(date: IsoDate): DateRange {
  const yearMonth = date.slice(0, 7);
  // Day zero of the next month is the last day of this one.
  const lastDay = new Date(
    Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0),
  );
  return {
    from: `${yearMonth}-01`,
    to: `${yearMonth}-${lastDay.getUTCDate()}`,
  };
}

export function isWholeMonths({ from, to }: DateRange): boolean {
  return from.endsWith('-01') && to === getCalendarMonth(to).to;
}

/** Quarters and years follow `yearStart`; months are always calendar months. */
export function getPeriod(
  unit: PeriodUnit,
  date: IsoDate,
  yearStart: YearStart = CALENDAR_YEAR_START,
): Period {
  if (unit === 'day') {
    return { unit, from: date, to: date };
  }
  if (unit === 'month') {
    return { unit, ...getCalendarMonth(date) };
  }
  const monthCount = MONTHS_PER_UNIT[unit];
  const startThisYear = `${date.slice(0, 4)}-${yearStart}`;
  const origin =
    startThisYear <= date
      ? startThisYear
      : addMonths(startThisYear, -MONTHS_PER_UNIT.year);

  // Offsets count from `origin`, so that a short month cannot shift later starts.
  let offset = 0;
  while (addMonths(origin, offset + monthCount) <= date) {
    offset += monthCount;
  }
  return {
    unit,
    from: addMonths(origin, offset),
    to: addDays(addMonths(origin, offset + monthCount), -1),
  };
}

export function getAdjacentPeriod(
  period: Period,
  direction: -1 | 1,
  yearStart: YearStart = CALENDAR_YEAR_START,
): Period {
  if (period.unit === 'custom') {
    const offset = direction * countDays(period);
    return {
      unit: 'custom',
      from: addDays(period.from, offset),
      to: addDays(period.to, offset),
    };
  }
  const boundary = direction === 1 ? period.to : period.from;
  return getPeriod(period.unit, addDays(boundary, direction), yearStart);
}
