import { expect, reopenApp, setClock, test } from './support';
import {
  addTransaction,
  attachReceipt,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  getGroup,
  chooseOption,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
  matchStart,
  openTab,
  saveForm,
} from './support/controls';
import { getFigure, switchBusiness, tapChart } from './support/dashboard';
import { addSentInvoice, getInvoiceRows } from './support/invoices';
import { addBusiness, openBusinessEditor } from './support/records';

// The position of June's bars, as a fraction of the year chart's width.
const JUNE_X_RATIO = 0.52;

test.beforeEach(({ page }) => createFirstBusiness(page));

test('acceptance 1: profit calculation', async ({ page }) => {
  await expect(getHeading(page, 'No entries yet')).toBeVisible();
  await getButton(page, 'Add income').click();
  await getTextbox(page, 'Amount').fill('500');
  await expect(getRadio(page, 'Received')).toBeChecked();
  await saveForm(page);

  await getButton(page, 'Add expense').click();
  await getTextbox(page, 'Amount').fill('120');
  await attachReceipt(page, 'Photos');
  await saveForm(page);
  await expect(getFigure(page, "Today's profit")).toContainText(/^\$380\.00/);

  await reopenApp(page);
  await expect(getFigure(page, "Today's profit")).toContainText(/^\$380\.00/);
  await getFigure(page, 'Expenses').click();
  await getTransactionRows(page).click();
  await expect(getButton(page, 'Open receipt.png')).toBeVisible();
});

test('acceptance 2: outstanding income', async ({ page }) => {
  await addTransaction(page, 'Income', '200', { dueDate: '2026-06-14' });
  await reopenApp(page);
  await expect(getFigure(page, 'Outstanding')).toContainText('$200.00');
  await expect(getFigure(page, 'Profit')).toContainText('$0.00');
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toContainText('Overdue');
});

test('on a small phone an expense takes two taps and its digits', async ({
  page,
}) => {
  await addTransaction(page, 'Income', '500');
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, 'Dashboard');
  await expect(getFigure(page, "Today's profit")).toBeVisible();
  await expect(getButton(page, 'Add expense')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Add expense').click();
  await expect(getTextbox(page, 'Amount')).toBeFocused();
  await page.keyboard.type('45');
  await saveForm(page);
  await expect(getFigure(page, "Today's profit")).toContainText('$455.00');
});

test.describe('with entries in May and June', () => {
  test.beforeEach(async ({ page }) => {
    await addTransaction(page, 'Income', '70', { date: '2026-05-31' });
    await addTransaction(page, 'Income', '500');
    await addTransaction(page, 'Expense', '120');
    await openTab(page, 'Dashboard');
  });

  test('a figure opens the entries that add up to it', async ({ page }) => {
    await expect(getFigure(page, 'Profit')).toContainText('$380.00');
    await getFigure(page, 'Profit').click();
    await expect(getTransactionRows(page)).toHaveText([
      /-\$120\.00/,
      /\+\$500\.00/,
    ]);
    await expect(getVisibleText(page, '+$380.00').first()).toBeVisible();
  });

  test('the period steps back, widens and returns', async ({ page }) => {
    await getButton(page, 'Previous period').click();
    await expect(getFigure(page, 'Profit')).toContainText('$70.00');
    await getRadio(page, 'Quarter').click();
    await expect(getFigure(page, 'Profit')).toContainText('$450.00');
    await getRadio(page, 'Month').click();
    await getButton(page, 'May 2026 Go to this month').click();
    await expect(getFigure(page, 'Profit')).toContainText('$380.00');
  });

  test('the chart answers a tap with exact amounts', async ({ page }) => {
    await getRadio(page, 'Year').click();
    await tapChart(
      page.getByRole('img', { name: 'May 2026: Income $70.00' }),
      JUNE_X_RATIO,
    );
    const readout = getGroup(page, 'June 2026');
    await expect(getFigure(readout, 'Income')).toContainText('$500.00');
    await getFigure(readout, 'Expenses').click();
    await expect(getTransactionRows(page)).toHaveText([/-\$120\.00/]);
  });

  test('the figures move on with the calendar', async ({ page }) => {
    await setClock(page, '2026-07-01T08:00');
    await expect(getVisibleText(page, 'July 2026')).toBeVisible();
    await expect(getFigure(page, "Today's profit")).toContainText('$0.00');
  });

  test('nothing mentions stock, tax, projects or late invoices', async ({
    page,
  }) => {
    await expect(getGroup(page, 'Top categories')).toBeVisible();
    await expect(
      getVisibleText(page, /stock|tax|goods|top projects|overdue/i),
    ).toHaveCount(0);
  });
});

test.describe('with an overdue invoice and pending income', () => {
  test.beforeEach(async ({ page }) => {
    await addSentInvoice(page, {
      issueDate: '2026-05-01',
      dueDate: '2026-06-05',
    });
    await addTransaction(page, 'Income', '200', { dueDate: '2026-06-30' });
    await openTab(page, 'Dashboard');
  });

  test('outstanding shows its two parts and opens both', async ({ page }) => {
    await expect(getFigure(page, 'Unpaid invoices')).toContainText('$100.00');
    await expect(getFigure(page, 'Pending income')).toContainText('$200.00');
    await getButton(page, 'Outstanding $300.00').click();
    await expect(getButton(page, /\$\d/)).toHaveText([
      /\$100\.00/,
      /\$200\.00/,
    ]);
  });

  test('the overdue card leads to the late invoice', async ({ page }) => {
    const card = getGroup(page, 'Overdue invoices');
    await expect(getButton(card, matchStart('Acme'))).toContainText(
      '10 days late',
    );
    await getButton(card, 'Total of 1 invoice $100.00').click();
    await expect(getInvoiceRows(page)).toHaveCount(1);
  });
});

test('the year follows a financial year from 6 April', async ({ page }) => {
  await openBusinessEditor(page, 'Oak Studio', ['Financial year']);
  await chooseOption(page, 'Start month', 'April');
  await chooseOption(page, 'Start day', '6');
  await saveForm(page);
  await addTransaction(page, 'Income', '5', { date: '2026-04-05' });
  await addTransaction(page, 'Income', '600', { date: '2026-04-06' });
  await openTab(page, 'Dashboard');
  await getRadio(page, 'Year').click();
  await expect(getVisibleText(page, 'Apr 6, 2026 – Apr 5, 2027')).toBeVisible();
  await expect(getFigure(page, 'Income')).toContainText('$600.00');
});

test('"All businesses" shows each currency apart', async ({ page }) => {
  await addTransaction(page, 'Income', '500');
  await addBusiness(page, { name: 'Atelier', currency: 'EUR' });
  await addTransaction(page, 'Income', '30');
  await openTab(page, 'Dashboard');
  await switchBusiness(page, 'All businesses');
  await expect(getFigure(page, 'Profit')).toHaveText([/\$500\.00/, /€30\.00/]);
  await expect(
    getGroup(page, 'Income versus expenses').getByRole('img'),
  ).toHaveCount(2);
});
