import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { voidInvoice } from '../../../commands/invoices/invoiceStatus';
import { writeOffInvoice } from '../../../commands/invoices/payments';
import { markIncomeReceived } from '../../../commands/transactions/markIncomeReceived';
import { getClientStatement } from './clientStatements';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function listAccounts(startDate = null) {
  const selection = { contactId: books.client.id, startDate };
  return (await getClientStatement(books.db, selection)).accounts;
}

/** Each line as `[kind, amount, balance]`. */
async function listLines() {
  const [account] = await listAccounts();
  return account.lines.map(line => [line.kind, line.amount, line.balance]);
}

test('a payment lowers the balance by its amount before fees', async () => {
  const { id } = await books.sendInvoice(LINES);
  await books.payInvoice(id, { amount: '40', fee: '2' });
  expect(await listLines()).toEqual([
    ['invoice', 10_000, 10_000],
    ['payment', -4000, 6000],
  ]);
});

test('a credit above the balance is followed by its refund', async () => {
  const { id: invoiceId } = await books.sendInvoice(LINES);
  await books.payInvoice(invoiceId, { amount: '80' });
  await books.creditInvoice(invoiceId, [createLine('1', '50')]);
  expect((await listLines()).slice(2)).toEqual([
    ['creditNote', -5000, -3000],
    ['refund', 3000, 0],
  ]);
});

test('a write-off clears the balance', async () => {
  const { id: invoiceId } = await books.sendInvoice(LINES);
  await writeOffInvoice(books.services, { invoiceId, date: TODAY });
  expect((await listLines()).at(-1)).toEqual(['writeOff', -10_000, 0]);
});

test('pending income is owed until it is received', async () => {
  const fields = { status: 'pending', contactId: books.client.id };
  const { id } = await books.addIncome('30', { ...fields, date: '2026-06-01' });
  await books.addIncome('20', { ...fields, date: '2026-06-02' });
  await markIncomeReceived(books.services, { id, date: TODAY });
  expect(await listLines()).toEqual([
    ['sale', 3000, 3000],
    ['sale', 2000, 5000],
    ['salePayment', -3000, 2000],
  ]);
});

test('records that were never owed are omitted', async () => {
  await books.addDraft(LINES);
  await books.sendInvoice(LINES, { kind: 'quote' });
  await voidInvoice(books.services, await books.sendInvoice(LINES));
  await books.addIncome('10', { contactId: books.client.id });
  expect(await listAccounts()).toEqual([]);
});

test('each currency has its own account', async () => {
  await books.sendInvoice(LINES);
  await books.sendInvoice([createLine('1', '700')], {
    currency: 'JPY',
    fxRateToBase: '0.01',
  });
  expect(await listAccounts()).toMatchObject([
    { currency: 'JPY', balance: 700 },
    { currency: 'USD', balance: 10_000 },
  ]);
});

test('entries before the start date become the opening balance', async () => {
  const { id } = await books.sendInvoice(LINES, { issueDate: '2026-06-14' });
  await books.payInvoice(id, { amount: '40' });
  expect(await listAccounts(TODAY)).toMatchObject([
    { openingBalance: 10_000, lines: [{ kind: 'payment' }], balance: 6000 },
  ]);
});
