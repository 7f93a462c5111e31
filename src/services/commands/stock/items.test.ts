import {
  createLine,
  createTestBooks,
} from '../../../../test/support/testBooks';
import { getItemDetails } from '../../storage/repositories/stock/itemDetails';
import { listMovementPage } from '../../storage/repositories/stock/movementPages';
import { adjustStock, saveItem } from './items';

let books;
let item;

beforeEach(async () => {
  books = await createTestBooks();
  item = await books.addItem({ quantity: 10, unitCost: '4' });
});

function adjustCount(change) {
  return adjustStock(books.services, { itemId: item.id, change });
}

function sellUnits(quantity, fields = {}) {
  return books.addIncome('20', {
    soldItems: [{ itemId: item.id, quantity }],
    ...fields,
  });
}

function saveFromEditor(changes) {
  return saveItem(books.services, { ...item, original: item, ...changes });
}

describe('after a restock while the item editor is open', () => {
  beforeEach(() => books.restockItem(item.id, 10, '80'));

  test('saving another field keeps the new count and cost', async () => {
    expect(await saveFromEditor({ name: 'Cup' })).toMatchObject({
      name: 'Cup',
      quantity: 20,
      unitCost: '6',
    });
  });

  test.each([
    ['quantity', 8],
    ['unitCost', '5'],
  ])('an edited %s is refused', async (field, value) => {
    await expect(saveFromEditor({ [field]: value })).rejects.toMatchObject({
      issues: [{ field, key: 'inventory.errors.changedWhileEditing' }],
    });
  });
});

test('saving an edited count twice applies it once', async () => {
  await saveFromEditor({ quantity: 8 });
  expect(await saveFromEditor({ quantity: 8 })).toMatchObject({ quantity: 8 });
});

test('an empty quantity keeps the stored count', async () => {
  expect(await saveFromEditor({ quantity: null })).toMatchObject({
    quantity: 10,
  });
});

test('concurrent adjustments all count', async () => {
  await Promise.all([-1, -1, 1, -1, -1].map(adjustCount));
  expect(await books.getItem(item.id)).toMatchObject({ quantity: 7 });
});

test('an adjustment returns the stock loss only when it changes', async () => {
  await books.restockItem(item.id, 10, '80');
  const lossAmounts = [];
  for (const change of [-1, -1, 2, 1]) {
    lossAmounts.push((await adjustCount(change)).lossAmount);
  }
  expect(lossAmounts).toEqual([6_00, 12_00, 0, null]);
});

test('units sold include invoices and are net of returns', async () => {
  await sellUnits(3);
  await books.sendInvoice([createLine('2', '20', { itemId: item.id })]);
  await sellUnits(1, { isRefund: true });
  expect(await getItemDetails(books.db, item.id)).toMatchObject({
    unitsSold: 4,
  });
});

test('each listed movement names its source', async () => {
  const restock = await books.restockItem(item.id, 10, '80');
  const invoice = await books.sendInvoice([
    createLine('2', '20', { itemId: item.id }),
  ]);
  await adjustCount(-1);
  expect((await listMovementPage(books.db, item.id)).rows).toMatchObject([
    { kind: 'adjustment', transactionSource: 'stockLoss' },
    { kind: 'sale', invoiceId: invoice.id, contactName: 'Acme' },
    { kind: 'restock', transactionId: restock.id },
    { kind: 'opening', transactionId: null },
  ]);
});

test('the second page of movements continues the first', async () => {
  for (let saleCount = 0; saleCount < 50; saleCount += 1) {
    await sellUnits(1);
  }
  const { nextCursor } = await listMovementPage(books.db, item.id);
  expect(await listMovementPage(books.db, item.id, nextCursor)).toMatchObject({
    rows: [{ kind: 'opening' }],
    nextCursor: null,
  });
});
