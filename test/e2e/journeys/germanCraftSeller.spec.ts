import { expect, extractPdfText, test } from '../support';
import { exportCsvRows } from '../support/backup';
import { createFirstBusiness, openNewTransaction } from '../support/books';
import {
  createOption,
  fillTextboxes,
  getButton,
  getGroup,
  getHeading,
  getRadio,
  getSwitch,
  getTextbox,
  matchStart,
  openFromMore,
  openTab,
  saveForm,
} from '../support/controls';
import {
  addStockLine,
  chooseInvoiceAction,
  getInvoiceSummary,
  markPaid,
  sendDraft,
} from '../support/invoices';
import {
  expectFigures,
  openYearReport,
  restoreOnNewPhone,
  sumColumn,
} from '../support/journeys';
import { addItem, addSoldItem } from '../support/records';

test.use({ locale: 'de-DE' });

const EXPECTED_FIGURES = {
  // 47.60 + 10.70 + 34.50 − 10.70 + 267.77 − 22.02.
  Income: '327,85 €',
  // VAT of 190 + 7 on the restocks, and two broken mugs at 10.
  Expenses: '217,00 €',
  // 12 mugs at 10 and 6 books at 5.
  'Cost of goods': '150,00 €',
  Profit: '-39,15 €',
  // 7.60 + 0.70 + 4.50 − 0.70 + 38.27 − 3.52.
  'Tax collected': '46,85 €',
  'Profit excluding tax': '111,00 €',
};

// Mugs for 40 + 20 + 185 − 18.50, books for 10 + 10 − 10 + 44.50, then the restocks.
const EXPECTED_TAX_RATES = [
  '19% on 226,50 €43,03 €7% on 54,50 €3,82 €',
  '19% on 1.000,00 €190,00 €7% on 100,00 €7,00 €',
];

async function fillRestock(
  page,
  itemName: string,
  quantity: string,
  cost: string,
) {
  await openNewTransaction(page, 'Expense');
  await getButton(page, 'Restock').click();
  await getButton(page, matchStart('Item: ')).click();
  await getRadio(page, matchStart(itemName)).click();
  await fillTextboxes(page, { Quantity: quantity, 'Total cost': cost });
}

async function addPricedStockLine(
  page,
  itemName: string,
  quantity: string,
  unitPrice: string,
) {
  await addStockLine(page, itemName);
  await fillTextboxes(page, { Quantity: quantity, 'Unit price': unitPrice });
}

test('a German craft seller keeps stock at two VAT rates', async ({ page }) => {
  await test.step('restocks mugs at 19% and books at 7%', async () => {
    await createFirstBusiness(page, { name: 'Töpferei Müller' });
    await addItem(page, { name: 'Mug', salePrice: '23,80' });
    await addItem(page, { name: 'Book', salePrice: '10,70' });
    await fillRestock(page, 'Mug', '100', '1.190,00');
    await getButton(page, 'More details').click();
    await getTextbox(page, 'Tax rate').fill('19');
    await saveForm(page);
    await fillRestock(page, 'Book', '20', '107');
    await getRadio(page, 'Other').click();
    await getTextbox(page, 'Tax rate').fill('7');
    await saveForm(page);
  });

  await test.step('sells each item at its rate', async () => {
    for (const [itemName, quantity, rate] of [
      ['Mug', '2', '19%'],
      ['Book', '1', '7%'],
    ]) {
      await openNewTransaction(page, 'Income');
      await addSoldItem(page, itemName, quantity);
      await getRadio(page, rate).click();
      await saveForm(page);
    }
  });

  await test.step('sells both together with the tax filled in', async () => {
    await openNewTransaction(page, 'Income');
    await addSoldItem(page, 'Mug', '1');
    await addSoldItem(page, 'Book', '1');
    await expect(getTextbox(page, 'Tax amount')).toHaveValue('4,50');
    await saveForm(page);
  });

  await test.step('refunds the book of that sale', async () => {
    await getButton(page, /\+34,50/).click();
    await getButton(page, 'Record a refund').click();
    await expect(getHeading(page, 'Returned items')).toBeVisible();
    await getButton(page, 'Remove Mug').click();
    await getButton(page, 'Use this amount').click();
    await expect(getRadio(page, '7%')).toBeChecked();
    await saveForm(page);
  });

  await test.step('counts down two broken mugs', async () => {
    await openFromMore(page, 'Inventory');
    await getButton(page, 'Decrease stock of Mug').click({ clickCount: 2 });
    await expect(page.getByRole('status', { name: 'Mug: 95' })).toBeVisible();
  });

  await test.step('invoices a shop at both rates', async () => {
    await openTab(page, 'Dashboard');
    await getButton(page, 'New invoice').click();
    await createOption(page, 'New client', 'Café Größe');
    await getTextbox(page, 'Tax').fill('19');
    await addPricedStockLine(page, 'Mug', '10', '18,50');
    await addPricedStockLine(page, 'Book', '5', '8,90');
    await saveForm(page);
    const { files } = await sendDraft(page);
    // 185.00 × 1.19 + 44.50 × 1.07.
    expect(await extractPdfText(files[0].buffer)).toContain('267,77');
    await markPaid(page);
  });

  await test.step('takes one mug back with a credit note', async () => {
    await chooseInvoiceAction(page, 'Issue a credit note');
    await getButton(page, /Book/).click();
    await getButton(page, 'Remove line').click();
    await getButton(page, /Mug/).click();
    await getTextbox(page, 'Quantity').fill('1');
    await getSwitch(page, 'Put the goods back').click();
    await getButton(page, 'Issue credit note').click();
    await expect(getInvoiceSummary(page)).toContainText('22,02');
  });

  await test.step('exports for the accountant', async () => {
    const rowsByFile = await exportCsvRows(page);
    const transactionRows = rowsByFile['transactions.csv'];
    expect(sumColumn(transactionRows, 'base_tax_amount')).toBe(46_85 - 197_00);
    expect(sumColumn(transactionRows, 'cost_of_goods')).toBe(150_00);
    expect(transactionRows.slice(2, 5)).toMatchObject([
      { tax_percent: '19', tax_by_rate: '' },
      { tax_percent: '7', tax_by_rate: '' },
      {
        tax_percent: '',
        tax_by_rate: '19%: 3.80 of 23.80 / 7%: 0.70 of 10.70',
      },
    ]);
  });

  await test.step('reads the figures on a new phone', async () => {
    await restoreOnNewPhone(page);
    await openYearReport(page);
    await expectFigures(page, EXPECTED_FIGURES);
    for (const text of EXPECTED_TAX_RATES) {
      await expect(getGroup(page, 'Tax summary')).toContainText(text);
    }
    await openFromMore(page, 'Inventory');
    await expect(page.getByRole('status', { name: 'Mug: 86' })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Book: 14' })).toBeVisible();
  });
});
