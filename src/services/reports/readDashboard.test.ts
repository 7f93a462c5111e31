import sumBy from 'lodash/sumBy';
import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../test/support/testBooks';
import { groupByBaseCurrency } from '../../domain/business';
import { getPeriod } from '../../domain/dates/period';
import { toRowFilter } from '../../domain/reports/ranking';
import { saveCategory } from '../commands/categories';
import { readDashboard } from './readDashboard';

const JUNE = getPeriod('month', TODAY);

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function readSection(period = JUNE) {
  const [section] = await readDashboard(books.db, [books.group], period, TODAY);
  return section;
}

/** What the list behind a figure shows, where money out is negative. */
async function sumListedAmounts(filter) {
  return sumBy(await books.listTransactions(filter), 'listedAmount');
}

describe('with every kind of transaction', () => {
  beforeEach(async () => {
    const { services, businessId } = books;
    const { id: projectId } = await books.addProject({ name: 'Shop fit' });
    const loan = await saveCategory(services, {
      businessId,
      type: 'income',
      name: 'Family loan',
      isOutsideProfit: true,
    });
    const categoryId = await books.getCategoryId('Travel');
    const item = await books.addItem();
    await books.restockItem(item.id, 100, '952', {
      taxAmount: '152',
      date: '2026-06-01',
    });
    await books.addIncome('1190', {
      projectId,
      taxAmount: '190',
      soldItems: [{ itemId: item.id, quantity: 50 }],
    });
    await books.addExpense('100', {
      categoryId,
      projectId,
      date: '2026-06-02',
      isDeductible: true,
    });
    await books.addExpense('30', {
      categoryId,
      isRefund: true,
      isDeductible: true,
    });
    await books.addIncome('5000', { categoryId: loan.id });
    await books.addIncome('200', { status: 'pending', date: '2026-05-20' });
    await books.addIncome('77', { date: '2026-05-31' });
    const invoice = await books.sendInvoice([createLine('1', '1000')]);
    await books.payInvoice(invoice.id, { amount: '250' });
  });

  test.each([
    ['income', 1440_00],
    ['expenses', -222_00],
    ['costOfGoods', -400_00],
    ['profit', 818_00],
    ['profitExcludingTax', 780_00],
    ['deductibleExpenses', -70_00],
    ['taxOwed', 38_00],
  ])(
    'the transactions behind %s add up to it',
    async (figure, listedAmount) => {
      const { figures } = await readSection();
      expect(figures[figure]).toBe(Math.abs(listedAmount));
      expect(await sumListedAmounts({ figure, range: JUNE })).toBe(
        listedAmount,
      );
    },
  );

  test.each([
    ['incomeCategories', [1190_00, 250_00]],
    ['expenseCategories', [-152_00, -70_00]],
    ['deductibleCategories', [-70_00]],
    ['projects', [690_00]],
  ])(
    'the transactions behind each row of %s add up to it',
    async (name, listedAmounts) => {
      const ranking = (await readSection())[name];
      const sums = await Promise.all(
        ranking.rows.map(row =>
          sumListedAmounts(toRowFilter(ranking, row, JUNE)),
        ),
      );
      expect(ranking.rows.map(({ amount }) => amount)).toEqual(
        listedAmounts.map(Math.abs),
      );
      expect(sums).toEqual(listedAmounts);
    },
  );

  test.each([
    ['month', 818_00],
    ['quarter', 895_00],
    ['year', 895_00],
  ])('the chart of a %s adds up to its profit', async (unit, expected) => {
    const { trend, figures } = await readSection(
      getPeriod(unit, TODAY, '04-06'),
    );
    expect([sumBy(trend.points, 'profit'), figures.profit]).toEqual([
      expected,
      expected,
    ]);
  });

  test('the chart of a month has a point for every seven days', async () => {
    const { trend } = await readSection(getPeriod('month', '2026-06-15'));
    expect(trend.points.map(({ from, to }) => [from, to])).toEqual([
      ['2026-06-01', '2026-06-07'],
      ['2026-06-08', '2026-06-14'],
      ['2026-06-15', '2026-06-21'],
      ['2026-06-22', '2026-06-28'],
      ['2026-06-29', '2026-06-30'],
    ]);
  });

  test("today's profit does not depend on the period", async () => {
    const { todayFigures } = await readSection(
      getPeriod('month', '2026-01-01'),
    );
    expect(todayFigures.profit).toBe(1070_00);
  });

  test('outstanding includes what is owed from earlier periods', async () => {
    const { outstanding } = await readSection();
    expect(outstanding).toEqual({
      pendingIncome: 200_00,
      unpaidInvoices: 750_00,
      total: 950_00,
    });
  });
});

test('new books are empty', async () => {
  expect((await readSection()).isEmpty).toBe(true);
});

test('books with only a sent invoice are not empty', async () => {
  await books.sendInvoice([createLine('1', '100')]);
  expect((await readSection()).isEmpty).toBe(false);
});

test('a refunded category ranks last and has no share', async () => {
  await books.addExpense('100', {
    categoryId: await books.getCategoryId('Travel'),
  });
  await books.addExpense('30', {
    categoryId: await books.getCategoryId('Software'),
    isRefund: true,
  });
  expect((await readSection()).expenseCategories.rows).toMatchObject([
    { name: 'Travel', amount: 100_00, share: 1 },
    { name: 'Software', amount: -30_00, share: null },
  ]);
});

test('only businesses that share a base currency are added up', async () => {
  const dollarShop = await createTestBooks({ name: 'Shop' }, books.services);
  const euroShop = await createTestBooks(
    { name: 'Laden', baseCurrency: 'EUR' },
    books.services,
  );
  await books.addIncome('100');
  await dollarShop.addIncome('20');
  await euroShop.addIncome('3');
  const groups = groupByBaseCurrency([
    books.business,
    dollarShop.business,
    euroShop.business,
  ]);
  expect(await readDashboard(books.db, groups, JUNE, TODAY)).toMatchObject([
    { group: { currency: 'USD' }, figures: { income: 120_00 } },
    { group: { currency: 'EUR' }, figures: { income: 3_00 } },
  ]);
});
