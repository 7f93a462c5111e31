import { createTestBooks, TODAY } from '../../../../test/support/testBooks';
import {
  findLastTaxRate,
  getRestockTaxSubject,
} from '../../../domain/transactions/taxRateHistory';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import { addOccurrence } from '../recurrences/addOccurrence';
import { saveTransactionRecurrence } from '../recurrences/saveRecurrence';

let books;
let sales;

function findDefaultRate(subject, itemId?) {
  return findLastTaxRate(
    books.services.settings.getSettings().lastTaxRates,
    subject,
    itemId,
  );
}

beforeEach(async () => {
  books = await createTestBooks({ baseCurrency: 'EUR' });
  sales = {
    businessId: books.businessId,
    type: 'income',
    categoryId: await books.getCategoryId('Sales'),
  };
});

describe('a tax rate', () => {
  test.each([
    ['15', '19', 2_39],
    ['118', '18', 18_00],
    ['0.03', '20', 1],
    ['100', '0', 0],
  ])(
    'on %s at %s percent stores a tax of %i',
    async (amount, taxPct, expected) => {
      const income = await books.addIncome(amount, { taxPct });
      expect(income.taxAmount).toBe(expected);
    },
  );

  test('replaces the stored tax amount when the amount is edited', async () => {
    const { id } = await books.addIncome('119', { taxPct: '19' });
    const edited = await books.editTransaction(id, {
      amount: '238',
      taxPct: '19',
    });
    expect(edited.taxAmount).toBe(38_00);
  });

  test('above 100 is refused at its field', async () => {
    await expect(
      books.addIncome('10', { taxPct: '180' }),
    ).rejects.toMatchObject({ issues: [{ field: 'taxPct' }] });
  });

  test('keeps the tax out of the unit cost of a restock', async () => {
    const { id } = await books.addItem();
    await books.restockItem(id, 100, '952', { taxPct: '19' });
    expect((await books.getItem(id)).unitCost).toBe('8');
  });

  test('gives a recurrence its tax amount', async () => {
    const { template } = await saveTransactionRecurrence(books.services, {
      ...sales,
      amount: '119',
      taxPct: '19',
      frequency: 'monthly',
      nextDate: '2026-07-01',
    });
    expect(template.taxAmount).toBe('19.00');
  });
});

const TWO_RATES = {
  taxAmount: '26',
  taxParts: [
    { taxPct: '19', amount: '119', taxAmount: '19' },
    { taxPct: '7', amount: '107', taxAmount: '7' },
  ],
};

describe.each([
  ['one rate', { taxPct: '13.0' }, { taxPct: '13', taxParts: null }],
  [
    'two rates',
    TWO_RATES,
    {
      taxPct: null,
      taxParts: [
        { taxPct: '19', taxAmount: 19_00 },
        { taxPct: '7', taxAmount: 7_00 },
      ],
    },
  ],
  [
    'a rate that misses its tax by a cent',
    {
      taxAmount: '26.01',
      taxParts: [{ taxPct: '13', amount: '226', taxAmount: '26.01' }],
    },
    { taxPct: '13', taxAmount: 26_01 },
  ],
])('the tax of a sale at %s', (_, tax, expected) => {
  test('is unchanged by an edit', async () => {
    const { id } = await books.addIncome('226', tax);
    await books.editTransaction(id, { notes: 'Market' });
    expect(await getTransaction(books.db, id)).toMatchObject(expected);
  });

  test('is repeated by a recurrence', async () => {
    const { id } = await saveTransactionRecurrence(books.services, {
      ...sales,
      ...tax,
      amount: '226',
      frequency: 'monthly',
      nextDate: '2026-05-15',
    });
    await addOccurrence(books.services, { id, date: '2026-05-15' });
    const [copy] = await books.listTransactions();
    expect(await getTransaction(books.db, copy.id)).toMatchObject({
      ...expected,
      date: TODAY,
    });
  });
});

test('typing another tax amount removes the split by rate', async () => {
  const { id } = await books.addIncome('226', TWO_RATES);
  expect(await books.editTransaction(id, { taxAmount: '25' })).toMatchObject({
    taxAmount: 25_00,
    taxPct: null,
    taxParts: null,
  });
});

describe('the default tax rate', () => {
  test('is the last one used in the category', async () => {
    await books.addIncome('119', { ...sales, taxPct: '19' });
    await books.addIncome('107', { ...sales, taxPct: '7.0' });
    expect(findDefaultRate(sales)).toBe('7');
  });

  test('does not reach another category', async () => {
    await books.addIncome('119', { ...sales, taxPct: '19' });
    const categoryId = await books.getCategoryId('Services');
    expect(findDefaultRate({ ...sales, categoryId })).toBeNull();
  });

  test('of an item takes precedence over that of the category', async () => {
    const { id: itemId } = await books.addItem();
    await books.addIncome('107', {
      ...sales,
      taxPct: '7',
      soldItems: [{ itemId, quantity: 1 }],
    });
    await books.addIncome('119', { ...sales, taxPct: '19' });
    expect(findDefaultRate(sales, itemId)).toBe('7');
  });

  test('of a sale ignores the rate that the item was bought at', async () => {
    const { id: itemId } = await books.addItem();
    await books.restockItem(itemId, 1, '119', { taxPct: '19' });
    expect(findDefaultRate(sales, itemId)).toBeNull();
  });

  test('is unchanged by editing an older transaction', async () => {
    const { id } = await books.addIncome('107', { ...sales, taxPct: '7' });
    await books.addIncome('119', { ...sales, taxPct: '19' });
    await books.editTransaction(id, { amount: '214', taxPct: '7' });
    expect(findDefaultRate(sales)).toBe('19');
  });
});

test('an expense stores no default rate for items left over from the income form', async () => {
  const { id: itemId } = await books.addItem();

  await books.addExpense('119', {
    categoryId: await books.getCategoryId('Software'),
    taxPct: '19',
    soldItems: [{ itemId, quantity: 1 }],
  });

  expect(
    findDefaultRate(getRestockTaxSubject(books.businessId), itemId),
  ).toBeNull();
});
