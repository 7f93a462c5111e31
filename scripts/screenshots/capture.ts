import path from 'node:path';
import { test } from '../../test/e2e/support';
import { getTextbox } from '../../test/e2e/support/controls';
import { openSampleBooks } from '../../test/e2e/tour/openSampleBooks';
import {
  createStop,
  openStop,
  pressBack,
  pressButton,
  pressDialogButton,
  pressMoreRow,
  pressTab,
} from '../../test/e2e/tour/tour';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');

const STOPS_BY_FILE_NAME = {
  'dashboard.png': createStop('Dashboard', openSampleBooks),
  'entry.png': createStop(
    'TransactionEditor',
    pressButton('Add expense'),
    page => getTextbox(page, 'Notes').fill('Print proofs'),
    page => getTextbox(page, 'Amount').fill('18.50+6'),
  ),
  'invoice.png': createStop(
    'InvoiceDetail',
    pressBack,
    pressDialogButton('Discard'),
    pressTab('Invoices'),
    pressButton(/^Juniper Books.*overdue/),
  ),
  'reports.png': createStop('Reports', pressMoreRow('Reports')),
  'transactions-dark.png': createStop(
    'Transactions',
    pressTab('Transactions'),
    page => page.emulateMedia({ colorScheme: 'dark' }),
  ),
};

// Late in the month, so that the month's figures are nearly complete.
test.use({ startTime: '2026-06-26T10:00', deviceScaleFactor: 1.5 });

test('captures the README screenshots', async ({ page }) => {
  for (const [fileName, stop] of Object.entries(STOPS_BY_FILE_NAME)) {
    await openStop(page, stop);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
});
