import { sumBy } from 'lodash';
import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { ALL_TIME } from '../../../../domain/dates/isoDate';
import { issueCreditNote } from '../../../commands/invoices/issueCreditNote';
import { getTaxByRate } from './taxByRate';

const MUGS = createLine('1', '100', { taxPct: '19' });
const BOOKS = createLine('1', '200', { taxPct: '7' });
const POSTAGE = createLine('1', '7', { taxPct: '0' });

let books;

beforeEach(async () => {
  books = await createTestBooks({ baseCurrency: 'EUR' });
});

function readTax() {
  return getTaxByRate(books.db, books.group, ALL_TIME);
}

function createTotal(taxPct, net, tax) {
  return { taxPct, net, tax };
}

test('income is summed by rate, highest first, less refunds', async () => {
  await books.addIncome('107', { taxPct: '7' });
  await books.addIncome('50', { taxAmount: '5' });
  await books.addIncome('357', { taxPct: '19' });
  await books.addIncome('119', { taxPct: '19.00', isRefund: true });
  await books.addIncome('80');
  expect((await readTax()).receipts).toEqual([
    createTotal('19', 200_00, 38_00),
    createTotal('7', 100_00, 7_00),
    createTotal(null, 45_00, 5_00),
  ]);
});

test('purchases include restocks, but no transfers', async () => {
  await books.addExpense('105', { taxPct: '5' });
  await books.restockItem((await books.addItem()).id, 10, '118', {
    taxPct: '18',
  });
  await books.addExpense('118', {
    taxPct: '18',
    categoryId: await books.getCategoryId('Transfer out'),
  });
  expect((await readTax()).purchases).toEqual([
    createTotal('18', 100_00, 18_00),
    createTotal('5', 100_00, 5_00),
  ]);
});

describe('an invoice of 100 at 19%, 200 at 7% and 7 untaxed', () => {
  const WHOLE_INVOICE = [
    createTotal('19', 100_00, 19_00),
    createTotal('7', 200_00, 14_00),
  ];
  let invoiceId;

  beforeEach(async () => {
    invoiceId = (await books.sendInvoice([MUGS, BOOKS, POSTAGE])).id;
  });

  function creditLine(line) {
    return issueCreditNote(books.services, {
      invoiceId,
      issueDate: TODAY,
      lines: [line],
    });
  }

  test('counts only by invoice date while it is unpaid', async () => {
    expect(await readTax()).toMatchObject({
      receipts: [],
      sales: WHOLE_INVOICE,
    });
  });

  test('gives half of each rate to a payment of half', async () => {
    await books.payInvoice(invoiceId, { amount: '170' });
    expect((await readTax()).receipts).toEqual([
      createTotal('19', 50_00, 9_50),
      createTotal('7', 100_00, 7_00),
    ]);
  });

  test('is matched exactly by uneven payments', async () => {
    for (const amount of ['33.33', '0.07', '101.01', undefined]) {
      await books.payInvoice(invoiceId, { amount });
    }
    expect((await readTax()).receipts).toEqual(WHOLE_INVOICE);
  });

  test('loses only the credited rate to a refund', async () => {
    await books.payInvoice(invoiceId);
    await creditLine(BOOKS);
    const expected = [createTotal('19', 100_00, 19_00)];
    expect(await readTax()).toMatchObject({
      receipts: expected,
      sales: expected,
    });
  });

  test('keeps both rates when the untaxed line is credited before payment', async () => {
    await creditLine(POSTAGE);
    await books.payInvoice(invoiceId);
    expect((await readTax()).receipts).toEqual(WHOLE_INVOICE);
  });

  test('moves its payment to the rate of a correction', async () => {
    await books.payInvoice(invoiceId, { amount: '107' });
    await books.editInvoice(invoiceId, { lines: [BOOKS] });
    expect((await readTax()).receipts).toEqual([
      createTotal('7', 100_00, 7_00),
    ]);
  });
});

test('converted rates add up to the tax collected', async () => {
  // Rounded on their own, 0.095 and 0.035 would give 0.14.
  const conversion = { currency: 'USD', fxRateToBase: '0.5' };
  const lines = ['19', '7'].map(taxPct => createLine('1', '1', { taxPct }));
  await books.payInvoice(
    (await books.sendInvoice(lines, conversion)).id,
    conversion,
  );

  expect(sumBy((await readTax()).receipts, 'tax')).toBe(13);
  expect(await books.getFigures()).toMatchObject({ taxCollected: 13 });
});
