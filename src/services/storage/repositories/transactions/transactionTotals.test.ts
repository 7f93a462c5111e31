import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { writeOffInvoice } from '../../../commands/invoices/payments';
import { adjustStock } from '../../../commands/stock/items';
import { listTransactionPage } from './transactionPages';
import { listFilterTotals } from './transactionTotals';

describe('after a restock for 800 and a stock loss of 80', () => {
  let books;
  let itemId;

  beforeEach(async () => {
    books = await createTestBooks();
    itemId = (await books.addItem()).id;
    await books.restockItem(itemId, 100, '800');
    await adjustStock(books.services, { itemId, change: -10 });
  });

  async function getTotal(criteria = {}) {
    const filter = { businessIds: [books.businessId], ...criteria };
    const [total] = await listFilterTotals(books.db, filter, TODAY);
    return total;
  }

  test.each([
    {},
    { type: 'expense' },
    { contactId: null },
    { search: 'stock' },
  ])('the total for %j is 800 out, with the loss apart', async criteria => {
    expect(await getTotal(criteria)).toMatchObject({
      transactionCount: 2,
      amount: -800_00,
      stockLoss: 80_00,
    });
  });

  test('the total of the day is 800 out, with the loss apart', async () => {
    const filter = { businessIds: [books.businessId] };
    const { dayTotals } = await listTransactionPage(books.db, filter, TODAY);
    expect(dayTotals).toMatchObject([{ amount: -800_00, stockLoss: 80_00 }]);
  });

  test('a filter that excludes the loss is not corrected for it', async () => {
    await books.addIncome('50');
    expect(await getTotal({ type: 'income' })).toMatchObject({
      amount: 50_00,
      stockLoss: 0,
    });
  });

  test('the list of the expenses figure counts the loss', async () => {
    expect(await getTotal({ figure: 'expenses' })).toMatchObject({
      amount: -80_00,
      stockLoss: 0,
    });
  });

  test('writing off invoiced goods moves no money', async () => {
    const invoice = await books.sendInvoice([
      createLine('5', '20', { itemId }),
    ]);
    await writeOffInvoice(books.services, {
      invoiceId: invoice.id,
      date: TODAY,
    });
    expect(await getTotal()).toMatchObject({
      transactionCount: 3,
      amount: -800_00,
    });
  });
});
