import { createTestBooks, TODAY } from '../../../../../test/support/testBooks';
import { saveContact } from '../../../commands/contacts';
import { runInTransaction } from '../../../commands/defineCommand';
import { saveTransaction } from '../../../commands/transactions/saveTransaction';
import { listTransactionPage } from './transactionPages';
import { listFilterTotals } from './transactionTotals';

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function listAmounts(criteria) {
  return (await books.listTransactions(criteria)).map(row => row.amount / 100);
}

function toFilter(criteria = {}) {
  return { businessIds: [books.businessId], ...criteria };
}

function addManyExpenses(count: number) {
  const { businessId } = books;
  const input = {
    businessId,
    type: 'expense',
    amount: '1',
    date: TODAY,
    notes: 'stamps',
  };
  return runInTransaction(books.services, async context => {
    for (let index = 0; index < count; index += 1) {
      await saveTransaction(context, input);
    }
  });
}

describe('criteria', () => {
  beforeEach(async () => {
    const categoryId = await books.getCategoryId('Travel');
    await books.addExpense('1', {
      notes: 'Café CRÈME 50% "off"',
      isDeductible: true,
    });
    await books.addExpense('2', {
      notes: 'Καφές',
      categoryId,
      date: '2026-05-01',
    });
    await books.addIncome('3', { notes: 'Logo', contactId: books.client.id });
    await books.addIncome('4', { status: 'pending', dueDate: '2026-06-14' });
    await books.addIncome('5', { status: 'pending', dueDate: TODAY });
  });

  test.each([
    [{}, [5, 4, 3, 1, 2]],
    [{ type: 'expense' }, [1, 2]],
    [{ search: 'creme' }, [1]],
    [{ search: 'ΑΦΕ' }, [2]],
    [{ search: 'rave' }, [2]],
    [{ search: 'acme logo' }, [3]],
    [{ search: 'go' }, [3]],
    [{ search: '%' }, [1]],
    [{ search: '"off"' }, [1]],
    [{ search: 'acme creme' }, []],
    [{ search: 'logo xylophone' }, []],
    [{ status: 'overdue' }, [4]],
    [{ status: 'pending' }, [5, 4]],
    [{ isDeductible: false }, [2]],
    [{ range: { from: '2026-05-01', to: '2026-05-01' } }, [2]],
    [{ figure: 'profit' }, [3, 1, 2]],
  ])('%j lists %j', async (criteria, expected) => {
    expect(await listAmounts(criteria)).toEqual(expected);
  });

  test('search follows a renamed contact', async () => {
    await saveContact(books.services, { ...books.client, name: 'Zenith' });
    expect(await listAmounts({ search: 'zenith' })).toEqual([3]);
  });

  test('search follows edited notes', async () => {
    const [row] = await books.listTransactions({ search: 'logo' });
    await books.editTransaction(row.id, { notes: 'Poster' });
    expect(await listAmounts({ search: 'poster' })).toEqual([3]);
  });

  test('the total keeps pending income apart from the net', async () => {
    expect(await listFilterTotals(books.db, toFilter(), TODAY)).toEqual([
      {
        currency: 'USD',
        transactionCount: 5,
        amount: 0,
        pendingIncome: 9_00,
        stockLoss: 0,
      },
    ]);
  });

  test('the total of a search covers only its matches', async () => {
    const totals = await listFilterTotals(
      books.db,
      toFilter({ search: 'creme' }),
      TODAY,
    );
    expect(totals).toMatchObject([{ transactionCount: 1, amount: -1_00 }]);
  });
});

test('totals keep each base currency apart', async () => {
  const euroBooks = await createTestBooks(
    { baseCurrency: 'EUR' },
    books.services,
  );
  await books.addIncome('10');
  await euroBooks.addIncome('20');
  const filter = { businessIds: [books.businessId, euroBooks.businessId] };
  expect(await listFilterTotals(books.db, filter, TODAY)).toMatchObject([
    { currency: 'EUR', amount: 20_00 },
    { currency: 'USD', amount: 10_00 },
  ]);
});

test('paging reaches every match of a common word exactly once', async () => {
  await addManyExpenses(1010);
  const ids = [];
  let cursor = null;
  do {
    const page = await listTransactionPage(
      books.db,
      toFilter({ search: 'stamp' }),
      TODAY,
      cursor,
    );
    ids.push(...page.rows.map(row => row.id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([1010, 1010]);
});

test('a word that is common in notes also finds a contact of that name', async () => {
  await addManyExpenses(1010);
  await saveContact(books.services, { ...books.client, name: 'Stamp Club' });
  await books.addIncome('7', { contactId: books.client.id });
  const [newestAmount] = await listAmounts({ search: 'stamp' });
  expect(newestAmount).toBe(7);
});

test.each([
  [{ type: 'income' }],
  [{ search: 'logo' }],
  [{ search: 'go' }],
  [{ figure: 'income' }],
])(
  'the day totals of %j leave out the rows between its matches',
  async criteria => {
    await books.addIncome('1', { notes: 'Logo', date: '2026-06-01' });
    await books.addExpense('2', { date: '2026-06-02' });
    await books.addExpense('4', { date: '2026-06-03' });
    await books.addIncome('8', { notes: 'Logo', date: '2026-06-03' });
    const page = await listTransactionPage(books.db, toFilter(criteria), TODAY);
    expect(page.dayTotals).toMatchObject([
      { date: '2026-06-01', amount: 1_00 },
      { date: '2026-06-03', amount: 8_00 },
    ]);
  },
);

test('a day total includes rows beyond the first page', async () => {
  await addManyExpenses(60);
  const { dayTotals } = await listTransactionPage(books.db, toFilter(), TODAY);
  expect(dayTotals).toMatchObject([{ date: TODAY, amount: -60_00 }]);
});

test('a page of several businesses is in one date order', async () => {
  const otherBooks = await createTestBooks({}, books.services);
  await books.addExpense('1', { date: '2026-06-01' });
  await books.addExpense('3', { date: '2026-06-03' });
  await otherBooks.addExpense('4', { date: '2026-06-03' });
  await otherBooks.addExpense('2', { date: '2026-06-02' });
  const businessIds = [books.businessId, otherBooks.businessId];
  expect(await listAmounts({ businessIds })).toEqual([4, 3, 2, 1]);
});

test('the second page of a date range continues within the same day', async () => {
  await addManyExpenses(60);
  const filter = toFilter({ range: { from: '2026-06-01', to: '2026-06-30' } });
  const { nextCursor } = await listTransactionPage(books.db, filter, TODAY);
  const { rows } = await listTransactionPage(
    books.db,
    filter,
    TODAY,
    nextCursor,
  );
  expect(rows).toHaveLength(10);
});

test('notes that look like JSON are listed as text', async () => {
  const notes = '{"path": "C:\\\\tax", "sign": "🧾"}';
  await books.addExpense('1', { notes });
  expect(await books.listTransactions()).toMatchObject([{ notes }]);
});

test.each([
  [{ status: 'received' }, 1_00],
  [{ isDeductible: true }, -4_00],
  [{ isDeductible: false }, -8_00],
])('the total of %j counts only its rows', async (criteria, amount) => {
  await books.addIncome('1');
  await books.addIncome('2', { status: 'pending' });
  await books.addExpense('4', { isDeductible: true });
  await books.addExpense('8', { isDeductible: false });
  const totals = await listFilterTotals(books.db, toFilter(criteria), TODAY);
  expect(totals).toMatchObject([{ transactionCount: 1, amount }]);
});
