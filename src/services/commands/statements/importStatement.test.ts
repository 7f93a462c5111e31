import range from 'lodash/range';
import {
  createBankFile,
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { loadLayoutSettings } from '../../statements/layoutSettings';
import { listViolatedInvariants } from '../../storage/invariants';
import { listContacts } from '../../storage/repositories/contacts';
import { selectTransactions } from '../../storage/repositories/transactions/transactions';
import { deleteBusiness } from '../businesses';
import { deleteCategory } from '../categories';
import { deleteContact } from '../contacts';
import { importStatement } from './importStatement';

let books;
beforeEach(async () => {
  books = await createStatementBooks({ baseCurrency: 'GBP' });
});

const BAKERY_FILE = createBankFile('2026-06-01,Bakery,-4.00');
const listStoredTransactions = () =>
  selectTransactions(books.db).orderBy('sequence').execute();

test('a fee is a linked expense, and a returned fee is its refund', async () => {
  await books.importFile('processor-activity.csv', { rates: { EUR: '0.8' } });
  const [sale, fee, refund, returnedFee, payout] =
    await listStoredTransactions();
  expect(sale).toMatchObject({
    type: 'income',
    amount: 8000,
    currency: 'EUR',
    baseAmount: 6400,
  });
  expect(fee).toMatchObject({
    type: 'expense',
    amount: 275,
    parentId: sale.id,
  });
  expect(refund).toMatchObject({
    type: 'income',
    isRefund: true,
    amount: 2000,
  });
  expect(returnedFee).toMatchObject({
    type: 'expense',
    isRefund: true,
    amount: 60,
    parentId: refund.id,
  });
  expect(payout).toMatchObject({ treatment: 'outsideProfit', amount: 5785 });
});

test('a foreign currency is refused without a rate', async () => {
  await expect(books.planFile('processor-activity.csv')).rejects.toThrow(
    'money.errors.rateRequired',
  );
});

test('a withdrawn currency is stored converted', async () => {
  await books.importFile(
    ['Date,Payee,Amount,Currency', '2014-03-01,Kiosk,-10.00,LTL'],
    { rates: { LTL: '0.25' } },
  );
  expect(await listStoredTransactions()).toMatchObject([
    { currency: 'GBP', amount: 250 },
  ]);
});

test('rows that the books cannot hold are listed with their reasons', async () => {
  const plan = await books.planFile([
    ...BAKERY_FILE,
    '2026-06-02,Dust,-0.0004',
    '2062-06-01,Typo,-9.00',
  ]);
  expect(plan.skippedRows).toMatchObject([
    { line: 3, reason: 'zeroAmount' },
    { line: 4, reason: 'dateTooFar' },
  ]);
});

test('a payee is searchable and creates no contact', async () => {
  await books.importFile(BAKERY_FILE);
  expect(await books.listTransactions({ search: 'bakery' })).toHaveLength(1);
  expect(await listContacts(books.db, [books.businessId])).toEqual([
    books.client,
  ]);
});

test('a payee is linked to the contact of that name', async () => {
  await books.importFile(createBankFile('2026-06-01,ACME LTD 44120,90.00'));
  expect(await books.listTransactions()).toMatchObject([
    { contactName: 'Acme' },
  ]);
});

test('answers are remembered for the layout', async () => {
  const settings = { answers: { dateOrder: 'dayFirst' } };
  const plan = await books.planFile(BAKERY_FILE, { settings });
  await books.importPlan(plan);
  expect(await loadLayoutSettings(books.db, plan.layoutKey)).toEqual(settings);
});

test('one plan cannot be imported twice', async () => {
  const plan = await books.planFile(BAKERY_FILE);
  await books.importPlan(plan);
  await expect(books.importPlan(plan)).rejects.toThrow(
    'statements.errors.stalePlan',
  );
});

test('a cancelled import leaves nothing behind', async () => {
  const file = createBankFile(
    ...range(1, 1200).map(amount => `2026-06-01,Bakery,-${amount}.00`),
  );
  const onProgress = () => {
    throw new Error('cancelled');
  };
  await expect(
    importStatement(books.services, {
      plan: await books.planFile(file),
      onProgress,
    }),
  ).rejects.toThrow('cancelled');
  expect(await books.listTransactions()).toEqual([]);
  expect((await books.importFile(file)).addedCount).toBe(1199);
});

test('a fee on every row fits in a batch', async () => {
  await books.importFile([
    'Date,Name,Gross,Fee,Net',
    ...Array(600).fill('2026-06-01,Ida,10.00,-1.00,9.00'),
  ]);
  expect(await books.getFigures()).toMatchObject({
    income: 600000,
    expenses: 60000,
  });
});

describe("Sumleaf's own CSV", () => {
  const FILE_NAME = 'sumleaf-transactions.csv';

  test('keeps rates, tax, status, refunds and what is outside profit', async () => {
    await books.importFile(FILE_NAME);
    expect(await listStoredTransactions()).toMatchObject([
      {
        status: 'pending',
        dueDate: '2026-03-30',
        baseAmount: 16100,
        taxAmount: 2000,
        projectId: expect.any(String),
        contactId: expect.any(String),
      },
      {
        type: 'expense',
        isRefund: true,
        amount: 12375,
        baseAmount: 2599,
        isDeductible: true,
      },
      {
        type: 'expense',
        isRefund: false,
        treatment: 'outsideProfit',
        amount: 50000,
      },
    ]);
  });

  test('adds nothing to the books that it came from', async () => {
    const { id } = await books.addExpense('4');
    const plan = await books.planFile([
      'id,date,type,is_refund,amount,outside_profit',
      `${id},2026-01-05,expense,false,9.00,false`,
    ]);
    expect(listOutcomes(plan)).toEqual(['duplicate']);
  });

  test("is matched by the bank's rows like typed transactions", async () => {
    await books.importFile(FILE_NAME);
    expect(
      listOutcomes(
        await books.planFile(createBankFile('2026-03-07,Wire,-500.00')),
      ),
    ).toEqual(['matched']);
  });

  test('reads an expense without a minus sign as money out', async () => {
    await books.importFile([
      'id,date,type,is_refund,amount,outside_profit',
      't1,2026-01-05,expense,false,9.00,false',
    ]);
    expect(await books.getFigures()).toMatchObject({
      income: 0,
      expenses: 900,
    });
  });

  test('keeps a tax payment out of the tax owed', async () => {
    await books.importFile([
      'id,date,type,is_refund,amount,outside_profit,tax_amount,category',
      't1,2026-01-05,income,false,120.00,false,20.00,Sales',
      't2,2026-02-05,expense,false,15.00,false,,Sales tax payment',
    ]);
    expect((await books.getFigures()).taxOwed).toBe(500);
  });

  test('lets its contact, category and business be deleted afterwards', async () => {
    await books.importFile(FILE_NAME);
    const [{ contactId }, , { categoryId }] = await listStoredTransactions();
    await deleteContact(books.services, { id: contactId });
    await deleteCategory(books.services, { id: categoryId });
    await deleteBusiness(books.services, books.business);
    expect(
      await books.db.selectFrom('importedRows').selectAll().execute(),
    ).toEqual([]);
    expect(await listViolatedInvariants(books.db)).toEqual([]);
  });
});
