import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { addDays } from '../../../../domain/dates/isoDate';
import { getPaymentTimings } from './paymentTimings';
import { getAgingReport, listOutstandingReceivables } from './receivables';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

const getReport = () => getAgingReport(books.db, books.group, TODAY);

async function listAmounts(criteria) {
  const filter = { ...books.group, ...criteria };
  const receivables = await listOutstandingReceivables(books.db, filter, TODAY);
  return receivables.map(receivable => receivable.baseAmount);
}

test.each([
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
])('an invoice %i days late is in bucket %s', async (daysLate, bucket) => {
  const dueDate = addDays(TODAY, -daysLate);
  await books.sendInvoice(LINES, { issueDate: dueDate, dueDate });
  const { aging } = await getReport();
  expect(aging.buckets).toContainEqual({ bucket, amount: 10_000, ratio: 1 });
});

describe('with invoices and pending income', () => {
  beforeEach(async () => {
    const partPaid = await books.sendInvoice(LINES, {
      currency: 'EUR',
      fxRateToBase: '1.1',
    });
    await books.payInvoice(partPaid.id, { amount: '40', fxRateToBase: '1.2' });
    await books.addIncome('20', {
      status: 'pending',
      dueDate: '2026-06-14',
      contactId: books.client.id,
    });
    await books.addIncome('5', { status: 'pending' });
  });

  test('the total equals the outstanding figure', async () => {
    await books.addDraft(LINES);
    await books.sendInvoice(LINES, { kind: 'quote' });
    await books.addIncome('900', {
      status: 'pending',
      categoryId: await books.getCategoryId('Transfer in'),
    });
    expect((await getReport()).aging.total).toBe(9100);
    expect((await books.getOutstanding()).total).toBe(9100);
  });

  test('another business is excluded', async () => {
    const otherBooks = await createTestBooks({ name: 'Shop' }, books.services);
    await otherBooks.sendInvoice(LINES);
    await otherBooks.addIncome('1', { status: 'pending' });
    expect((await getReport()).aging.total).toBe(9100);
  });

  test('each client has a total and an overdue part', async () => {
    expect((await getReport()).clients).toMatchObject([
      { name: 'Acme', total: 8600, overdue: 2000 },
      { name: null, total: 500, overdue: 0 },
    ]);
  });

  test.each([
    [{}, [2000, 6600, 500]],
    [{ bucket: 'notDue' }, [6600, 500]],
    [{ kind: 'income' }, [2000, 500]],
    [{ contactId: null }, [500]],
  ])('%j lists the records behind its figure', async (criteria, expected) => {
    expect(await listAmounts(criteria)).toEqual(expected);
  });
});

describe('payment timing', () => {
  async function getTimingAfterPayments(daysToPayList) {
    for (const [index, daysToPay] of daysToPayList.entries()) {
      const date = addDays('2026-01-01', index);
      const issueDate = addDays(date, -daysToPay);
      const dueDate = addDays(issueDate, 14);
      const { id } = await books.sendInvoice(LINES, { issueDate, dueDate });
      await books.payInvoice(id, { date });
    }
    const timings = await getPaymentTimings(books.db, [books.businessId]);
    return timings.get(books.client.id);
  }

  test('one very late payment does not distort it', async () => {
    expect(await getTimingAfterPayments([20, 200, 9, 22])).toEqual({
      daysToPay: 21,
      daysLate: 7,
    });
  });

  test('a client who pays early is zero days late', async () => {
    expect(await getTimingAfterPayments([3])).toEqual({
      daysToPay: 3,
      daysLate: 0,
    });
  });

  test('only the latest 12 paid invoices count', async () => {
    const daysToPayList = [...Array(13).fill(60), ...Array(7).fill(10)];
    expect((await getTimingAfterPayments(daysToPayList)).daysToPay).toBe(10);
  });
});
