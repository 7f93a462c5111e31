import type { IsoDate } from '../../src/domain/dates/isoDate';
import { visitCsvPages } from '../../src/services/storage/csv/csvTable';
import { createTransactionsCsv } from '../../src/services/storage/csv/transactionsCsv';
import type { Database } from '../../src/services/storage/schema';

/** The text that the export streams to transactions.csv, as one string. */
export async function readTransactionsCsvText(db: Database, today: IsoDate) {
  const pages: string[] = [];
  await visitCsvPages(db, createTransactionsCsv(today), async ({ text }) => {
    pages.push(text);
  });
  return pages.join('');
}
