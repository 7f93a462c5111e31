import sumBy from 'lodash/sumBy';
import { expect, setClock, test } from '../support';
import { exportCsvRows } from '../support/backup';
import { createFirstBusiness } from '../support/books';
import {
  chooseOption,
  getButton,
  getRadio,
  getTextbox,
  openTab,
  saveForm,
} from '../support/controls';
import {
  expectFigures,
  openYearReport,
  restoreOnNewPhone,
  sumColumn,
} from '../support/journeys';
import { openBusinessEditor } from '../support/records';

test.use({ locale: 'en-IN', startTime: '2027-03-31T10:00' });

const PRICES = Array.from({ length: 80 }, (_, index) => 99 + index * 37);
const EXPECTED_DAY_TAX = sumBy(PRICES, price =>
  Math.round((price * 100 * 18) / 118),
);

test('an Indian shop logs 80 tax-inclusive sales on the last day of its year', async ({
  page,
}) => {
  test.slow();

  await test.step('starts its financial year in April', async () => {
    await createFirstBusiness(page, { name: 'Sharma Stores' });
    await openBusinessEditor(page, 'Sharma Stores', ['Financial year']);
    await chooseOption(page, 'Start month', 'April');
    await saveForm(page);
  });

  await test.step('types the rate once, then taps once for each sale', async () => {
    await openTab(page, 'Dashboard');
    await getButton(page, 'Add income').click();
    await getButton(page, 'More details').click();
    await getTextbox(page, 'Tax rate').fill('18');
    const amountField = getTextbox(page, 'Amount');
    for (const price of PRICES) {
      await amountField.fill(String(price));
      await getButton(page, 'Save and add another').click();
      await expect(amountField).toHaveValue('');
      await expect(amountField).toBeFocused();
    }
  });

  await test.step('leaves the form open and sells again on 1 April', async () => {
    await setClock(page, '2027-04-01T10:00');
    await getTextbox(page, 'Amount').fill('1,18,000');
    await saveForm(page);
  });

  await test.step('finds each day in its financial year', async () => {
    await openYearReport(page);
    await expectFigures(page, {
      Income: '₹1,18,000.00',
      'Profit excluding tax': '₹1,00,000.00',
    });
    await getButton(page, 'Previous period').click();
    await expectFigures(page, {
      // 80 × 99 + 37 × (79 × 80 / 2).
      Income: '₹1,24,840.00',
      'Tax collected': (EXPECTED_DAY_TAX / 100).toLocaleString('en-IN', {
        style: 'currency',
        currency: 'INR',
      }),
    });
  });

  await test.step('exports for the accountant', async () => {
    const rows = (await exportCsvRows(page))['transactions.csv'];
    expect(rows).toHaveLength(81);
    expect(sumColumn(rows, 'tax_amount')).toBe(EXPECTED_DAY_TAX + 18_000_00);
  });

  await test.step('keeps its rate on a new phone', async () => {
    await restoreOnNewPhone(page);
    await getButton(page, 'Add income').click();
    await expect(getRadio(page, '18%')).toBeChecked();
  });
});
