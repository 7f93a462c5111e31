import { chooseFile, expect, reopenApp, test } from './support';
import {
  addTransaction,
  attachReceipt,
  createFirstBusiness,
  getTransactionRows,
  openNewTransaction,
} from './support/books';
import {
  answerDialog,
  chooseDate,
  chooseOption,
  createOption,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
  saveForm,
} from './support/controls';

test.beforeEach(({ page }) => createFirstBusiness(page));

test.describe('a new expense', () => {
  test.beforeEach(({ page }) => openNewTransaction(page, 'Expense'));

  test('evaluates a sum typed with the operator keys', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('12.5');
    await getButton(page, 'Times').click();
    await page.keyboard.type('3');
    await getButton(page, 'Plus').click();
    await page.keyboard.type('4');
    await expect(getVisibleText(page, '= $41.50')).toBeVisible();
    await saveForm(page);
    await expect(getTransactionRows(page)).toContainText('-$41.50');
  });

  for (const [amount, message] of [
    ['', 'Enter an amount.'],
    ['0', 'Enter a number greater than zero.'],
    ['1.2345', 'Use at most 2 decimals.'],
  ]) {
    test(`rejects the amount "${amount}" and keeps it`, async ({ page }) => {
      await getTextbox(page, 'Amount').fill(amount);
      await getButton(page, 'Save').click();
      await expect(getAlert(page, message)).toBeVisible();
      await expect(getTextbox(page, 'Amount')).toHaveValue(amount);
    });
  }

  test('rejects a date more than a year ahead until it is corrected', async ({
    page,
  }) => {
    await getTextbox(page, 'Amount').fill('5');
    await chooseDate(page, 'Date', '2027-06-16');
    await getButton(page, 'Save').click();
    await expect(getAlert(page, 'no more than one year ahead')).toBeVisible();
    await chooseDate(page, 'Date', '2026-06-14');
    await saveForm(page);
    await expect(getHeading(page, 'Yesterday')).toBeVisible();
  });

  test('saves once on a double tap', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('5');
    await getButton(page, 'Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(getVisibleText(page, '1 transaction')).toBeVisible();
  });

  test('stays open and empty after "Save and add another"', async ({
    page,
  }) => {
    await getTextbox(page, 'Amount').fill('5');
    await getButton(page, 'Save and add another').click();
    await expect(getTextbox(page, 'Amount')).toHaveValue('');
    await page.keyboard.type('7');
    await saveForm(page);
    await expect(getTransactionRows(page)).toContainText(['-$7.00', '-$5.00']);
  });

  test('asks before discarding typed text', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('5');
    await getButton(page, 'Back').click();
    await answerDialog(page, 'Keep editing');
    await expect(getTextbox(page, 'Amount')).toHaveValue('5');
    await getButton(page, 'Back').click();
    await answerDialog(page, 'Discard');
    await expect(getHeading(page, 'No entries yet')).toBeVisible();
  });

  test('creates a category and a vendor in place', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('5');
    await createOption(page, 'New category', 'Clay');
    await expect(getRadio(page, 'Clay')).toBeChecked();
    await getButton(page, 'More details').click();
    await createOption(page, 'New vendor', 'Kiln & Co');
    await saveForm(page);
    await expect(getTransactionRows(page)).toHaveAccessibleName(
      'Kiln & Co Clay -$5.00',
    );
  });

  test('remembers the rate of a foreign currency', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('200');
    await chooseOption(page, 'Currency', 'EUR');
    await getTextbox(page, 'Exchange rate').fill('1,085');
    await expect(getVisibleText(page, '€200.00 = $217.00')).toBeVisible();
    await saveForm(page);
    await openNewTransaction(page, 'Income');
    await chooseOption(page, 'Currency', 'EUR');
    await expect(getTextbox(page, 'Exchange rate')).toHaveValue('1.085');
  });

  test('keeps a receipt that opens after a restart', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('120');
    await attachReceipt(page, 'Files');
    await saveForm(page);

    await reopenApp(page);
    await page.getByRole('tab', { name: 'Transactions' }).click();
    await getTransactionRows(page).click();
    await getButton(page, 'Open receipt.png').click();
    await expect(
      page.getByRole('dialog', { name: 'System file viewer' }),
    ).toBeVisible();
  });

  test('refuses an attachment above 10 MB', async ({ page }) => {
    const buffer = Buffer.alloc(10 * 1024 * 1024 + 1);
    await getButton(page, 'More details').click();
    await chooseFile(
      page,
      { name: 'scan.pdf', mimeType: 'application/pdf', buffer },
      () => getButton(page, 'Files').click(),
    );
    await expect(getAlert(page, 'larger than 10 MB')).toBeVisible();
  });
});

test('a duplicate is a second entry dated today', async ({ page }) => {
  await addTransaction(page, 'Expense', '9', { date: '2026-06-01' });
  await getTransactionRows(page).click();
  await getButton(page, 'Duplicate').click();
  await expect(getHeading(page, 'Add expense')).toBeVisible();
  await saveForm(page);
  await expect(getTransactionRows(page)).toHaveCount(2);
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('an entry is deleted after a confirmation', async ({ page }) => {
  await addTransaction(page, 'Expense', '9');
  await getTransactionRows(page).click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'No entries yet')).toBeVisible();
});

test('"Mark received" moves overdue income to the day it arrived', async ({
  page,
}) => {
  await addTransaction(page, 'Income', '200', {
    date: '2026-06-01',
    dueDate: '2026-06-10',
  });
  await getTransactionRows(page).filter({ hasText: 'Overdue' }).click();
  await getButton(page, 'Mark received').click();
  await getButton(page, 'Confirm').click();
  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getTransactionRows(page)).not.toContainText('Overdue');
});
