import { createTestBooks } from '../../../../test/support/testBooks';
import { findLastTaxRate } from '../../../domain/transactions/taxRateHistory';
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
