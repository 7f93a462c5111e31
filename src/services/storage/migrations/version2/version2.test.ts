import { noop, omit } from 'lodash';
import {
  createBackupText,
  dumpBooks,
  restoreBackupText,
} from '../../../../../test/support/backupFixtures';
import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { describeError } from '../../../../i18n/describeError';
import { issueCreditNote } from '../../../commands/invoices/issueCreditNote';
import { saveTransactionRecurrence } from '../../../commands/recurrences/saveRecurrence';
import { getTransaction } from '../../repositories/transactions/transactions';

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

/** Restores the books from a version 1 backup of themselves, which migrates them. */
async function migrateFromVersion1(editTables = noop) {
  const backup = JSON.parse(await createBackupText(books.services));
  const { tables } = backup;
  const omitRates = row => omit(row, 'taxPct', 'taxParts');
  tables.transactions = tables.transactions.map(omitRates);
  tables.invoices = tables.invoices.map(row => omit(row, 'taxParts'));
  for (const recurrence of tables.recurrences) {
    recurrence.template = JSON.stringify(
      omitRates(JSON.parse(recurrence.template)),
    );
  }
  editTables(tables);
  return restoreBackupText(
    books.services,
    JSON.stringify({ ...backup, schemaVersion: 1 }),
  );
}

test('documents, payments and refunds get the rates that version 2 would have stored', async () => {
  const conversion = { currency: 'EUR', fxRateToBase: '1.0853' };
  const lines = [
    createLine('3', '33.33', { taxPct: '7' }),
    createLine('1', '16.50'),
  ];
  const mixed = await books.sendInvoice(lines, {
    ...conversion,
    taxPct: '19',
    discount: '5',
  });
  await books.payInvoice(mixed.id, { amount: '50', fxRateToBase: '1.07' });
  await books.payInvoice(mixed.id, conversion);
  await issueCreditNote(books.services, {
    ...conversion,
    invoiceId: mixed.id,
    issueDate: TODAY,
    lines: [lines[0]],
  });
  const single = await books.sendInvoice([lines[1]], {
    taxPct: '19',
    isTaxIncluded: true,
  });
  await books.payInvoice(single.id);
  await books.payInvoice((await books.sendInvoice([lines[1]])).id);
  const expectedDump = await dumpBooks(books.services);

  await migrateFromVersion1();

  expect(await dumpBooks(books.services)).toEqual(expectedDump);
});

test('other transactions keep their tax and get no rate', async () => {
  const { id } = await books.addIncome('119', { taxPct: '19' });
  await migrateFromVersion1();
  expect(await getTransaction(books.db, id)).toMatchObject({
    taxAmount: 19_00,
    taxPct: null,
  });
});

test('a recurrence keeps its tax and gets empty rates', async () => {
  const { template } = await saveTransactionRecurrence(books.services, {
    businessId: books.businessId,
    type: 'expense',
    categoryId: await books.getCategoryId('Software'),
    amount: '119',
    taxAmount: '19',
    frequency: 'monthly',
    nextDate: TODAY,
  });
  await migrateFromVersion1();
  const [row] = await books.db.selectFrom('recurrences').selectAll().execute();
  expect(JSON.parse(row.template)).toEqual(template);
});

describe('an item whose goods came back at 5 after a restock at 9', () => {
  let itemId;

  beforeEach(async () => {
    itemId = (await books.addItem()).id;
    const lines = [createLine('10', '20', { itemId })];
    await books.restockItem(itemId, 10, '50');
    const invoice = await books.sendInvoice(lines);
    await books.restockItem(itemId, 10, '90');
    await issueCreditNote(books.services, {
      invoiceId: invoice.id,
      issueDate: TODAY,
      lines,
      isStockReturned: true,
    });
  });

  test('has its unit cost lowered from 9 to 7', async () => {
    await migrateFromVersion1(({ items }) => (items[0].unitCost = '9'));
    expect(await books.getItem(itemId)).toMatchObject({ unitCost: '7' });
  });

  test.each([
    ['stockMovements', 'unitCost'],
    ['invoiceLines', 'unitPrice'],
  ])(
    'leaves a malformed %s.%s for the invariants to report',
    async (table, column) => {
      const message = await migrateFromVersion1(
        tables => (tables[table].at(-1)[column] = '5x'),
      ).catch(describeError);
      expect(message).toContain('is not a number');
    },
  );
});
