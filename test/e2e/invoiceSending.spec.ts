import {
  expect,
  extractPdfText,
  finishShare,
  moveClock,
  test,
} from './support';
import { createFirstBusiness, getTransactionRows } from './support/books';
import {
  getGroup,
  answerDialog,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
  saveForm,
} from './support/controls';
import {
  addDraft,
  addSentInvoice,
  chooseInvoiceAction,
  getInvoiceRows,
  getInvoiceSummary,
  markPaid,
  sendDraft,
} from './support/invoices';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('acceptance 4: tap Send and complete the share, and the status becomes sent; tap "Mark paid", and the status becomes paid and a received income of the same total appears', async ({
  page,
}) => {
  await addDraft(page, { lines: [{ unitPrice: '120' }], taxPct: '10' });
  await expect(getInvoiceSummary(page)).toContainText('Draft');
  await sendDraft(page);
  await expect(getInvoiceSummary(page)).toContainText('Sent');
  await markPaid(page);
  await expect(getInvoiceSummary(page)).toContainText('Paid');
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveText([
    /Acme.*INV-0001\+\$132\.00/,
  ]);
});

test('the shared PDF holds the client and the total', async ({ page }) => {
  await addDraft(page, {
    client: 'Oak & "Elm"',
    lines: [{ unitPrice: '16.50' }],
    taxPct: '19',
  });
  const { files } = await sendDraft(page);
  const text = await extractPdfText(files[0].buffer);
  expect(text).toContain('Oak & "Elm"');
  expect(text).toMatch(/Total\s+\$19\.64/);
});

for (const [outcome, expectedMessage] of [
  ['dismissed', 'Sending was not confirmed'],
  ['noTarget', 'No app on this phone'],
] as const) {
  test(`a share with the outcome ${outcome} leaves a draft that can be marked as sent`, async ({
    page,
  }) => {
    await addDraft(page);
    await getButton(page, 'Send').click();
    await finishShare(page, outcome);
    await expect(getAlert(page, expectedMessage)).toBeVisible();
    await expect(getInvoiceSummary(page)).toContainText('Draft');
    await getButton(page, 'Mark as sent').click();
    await expect(getInvoiceSummary(page)).toContainText('Sent');
  });
}

test('Undo returns a sent invoice to draft', async ({ page }) => {
  await addDraft(page);
  await sendDraft(page);
  await getButton(page, 'Undo').click();
  await expect(getGroup(page, 'History')).toContainText('Returned to draft');
  await expect(getInvoiceSummary(page)).toContainText('Draft');
});

test('an overdue invoice offers a reminder, which joins its history', async ({
  page,
}) => {
  await addSentInvoice(page);
  await moveClock(page, { days: 17 });
  await expect(getInvoiceSummary(page)).toContainText('3 days overdue');
  await getButton(page, 'Send reminder').click();
  const { subject } = await finishShare(page, 'completed');
  expect(subject).toMatch(/^Reminder/);
  await expect(getGroup(page, 'History')).toContainText('Reminder sent');
});

test('a sent invoice is corrected after a confirmation', async ({ page }) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Correct');
  await answerDialog(page, 'Correct');
  await getTextbox(page, 'Unit price').fill('80');
  await saveForm(page);
  await expect(getInvoiceSummary(page)).toHaveText(/Sent\$80\.00/);
});

test('a voided invoice is no longer unpaid', async ({ page }) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Void');
  await answerDialog(page, 'Void');
  await expect(getInvoiceSummary(page)).toContainText('Void');
  await openTab(page, 'Invoices');
  await expect(getButton(page, 'Unpaid $0.00')).toBeVisible();
});

test('a deleted draft leaves the list', async ({ page }) => {
  await addDraft(page);
  await chooseInvoiceAction(page, 'Delete draft');
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'No invoices yet')).toBeVisible();
});

test('the Overdue filter lists only late invoices, with their days late', async ({
  page,
}) => {
  await addSentInvoice(page, { issueDate: '2026-05-22' });
  await addSentInvoice(page, { client: 'Birch' });
  await openTab(page, 'Invoices');
  await getRadio(page, 'Overdue').click();
  await expect(getInvoiceRows(page)).toHaveText([/Acme.*10 days overdue/]);
});

test('a sent quote turns into a draft invoice in one tap', async ({ page }) => {
  await addSentInvoice(page, { kind: 'Quote' });
  await getButton(page, 'Turn into invoice').click();
  await expect(getHeading(page, 'INV-0001')).toBeVisible();
  await expect(getInvoiceSummary(page)).toHaveText(/Draft\$100\.00/);
  await openTab(page, 'Invoices');
  await getRadio(page, 'Quotes').click();
  await expect(getInvoiceRows(page)).toHaveText([/QUO-0001.*Accepted/]);
});
