import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { DAYS_PER_WEEK } from '../dates/intervals';
import {
  type DateRange,
  getWeekday,
  isInRange,
  type IsoDate,
  listDays,
} from '../dates/isoDate';
import { listWeekDates } from '../dates/week';
import { type MinorUnits, sumAmounts } from '../money/money';
import type { DailyFigures } from './insights';

export const MAX_SPENDING_LEVEL = 4;

export interface WeekdaySpending {
  /** Any date that falls on the weekday. */
  date: IsoDate;
  expenses: MinorUnits;
}

export interface CalendarDay {
  date: IsoDate;
  expenses: MinorUnits;
  /** From 0, for nothing spent, to `MAX_SPENDING_LEVEL`. */
  level: number;
}

export function sumByWeekday(
  days: DailyFigures[],
  countryCode: string,
): WeekdaySpending[] {
  const daysByWeekday = groupBy(days, day => getWeekday(day.date));
  return listWeekDates(countryCode).map(date => {
    const matchingDays = daysByWeekday[getWeekday(date)] ?? [];
    return {
      date,
      expenses: sumAmounts(matchingDays.map(day => day.expenses)),
    };
  });
}

/** Rows of seven cells. A cell outside `range` is null. */
export function listCalendarWeeks(
  days: DailyFigures[],
  range: DateRange,
  countryCode: string,
): (CalendarDay | null)[][] {
  const amountsByDate = new Map(
    days
      .filter(day => isInRange(day.date, range))
      .map(day => [day.date, day.expenses]),
  );
  const sortedAmounts = sortBy(
    [...amountsByDate.values()].filter(amount => amount > 0),
  );
  // Levels are quantiles, so that one outlier does not put all other days in level 1.
  const calendarDays = listDays(range).map(date => {
    const expenses = amountsByDate.get(date) ?? 0;
    const rank = sortedAmounts.lastIndexOf(expenses) + 1;
    const level =
      rank === 0
        ? 0
        : Math.ceil((MAX_SPENDING_LEVEL * rank) / sortedAmounts.length);
    return { date, expenses, level };
  });

  const firstColumn = listWeekDates(countryCode)
    .map(getWeekday)
    .indexOf(getWeekday(range.from));
  const weekCount = Math.ceil(
    (firstColumn + calendarDays.length) / DAYS_PER_WEEK,
  );
  const cells = times(
    weekCount * DAYS_PER_WEEK,
    index => calendarDays[index - firstColumn] ?? null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}
