import { reopenApp } from '../support';
import { executeOnBooks } from '../support/backup';
import { createFirstBusiness } from '../support/books';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressMoreRow,
  pressTab,
  waitForText,
} from './tour';

export const emptyAppStops = [
  createStop('Welcome', pressButton('Create business')),
  createStop('Welcome: currency picker', pressButton(/^Base currency/)),
  createStop('Restore: new phone', closeSheet, pressButton('Restore a backup')),
  createStop('Dashboard: empty', pressBack, createFirstBusiness),
  createStop('Transactions: empty', pressTab('Transactions')),
  createStop('TransactionEditor: first entry', pressButton('Add transaction')),
  createStop('Projects: empty', pressBack, pressTab('Projects')),
  createStop('Invoices: empty', pressTab('Invoices')),
  createStop('InvoiceEditor: first invoice', pressButton('New invoice')),
  createStop('InvoiceEditor: empty picker', pressButton(/^Client: /)),
  createStop(
    'InvoiceEditor: new client',
    closeSheet,
    pressButton('New client'),
  ),
  createStop('Reports: empty', closeSheet, pressBack, pressMoreRow('Reports')),
  createStop('Receivables: empty', pressMoreRow('Who owes what')),
  createStop('Forecast: empty', pressMoreRow('Next 90 days')),
  createStop('Inventory: empty', pressMoreRow('Inventory')),
  createStop('Contacts: empty', pressMoreRow('Contacts')),
  createStop('Recurrences: empty', pressMoreRow('Recurring')),
  createStop('StatementImports: empty', pressMoreRow('Import statement')),
  createStop(
    'Recovery',
    page => executeOnBooks(page, ['PRAGMA user_version = 99']),
    reopenApp,
    waitForText('Your books could not be opened'),
  ),
];
