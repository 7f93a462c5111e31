import { createLine } from '../../../../test/support/testBooks';
import { createRecurrenceBooks } from '../../../../test/support/testRecurrences';
import { openTestServices } from '../../../../test/support/testServices';
import { findMissingRecord } from '../../../domain/recurrences/recurrence';
import { deleteCategory } from '../categories';
import { deleteContact } from '../contacts';
import { deleteItem } from '../stock/items';
import { addOccurrence } from './addOccurrence';
import { takeAdditions } from './takeAdditions';

let books;
beforeEach(async () => {
  books = await createRecurrenceBooks();
});

test('after three months away, each missed occurrence is added once', async () => {
  await books.repeatExpense();
  await Promise.all([
    books.addOccurrencesOn('2026-09-15'),
    books.addOccurrencesOn('2026-09-15'),
  ]);
  expect(await books.listTransactionDates()).toEqual([
    '2026-07-01',
    '2026-08-01',
    '2026-09-01',
  ]);
});

test('a second connection with a stale date adds nothing', async () => {
  const { id, nextDate } = await books.repeatExpense();
  const secondConnection = await openTestServices(books.services);
  await books.addOccurrencesOn(nextDate);
  await addOccurrence(secondConnection, { id, date: nextDate });
  expect(await books.listTransactionDates()).toEqual([nextDate]);
});

test('income is added as pending, with its due date', async () => {
  await books.repeatIncome({ paymentTermsDays: 5 });
  await books.addOccurrencesOn('2026-07-01');
  expect(await books.listTransactions()).toMatchObject([
    { status: 'pending', amount: 10000, dueDate: '2026-07-06' },
  ]);
});

test('each missed income has its own due date', async () => {
  await books.repeatIncome({ paymentTermsDays: 5 });
  await books.addOccurrencesOn('2026-08-01');
  expect(await books.listTransactions()).toMatchObject([
    { status: 'pending', dueDate: '2026-08-06' },
    { status: 'pending', dueDate: '2026-07-06' },
  ]);
});

test('each missed sale lowers the stock', async () => {
  const item = await books.addItem({ quantity: 10 });
  await books.repeatIncome({ soldItems: [{ itemId: item.id, quantity: 2 }] });
  await books.addOccurrencesOn('2026-09-01');
  expect(await books.getItem(item.id)).toMatchObject({ quantity: 4 });
});

test('an invoice is added as a draft, with its total and terms', async () => {
  await books.repeatInvoice({ taxPct: '10', discount: '10' });
  await books.addOccurrencesOn('2026-07-01');
  expect(await books.listInvoices()).toMatchObject([
    { status: 'draft', total: 9900, dueDate: '2026-07-15' },
  ]);
});

test('missed invoices of several recurrences are numbered by date', async () => {
  await books.repeatInvoice();
  await books.repeatInvoice({ nextDate: '2026-07-10' });
  await books.addOccurrencesOn('2026-08-05');
  const invoices = await books.listInvoices();
  expect(invoices.map(invoice => invoice.issueDate)).toEqual([
    '2026-07-01',
    '2026-07-10',
    '2026-08-01',
  ]);
});

test('a foreign occurrence converts at the stored rate', async () => {
  await books.repeatExpense({ currency: 'EUR', fxRateToBase: '1.1' });
  await books.addOccurrencesOn('2026-07-01');
  expect((await books.getFigures()).expenses).toBe(11000);
});

test('an occurrence does not replace the remembered rate', async () => {
  await books.repeatExpense({ currency: 'EUR', fxRateToBase: '1.1' });
  await books.addExpense('10', { currency: 'EUR', fxRateToBase: '1.2' });
  await books.addOccurrencesOn('2026-07-01');
  expect(books.services.settings.getSettings().exchangeRates).toEqual({
    'EUR/USD': '1.2',
  });
});

test('additions are announced once', async () => {
  await books.repeatExpense();
  await books.addOccurrencesOn('2026-08-01');
  expect(await takeAdditions(books.services)).toMatchObject([
    { kind: 'expense', unannouncedCount: 2 },
  ]);
  expect(await takeAdditions(books.services)).toEqual([]);
});

describe('a blocked recurrence', () => {
  async function repeatWithDeletedClient() {
    const recurrence = await books.repeatInvoice();
    await deleteContact(books.services, { id: books.client.id });
    return recurrence;
  }

  async function repeatWithDeletedCategory() {
    const categoryId = await books.getCategoryId('Travel');
    const recurrence = await books.repeatExpense({ categoryId });
    await deleteCategory(books.services, { id: categoryId });
    return recurrence;
  }

  async function repeatWithDeletedItem() {
    const item = await books.addItem();
    const recurrence = await books.repeatInvoice({
      lines: [createLine('1', '20', { itemId: item.id })],
    });
    await deleteItem(books.services, item);
    return recurrence;
  }

  test.each([
    ['client', repeatWithDeletedClient],
    ['category', repeatWithDeletedCategory],
    ['item', repeatWithDeletedItem],
  ])(
    'names its deleted %s and blocks no other',
    async (expectedKind, createRecurrence) => {
      const { id } = await createRecurrence();
      await books.repeatExpense();
      expect(await books.addOccurrencesOn('2026-07-01')).toEqual({
        addedCount: 1,
        blockedIds: [id],
      });
      expect(findMissingRecord(await books.getRecurrence(id))).toBe(
        expectedKind,
      );
    },
  );

  test('adds its missed occurrences once repaired', async () => {
    const { id } = await repeatWithDeletedCategory();
    await books.addOccurrencesOn('2026-08-01');
    await books.repeatExpense({ id });
    await books.addOccurrencesOn('2026-08-01');
    expect(await books.listTransactionDates()).toEqual([
      '2026-07-01',
      '2026-08-01',
    ]);
  });

  test('that throws is reported once and blocks no other', async () => {
    const item = await books.addItem({ unitCost: '999999999999' });
    const { id } = await books.repeatIncome({
      soldItems: [{ itemId: item.id, quantity: 999_999 }],
    });
    await books.repeatExpense();
    const onError = jest.fn();
    expect(await books.addOccurrencesOn('2026-08-01', onError)).toEqual({
      addedCount: 2,
      blockedIds: [id],
    });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
