import { createTestBooks, TODAY } from '../../../../test/support/testBooks';
import { deleteTransaction } from '../transactions/deleteTransaction';
import { markIncomeReceived } from '../transactions/markIncomeReceived';
import { adjustStock, deleteItem, saveItem } from './items';

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

function sellItem(item, quantity, amount, fields = {}) {
  return books.addIncome(amount, {
    soldItems: [{ itemId: item.id, quantity }],
    ...fields,
  });
}

function adjustCount(item, change) {
  return adjustStock(books.services, { itemId: item.id, change });
}

async function editItem(item, changes) {
  return saveItem(books.services, {
    ...(await books.getItem(item.id)),
    ...changes,
  });
}

describe('a sale', () => {
  test('edited from 3 to 5 units leaves 15 of 20', async () => {
    const item = await books.addItem({ quantity: 20 });
    const sale = await sellItem(item, 3, '60');
    await books.editTransaction(sale.id, {
      soldItems: [{ itemId: item.id, quantity: 5 }],
    });
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 15 });
  });

  test('returns its units when it is deleted', async () => {
    const item = await books.addItem({ quantity: 20 });
    await deleteTransaction(books.services, await sellItem(item, 3, '60'));
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 20 });
  });

  test('returns its units when it becomes an expense', async () => {
    const item = await books.addItem({ quantity: 20 });
    const sale = await sellItem(item, 3, '60');
    await books.editTransaction(sale.id, { type: 'expense' });
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 20 });
  });

  test('keeps the unit cost that it was first saved with', async () => {
    const item = await books.addItem({ quantity: 20, unitCost: '4' });
    const sale = await sellItem(item, 3, '60');
    await editItem(item, { unitCost: '9' });
    await books.editTransaction(sale.id, { notes: 'Market' });
    expect(await books.getFigures()).toMatchObject({ costOfGoods: 12_00 });
  });

  test('of a digital item changes no stock and raises no alert', async () => {
    const item = await books.addItem({ kind: 'digital', lowStockThreshold: 3 });
    await sellItem(item, 3, '60');
    expect(await books.getItem(item.id)).toMatchObject({
      quantity: 0,
      isLowStock: false,
    });
  });

  test('that is refunded gives back its cost', async () => {
    const item = await books.addItem({ quantity: 20, unitCost: '4' });
    await sellItem(item, 3, '60');
    await sellItem(item, 1, '20', { isRefund: true });
    expect(await books.getFigures()).toMatchObject({
      income: 40_00,
      costOfGoods: 8_00,
    });
  });
});

describe('a pending sale of 1,000 that cost 800', () => {
  let item;
  let sale;

  beforeEach(async () => {
    item = await books.addItem({ quantity: 1, unitCost: '800' });
    sale = await sellItem(item, 1, '1000', { status: 'pending' });
  });

  test('is outstanding and shows no loss', async () => {
    expect(await books.getFigures()).toMatchObject({
      profit: 0,
      pendingIncome: 1000_00,
    });
  });

  test('lowers stock at once', async () => {
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 0 });
  });

  test('books its cost once it is received', async () => {
    await markIncomeReceived(books.services, { id: sale.id, date: TODAY });
    expect(await books.getFigures()).toMatchObject({ profit: 200_00 });
  });
});

describe('after a restock of 100 for 800', () => {
  let item;
  let restock;

  beforeEach(async () => {
    item = await books.addItem({ unitCost: '5' });
    restock = await books.restockItem(item.id, 100, '800');
  });

  test('selling all at 20 is a profit of 1,200', async () => {
    await sellItem(item, 100, '2000');
    expect(await books.getFigures()).toMatchObject({ profit: 1200_00 });
  });

  test('takings of 2,000 and a count down to zero is a profit of 1,200', async () => {
    await books.addIncome('2000');
    await editItem(item, { quantity: 0 });
    expect(await books.getFigures()).toMatchObject({ profit: 1200_00 });
  });

  test('the net decrease of a day is one expense', async () => {
    for (const change of [-1, -1, -1, 1]) {
      await adjustCount(item, change);
    }
    expect(await books.listTransactions({ figure: 'expenses' })).toMatchObject([
      { amount: 16_00, categoryName: 'Stock used or lost' },
    ]);
  });

  test('deleting a stock loss restores the count', async () => {
    await adjustCount(item, -5);
    const [loss] = await books.listTransactions({ figure: 'expenses' });
    await deleteTransaction(books.services, loss);
    expect(await books.getItem(item.id)).toMatchObject({ quantity: 100 });
  });

  test('a second restock averages the unit cost', async () => {
    await sellItem(item, 50, '1000');
    await books.restockItem(item.id, 100, '1100');
    expect(await books.getItem(item.id)).toMatchObject({ unitCost: '10' });
  });

  test('editing the restock changes the unit cost', async () => {
    await books.restockItem(item.id, 100, '900', { id: restock.id });
    expect(await books.getItem(item.id)).toMatchObject({
      unitCost: '9',
      quantity: 100,
    });
  });

  test('editing the restock reprices losses but not sales', async () => {
    await sellItem(item, 10, '200');
    await adjustCount(item, -10);
    await books.restockItem(item.id, 100, '900', { id: restock.id });
    expect(await books.getFigures()).toMatchObject({
      costOfGoods: 80_00,
      // 10 of the 90 units that hold the remaining 820.
      expenses: 91_11,
    });
  });

  test('deleting the restock restores the earlier unit cost', async () => {
    await deleteTransaction(books.services, restock);
    expect(await books.getItem(item.id)).toMatchObject({
      unitCost: '5',
      quantity: 0,
    });
  });
});

test('counting down an item that was never restocked moves no money', async () => {
  await adjustCount(await books.addItem({ quantity: 5, unitCost: '4' }), -1);
  expect(await books.listTransactions()).toEqual([]);
});

test('an item that has been sold is archived instead of deleted', async () => {
  const item = await books.addItem({ quantity: 5 });
  await sellItem(item, 1, '20');
  await deleteItem(books.services, item);
  expect(await books.getItem(item.id)).toMatchObject({ isArchived: true });
});

describe('sales tax after a restock for 952 with 152 of tax', () => {
  let item;
  const sellHalf = () => sellItem(item, 50, '1190', { taxAmount: '190' });

  async function getTaxFigures() {
    const { profit, profitExcludingTax, taxOwed } = await books.getFigures();
    return [profit, profitExcludingTax, taxOwed];
  }

  beforeEach(async () => {
    item = await books.addItem();
    await books.restockItem(item.id, 100, '952', { taxAmount: '152' });
    await sellHalf();
  });

  test('with half sold', async () => {
    expect(await getTaxFigures()).toEqual([638_00, 600_00, 38_00]);
  });

  test('with all sold', async () => {
    await sellHalf();
    expect(await getTaxFigures()).toEqual([1428_00, 1200_00, 228_00]);
  });

  test('with the tax office paid', async () => {
    await sellHalf();
    await books.addExpense('228', {
      categoryId: await books.getCategoryId('Sales tax payment'),
    });
    expect(await getTaxFigures()).toEqual([1200_00, 1200_00, 0]);
  });
});
