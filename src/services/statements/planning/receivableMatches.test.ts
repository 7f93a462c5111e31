import {
  createBankFile,
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { createLine } from '../../../../test/support/testBooks';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import { listMatchOptions, revisePlan } from './revisePlan';
import { listSections } from './summarizePlan';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
});

const planRows = (...rows) => books.planFile(createBankFile(...rows));
const importRows = (...rows) => books.importFile(createBankFile(...rows));
const sendInvoice = (amount, fields = {}) =>
  books.sendInvoice([createLine('1', amount)], {
    issueDate: '2026-05-01',
    ...fields,
  });

test('money in pays the invoice of the same amount, and counts once', async () => {
  const { id } = await sendInvoice('500');
  await importRows('2026-06-01,Wire,500.00');
  expect(await books.getInvoice(id)).toMatchObject({
    status: 'paid',
    paidDate: '2026-06-01',
  });
  expect((await books.getFigures()).income).toBe(50000);
});

test('a quoted number chooses between equal invoices', async () => {
  await sendInvoice('500');
  const second = await sendInvoice('500');
  const plan = await planRows('2026-06-01,ACME inv0002,500.00');
  expect(plan.rows[0].match.id).toBe(second.id);
});

test('a named client pays the oldest of equal invoices', async () => {
  await sendInvoice('500');
  const oldest = await sendInvoice('500', { issueDate: '2026-04-01' });
  const plan = await planRows('2026-06-01,ACME LTD,500.00');
  expect(plan.rows[0].match.id).toBe(oldest.id);
});

test('part payments that quote the number stop at the balance', async () => {
  await sendInvoice('500');
  const plan = await planRows(
    '2026-06-01,Acme INV-0001,200.00',
    '2026-06-02,Acme INV-0001,300.00',
    '2026-06-03,Acme INV-0001,50.00',
  );
  expect(listOutcomes(plan)).toEqual(['matched', 'matched', 'new']);
});

test('money from weeks before the invoice does not pay it', async () => {
  await sendInvoice('500');
  expect(listOutcomes(await planRows('2026-04-01,Acme,500.00'))).toEqual([
    'new',
  ]);
});

test('a recorded payment is not taken for the next invoice', async () => {
  await books.payInvoice((await sendInvoice('500')).id, { date: '2026-06-01' });
  const { id } = await sendInvoice('500');
  await importRows('2026-06-01,Acme,500.00');
  expect((await books.getInvoice(id)).status).toBe('sent');
});

test('a foreign invoice is paid at the rate that gives what arrived', async () => {
  const { id } = await sendInvoice('3000', {
    currency: 'EUR',
    fxRateToBase: '1.1',
  });
  await importRows('2026-06-01,ACME,3251.17');
  expect((await books.getInvoice(id)).status).toBe('paid');
  expect((await books.getFigures()).income).toBe(325117);
});

test('a sale through a processor pays the invoice and books the fee once', async () => {
  await sendInvoice('500');
  await books.importFile([
    'Date,Name,Gross,Fee,Net',
    '2026-06-01,Acme,500.00,-14.80,485.20',
  ]);
  expect(await books.getFigures()).toMatchObject({
    income: 50000,
    expenses: 1480,
  });
});

test('pending income is received on the day of the row', async () => {
  const { id } = await books.addIncome('200', {
    status: 'pending',
    date: '2026-05-01',
  });
  await importRows('2026-06-01,Wire,200.00');
  expect(await getTransaction(books.db, id)).toMatchObject({
    status: 'received',
    date: '2026-06-01',
    saleDate: '2026-05-01',
  });
  expect(await books.getFigures()).toMatchObject({
    income: 20000,
    pendingIncome: 0,
  });
});

describe('two unnamed rows that both equal an invoice', () => {
  let plan;
  beforeEach(async () => {
    await sendInvoice('25');
    plan = await planRows(
      '2026-06-01,Ida Brandt,25.00',
      '2026-06-02,Tomas Lind,25.00',
    );
  });

  test('are offered as possible matches', () => {
    expect(listOutcomes(plan)).toEqual(['new', 'new']);
    expect(listSections(plan).possibleMatch).toHaveLength(2);
  });

  test('cannot both be matched to it', () => {
    const [match] = listMatchOptions(plan, plan.rows[1]);
    const revised = revisePlan(plan, plan.rows[1], {
      outcome: 'matched',
      match,
    });
    expect(match.invoiceNumber).toBe('INV-0001');
    expect(listMatchOptions(revised, revised.rows[0])).toEqual([]);
  });
});
