import { createTestBooks } from '../../../../../test/support/testBooks';
import { listTotalsByLink } from './rankings';

let books;
let categoryId;

beforeEach(async () => {
  books = await createTestBooks();
  categoryId = await books.getCategoryId('Travel');
});

async function getExpensesByCategory(from: string, to: string) {
  const totals = await listTotalsByLink(books.db, 'categoryId', books.group, {
    from,
    to,
  });
  return Object.fromEntries(
    totals.map(({ name, expenses }) => [name ?? 'unassigned', expenses]),
  );
}

test.each([
  ['2026-02-01', '2026-02-28', { Travel: 600, unassigned: 1600 }],
  ['2026-01-01', '2026-03-31', { Travel: 1500, unassigned: 1600 }],
  ['2026-02-01', '2026-02-27', { Travel: 200, unassigned: 1600 }],
  ['2026-02-02', '2026-02-28', { Travel: 400, unassigned: 1600 }],
  ['2026-02-01', '2026-02-01', { Travel: 200 }],
  ['2026-04-01', '2026-04-30', {}],
])('sums the days from %s to %s', async (from, to, expectedExpenses) => {
  await books.addExpense('1', { categoryId, date: '2026-01-31' });
  await books.addExpense('2', { categoryId, date: '2026-02-01' });
  await books.addExpense('4', { categoryId, date: '2026-02-28' });
  await books.addExpense('8', { categoryId, date: '2026-03-01' });
  await books.addExpense('16', { date: '2026-02-10' });

  expect(await getExpensesByCategory(from, to)).toEqual(expectedExpenses);
});

test('an edit moves the amount to its new month and category', async () => {
  const { id } = await books.addExpense('5', { date: '2026-01-31' });

  await books.addExpense('7', { id, categoryId, date: '2026-02-01' });

  expect(await getExpensesByCategory('2026-01-01', '2026-01-31')).toEqual({});
  expect(await getExpensesByCategory('2026-02-01', '2026-02-28')).toEqual({
    Travel: 700,
  });
});
