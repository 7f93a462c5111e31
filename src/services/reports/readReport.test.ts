import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../test/support/testBooks';
import { getPeriod } from '../../domain/dates/period';
import { voidInvoice } from '../commands/invoices/invoiceStatus';
import { markIncomeReceived } from '../commands/transactions/markIncomeReceived';
import { readComparison } from './readComparison';
import { readReport } from './readReport';

const MAY = getPeriod('month', '2026-05-01');
const JUNE = getPeriod('month', TODAY);
const TAXED_IN_MAY = { taxPct: '19', issueDate: '2026-05-20' };

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function readSection(period) {
  const request = {
    groups: [books.group],
    period,
    yearStart: '01-01',
    today: TODAY,
  };
  const [section] = await readReport(books.db, request);
  return section;
}

async function getCollectedTax(period) {
  const { tax } = await readSection(period);
  return {
    byPayment: tax.paymentDate.taxCollected,
    byInvoice: tax.invoiceDate.taxCollected,
  };
}

describe('the tax summary', () => {
  test('is absent while no tax is recorded', async () => {
    await books.addIncome('500');
    expect((await readSection(JUNE)).tax).toBeNull();
  });

  test('owes the tax collected less the tax on purchases and payments', async () => {
    await books.addIncome('1190', { taxAmount: '190' });
    await books.addExpense('952', { taxAmount: '152' });
    await books.addExpense('30', {
      categoryId: await books.getCategoryId('Sales tax payment'),
    });
    const expected = {
      taxCollected: 190_00,
      taxOnPurchases: 152_00,
      taxRemitted: 30_00,
      taxOwed: 8_00,
    };
    expect((await readSection(JUNE)).tax).toMatchObject({
      paymentDate: expected,
      invoiceDate: expected,
    });
  });

  test('counts an invoice in May by its date and in June by its payment', async () => {
    const invoice = await books.sendInvoice(
      [createLine('1', '100')],
      TAXED_IN_MAY,
    );
    await books.payInvoice(invoice.id);
    expect(await getCollectedTax(MAY)).toEqual({
      byPayment: 0,
      byInvoice: 19_00,
    });
    expect(await getCollectedTax(JUNE)).toEqual({
      byPayment: 19_00,
      byInvoice: 0,
    });
  });

  test('keeps income that arrived later on the day of its sale', async () => {
    const { id } = await books.addIncome('119', {
      taxAmount: '19',
      status: 'pending',
      date: '2026-05-20',
    });
    await markIncomeReceived(books.services, { id, date: TODAY });
    expect(await getCollectedTax(MAY)).toEqual({
      byPayment: 0,
      byInvoice: 19_00,
    });
  });

  test('takes a refunded credit note off once, on its own date', async () => {
    const lines = [createLine('1', '100')];
    const { id: invoiceId } = await books.sendInvoice(lines, TAXED_IN_MAY);
    await books.payInvoice(invoiceId, { date: '2026-05-25' });
    await books.creditInvoice(invoiceId, lines, { taxPct: '19' });
    expect(await getCollectedTax(JUNE)).toEqual({
      byPayment: -19_00,
      byInvoice: -19_00,
    });
  });

  test('ignores drafts, quotes and void invoices', async () => {
    const lines = [createLine('1', '100')];
    await books.addDraft(lines, TAXED_IN_MAY);
    await books.sendInvoice(lines, { ...TAXED_IN_MAY, kind: 'quote' });
    await voidInvoice(
      books.services,
      await books.sendInvoice(lines, TAXED_IN_MAY),
    );
    expect((await readSection(MAY)).tax).toBeNull();
  });
});

test('growth compares the first half of June with that of May', async () => {
  await books.addIncome('100', { date: '2026-05-15' });
  await books.addIncome('900', { date: '2026-05-16' });
  await books.addIncome('150');
  const [{ changes }] = (await readSection(JUNE)).growths;
  expect(changes[0]).toMatchObject({
    figure: 'income',
    earlier: 100_00,
    current: 150_00,
    ratio: 0.5,
  });
});

test('two empty periods have no growth to show', async () => {
  expect((await readSection(JUNE)).growths).toEqual([]);
});

test('daily averages exclude future days', async () => {
  await books.addExpense('150');
  await books.addExpense('900', { date: '2026-06-28' });
  expect((await readSection(JUNE)).insights).toMatchObject({
    dayCount: 15,
    averageExpenses: 10_00,
  });
});

test("a client's share is of all income, including that with no client", async () => {
  await books.addIncome('100', { contactId: books.client.id });
  await books.addIncome('300');
  expect((await readSection(JUNE)).clients.rows).toMatchObject([
    { name: 'Acme', amount: 100_00, share: 0.25 },
  ]);
});

test.each([
  ['2026-06-01', 'month', 12],
  ['2025-01-01', 'month', 18],
  ['2017-01-01', 'year', 10],
])(
  'the trend from %s to June 2026 is by %s, with %d points',
  async (from, unit, pointCount) => {
    const { trend } = await readSection({ unit: 'custom', from, to: JUNE.to });
    expect([trend.unit, trend.points.length]).toEqual([unit, pointCount]);
  },
);

test('the comparison ranks businesses within each currency', async () => {
  const shop = await createTestBooks({ name: 'Shop' }, books.services);
  const euroShop = await createTestBooks(
    { name: 'Laden', baseCurrency: 'EUR' },
    books.services,
  );
  await books.addExpense('10');
  await shop.addIncome('20');
  await euroShop.addIncome('900');
  const sections = await readComparison(
    books.db,
    [books.business, shop.business, euroShop.business],
    JUNE,
  );
  expect(sections.map(({ rows }) => rows.map(({ name }) => name))).toEqual([
    ['Shop', 'Studio'],
    ['Laden'],
  ]);
});
