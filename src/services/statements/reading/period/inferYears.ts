import range from 'lodash/range';
import uniq from 'lodash/uniq';
import {
  addDays,
  type DateRange,
  isInRange,
  type IsoDate,
} from '../../../../domain/dates/isoDate';
import {
  type DateCell,
  type DateOrder,
  parseDateCell,
  removeTime,
} from '../cells/dateCell';
import { isYearlessDate, parseDateInYear } from '../cells/yearlessDateCell';
import { MAX_TITLE_ROW_COUNT } from '../limits';
import type { ColumnReader } from '../rows/columnReader';
import { findStatedPeriod, toCaption } from './statedPeriod';

// A card lists a purchase in the period in which it was posted, not made.
const PERIOD_MARGIN_DAYS = 21;

function listDatesInPeriod(
  cell: string,
  order: DateOrder,
  period: DateRange,
): IsoDate[] {
  const firstYear = Number(period.from.slice(0, 4));
  const lastYear = Number(period.to.slice(0, 4));
  return range(firstYear, lastYear + 1)
    .flatMap(year => parseDateInYear(cell, year)?.[order] ?? [])
    .filter(date => isInRange(date, period));
}

/** Null when no year, or more than one, puts `cell` in or near `period`. */
function findDateInPeriod(
  cell: string,
  order: DateOrder,
  period: DateRange | null,
): IsoDate | null {
  if (!period) {
    return null;
  }
  const datesInside = listDatesInPeriod(cell, order, period);
  const [date = null, otherDate] =
    datesInside.length > 0
      ? datesInside
      : listDatesInPeriod(cell, order, {
          from: addDays(period.from, -PERIOD_MARGIN_DAYS),
          to: addDays(period.to, PERIOD_MARGIN_DAYS),
        });
  return otherDate ? null : date;
}

/**
 * Maps each date cell that lacks a year to its date in the period that the file
 * states. Empty if any cell does not fit, since the period is then not the rows'.
 */
export function inferYears(columns: ColumnReader): Map<string, DateCell> {
  const { titleRows, rows } = columns.source;
  const dateCells = rows.map(row => removeTime(columns.getCell(row, 'date')));
  const unreadCells = uniq(dateCells).filter(cell => !parseDateCell(cell));
  const captionCells = new Set(
    unreadCells.filter(cell => !isYearlessDate(cell)),
  );
  const captions = titleRows
    .concat(rows.filter((_, index) => captionCells.has(dateCells[index] ?? '')))
    .slice(0, 2 * MAX_TITLE_ROW_COUNT)
    .map(toCaption);
  const dayFirstPeriod = findStatedPeriod(captions, 'dayFirst');
  const monthFirstPeriod = findStatedPeriod(captions, 'monthFirst');

  const dates = new Map<string, DateCell>();
  for (const cell of unreadCells.filter(isYearlessDate)) {
    const dayFirst = findDateInPeriod(cell, 'dayFirst', dayFirstPeriod);
    const monthFirst = findDateInPeriod(cell, 'monthFirst', monthFirstPeriod);
    if (!dayFirst && !monthFirst) {
      return new Map();
    }
    dates.set(cell, { dayFirst, monthFirst, yearFirst: null });
  }
  return dates;
}
