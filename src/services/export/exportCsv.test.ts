import Papa from 'papaparse';
import { createFilledBooks } from '../../../test/support/backupFixtures';
import { seedLargeBooks } from '../../../test/support/largeBooks';
import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../test/support/testBooks';
import {
  createTestDevice,
  openTestServices,
} from '../../../test/support/testServices';
import { issueCreditNote } from '../commands/invoices/issueCreditNote';
import { exportCsv, writeCsvFiles } from './exportCsv';

const TRANSACTIONS_HEADER =
  'id,business_id,business,date,type,is_refund,amount,currency,exchange_rate,base_amount,base_currency,tax_amount,base_tax_amount,cost_of_goods,category_id,category,outside_profit,contact_id,contact,project_id,project,status,due_date,sale_date,deductible,invoice_id,invoice,source,notes,created_at,updated_at,tax_percent,tax_by_rate';

async function exportText(services, fileName: string) {
  await writeCsvFiles(services, 'cache/csv');
  return Buffer.from(
    await services.files.readBase64(`cache/csv/${fileName}`),
    'base64',
  ).toString();
}

async function exportRows(services, fileName = 'transactions.csv') {
  const { data, errors } = Papa.parse(await exportText(services, fileName), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test('a file starts with a byte order mark, and its lines end in CRLF', async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense('1');

  const lines = (await exportText(services, 'transactions.csv')).split('\r\n');

  expect(lines).toEqual([
    `\uFEFF${TRANSACTIONS_HEADER}`,
    expect.stringContaining(',-1.00,USD,'),
    '',
  ]);
});

test('names stand beside ids, and base amounts beside foreign ones', async () => {
  const books = await createTestBooks({ baseCurrency: 'GBP' });
  const categoryId = await books.getCategoryId('Sales');
  await books.addIncome('200', {
    currency: 'USD',
    fxRateToBase: '0.8',
    categoryId,
    contactId: books.client.id,
  });

  expect(await exportRows(books.services)).toMatchObject([
    {
      business: 'Studio',
      date: TODAY,
      amount: '200.00',
      currency: 'USD',
      exchange_rate: '0.8',
      base_amount: '160.00',
      base_currency: 'GBP',
      category_id: categoryId,
      category: 'Sales',
      contact: 'Acme',
      project: '',
      status: 'received',
    },
  ]);
});

test.each([
  ['expense', false, 'USD', '0.05', '-0.05'],
  ['expense', true, 'USD', '30', '30.00'],
  ['income', true, 'USD', '30', '-30.00'],
  ['expense', false, 'JPY', '7508', '-7508'],
  ['income', false, 'BHD', '999999999998.001', '999999999998.001'],
])(
  '%s (refund: %s) of %s %s is written as %s',
  async (type, isRefund, baseCurrency, amount, expected) => {
    const books = await createTestBooks({ baseCurrency });
    await books.addIncome(amount, { type, isRefund });

    expect(await exportRows(books.services)).toMatchObject([
      { amount: expected, base_amount: expected },
    ]);
  },
);

test.each([
  ['Καφές, "crème"\n100%s', 'Καφές, "crème"\n100%s'],
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+44 20', "'+44 20"],
  ['-5 off', "'-5 off"],
  ['@home', "'@home"],
])('the text %j is written as %j', async (text, expected) => {
  const books = await createTestBooks({ name: text });
  await books.addExpense('1', { notes: text });

  expect(await exportRows(books.services)).toMatchObject([
    { notes: expected, business: expected },
  ]);
});

test.each([
  ['JPY', '7508', 'USD', '15016.00'],
  ['BHD', '1.005', 'USD', '2.01'],
  ['USD', '30.50', 'JPY', '61'],
])(
  '%s %s keeps its own decimals in a business that uses %s',
  async (currency, amount, baseCurrency, baseAmount) => {
    const books = await createTestBooks({ baseCurrency });
    await books.addIncome(amount, { currency, fxRateToBase: '2' });

    expect(await exportRows(books.services)).toMatchObject([
      { amount, base_amount: baseAmount },
    ]);
  },
);

test('businesses share one file, each with its own name and base currency', async () => {
  const books = await createTestBooks({ name: 'Studio' });
  const yenBooks = await createTestBooks(
    { name: `Aki's "Shop"`, baseCurrency: 'JPY' },
    books.services,
  );
  await books.addIncome('5');
  await yenBooks.addIncome('500');

  expect(await exportRows(books.services)).toMatchObject([
    { business: 'Studio', base_amount: '5.00', base_currency: 'USD' },
    { business: `Aki's "Shop"`, base_amount: '500', base_currency: 'JPY' },
  ]);
});

test('pending income is overdue from the day after its due date', async () => {
  const books = await createTestBooks();
  await books.addIncome('1', {
    status: 'pending',
    date: '2026-06-01',
    dueDate: '2026-06-14',
  });
  await books.addIncome('1', {
    status: 'pending',
    date: '2026-06-02',
    dueDate: TODAY,
  });

  expect(await exportRows(books.services)).toMatchObject([
    { status: 'overdue' },
    { status: 'pending' },
  ]);
});

test('a restock is marked as outside profit', async () => {
  const books = await createTestBooks();
  await books.restockItem((await books.addItem()).id, 10, '80');

  expect(await exportRows(books.services)).toMatchObject([
    { amount: '-80.00', outside_profit: 'true' },
  ]);
});

test.each([
  [
    'invoices.csv',
    [
      {
        number: 'INV-0001',
        contact: 'Acme',
        total: '100.00',
        balance: '50.00',
      },
    ],
  ],
  ['quotes.csv', [{ number: 'QUO-0001', status: 'draft' }]],
  ['credit_notes.csv', [{ number: 'CN-0001', source_document: 'INV-0001' }]],
  [
    'line_items.csv',
    [
      { line: '1', quantity: '2', item: 'Mug' },
      { document: 'CN-0001' },
      { document_kind: 'quote' },
    ],
  ],
  [
    'settlements.csv',
    [
      { kind: 'payment', amount: '40.00' },
      { credit_note: 'CN-0001', amount: '10.00' },
    ],
  ],
  [
    'stock_movements.csv',
    expect.arrayContaining([
      expect.objectContaining({ stock_change: '-2', invoice: 'INV-0001' }),
    ]),
  ],
  ['attachments.csv', [{ name: 'receipt.png' }]],
])('%s holds its own records', async (fileName, expectedRows) => {
  const { services, invoice, addDraft } = await createFilledBooks();
  const lines = [createLine('1', '10')];
  await issueCreditNote(services, {
    invoiceId: invoice.id,
    issueDate: TODAY,
    lines,
  });
  await addDraft(lines, { kind: 'quote' });

  expect(await exportRows(services, fileName)).toMatchObject(expectedRows);
});

test('books of several pages give each transaction once, by business and date', async () => {
  const services = await openTestServices();
  await seedLargeBooks(services, {
    attachmentCount: 0,
    transactionCount: 8000,
  });
  const expectedRows = await services.db
    .selectFrom('transactions')
    .select('id')
    .orderBy('businessId')
    .orderBy('date')
    .orderBy('sequence')
    .execute();

  expect(expectedRows).toHaveLength(8000);
  expect((await exportRows(services)).map(({ id }) => id)).toEqual(
    expectedRows.map(({ id }) => id),
  );
});

test('an export that no app can receive is an error, and leaves no files', async () => {
  const services = await openTestServices(
    createTestDevice({ sharer: { shareFiles: async () => 'noTarget' } }),
  );

  await expect(exportCsv(services)).rejects.toThrow(
    'backup.errors.noShareTarget',
  );
  expect(await services.files.list('cache/export')).toEqual([]);
});

test.each([
  ['income', false, '19.00'],
  ['income', true, '-19.00'],
  ['expense', false, '-19.00'],
  ['expense', true, '19.00'],
])(
  'the tax in %s (refund: %s) is written as %s',
  async (type, isRefund, expected) => {
    const books = await createTestBooks();
    await books.addIncome('119', { type, isRefund, taxAmount: '19' });

    expect(await exportRows(books.services)).toMatchObject([
      { tax_amount: expected, base_tax_amount: expected },
    ]);
  },
);
