import { expect, extractPdfText, finishShare, test } from './support';
import { addTransaction, createFirstBusiness } from './support/books';
import {
  getAlert,
  getButton,
  getHeading,
  openFromMore,
} from './support/controls';
import {
  addSentInvoice,
  markPaid,
  recordPartPayment,
} from './support/invoices';

// 45 days overdue on the day that the tests start.
const OVERDUE_INVOICE = { issueDate: '2026-04-17', dueDate: '2026-05-01' };

async function openStatement(page) {
  await openFromMore(page, 'Who owes what');
  await getButton(page, /^Acme/).click();
  await getButton(page, 'View statement').click();
}

test.beforeEach(({ page }) => createFirstBusiness(page));

test('unpaid invoices and pending income are split by age', async ({
  page,
}) => {
  await addSentInvoice(page, OVERDUE_INVOICE);
  await addTransaction(page, 'Income', '25', { dueDate: '2026-06-20' });
  await openFromMore(page, 'Who owes what');

  await expect(getButton(page, 'Outstanding $125.00')).toBeVisible();
  await expect(getButton(page, 'Not due $25.00')).toBeVisible();
  await expect(getButton(page, '31–60 days late $100.00')).toBeVisible();
});

test('paying the invoice behind a figure clears it and gives the days to pay', async ({
  page,
}) => {
  await addSentInvoice(page, OVERDUE_INVOICE);
  await openFromMore(page, 'Who owes what');
  await getButton(page, '31–60 days late $100.00').click();
  await getButton(page, /INV-0001.*45 days overdue/).click();
  await markPaid(page);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Nothing unpaid here')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Nobody owes you anything')).toBeVisible();
  await expect(getButton(page, 'Acme Usually pays in 59 days')).toBeVisible();
});

test('the shared statement has a running balance', async ({ page }) => {
  await addSentInvoice(page);
  await recordPartPayment(page, '40');
  await openStatement(page);
  await getButton(page, 'Send').click();
  const { files } = await finishShare(page);

  expect(await extractPdfText(files[0].buffer)).toMatch(
    /Acme.*Invoice INV-0001.*\$100\.00 \$100\.00.*-\$40\.00 \$60\.00 Balance due \$60\.00/,
  );
});

test('sending a statement with no share target shows an error', async ({
  page,
}) => {
  await addSentInvoice(page);
  await openStatement(page);
  await getButton(page, 'Send').click();
  await finishShare(page, 'noTarget');

  await expect(getAlert(page, 'No app on this phone')).toBeVisible();
});
