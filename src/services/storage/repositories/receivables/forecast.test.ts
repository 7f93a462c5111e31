import { createLine, TODAY } from '../../../../../test/support/testBooks';
import { createRecurrenceBooks } from '../../../../../test/support/testRecurrences';
import { updateRecurrence } from '../recurrences';
import { getForecast } from './forecast';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createRecurrenceBooks();
});

const readForecast = () => getForecast(books.db, books.group, TODAY);

/** Each expected payment as `[date, amount]`. */
async function listPayments() {
  const { weeks } = await readForecast();
  return weeks.flatMap(week =>
    week.payments.map(({ date, amount }) => [date, amount]),
  );
}

async function payInvoiceTenDaysLate() {
  const { id } = await books.sendInvoice(LINES, {
    issueDate: '2026-04-01',
    dueDate: '2026-04-15',
  });
  await books.payInvoice(id, { date: '2026-04-25' });
}

function addPendingIncome(dueDate) {
  return books.addIncome('10', { status: 'pending', dueDate });
}

test('the balance of an invoice is expected on its due date', async () => {
  const { id } = await books.sendInvoice(LINES, { dueDate: '2026-06-29' });
  await books.payInvoice(id, { amount: '40' });
  expect(await listPayments()).toEqual([['2026-06-29', 6000]]);
});

test('an invoice is shifted by how late its client usually pays', async () => {
  await payInvoiceTenDaysLate();
  await books.sendInvoice(LINES, { dueDate: '2026-06-29' });
  expect(await listPayments()).toEqual([['2026-07-09', 10_000]]);
});

test('overdue money is counted today and reported as late', async () => {
  await addPendingIncome('2026-06-01');
  expect(await listPayments()).toEqual([[TODAY, 1000]]);
  expect((await readForecast()).lateAmount).toBe(1000);
});

test('earlier income without a due date is not late', async () => {
  await books.addIncome('10', { status: 'pending', date: '2026-01-01' });
  expect(await readForecast()).toMatchObject({ moneyIn: 1000, lateAmount: 0 });
});

test('day 90 is included and day 91 is not', async () => {
  await addPendingIncome('2026-09-12');
  await addPendingIncome('2026-09-13');
  expect(await listPayments()).toEqual([['2026-09-12', 1000]]);
});

test('a recurring expense is money out until its end date', async () => {
  await books.repeatExpense({ nextDate: '2026-07-01', endDate: '2026-08-31' });
  expect(await listPayments()).toEqual([
    ['2026-07-01', -10_000],
    ['2026-08-01', -10_000],
  ]);
});

test('a recurring invoice is expected after its terms and the usual delay', async () => {
  await payInvoiceTenDaysLate();
  await books.repeatInvoice({ nextDate: '2026-07-01', paymentTermsDays: 14 });
  expect(await listPayments()).toEqual([
    ['2026-07-25', 10_000],
    ['2026-08-25', 10_000],
  ]);
});

test.each([{ isPaused: true }, { categoryId: null }])(
  'a recurrence stopped by %j is omitted',
  async changes => {
    const { id } = await books.repeatExpense();
    await updateRecurrence(books.db, id, changes);
    expect(await listPayments()).toEqual([]);
  },
);

test('the running net accumulates the weeks', async () => {
  await addPendingIncome('2026-06-22');
  await books.repeatExpense({ nextDate: '2026-07-01' });
  const { weeks } = await readForecast();
  expect(weeks.slice(0, 4).map(week => week.runningNet)).toEqual([
    0, 1000, -9000, -9000,
  ]);
});
