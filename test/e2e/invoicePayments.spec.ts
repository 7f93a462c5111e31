import { expect, test } from './support';
import { createFirstBusiness, getTransactionRows } from './support/books';
import {
  answerDialog,
  getAlert,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  openTab,
} from './support/controls';
import {
  addSentInvoice,
  chooseInvoiceAction,
  getInvoiceRows,
  getInvoiceSummary,
  markPaid,
  recordPartPayment,
} from './support/invoices';

test.beforeEach(({ page }) => createFirstBusiness(page));

test.describe('an invoice of 4,000 with 1,500 paid less a fee of 15', () => {
  test.beforeEach(async ({ page }) => {
    await addSentInvoice(page, { lines: [{ unitPrice: '4000' }] });
    await recordPartPayment(page, '1500', '15');
    await expect(getInvoiceSummary(page)).toContainText('$2,500.00');
  });

  test('shows its balance in the list', async ({ page }) => {
    await openTab(page, 'Invoices');
    await expect(getInvoiceRows(page)).toHaveText([
      /\$2,500\.00of \$4,000\.00/,
    ]);
  });

  test('books the rest when it is marked paid', async ({ page }) => {
    await markPaid(page);
    await openTab(page, 'Transactions');
    await expect(getTransactionRows(page)).toHaveText([
      /\+\$2,500\.00/,
      /-\$15\.00/,
      /\+\$1,500\.00/,
    ]);
  });

  test('keeps the deposit when it returns from paid to sent', async ({
    page,
  }) => {
    await markPaid(page);
    await chooseInvoiceAction(page, 'Return to sent');
    await answerDialog(page, 'Return to sent');
    await expect(getInvoiceSummary(page)).toHaveText(/Sent\$2,500\.00/);
  });

  test('is owed in full once the payment is removed', async ({ page }) => {
    await getButton(page, 'Remove the payment of $1,500.00').click();
    await answerDialog(page, 'Remove');
    await expect(getInvoiceSummary(page)).toHaveText(/Sent\$4,000\.00/);
  });

  test('says why it cannot be corrected below the payment', async ({
    page,
  }) => {
    await chooseInvoiceAction(page, 'Correct');
    await answerDialog(page, 'Correct');
    await getTextbox(page, 'Unit price').fill('1000');
    await getButton(page, 'Save').click();
    await expect(getAlert(page, 'less than what was paid')).toBeInViewport();
  });

  test('writes off only its balance', async ({ page }) => {
    await chooseInvoiceAction(page, 'Write off');
    await answerDialog(page, 'Write off');
    await expect(getVisibleText(page, '$2,500.00 written off')).toBeVisible();
  });
});

test('a foreign invoice is paid at the rate confirmed on the day', async ({
  page,
}) => {
  await addSentInvoice(page, {
    currency: 'EUR',
    exchangeRate: '1.1',
    lines: [{ unitPrice: '200' }],
  });
  await getButton(page, 'Mark paid').click();
  await expect(getTextbox(page, 'Exchange rate')).toHaveValue('1.1');
  await getTextbox(page, 'Exchange rate').fill('0.92');
  await answerDialog(page, 'Confirm payment');
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveText([/€200\.00\$184\.00/]);
});

test('a partial credit note refunds its units less their share of the discount', async ({
  page,
}) => {
  await addSentInvoice(page, {
    lines: [{ quantity: '4', unitPrice: '50' }],
    taxPct: '10',
    discount: '20',
  });
  await markPaid(page);
  await chooseInvoiceAction(page, 'Issue a credit note');
  await getTextbox(page, 'Quantity').fill('1');
  await expect(getVisibleText(page, /^You refund \$49\.50/)).toBeVisible();
  await getButton(page, 'Issue credit note').click();
  await expect(getHeading(page, 'CN-0001')).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveText([
    /Refund.*-\$49\.50/,
    /\+\$198\.00/,
  ]);
});

test('a whole credit note closes an unpaid invoice', async ({ page }) => {
  await addSentInvoice(page);
  await chooseInvoiceAction(page, 'Issue a credit note');
  await getButton(page, 'Issue credit note').click();
  await getButton(page, 'Invoice INV-0001').click();
  await expect(getInvoiceSummary(page)).toContainText('Credited');
});
