import { expect, test } from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  chooseOption,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
} from './support/controls';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('acceptance 8: filter by Travel, and exactly 3 rows are listed', async ({
  page,
}) => {
  for (const category of [
    'Travel',
    'Software',
    'Travel',
    'Software',
    'Travel',
  ]) {
    await addTransaction(page, 'Expense', '10', { category });
  }
  await getButton(page, 'Filters').click();
  await chooseOption(page, 'Category', 'Travel');
  await getButton(page, 'Apply filters').click();
  await expect(getTransactionRows(page)).toHaveText([
    /Travel/,
    /Travel/,
    /Travel/,
  ]);
  await expect(getVisibleText(page, '3 transactions')).toBeVisible();
});

test.describe('with an income and an expense', () => {
  test.beforeEach(async ({ page }) => {
    await addTransaction(page, 'Expense', '4', { notes: 'Café crème' });
    await addTransaction(page, 'Income', '90', { date: '2026-05-20' });
  });

  test('search matches part of a word without its accent', async ({ page }) => {
    await getTextbox(page, 'Search transactions').fill('REME');
    await expect(getTransactionRows(page)).toHaveText([/Café crème/]);
  });

  test('the Income segment lists only income', async ({ page }) => {
    await getRadio(page, 'Income').click();
    await expect(getTransactionRows(page)).toHaveText([/\+\$90\.00/]);
  });

  test('a date preset limits the rows', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await getRadio(page, 'Last month').click();
    await getButton(page, 'Apply filters').click();
    await expect(getTransactionRows(page)).toHaveText([/\+\$90\.00/]);
  });

  test('"Clear filters" brings the rows back when nothing matches', async ({
    page,
  }) => {
    await getTextbox(page, 'Search transactions').fill('xylophone');
    await expect(getHeading(page, 'No matching transactions')).toBeVisible();
    await getButton(page, 'Clear filters').click();
    await expect(getTransactionRows(page)).toHaveCount(2);
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are typed and shown with a decimal comma', async ({ page }) => {
    await addTransaction(page, 'Income', '1.280,50');
    await expect(getTransactionRows(page)).toContainText('+1.280,50 €');
  });
});
