import { createRecurrenceBooks } from '../../../../test/support/testRecurrences';
import { deleteRecurrence, setRecurrencePaused } from './recurrenceStatus';

let books;
beforeEach(async () => {
  books = await createRecurrenceBooks();
});

test.each([
  ['amount', { amount: '0' }],
  ['amount', { amount: '1.001' }],
  ['categoryId', { categoryId: null }],
  ['fxRateToBase', { currency: 'EUR' }],
  ['endDate', { endDate: '2026-06-30' }],
  ['nextDate', { frequency: 'weekly', nextDate: '2006-07-01' }],
])('rejects %s in %j', async (field, fields) => {
  await expect(books.repeatExpense(fields)).rejects.toMatchObject({
    issues: [{ field }],
  });
});

test('a new amount applies only to later occurrences', async () => {
  const { id } = await books.repeatExpense();
  await books.addOccurrencesOn('2026-07-01');
  await books.repeatExpense({ id, amount: '120', nextDate: '2026-08-01' });
  await books.addOccurrencesOn('2026-08-01');
  expect((await books.getFigures()).expenses).toBe(22000);
});

test('saving a next date that was already added does not add it again', async () => {
  const { id, nextDate } = await books.repeatExpense();
  await books.addOccurrencesOn(nextDate);
  expect((await books.repeatExpense({ id, nextDate })).nextDate).toBe(
    '2026-08-01',
  );
});

test('editing in a short month keeps the day of the start date', async () => {
  await books.repeatExpense({
    startDate: '2026-05-31',
    nextDate: '2026-06-30',
  });
  await books.addOccurrencesOn('2026-07-31');
  expect(await books.listTransactionDates()).toEqual([
    '2026-06-30',
    '2026-07-31',
  ]);
});

test('nothing is added after the end date', async () => {
  await books.repeatExpense({ endDate: '2026-08-15' });
  expect((await books.addOccurrencesOn('2026-12-01')).addedCount).toBe(2);
});

test('resuming skips the paused time', async () => {
  const { id } = await books.repeatExpense();
  await setRecurrencePaused(books.services, { id, isPaused: true });
  await books.addOccurrencesOn('2026-09-15');
  await setRecurrencePaused(books.services, { id, isPaused: false });
  await books.addOccurrencesOn('2026-10-01');
  expect(await books.listTransactionDates()).toEqual(['2026-10-01']);
});

test('deleting a recurrence keeps what it added', async () => {
  const { id } = await books.repeatExpense();
  await books.addOccurrencesOn('2026-07-01');
  await deleteRecurrence(books.services, { id });
  await books.addOccurrencesOn('2026-09-01');
  expect(await books.listTransactionDates()).toEqual(['2026-07-01']);
});
