import type { Business } from '../../../domain/business';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { CsvTable } from './csvTable';
import {
  createDocumentsCsv,
  DOCUMENT_EVENTS_CSV,
  LINE_ITEMS_CSV,
  SETTLEMENTS_CSV,
} from './invoicesCsv';
import {
  BUSINESSES_CSV,
  CATEGORIES_CSV,
  CONTACTS_CSV,
  MILESTONES_CSV,
  PROJECTS_CSV,
} from './recordsCsv';
import { RECURRENCES_CSV } from './recurrencesCsv';
import { ITEMS_CSV, STOCK_MOVEMENTS_CSV } from './stockCsv';
import { ATTACHMENTS_CSV, createTransactionsCsv } from './transactionsCsv';

/** `today` decides which records are overdue. */
export function listCsvTables(
  businesses: Business[],
  today: IsoDate,
): CsvTable[] {
  return [
    ...businesses.map(business => createTransactionsCsv(business, today)),
    createDocumentsCsv('invoices.csv', 'invoice', today),
    createDocumentsCsv('quotes.csv', 'quote', today),
    createDocumentsCsv('credit_notes.csv', 'creditNote', today),
    LINE_ITEMS_CSV,
    SETTLEMENTS_CSV,
    DOCUMENT_EVENTS_CSV,
    ITEMS_CSV,
    STOCK_MOVEMENTS_CSV,
    PROJECTS_CSV,
    MILESTONES_CSV,
    RECURRENCES_CSV,
    CONTACTS_CSV,
    CATEGORIES_CSV,
    BUSINESSES_CSV,
    ATTACHMENTS_CSV,
  ];
}
