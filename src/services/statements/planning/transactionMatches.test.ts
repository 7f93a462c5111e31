import range from 'lodash/range';
import {
  createBankFile,
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { createLine } from '../../../../test/support/testBooks';
import { saveContact } from '../../commands/contacts';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
});

const planRows = (...rows) => books.planFile(createBankFile(...rows));

test('a typed expense is matched and counted once', async () => {
  await books.addExpense('12.50', { date: '2026-06-01', notes: 'Lunch' });
  const result = await books.importFile(
    createBankFile('2026-06-03,DELI 22,-12.50'),
  );
  expect(result).toMatchObject({ addedCount: 0, matchedCount: 1 });
  expect((await books.getFigures()).expenses).toBe(1250);
});

test('a typed expense takes only the closest of several equal rows', async () => {
  await books.addExpense('2.80', { date: '2026-06-01' });
  const plan = await planRows(
    '2026-05-30,Cafe,-2.80',
    '2026-06-01,Cafe,-2.80',
    '2026-06-01,Cafe,-2.80',
  );
  expect(listOutcomes(plan)).toEqual(['new', 'matched', 'new']);
});

test('a shared name wins over a closer date', async () => {
  await books.addExpense('20', { date: '2026-06-01', notes: 'Parking' });
  const plan = await planRows(
    '2026-06-01,Music Club,-20.00',
    '2026-06-03,CITY PARKING,-20.00',
  );
  expect(listOutcomes(plan)).toEqual(['new', 'matched']);
});

test('daily fares that post two days late are all matched', async () => {
  const days = range(10, 22);
  for (const day of days) {
    await books.addExpense('3.20', { date: `2026-05-${day}` });
  }
  const plan = await planRows(
    ...days.map(day => `2026-05-${day + 2},Metro,-3.20`),
  );
  expect(listOutcomes(plan)).toEqual(days.map(() => 'matched'));
});

test('a transaction that one import matched is not matched again', async () => {
  await books.addExpense('2.80', { date: '2026-05-30' });
  await books.importFile(createBankFile('2026-05-30,Cafe,-2.80'));
  expect(listOutcomes(await planRows('2026-06-01,Cafe,-2.80'))).toEqual([
    'new',
  ]);
});

test.each([
  ['a week later', '2026-06-08,Cleaner,-40.00'],
  ['in the other direction', '2026-06-01,Cleaner,40.00'],
])('an equal amount %s is new', async (_, row) => {
  await books.addExpense('40', { date: '2026-06-01', notes: 'Cleaner' });
  expect(listOutcomes(await planRows(row))).toEqual(['new']);
});

test('an equal amount from another contact is new', async () => {
  await saveContact(books.services, {
    businessId: books.businessId,
    kind: 'client',
    name: 'Birch Labs',
  });
  await books.addIncome('90', {
    date: '2026-06-01',
    contactId: books.client.id,
  });
  expect(
    listOutcomes(await planRows('2026-06-01,BIRCH LABS LTD,90.00')),
  ).toEqual(['new']);
});

test('a purchase is matched to a restock and stays outside profit', async () => {
  const item = await books.addItem();
  await books.restockItem(item.id, 100, '800', { date: '2026-05-20' });
  await books.importFile(createBankFile('2026-06-03,Clay Supply,-800.00'));
  expect(await books.listTransactions()).toMatchObject([{ source: 'restock' }]);
});

describe('an invoice that is marked paid already', () => {
  async function addPaidInvoice(invoiceFields, paymentFields) {
    const invoice = await books.sendInvoice([createLine('1', '1000')], {
      issueDate: '2026-05-10',
      ...invoiceFields,
    });
    await books.payInvoice(invoice.id, paymentFields);
  }

  test('matches the amount that was left after its fee', async () => {
    await addPaidInvoice({}, { fee: '30' });
    expect(listOutcomes(await planRows('2026-06-15,Wire,970.00'))).toEqual([
      'matched',
    ]);
  });

  test('matches money that arrived weeks before it was marked', async () => {
    await addPaidInvoice({}, {});
    expect(listOutcomes(await planRows('2026-05-20,Acme,1000.00'))).toEqual([
      'matched',
    ]);
  });

  test('does not match money from before it was issued', async () => {
    await addPaidInvoice({}, {});
    expect(listOutcomes(await planRows('2026-05-05,Acme,1000.00'))).toEqual([
      'new',
    ]);
  });

  test('matches a foreign payment at the rate of the bank', async () => {
    await addPaidInvoice(
      { currency: 'EUR', fxRateToBase: '1.1' },
      { fxRateToBase: '1.08' },
    );
    expect(listOutcomes(await planRows('2026-06-14,ACME,1071.35'))).toEqual([
      'matched',
    ]);
  });
});
