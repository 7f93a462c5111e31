import { emptyAppStops } from './emptyAppStops';
import { figureStops } from './figureStops';
import { invoiceStops } from './invoiceStops';
import { recordStops } from './recordStops';
import { setupStops } from './setupStops';
import { statementStops } from './statementStops';
import { transactionStops } from './transactionStops';

/** Every screen, sheet and dialog. Each section starts on a fresh install. */
export const TOUR_SECTIONS = {
  'the empty app': emptyAppStops,
  'dashboard and reports': figureStops,
  transactions: transactionStops,
  invoices: invoiceStops,
  'projects, contacts and inventory': recordStops,
  'setup and backup': setupStops,
  'statement import': statementStops,
};
