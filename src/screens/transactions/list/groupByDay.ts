import type { IsoDate } from '../../../domain/dates/isoDate';
import type { TransactionListRow } from '../../../services/storage/repositories/transactions/transactionListRows';
import type { DayTotal } from '../../../services/storage/repositories/transactions/transactionTotals';

interface Page {
  rows: TransactionListRow[];
  dayTotals: DayTotal[];
}

export type ListItem =
  | { kind: 'day'; key: string; date: IsoDate; totals: DayTotal[] }
  | { kind: 'row'; key: string; row: TransactionListRow };

/** Flattens pages into one list, with a header before each day's first row. */
export function groupByDay(pages: Page[]): ListItem[] {
  const items: ListItem[] = [];
  let currentDate: IsoDate | null = null;
  for (const { rows, dayTotals } of pages) {
    for (const row of rows) {
      const { date } = row;
      if (date !== currentDate) {
        const totals = dayTotals.filter(total => total.date === date);
        items.push({ kind: 'day', key: date, date, totals });
        currentDate = date;
      }
      items.push({ kind: 'row', key: row.id, row });
    }
  }
  return items;
}
