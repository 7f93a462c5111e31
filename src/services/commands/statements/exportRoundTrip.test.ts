import {
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { createLine } from '../../../../test/support/testBooks';
import { ALL_TIME } from '../../../domain/dates/isoDate';
import { writeCsvFiles } from '../../export/exportCsv';
import { openDraft } from '../../statements/importDraft';
import { getTaxByRate } from '../../storage/repositories/reports/taxByRate';

const EXPORT_PATH = 'cache/csv/transactions.csv';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
  await books.addIncome('120', { taxAmount: '20', notes: '=SUM(A1)' });
  await books.addIncome('80', { status: 'pending', dueDate: '2026-07-01' });
  await books.addExpense('50', {
    currency: 'EUR',
    fxRateToBase: '1.085',
    isDeductible: true,
  });
  await books.addExpense('12', { isRefund: true });
  await books.addExpense('300', {
    categoryId: await books.getCategoryId('Transfer out'),
  });
  await books.restockItem((await books.addItem()).id, 10, '96', {
    taxAmount: '16',
  });
  await books.payInvoice(
    (await books.sendInvoice([createLine('1', '500')])).id,
    { fee: '9' },
  );
});

async function planExport(businessId: string) {
  const { services } = books;
  await writeCsvFiles(services, 'cache/csv');
  const file = {
    path: EXPORT_PATH,
    name: 'transactions.csv',
    mimeType: 'text/csv',
    sizeBytes: await services.files.getSize(EXPORT_PATH),
  } as const;
  return (await openDraft(services, file, businessId)).plan;
}

test('an export gives the same figures in another business', async () => {
  const copy = await createStatementBooks({ name: 'Copy' }, books.services);
  await copy.importPlan(await planExport(copy.businessId));
  expect(await copy.getFigures()).toEqual(await books.getFigures());
});

test('an export gives the same tax by rate in another business', async () => {
  await books.addIncome('108.88', { taxPct: '8.875' });
  await books.addExpense('11.90', { taxPct: '19', isRefund: true });
  const conversion = { currency: 'BHD', fxRateToBase: '2.65' };
  const lines = ['19', '7', '0'].map(taxPct =>
    createLine('1', '33.333', { taxPct }),
  );
  const invoice = await books.sendInvoice(lines, conversion);
  await books.payInvoice(invoice.id, { ...conversion, amount: '50' });
  const { receipts, purchases } = await getTaxByRate(
    books.db,
    books.group,
    ALL_TIME,
  );
  const copy = await createStatementBooks({ name: 'Copy' }, books.services);

  await copy.importPlan(await planExport(copy.businessId));

  expect(receipts.map(({ taxPct }) => taxPct)).toEqual([
    '19',
    '8.875',
    '7',
    null,
  ]);
  expect(await getTaxByRate(copy.db, copy.group, ALL_TIME)).toMatchObject({
    receipts,
    purchases,
  });
});

test('an export adds nothing to its own business', async () => {
  expect(listOutcomes(await planExport(books.businessId))).toEqual(
    Array(8).fill('duplicate'),
  );
});

test("the picker's copy of the file is deleted once it is read", async () => {
  await planExport(books.businessId);
  expect(await books.services.files.getSize(EXPORT_PATH)).toBeNull();
});
