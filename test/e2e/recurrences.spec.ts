import type { Page } from '@playwright/test';
import { expect, reopenApp, setClock, test } from './support';
import {
  addTransaction,
  chooseCategory,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  getGroup,
  answerDialog,
  chooseDate,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getSelect,
  getTextbox,
  matchStart,
  openFromMore,
  openTab,
  saveForm,
} from './support/controls';
import {
  addDraft,
  chooseInvoiceAction,
  getInvoiceSummary,
} from './support/invoices';

async function addMonthlyRent(page: Page, firstDate = '2026-07-01') {
  await openFromMore(page, 'Recurring');
  await getButton(page, 'Add recurring entry').click();
  await getTextbox(page, 'Amount').fill('900');
  await chooseCategory(page, 'Travel');
  await getTextbox(page, 'Notes').fill('Van rent');
  await chooseDate(page, 'First date', firstDate);
  await saveForm(page);
}

function getRentRow(page: Page) {
  return getButton(page, matchStart('Van rent'));
}

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
});

test('after three months away, each missed expense appears once and the owner is told', async ({
  page,
}) => {
  await addMonthlyRent(page);
  await setClock(page, '2026-09-15T10:00');
  await expect(getAlert(page, 'Added on schedule: 3 expenses')).toBeVisible();
  await expect(getRentRow(page)).toContainText('Oct 1');

  await reopenApp(page);
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveCount(3);
});

test('repeated income is added as pending and opens from its notice', async ({
  page,
}) => {
  await addTransaction(page, 'Income', '250');
  await getTransactionRows(page).click();
  await getButton(page, 'Repeat').click();
  await getRadio(page, 'Weekly').click();
  await expect(getSelect(page, 'First date')).toContainText('Jun 22, 2026');
  await getTextbox(page, 'Amount').fill('275');
  await saveForm(page);

  await setClock(page, '2026-06-22T10:00');
  await getButton(getAlert(page, '1 pending income entry'), 'View').click();
  await expect(getTextbox(page, 'Amount')).toHaveValue('275.00');
  await expect(getRadio(page, 'Pending')).toBeChecked();
});

test('resuming a paused schedule skips the paused months', async ({ page }) => {
  await addMonthlyRent(page);
  await getRentRow(page).click();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();

  await setClock(page, '2026-09-15T10:00');
  await getButton(page, 'Resume').click();
  await expect(getSelect(page, 'Next date')).toContainText('Oct 1, 2026');
  await saveForm(page);
  await openTab(page, 'Transactions');
  await expect(getHeading(page, 'No entries yet')).toBeVisible();
});

test('deleting a schedule keeps the entry that it added', async ({ page }) => {
  await addMonthlyRent(page, '2026-06-15');
  await getRentRow(page).click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'Nothing repeats yet')).toBeVisible();

  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveCount(1);
});

test('a repeated invoice is added as a draft with its edited price', async ({
  page,
}) => {
  await addDraft(page, { taxPct: '10' });
  await chooseInvoiceAction(page, 'Repeat');
  await getTextbox(page, 'Unit price').fill('120');
  await saveForm(page);

  await setClock(page, '2026-07-15T10:00');
  await getButton(getAlert(page, '1 draft invoice'), 'View').click();
  await expect(getHeading(page, /INV-0002/)).toBeVisible();
  await expect(getInvoiceSummary(page)).toContainText('Draft');
  await expect(getInvoiceSummary(page)).toContainText('$132.00');
});

test('a repeated invoice saves without its blank last line', async ({
  page,
}) => {
  await addDraft(page);
  await chooseInvoiceAction(page, 'Repeat');
  await getButton(page, 'Add line').click();
  await expect(getGroup(page, 'Line 2')).toBeVisible();
  await saveForm(page);

  await setClock(page, '2026-07-15T10:00');
  await getButton(getAlert(page, '1 draft invoice'), 'View').click();
  await expect(getHeading(page, /INV-0002/)).toBeVisible();
  await expect(getInvoiceSummary(page)).toContainText('$100.00');
});
