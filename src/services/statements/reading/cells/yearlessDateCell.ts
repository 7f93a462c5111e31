import { isAmountCell } from './amountCell';
import {
  type DateCell,
  isDateCell,
  parseDateCell,
  removeTime,
} from './dateCell';

// A leap year, so that 29 February is valid.
const PROBE_YEAR = 2000;
// A spreadsheet shortens 15.10 to the number 15.1, which would read as January.
const TRUNCATED_DECIMAL = /^\d+[.,]\d$/;

/** Reads a day and a month, such as `03 Jan` or `01/15`, as a date in `year`. */
export function parseDateInYear(cell: string, year: number): DateCell | null {
  return parseDateCell(`${removeTime(cell)} ${year}`);
}

export function isYearlessDate(cell: string): boolean {
  return (
    !TRUNCATED_DECIMAL.test(cell) && parseDateInYear(cell, PROBE_YEAR) !== null
  );
}

/** True for a date with or without a year, but not for `15.01`, which may be an amount. */
export function hasDayAndMonth(cell: string): boolean {
  return isDateCell(cell) || (!isAmountCell(cell) && isYearlessDate(cell));
}
