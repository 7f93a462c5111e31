import path from 'node:path';
import { openSampleBooks } from '../../test/e2e/screenCases/openSampleBooks';
import {
  createScreenCase,
  openScreenCase,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
  pressTab,
} from '../../test/e2e/screenCases/screenCase';
import { test } from '../../test/e2e/support';
import { getTextbox } from '../../test/e2e/support/controls';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');

const CASES_BY_FILE_NAME = {
  'dashboard.png': createScreenCase('Dashboard', openSampleBooks),
  'entry.png': createScreenCase(
    'TransactionEditor',
    pressButton('Add expense'),
    page => getTextbox(page, 'Notes').fill('Print proofs'),
    page => getTextbox(page, 'Amount').fill('18.50+6'),
  ),
  'invoice.png': createScreenCase(
    'InvoiceDetail',
    pressBack,
    pressDialogButton('Discard'),
    pressTab('Invoices'),
    pressButton(/^Juniper Books.*overdue/),
  ),
  'reports.png': createScreenCase('Reports', pressMoreRow('Reports')),
  'transactions-dark.png': createScreenCase(
    'Transactions',
    pressTab('Transactions'),
    page => page.emulateMedia({ colorScheme: 'dark' }),
  ),
};

// Late in the month, so that the month's figures are nearly complete.
test.use({ startTime: '2026-06-26T10:00', deviceScaleFactor: 1.5 });

test('captures the README screenshots', async ({ page }) => {
  for (const [fileName, screenCase] of Object.entries(CASES_BY_FILE_NAME)) {
    await openScreenCase(page, screenCase);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
});
