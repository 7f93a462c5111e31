import { lightPalette } from '../../src/theme/colors';
import {
  countPixels,
  expect,
  extractPdfText,
  finishShare,
  renderPdfPage,
  test,
} from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  getGroup,
  chooseDate,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  matchStart,
  openFromMore,
} from './support/controls';
import { getFigure, switchBusiness, tapChart } from './support/dashboard';
import { addSentInvoice } from './support/invoices';
import { addBusiness } from './support/records';

test.beforeEach(({ page }) => createFirstBusiness(page));

test.describe('with two months of entries', () => {
  test.beforeEach(async ({ page }) => {
    await addTransaction(page, 'Income', '400', { date: '2026-05-10' });
    await addTransaction(page, 'Income', '500');
    await addTransaction(page, 'Expense', '90', { category: 'Travel' });
    await addTransaction(page, 'Expense', '30', {
      category: 'Software',
      date: '2026-06-03',
    });
    await openFromMore(page, 'Reports');
  });

  test('growth compares the same days of the month before', async ({
    page,
  }) => {
    const card = getGroup(page, 'Growth');
    await expect(card).toContainText('May 1 – May 15, 2026');
    await expect(card).toContainText('Income+25%$500.00was $400.00');
  });

  test('the doughnut answers a tap with the exact amount', async ({ page }) => {
    const doughnut = page.getByRole('img', {
      name: 'Expenses: Travel $90.00, Software $30.00',
    });
    await tapChart(doughnut, 0.2, 0.2);
    await expect(doughnut).toHaveText('Software$30.00');
  });

  test('a ranked category opens its entries', async ({ page }) => {
    await getButton(
      getGroup(page, 'Top expense categories'),
      'Travel $90.00 75%',
    ).click();
    await expect(getTransactionRows(page)).toHaveText([/-\$90\.00/]);
  });

  test('a day of the spending calendar opens its entries', async ({ page }) => {
    await getButton(page, 'Jun 3, 2026: $30.00').click();
    await getButton(page, 'Wed, Jun 3 $30.00').click();
    await expect(getTransactionRows(page)).toHaveText([/-\$30\.00/]);
  });

  test('a custom range includes both of its ends', async ({ page }) => {
    await getRadio(page, 'Custom').click();
    await chooseDate(page, 'From', '2026-05-10');
    await chooseDate(page, 'To', '2026-06-03');
    await getButton(page, 'Show report').click();
    await expect(
      getFigure(getGroup(page, 'Profit and loss'), 'Profit'),
    ).toContainText('$370.00');
  });

  test('Export PDF shares the figures with their charts', async ({ page }) => {
    await getButton(page, 'Export PDF').click();
    const [{ name, buffer }] = (await finishShare(page, 'completed')).files;
    expect(name).toBe('Report 2026-06-01 to 2026-06-30 Oak Studio.pdf');
    const text = await extractPdfText(buffer);
    expect(text).toMatch(/Profit\s+\$380\.00/);
    expect(text).toMatch(/Travel\s+75%\s+\$90\.00/);
    const firstPage = await renderPdfPage(buffer, 1);
    expect(
      countPixels(firstPage, lightPalette.tones.positive.vivid),
    ).toBeGreaterThan(500);
  });
});

test('an empty period says what to do', async ({ page }) => {
  await openFromMore(page, 'Reports');
  await expect(getHeading(page, 'Nothing in this period')).toBeVisible();
  await expect(getGroup(page, 'Monthly trend')).toContainText(
    'Nothing was earned or spent',
  );
});

test('an export with no app to receive it shows an error', async ({ page }) => {
  await openFromMore(page, 'Reports');
  await getButton(page, 'Export PDF').click();
  await finishShare(page, 'noTarget');
  await expect(getAlert(page, 'No app on this phone')).toBeVisible();
});

test('the tax on an unpaid invoice is owed only by invoice date', async ({
  page,
}) => {
  await addSentInvoice(page, { taxPct: '19' });
  await openFromMore(page, 'Reports');
  const card = getGroup(page, 'Tax summary');
  await expect(card).toContainText('Tax still owed$0.00');
  await getRadio(card, 'By invoice date').click();
  await expect(card).toContainText('Tax still owed$19.00');
});

test.describe('a report on all businesses', () => {
  test.beforeEach(async ({ page }) => {
    await addTransaction(page, 'Expense', '40');
    await addBusiness(page, { name: 'Market stall' });
    await addTransaction(page, 'Income', '300');
    await openFromMore(page, 'Reports');
    await switchBusiness(page, 'All businesses');
  });

  test('adds up their profit', async ({ page }) => {
    await expect(getFigure(getGroup(page, 'Summary'), 'Profit')).toContainText(
      '$260.00',
    );
  });

  test('ranks them by profit', async ({ page }) => {
    await expect(
      getGroup(page, 'Business comparison').getByRole('button'),
    ).toHaveText([
      matchStart('Market stall$300.00'),
      matchStart('Oak Studio-$40.00'),
    ]);
  });
});
