import { addMonths, countDaysBetween, type IsoDate } from './isoDate';
import type { YearStart } from './period';

/** `yearStart` in a common year, because 29 February cannot start every year. */
export function toCommonYearDate(yearStart: YearStart): IsoDate {
  return `2025-${yearStart}`;
}

export function splitYearStart(yearStart: YearStart) {
  return {
    month: Number(yearStart.slice(0, 2)),
    day: Number(yearStart.slice(3)),
  };
}

function joinYearStart(month: number, day: number): YearStart {
  return [month, day].map(part => String(part).padStart(2, '0')).join('-');
}

/** `month` is 1 to 12. February has 28 days. */
export function countDaysInMonth(month: number): number {
  const firstDay = toCommonYearDate(joinYearStart(month, 1));
  return countDaysBetween(firstDay, addMonths(firstDay, 1));
}

/** Clamps `day` to the length of `month`. */
export function buildYearStart(month: number, day: number): YearStart {
  return joinYearStart(month, Math.min(day, countDaysInMonth(month)));
}
