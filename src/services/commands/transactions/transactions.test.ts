import { createTestBooks, TODAY } from '../../../../test/support/testBooks';
import { getPeriod } from '../../../domain/dates/period';
import { getIncomeStatus } from '../../../domain/transactions/transaction';
import { listAttachments } from '../../storage/repositories/storedFiles';
import { deleteTransaction } from './deleteTransaction';
import { markIncomeReceived } from './markIncomeReceived';

let books;

beforeEach(async () => {
  books = await createTestBooks({ baseCurrency: 'GBP' });
});

describe('profit', () => {
  test('is received income minus expenses', async () => {
    await books.addIncome('500');
    await books.addExpense('120');
    expect(await books.getFigures()).toMatchObject({ profit: 380_00 });
  });

  test('adds foreign amounts at their own rate', async () => {
    await books.addIncome('100');
    await books.addIncome('200', { currency: 'USD', fxRateToBase: '0.80' });
    expect(await books.getFigures()).toMatchObject({ income: 260_00 });
  });

  test('leaves out a category that is outside profit', async () => {
    await books.addIncome('5000', {
      categoryId: await books.getCategoryId('Transfer in'),
    });
    expect(await books.getFigures()).toMatchObject({ income: 0, profit: 0 });
  });

  test('treats a supplier refund as a lower expense', async () => {
    await books.addExpense('100');
    await books.addExpense('30', { isRefund: true });
    expect(await books.getFigures()).toMatchObject({
      expenses: 70_00,
      income: 0,
    });
  });

  test('counts an expense of 1 January in the new year', async () => {
    await books.addExpense('10', { date: '2026-01-01' });
    expect(await books.getFigures(getPeriod('year', TODAY))).toMatchObject({
      expenses: 10_00,
    });
  });

  test('follows a transaction that moves to another month', async () => {
    const { id } = await books.addExpense('10');
    await books.editTransaction(id, { date: '2026-05-31' });
    expect(await books.getFigures(getPeriod('month', TODAY))).toMatchObject({
      expenses: 0,
    });
  });

  test('drops a deleted transaction', async () => {
    await deleteTransaction(books.services, await books.addExpense('10'));
    expect(await books.getFigures()).toMatchObject({ expenses: 0 });
  });
});

describe('validation', () => {
  test.each([
    [{ amount: null }, 'amount', 'money.errors.amountRequired'],
    [{ amount: '0' }, 'amount', 'money.errors.notPositive'],
    [{ amount: '1.005' }, 'amount', 'money.errors.tooManyDecimals'],
    [{ amount: '1000000000000' }, 'amount', 'money.errors.amountTooLarge'],
    [{ date: '2027-06-16' }, 'date', 'common.errors.dateTooFar'],
    [{ currency: 'USD' }, 'fxRateToBase', 'money.errors.rateRequired'],
    [{ taxAmount: '11' }, 'taxAmount', 'money.errors.taxAboveAmount'],
  ])('rejects %j at %s', async (fields, field, key) => {
    await expect(books.addExpense('10', fields)).rejects.toMatchObject({
      issues: [{ field, key }],
    });
  });

  test('accepts a date exactly one year ahead', async () => {
    const expense = await books.addExpense('10', { date: '2027-06-15' });
    expect(expense.date).toBe('2027-06-15');
  });

  test('rejects a contact of another business', async () => {
    const other = await createTestBooks({}, books.services);
    await expect(
      books.addIncome('10', { contactId: other.client.id }),
    ).rejects.toMatchObject({
      key: 'common.errors.notFound',
    });
  });
});

test('saving one id twice at once stores one transaction', async () => {
  await Promise.all([
    books.addExpense('10', { id: 'same' }),
    books.addExpense('10', { id: 'same' }),
  ]);
  expect(await books.listTransactions()).toHaveLength(1);
});

describe('the remembered rate', () => {
  const getRates = () => books.services.settings.getSettings().exchangeRates;

  test('is the last one entered for the pair', async () => {
    await books.addIncome('1', { currency: 'USD', fxRateToBase: '0.8' });
    await books.addIncome('1', { currency: 'USD', fxRateToBase: '0.79' });
    expect(getRates()).toEqual({ 'USD/GBP': '0.79' });
  });

  test('is stored for the new currency when an edit keeps the rate', async () => {
    const { id } = await books.addIncome('1', {
      currency: 'USD',
      fxRateToBase: '0.8',
    });
    await books.editTransaction(id, { currency: 'EUR' });
    expect(getRates()).toMatchObject({ 'EUR/GBP': '0.8' });
  });

  test('survives an edit to the notes of an older transaction', async () => {
    const { id } = await books.addIncome('1', {
      currency: 'USD',
      fxRateToBase: '0.8',
    });
    await books.addIncome('1', { currency: 'USD', fxRateToBase: '0.79' });
    await books.editTransaction(id, { notes: 'Logo' });
    expect(getRates()).toEqual({ 'USD/GBP': '0.79' });
  });
});

describe('pending income', () => {
  test('is outstanding and not profit', async () => {
    await books.addIncome('200', { status: 'pending' });
    expect(await books.getOutstanding()).toMatchObject({
      pendingIncome: 200_00,
    });
    expect(await books.getFigures()).toMatchObject({ profit: 0 });
  });

  test.each([
    ['2026-06-14', 'overdue'],
    ['2026-06-15', 'pending'],
    [null, 'pending'],
  ])('due on %s is %s', async (dueDate, expected) => {
    const income = await books.addIncome('200', { status: 'pending', dueDate });
    expect(getIncomeStatus(income, TODAY)).toBe(expected);
  });

  test('takes the date and rate of its receipt, and keeps the date of the sale', async () => {
    const { id } = await books.addIncome('200', {
      status: 'pending',
      date: '2025-12-20',
      currency: 'USD',
      fxRateToBase: '0.8',
    });
    const received = await markIncomeReceived(books.services, {
      id,
      date: TODAY,
      fxRateToBase: '0.75',
    });
    expect(received).toMatchObject({
      date: TODAY,
      saleDate: '2025-12-20',
      baseAmount: 150_00,
    });
  });
});

describe('attachments', () => {
  const receipt = {
    path: 'cache/picked',
    name: '../receipt.JPG',
    mimeType: 'image/jpeg',
    sizeBytes: 3,
  };

  beforeEach(() => books.services.files.write(receipt.path, 'abc', 'utf8'));

  test('are copied to a path that the file name does not decide', async () => {
    const { id } = await books.addExpense('10', { attachments: [receipt] });
    const [stored] = await listAttachments(books.db, id);
    expect(stored.path).toMatch(/^data\/files\/[\da-z]{16}\.jpg$/);
    expect(await books.services.files.readBase64(stored.path)).toBe('YWJj');
  });

  test('above 10 MB save nothing', async () => {
    const attachments = [{ ...receipt, sizeBytes: 10 * 1024 * 1024 + 1 }];
    await expect(books.addExpense('10', { attachments })).rejects.toThrow(
      'fileTooLarge',
    );
    expect(await books.listTransactions()).toEqual([]);
  });

  test('can be removed by an edit', async () => {
    const { id } = await books.addExpense('10', { attachments: [receipt] });
    await books.editTransaction(id, { attachments: [] });
    expect(await listAttachments(books.db, id)).toEqual([]);
  });
});
