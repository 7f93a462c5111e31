import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../test/support/testBooks';
import { returnInvoiceToDraft, voidInvoice } from '../invoices/invoiceStatus';
import { issueCreditNote } from '../invoices/issueCreditNote';
import { voidCreditNote } from '../invoices/undoSettlement';
import { deleteTransaction } from '../transactions/deleteTransaction';
import { adjustStock, saveItem } from './items';

// Each test buys 10 units for 50, and most buy 10 more for 90.
const PAID_AMOUNT = 140_00;

let books;
let itemId;
let firstRestock;

beforeEach(async () => {
  books = await createTestBooks();
  itemId = (await books.addItem()).id;
  firstRestock = await books.restockItem(itemId, 10, '50');
});

function sellUnits(quantity, fields = {}) {
  return books.addIncome('200', {
    soldItems: [{ itemId, quantity }],
    ...fields,
  });
}

function createItemLines(quantity) {
  return [createLine(quantity, '20', { itemId })];
}

async function getUnitCost() {
  return (await books.getItem(itemId)).unitCost;
}

/** Sells the remaining units, and returns all the cost that has reached profit. */
async function sellRemainingUnits() {
  await sellUnits((await books.getItem(itemId)).quantity);
  const { costOfGoods, expenses } = await books.getFigures();
  return costOfGoods + expenses;
}

describe('after 10 units were invoiced at a cost of 5 and restocked at 9', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await books.sendInvoice(createItemLines('10'));
    await books.restockItem(itemId, 10, '90');
  });

  function returnUnits(quantity) {
    return issueCreditNote(books.services, {
      invoiceId: invoice.id,
      issueDate: TODAY,
      lines: createItemLines(quantity),
      isStockReturned: true,
    });
  }

  test('returning them all gives a unit cost of 7', async () => {
    await returnUnits('10');
    expect(await getUnitCost()).toBe('7');
  });

  test('a partial return lets exactly the paid amount reach profit', async () => {
    await books.payInvoice(invoice.id);
    await returnUnits('3');
    expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
  });

  test('voiding the credit note restores the unit cost of 9', async () => {
    await voidCreditNote(books.services, await returnUnits('10'));
    expect(await getUnitCost()).toBe('9');
  });

  test.each([
    ['voiding the invoice', voidInvoice],
    ['returning the invoice to draft', returnInvoiceToDraft],
  ])('%s gives a unit cost of 7', async (_, runCommand) => {
    await runCommand(books.services, invoice);
    expect(await getUnitCost()).toBe('7');
  });

  test('correcting the invoice to 4 units gives a unit cost of 7.50', async () => {
    await books.editInvoice(invoice.id, { lines: createItemLines('4') });
    expect(await getUnitCost()).toBe('7.5');
  });
});

describe('exactly the paid amount reaches profit', () => {
  let sale;

  beforeEach(async () => {
    sale = await sellUnits(6);
    await adjustStock(books.services, { itemId, change: -2 });
    await books.restockItem(itemId, 10, '90');
    await sellUnits(3);
  });

  test('when an earlier sale is deleted', async () => {
    await deleteTransaction(books.services, sale);
    expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
  });

  test.each([1, 8])(
    'when an earlier sale is edited to %i units',
    async quantity => {
      await books.editTransaction(sale.id, {
        soldItems: [{ itemId, quantity }],
      });
      expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
    },
  );

  test('when the item is removed from an earlier sale', async () => {
    await books.editTransaction(sale.id, { soldItems: [] });
    expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
  });

  test('when a refund returns units', async () => {
    await sellUnits(3, { isRefund: true });
    expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
  });

  test('when a stock loss is deleted', async () => {
    const rows = await books.listTransactions();
    await deleteTransaction(
      books.services,
      rows.find(({ source }) => source === 'stockLoss'),
    );
    expect(await sellRemainingUnits()).toBe(PAID_AMOUNT);
  });

  test('when the first restock is corrected from 50 to 60', async () => {
    await books.restockItem(itemId, 10, '60', { id: firstRestock.id });
    expect(await sellRemainingUnits()).toBe(150_00);
  });
});

test('deleting a sale keeps a unit cost that the owner typed after it', async () => {
  const sale = await sellUnits(6);
  await saveItem(books.services, {
    ...(await books.getItem(itemId)),
    unitCost: '9',
  });
  await deleteTransaction(books.services, sale);
  expect(await getUnitCost()).toBe('9');
});

test('the unit cost is zero once sales have booked more than the corrected restock', async () => {
  await sellUnits(6);
  await books.restockItem(itemId, 10, '5', { id: firstRestock.id });
  expect(await getUnitCost()).toBe('0');
});
