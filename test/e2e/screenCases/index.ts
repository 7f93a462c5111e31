import { emptyAppCases } from './emptyAppCases';
import { figureCases } from './figureCases';
import { invoiceCases } from './invoiceCases';
import { recordCases } from './recordCases';
import { setupCases } from './setupCases';
import { statementCases } from './statementCases';
import { transactionCases } from './transactionCases';

/** Every screen, sheet and dialog. Each section starts on a fresh install. */
export const SCREEN_CASE_GROUPS = {
  'the empty app': emptyAppCases,
  'dashboard and reports': figureCases,
  transactions: transactionCases,
  invoices: invoiceCases,
  'projects, contacts and inventory': recordCases,
  'setup and backup': setupCases,
  'statement import': statementCases,
};
