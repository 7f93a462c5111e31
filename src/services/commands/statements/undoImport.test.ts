import {
  createBankFile,
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { createLine } from '../../../../test/support/testBooks';
import { listCategories } from '../../storage/repositories/categories';
import { countEditedRows } from '../../storage/repositories/imports/importUndo';
import { getTransaction } from '../../storage/repositories/transactions/transactions';
import { returnInvoiceToSent } from '../invoices/undoSettlement';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
});

const FILE = createBankFile(
  '2026-06-15,Bakery,-4.00',
  '2026-06-15,Acme,500.00',
);

test('removes what it added and leaves a matched transaction alone', async () => {
  const typed = await books.addExpense('4');
  await books.undoImport(await books.importFile(FILE));
  expect(await books.listTransactions()).toHaveLength(1);
  expect(await getTransaction(books.db, typed.id)).toEqual(typed);
});

test('lets the file be imported again', async () => {
  await books.undoImport(await books.importFile(FILE));
  expect(listOutcomes(await books.planFile(FILE))).toEqual(['new', 'new']);
});

test('reopens an invoice and keeps its earlier deposit', async () => {
  const { id } = await books.sendInvoice([createLine('1', '800')]);
  await books.payInvoice(id, { amount: '300' });
  await books.undoImport(await books.importFile(FILE));
  expect(await books.getInvoice(id)).toMatchObject({
    status: 'sent',
    balance: 50000,
  });
});

test('leaves a payment that the owner recorded in place of the imported one', async () => {
  const { id } = await books.sendInvoice([createLine('1', '500')]);
  const statementImport = await books.importFile(FILE);
  await returnInvoiceToSent(books.services, { id });
  await books.payInvoice(id);
  await books.undoImport(statementImport);
  expect((await books.getInvoice(id)).status).toBe('paid');
});

test('returns income to pending with its date and rate, and removes its fee', async () => {
  const pending = await books.addIncome('450', {
    status: 'pending',
    date: '2026-05-01',
    currency: 'EUR',
    fxRateToBase: '1.1',
    contactId: books.client.id,
  });
  const statementImport = await books.importFile([
    'Date,Name,Gross,Fee,Net',
    '2026-06-01,Acme,500.00,-14.80,485.20',
  ]);
  await books.undoImport(statementImport);
  expect(statementImport.matchedCount).toBe(1);
  expect(await getTransaction(books.db, pending.id)).toEqual(pending);
  expect(await books.listTransactions()).toHaveLength(1);
});

test('removes the categories it created, except those in use', async () => {
  const statementImport = await books.importFile([
    'Date,Payee,Amount,Category',
    '2026-06-01,Bakery,-4.00,Bread',
    '2026-06-02,Garage,-40.00,Fuel',
  ]);
  await books.addExpense('9', {
    categoryId: await books.getCategoryId('Fuel'),
  });
  await books.undoImport(statementImport);
  const names = (await listCategories(books.db, [books.businessId])).map(
    ({ name }) => name,
  );
  expect(names).toContain('Fuel');
  expect(names).not.toContain('Bread');
});

describe('with a transaction edited since', () => {
  let statementImport;
  beforeEach(async () => {
    statementImport = await books.importFile(FILE);
    await books.editImportedTransaction('bakery', { amount: '4.50' });
  });

  test('counts it', async () => {
    expect(await countEditedRows(books.db, statementImport)).toBe(1);
  });

  test('can remove it too', async () => {
    await books.undoImport(statementImport, false);
    expect(await books.listTransactions()).toEqual([]);
  });

  test('can keep it', async () => {
    await books.undoImport(statementImport, true);
    expect(await books.listTransactions()).toMatchObject([{ amount: 450 }]);
  });

  test('does not import a kept one again', async () => {
    await books.undoImport(statementImport, true);
    expect(listOutcomes(await books.planFile(FILE))).toEqual([
      'duplicate',
      'new',
    ]);
  });
});
