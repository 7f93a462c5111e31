import uniqBy from 'lodash/uniqBy';
import {
  DATE_ORDERS,
  type DateCell,
  type DateOrder,
  isDateCell,
  parseDateCell,
} from '../cells/dateCell';
import type { ParsedRow } from '../rows/parseRows';
import type { ResolutionContext } from './resolutionContext';

const OTHER_DATE_ROW_COUNT = 50;

function countYears(dates: DateCell[], orders: DateOrder[]): number {
  const years = dates.flatMap(date =>
    orders.map(order => date[order]?.slice(0, 4)),
  );
  return new Set(years.filter(Boolean)).size;
}

/**
 * Nearly every date with a two-digit year can be read year first. That order is
 * rare, so it is considered only if it puts the rows into fewer years.
 */
function listPlausibleOrders(dates: DateCell[]): DateOrder[] {
  const yearLastCount = countYears(dates, ['dayFirst', 'monthFirst']);
  const isYearFirstPlausible =
    dates.every(date => date.yearFirst) &&
    (yearLastCount === 0 || countYears(dates, ['yearFirst']) < yearLastCount);
  return DATE_ORDERS.filter(order =>
    order === 'yearFirst'
      ? isYearFirstPlausible
      : dates.some(date => date[order]),
  );
}

/** Keeps the orders that read every date. If the dates contradict each other, all remain. */
function narrowOrders(orders: DateOrder[], dates: DateCell[]): DateOrder[] {
  const readableDates = dates.filter(date => orders.some(order => date[order]));
  const fittingOrders = orders.filter(order =>
    readableDates.every(date => date[order]),
  );
  return fittingOrders.length > 0 ? fittingOrders : orders;
}

/** A posting or value date is written in the same order as the date beside it. */
function listDatesInAllColumns(rows: ParsedRow[]): DateCell[] {
  return rows
    .slice(0, OTHER_DATE_ROW_COUNT)
    .flatMap(row => row.tableRow.cells.filter(isDateCell))
    .flatMap(cell => parseDateCell(cell) ?? []);
}

export function resolveDateOrder(
  rows: ParsedRow[],
  { columns, decimalMark, questionLog }: ResolutionContext,
): DateOrder {
  // Rows with the same date text share one `DateCell`.
  const distinctRows = uniqBy(rows, row => row.date);
  const dates = distinctRows.map(row => row.date);
  const ownOrders = narrowOrders(listPlausibleOrders(dates), dates);
  const [firstOrder = 'dayFirst', ...otherOrders] =
    ownOrders.length > 1
      ? narrowOrders(ownOrders, [
          ...dates,
          ...listDatesInAllColumns(distinctRows),
        ])
      : ownOrders;

  const ambiguousRows = distinctRows.filter(({ date }) =>
    otherOrders.some(order => date[order] !== date[firstOrder]),
  );
  if (!ambiguousRows[0]) {
    return firstOrder;
  }
  const example = columns.getCell(ambiguousRows[0].tableRow, 'date');
  // No locale with dotted dates and decimal commas puts the month first.
  const isDayFirstLocale = decimalMark === ',' && /^\d+\. ?\d+\./.test(example);
  if (
    isDayFirstLocale &&
    !otherOrders.includes('yearFirst') &&
    dates.every(date => date.dayFirst)
  ) {
    return 'dayFirst';
  }
  const toOption = (order: DateOrder) => ({ answer: order, value: order });
  return questionLog.askQuestion({
    id: 'dateOrder',
    kind: 'dateOrder',
    params: { example },
    field: 'dateOrder',
    sampleRows: ambiguousRows,
    options: [toOption(firstOrder), ...otherOrders.map(toOption)],
  });
}
