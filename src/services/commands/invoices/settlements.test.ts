import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../test/support/testBooks';
import { saveProject } from '../projects';
import { deleteTransaction } from '../transactions/deleteTransaction';
import { returnInvoiceToDraft, voidInvoice } from './invoiceStatus';
import { issueCreditNote } from './issueCreditNote';
import { writeOffInvoice } from './payments';
import {
  returnInvoiceToSent,
  undoSettlement,
  voidCreditNote,
} from './undoSettlement';
import { updateInvoiceTransaction } from './updateInvoiceTransaction';

let books;
let invoice;

beforeEach(async () => {
  books = await createTestBooks({ baseCurrency: 'EUR' });
});

function creditLines(lines, fields = {}) {
  return issueCreditNote(books.services, {
    invoiceId: invoice.id,
    issueDate: TODAY,
    lines,
    ...fields,
  });
}

describe('an invoice of 4,000 with a deposit of 2,000', () => {
  let deposit;

  beforeEach(async () => {
    invoice = await books.sendInvoice([createLine('1', '4000')]);
    deposit = await books.payInvoice(invoice.id, { amount: '2000' });
  });

  test('is 4,000 of income once it is marked paid', async () => {
    await books.payInvoice(invoice.id);
    expect(await books.getFigures()).toMatchObject({ income: 4000_00 });
  });

  test('links the income to its client', async () => {
    expect(await books.listTransactions()).toMatchObject([
      { contactName: 'Acme' },
    ]);
  });

  test('keeps the deposit when it returns to sent', async () => {
    await books.payInvoice(invoice.id);
    await returnInvoiceToSent(books.services, invoice);
    expect(await books.getInvoice(invoice.id)).toMatchObject({
      status: 'sent',
      balance: 2000_00,
    });
  });

  test('reopens when the income is deleted', async () => {
    await deleteTransaction(books.services, { id: deposit.transactionId });
    expect(await books.getInvoice(invoice.id)).toMatchObject({
      balance: 4000_00,
    });
  });

  test('rejects a payment above the balance', async () => {
    await expect(
      books.payInvoice(invoice.id, { amount: '2000.01' }),
    ).rejects.toThrow('paymentAboveBalance');
  });

  test('rejects a direct edit of the income', async () => {
    await expect(
      books.editTransaction(deposit.transactionId, { amount: '1' }),
    ).rejects.toThrow('amountIsLinked');
  });

  test('cannot be voided', async () => {
    await expect(voidInvoice(books.services, invoice)).rejects.toThrow(
      'cannotVoid',
    );
  });

  test('cannot be corrected below the deposit', async () => {
    const lines = [createLine('1', '1999')];
    await expect(books.editInvoice(invoice.id, { lines })).rejects.toThrow(
      'totalBelowPaid',
    );
  });

  test('books a bank fee as an expense', async () => {
    await books.payInvoice(invoice.id, { fee: '15' });
    expect(await books.getFigures()).toMatchObject({
      income: 4000_00,
      expenses: 15_00,
    });
  });

  test('drops the fee together with its payment', async () => {
    await undoSettlement(
      books.services,
      await books.payInvoice(invoice.id, { fee: '15' }),
    );
    expect(await books.getFigures()).toMatchObject({ expenses: 0 });
  });

  test('moves the fee to the new date of its payment', async () => {
    const { transactionId } = await books.payInvoice(invoice.id, { fee: '15' });
    const date = '2026-05-31';
    await updateInvoiceTransaction(books.services, { id: transactionId, date });
    expect(await books.getFigures({ from: date, to: date })).toMatchObject({
      expenses: 15_00,
    });
  });

  test('moves the fee to the project of a correction', async () => {
    await books.payInvoice(invoice.id, { fee: '15' });
    const { id: projectId } = await saveProject(books.services, {
      businessId: books.businessId,
      name: 'Website',
    });
    await books.editInvoice(invoice.id, { projectId });
    expect(
      await books.listTransactions({ projectId, type: 'expense' }),
    ).toMatchObject([{ amount: 15_00 }]);
  });

  test('rejects a credit note at a tax rate that it did not charge', async () => {
    await expect(
      creditLines([createLine('1', '100')], { taxPct: '19' }),
    ).rejects.toThrow('creditTaxRate');
  });

  test('takes a credit note off its balance', async () => {
    await creditLines([createLine('1', '500')]);
    expect(await books.getOutstanding()).toMatchObject({ total: 1500_00 });
  });

  test('refunds only the part of a credit note above its balance', async () => {
    await creditLines([createLine('1', '2500')]);
    expect(await books.getFigures()).toMatchObject({ income: 1500_00 });
  });

  test('rejects credit notes above its total', async () => {
    await creditLines([createLine('1', '1000')]);
    await expect(creditLines([createLine('1', '3001')])).rejects.toThrow(
      'creditOutOfRange',
    );
  });

  test('keeps a payment that a refund depends on', async () => {
    await creditLines([createLine('1', '2500')]);
    await expect(undoSettlement(books.services, deposit)).rejects.toThrow(
      'laterSettlement',
    );
  });
});

test('an invoice with a void credit note cannot return to draft', async () => {
  invoice = await books.sendInvoice([createLine('1', '100')]);
  await voidCreditNote(
    books.services,
    await creditLines([createLine('1', '10')]),
  );
  await expect(returnInvoiceToDraft(books.services, invoice)).rejects.toThrow(
    'invalidStatus',
  );
});

test('200 USD paid at 0.92 is 184.00 EUR', async () => {
  invoice = await books.sendInvoice([createLine('1', '200')], {
    currency: 'USD',
    fxRateToBase: '0.9',
  });
  await books.payInvoice(invoice.id, { fxRateToBase: '0.92' });
  expect(await books.getFigures()).toMatchObject({ income: 184_00 });
});

test('paying an invoice of zero creates no income', async () => {
  invoice = await books.sendInvoice([createLine('1', '0')]);
  await books.payInvoice(invoice.id);
  expect(await books.getInvoice(invoice.id)).toMatchObject({ status: 'paid' });
  expect(await books.listTransactions()).toEqual([]);
});

test('payments share the tax and add up to it exactly', async () => {
  invoice = await books.sendInvoice([createLine('1', '0.84')], {
    taxPct: '19',
  });
  for (const amount of ['0.33', '0.33', '0.34']) {
    await books.payInvoice(invoice.id, { amount });
  }
  expect(await books.getFigures()).toMatchObject({
    income: 1_00,
    taxCollected: 16,
  });
});

describe('goods that cost 400, invoiced at 1,000, with 250 paid', () => {
  beforeEach(async () => {
    const item = await books.addItem({ quantity: 10, unitCost: '40' });
    invoice = await books.sendInvoice([
      createLine('10', '100', { itemId: item.id }),
    ]);
    await books.payInvoice(invoice.id, { amount: '250' });
  });

  test('are a profit of 150 with 750 outstanding', async () => {
    expect(await books.getFigures()).toMatchObject({ profit: 150_00 });
    expect(await books.getOutstanding()).toMatchObject({ total: 750_00 });
  });

  test('are a loss of 150 and no expense once the rest is written off', async () => {
    await writeOffInvoice(books.services, {
      invoiceId: invoice.id,
      date: TODAY,
    });
    expect(await books.getFigures()).toMatchObject({
      profit: -150_00,
      expenses: 0,
    });
  });
});

describe('a paid invoice with 1 of 4 units returned', () => {
  let item;
  let creditNote;
  const returnUnits = quantity =>
    creditLines([createLine(quantity, '100', { itemId: item.id })], {
      taxPct: '19',
      isStockReturned: true,
    });

  beforeEach(async () => {
    item = await books.addItem({ quantity: 4, unitCost: '40' });
    invoice = await books.sendInvoice(
      [createLine('4', '100', { itemId: item.id })],
      { taxPct: '19' },
    );
    await books.payInvoice(invoice.id);
    creditNote = await returnUnits('1');
  });

  test('has the income, tax and cost of 3 units', async () => {
    expect(await books.getFigures()).toMatchObject({
      income: 357_00,
      taxCollected: 57_00,
      costOfGoods: 120_00,
    });
  });

  test('has the unit back in stock', async () => {
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 1 });
  });

  test('is whole again once the credit note is voided', async () => {
    await voidCreditNote(books.services, creditNote);
    expect(await books.getFigures()).toMatchObject({
      income: 476_00,
      costOfGoods: 160_00,
    });
  });

  test('is credited once the other units are returned', async () => {
    await returnUnits('3');
    expect(await books.getInvoice(invoice.id)).toMatchObject({
      status: 'credited',
    });
  });
});
