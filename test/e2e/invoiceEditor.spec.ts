import { expect, test } from './support';
import { createFirstBusiness } from './support/books';
import {
  chooseDate,
  chooseOption,
  getAlert,
  getButton,
  getGroup,
  getHeading,
  getSelect,
  getSwitch,
  getTextbox,
  getVisibleText,
  matchStart,
  openTab,
  saveForm,
} from './support/controls';
import {
  addDraft,
  addStockLine,
  chooseInvoiceAction,
  fillNewInvoice,
  getInvoiceSummary,
} from './support/invoices';
import { addItem } from './support/records';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('acceptance 3: add lines 2 × 50 and 1 × 30, set tax 10% and a discount of 10, and the total is 132.00', async ({
  page,
}) => {
  await fillNewInvoice(page, {
    lines: [
      { quantity: '2', unitPrice: '50' },
      { quantity: '1', unitPrice: '30' },
    ],
    taxPct: '10',
    discount: '10',
  });
  await expect(getGroup(page, 'Total $132.00')).toBeVisible();
  await saveForm(page);
  await expect(getInvoiceSummary(page)).toContainText('$132.00');
});

test('two tax rates share the discount', async ({ page }) => {
  await addDraft(page, {
    lines: [{ unitPrice: '100' }, { unitPrice: '100', taxPct: '7' }],
    taxPct: '19',
    discount: '20',
  });
  await expect(getGroup(page, 'Tax 19% on $90.00 $17.10')).toBeVisible();
  await expect(getGroup(page, 'Tax 7% on $90.00 $6.30')).toBeVisible();
  await expect(getInvoiceSummary(page)).toContainText('$203.40');
});

test('a price of 15.00 that includes 19% tax totals 15.00', async ({
  page,
}) => {
  await fillNewInvoice(page, { lines: [{ unitPrice: '15' }], taxPct: '19' });
  await getButton(page, 'More details').click();
  await getSwitch(page, 'Prices include tax').click();
  await expect(getGroup(page, 'Total $15.00')).toBeVisible();
  await expect(
    getGroup(page, 'Includes Tax 19% on $12.61 $2.39'),
  ).toBeVisible();
});

test('lines are saved as they were moved and removed', async ({ page }) => {
  await fillNewInvoice(page, {
    lines: [
      { description: 'Logo', unitPrice: '1' },
      { description: 'Flyer', unitPrice: '20' },
      { description: 'Poster', unitPrice: '300' },
    ],
  });
  await getButton(page, 'Move line up').click();
  await getButton(page, matchStart('Logo')).click();
  await getButton(page, 'Remove line').click();
  await saveForm(page);
  await expect(getGroup(page, 'Lines')).toHaveText(
    /Poster1 × \$300.*Flyer1 × \$20.*Total\$320\.00/,
  );
});

test('Undo restores a removed line', async ({ page }) => {
  await fillNewInvoice(page, {
    lines: [{ unitPrice: '5' }, { unitPrice: '10' }],
  });
  await getButton(page, 'Remove line').click();
  await expect(getGroup(page, 'Total $5.00')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getGroup(page, 'Total $15.00')).toBeVisible();
});

test('a blank last line does not block saving', async ({ page }) => {
  await fillNewInvoice(page);
  await getButton(page, 'Add line').click();
  await saveForm(page);
  await expect(getInvoiceSummary(page)).toContainText('$100.00');
});

test('a failed save opens the incomplete line', async ({ page }) => {
  await fillNewInvoice(page, {
    lines: [{ description: '', unitPrice: '5' }, { unitPrice: '10' }],
  });
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'Describe this line.')).toBeVisible();
  await getTextbox(getGroup(page, 'Line 1'), 'Description').fill('Postage');
  await saveForm(page);
  await expect(getInvoiceSummary(page)).toContainText('$15.00');
});

test('a line with an unreadable price stays open with its text', async ({
  page,
}) => {
  await fillNewInvoice(page, { lines: [{ unitPrice: '12..5' }] });
  await getButton(page, 'Add line').click();
  await expect(getAlert(page, 'Enter a number')).toBeVisible();
  await expect(getTextbox(page, 'Unit price')).toHaveValue('12..5');
});

test('the due date keeps the payment terms when the issue date moves', async ({
  page,
}) => {
  await fillNewInvoice(page);
  await chooseDate(page, 'Issue date', '2026-07-01');
  await expect(getSelect(page, 'Due date')).toHaveText(/Jul 15, 2026/);
});

test('a new invoice starts with the tax rate of the last one', async ({
  page,
}) => {
  await addDraft(page, { taxPct: '19' });
  await openTab(page, 'Invoices');
  await getButton(page, 'New invoice').click();
  await expect(getTextbox(page, 'Tax')).toHaveValue('19');
});

test('previewing and then saving takes one number', async ({ page }) => {
  await fillNewInvoice(page);
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await getButton(page, 'Back').click();
  await saveForm(page);
  await expect(getHeading(page, 'INV-0001')).toBeVisible();
});

test('a duplicate has the same total under the next number', async ({
  page,
}) => {
  await addDraft(page, { taxPct: '10' });
  await chooseInvoiceAction(page, 'Duplicate');
  await saveForm(page);
  await expect(getHeading(page, 'INV-0002')).toBeVisible();
  await expect(getInvoiceSummary(page)).toContainText('$110.00');
});

test.describe('a stock line', () => {
  test.beforeEach(async ({ page }) => {
    await addItem(page, { name: 'Mug', salePrice: '20', quantity: '2' });
    await fillNewInvoice(page, { lines: [] });
    await addStockLine(page, 'Mug');
  });

  test('converts its price into a foreign currency', async ({ page }) => {
    await chooseOption(page, 'Currency', 'EUR');
    await getTextbox(page, 'Exchange rate').pressSequentially('1.25');
    await expect(getTextbox(page, 'Unit price')).toHaveValue('16');
  });

  test('warns when it would take the stock below zero', async ({ page }) => {
    await getTextbox(page, 'Quantity').fill('5');
    await expect(getVisibleText(page, /takes the count to -3/)).toBeVisible();
  });
});
