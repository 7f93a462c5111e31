import { expect, extractPdfText, setClock, test } from '../support';
import { exportCsvRows } from '../support/backup';
import { addTransaction, createFirstBusiness } from '../support/books';
import {
  answerDialog,
  chooseOption,
  fillTextboxes,
  getButton,
  getHeading,
  getSelect,
  getTextbox,
  saveForm,
} from '../support/controls';
import {
  fillNewInvoice,
  getInvoiceSummary,
  sendDraft,
} from '../support/invoices';
import {
  expectFigures,
  openYearReport,
  restoreOnNewPhone,
} from '../support/journeys';
import { openBusinessEditor } from '../support/records';

test.use({ locale: 'en-US', startTime: '2026-12-01T10:00' });

test('a US designer bills in euros, with half up front and the rest in January', async ({
  page,
}) => {
  await test.step('continues from invoice 214', async () => {
    await createFirstBusiness(page);
    await openBusinessEditor(page, 'Oak Studio', ['Numbering']);
    await getTextbox(page, 'Next invoice number').fill('215');
    await saveForm(page);
    await addTransaction(page, 'Expense', '54.99', { category: 'Software' });
  });

  await test.step('sends the invoice from its preview', async () => {
    await fillNewInvoice(page, {
      client: 'Maison Verte',
      currency: 'EUR',
      exchangeRate: '1.085',
      lines: [{ quantity: '42.5', unitPrice: '95.50' }],
    });
    await getButton(page, 'Preview').click();
    const { files } = await sendDraft(page);
    expect(files[0].name).toBe('INV-0215.pdf');
    expect(await extractPdfText(files[0].buffer)).toContain('€4,058.75');
  });

  await test.step('receives half up front', async () => {
    await getButton(page, 'Mark paid').click();
    await getButton(page, 'Half').click();
    await answerDialog(page, 'Confirm payment');
    await expect(getInvoiceSummary(page)).toContainText('€2,029.37');
  });

  await test.step('receives the rest in January, less a bank fee', async () => {
    await setClock(page, '2027-01-12T10:00');
    await getButton(page, 'Mark paid').click();
    await getButton(page, 'Add a bank fee').click();
    await fillTextboxes(page, { 'Exchange rate': '1.10', 'Bank fee': '15' });
    await answerDialog(page, 'Confirm payment');
  });

  await test.step('finds each payment in the year it arrived', async () => {
    await openYearReport(page);
    // 2,029.37 × 1.10, less 15 × 1.10.
    await expectFigures(page, { Income: '$2,232.31', Profit: '$2,215.81' });
    await getButton(page, 'Previous period').click();
    // 2,029.38 × 1.085, less 54.99.
    await expectFigures(page, { Income: '$2,201.88', Profit: '$2,146.89' });
  });

  await test.step('exports for the accountant', async () => {
    const rowsByFile = await exportCsvRows(page);
    expect(rowsByFile['transactions.csv']).toMatchObject([
      { date: '2026-12-01', amount: '-54.99', base_amount: '-54.99' },
      { date: '2026-12-01', amount: '2029.38', base_amount: '2201.88' },
      { date: '2027-01-12', amount: '2029.37', base_amount: '2232.31' },
      { date: '2027-01-12', amount: '-15.00', base_amount: '-16.50' },
    ]);
  });

  await test.step('bills the same client from a new phone', async () => {
    await restoreOnNewPhone(page);
    await getButton(page, 'New invoice').click();
    await chooseOption(page, 'Client', 'Maison Verte');
    await expect(getSelect(page, 'Currency')).toContainText('EUR');
    await expect(getTextbox(page, 'Exchange rate')).toHaveValue('1.1');
    await fillTextboxes(page, { Description: 'Icons', 'Unit price': '300' });
    await saveForm(page);
    await expect(getHeading(page, 'INV-0216')).toBeVisible();
  });
});
