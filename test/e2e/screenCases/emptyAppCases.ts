import { reopenApp } from '../support';
import { executeOnBooks } from '../support/backup';
import { createFirstBusiness } from '../support/books';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressMoreRow,
  pressTab,
  waitForText,
} from './screenCase';

export const emptyAppCases = [
  createScreenCase('Welcome', pressButton('Create business')),
  createScreenCase('Welcome: currency picker', pressButton(/^Base currency/)),
  createScreenCase(
    'Restore: new phone',
    closeSheet,
    pressButton('Restore a backup'),
  ),
  createScreenCase('Dashboard: empty', pressBack, createFirstBusiness),
  createScreenCase('Transactions: empty', pressTab('Transactions')),
  createScreenCase(
    'TransactionEditor: first entry',
    pressButton('Add transaction'),
  ),
  createScreenCase('Projects: empty', pressBack, pressTab('Projects')),
  createScreenCase('Invoices: empty', pressTab('Invoices')),
  createScreenCase('InvoiceEditor: first invoice', pressButton('New invoice')),
  createScreenCase('InvoiceEditor: empty picker', pressButton(/^Client: /)),
  createScreenCase(
    'InvoiceEditor: new client',
    closeSheet,
    pressButton('New client'),
  ),
  createScreenCase(
    'Reports: empty',
    closeSheet,
    pressBack,
    pressMoreRow('Reports'),
  ),
  createScreenCase('Receivables: empty', pressMoreRow('Who owes what')),
  createScreenCase('Forecast: empty', pressMoreRow('Next 90 days')),
  createScreenCase('Inventory: empty', pressMoreRow('Inventory')),
  createScreenCase('Contacts: empty', pressMoreRow('Contacts')),
  createScreenCase('Recurrences: empty', pressMoreRow('Recurring')),
  createScreenCase('StatementImports: empty', pressMoreRow('Import statement')),
  createScreenCase(
    'Recovery',
    page => executeOnBooks(page, ['PRAGMA user_version = 99']),
    reopenApp,
    waitForText('Your books could not be opened'),
  ),
];
