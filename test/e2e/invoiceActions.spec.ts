import { expect, finishShare, test } from './support';
import { createFirstBusiness } from './support/books';
import {
  getGroup,
  answerDialog,
  chooseDate,
  createOption,
  getButton,
  getDialog,
  getHeading,
  getTextbox,
  getVisibleText,
  matchStart,
  openFromMore,
  openTab,
  saveForm,
} from './support/controls';
import {
  addDraft,
  addSentInvoice,
  addStockLine,
  chooseInvoiceAction,
  getInvoiceSummary,
} from './support/invoices';
import { addItem } from './support/records';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('an edited draft is marked as sent from its preview', async ({ page }) => {
  await addDraft(page);
  await chooseInvoiceAction(page, 'Edit draft');
  await getTextbox(page, 'Unit price').fill('250');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Send').click();
  await finishShare(page, 'dismissed');
  await getButton(page, 'Mark as sent').click();
  await expect(getInvoiceSummary(page)).toContainText(/Sent.*\$250\.00/);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Invoices')).toBeVisible();
});

test('a sent invoice is shared again as a PDF', async ({ page }) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Share PDF');
  const { files } = await finishShare(page);
  expect(files[0].name).toBe('INV-0001.pdf');
});

test('a dismissed reminder is recorded only when the owner confirms it', async ({
  page,
}) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Send reminder');
  await finishShare(page, 'dismissed');
  await expect(getVisibleText(page, 'Reminder sent')).toBeHidden();
  await getButton(page, 'Mark reminder as sent').click();
  await expect(getVisibleText(page, 'Reminder sent')).toBeVisible();
});

test('a write-off takes the chosen date', async ({ page }) => {
  await addSentInvoice(page, { issueDate: '2025-10-01' });
  await chooseInvoiceAction(page, 'Write off');
  await chooseDate(page, 'Written off on', '2025-12-31');
  await answerDialog(page, 'Write off');
  await expect(getGroup(page, 'History')).toContainText('Dec 31, 2025');
});

test('a sheet asks before it discards a typed amount', async ({ page }) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Record a part payment');
  await getTextbox(page, 'Amount').fill('40');
  await getButton(page, 'Close').click();
  await answerDialog(page, 'Keep editing');
  await expect(getTextbox(page, 'Amount')).toHaveValue('40');
  await getButton(page, 'Close').click();
  await answerDialog(page, 'Discard');
  await expect(getDialog(page, 'Record a part payment')).toBeHidden();
});

test('a declined quote can still become an invoice, which it opens', async ({
  page,
}) => {
  await addSentInvoice(page, { kind: 'Quote' });
  await chooseInvoiceAction(page, 'Mark declined');
  await expect(getInvoiceSummary(page)).toContainText('Declined');
  await chooseInvoiceAction(page, 'Turn into invoice');
  await expect(getHeading(page, 'INV-0001')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open invoice').click();
  await expect(getHeading(page, 'INV-0001')).toBeVisible();
});

test('a stock movement opens its invoice', async ({ page }) => {
  await addItem(page, { name: 'Mug', salePrice: '20', quantity: '5' });
  await openTab(page, 'Dashboard');
  await getButton(page, 'New invoice').click();
  await createOption(page, 'New client', 'Acme');
  await addStockLine(page, 'Mug');
  await saveForm(page);
  await chooseInvoiceAction(page, 'Mark as sent');
  await openFromMore(page, 'Inventory');
  await getButton(page, matchStart('Mug')).click();
  await getButton(page, /^Sold.*INV-0001/).click();
  await expect(getHeading(page, 'INV-0001')).toBeVisible();
});
