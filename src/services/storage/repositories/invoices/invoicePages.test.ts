import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../../test/support/testBooks';
import { saveContact } from '../../../commands/contacts';
import { listInvoicePage, listInvoiceTotals } from './invoicePages';

const LINES = [createLine('1', '100')];

let books;
let businessIds;

beforeEach(async () => {
  books = await createTestBooks();
  businessIds = [books.businessId];
  await books.addDraft(LINES, { notes: 'Crème brûlée' });
  await books.sendInvoice(LINES, { dueDate: TODAY });
  const overdue = await books.sendInvoice(LINES, {
    issueDate: '2026-06-01',
    dueDate: '2026-06-14',
  });
  await books.payInvoice(overdue.id, { amount: '40' });
  await books.payInvoice((await books.sendInvoice(LINES)).id);
  await books.sendInvoice(LINES, { kind: 'quote' });
});

function readPage(criteria = {}, cursor = null) {
  return listInvoicePage(books.db, { businessIds, ...criteria }, TODAY, cursor);
}

test.each([
  [{}, ['INV-0004', 'INV-0002', 'INV-0001', 'INV-0003']],
  [{ status: 'draft' }, ['INV-0001']],
  [{ status: 'sent' }, ['INV-0002']],
  [{ status: 'overdue' }, ['INV-0003']],
  [{ status: 'unpaid' }, ['INV-0003', 'INV-0002']],
  [{ status: 'paid' }, ['INV-0004']],
  [{ kind: 'quote' }, ['QUO-0001']],
  [{ search: '0002' }, ['INV-0002']],
  [{ search: 'ACME creme' }, ['INV-0001']],
  [{ search: '%' }, []],
  [{ contactId: 'another' }, []],
  [{ projectId: 'another' }, []],
])('the filter %j lists %j', async (criteria, expected) => {
  const { rows } = await readPage(criteria);
  expect(rows.map(row => row.number)).toEqual(expected);
});

test('only a draft follows a renamed client', async () => {
  await saveContact(books.services, { ...books.client, name: 'Birch' });
  const { rows } = await readPage();
  expect(rows.filter(row => row.clientName === 'Birch')).toMatchObject([
    { status: 'draft' },
  ]);
});

test('the pages hold each invoice once', async () => {
  for (let index = 0; index < 50; index += 1) {
    await books.addDraft(LINES);
  }
  const first = await readPage();
  const second = await readPage({}, first.nextCursor);
  const ids = [...first.rows, ...second.rows].map(row => row.id);
  expect(ids).toHaveLength(54);
  expect(new Set(ids).size).toBe(54);
});

test('the totals sum balances and keep base currencies apart', async () => {
  const shop = await createTestBooks(
    { name: 'Shop', baseCurrency: 'EUR' },
    books.services,
  );
  await shop.sendInvoice(LINES, { currency: 'USD', fxRateToBase: '0.9' });
  const filter = { businessIds: [books.businessId, shop.businessId] };
  expect(await listInvoiceTotals(books.db, filter, TODAY)).toMatchObject([
    { currency: 'EUR', unpaid: 90_00, overdue: 0 },
    { currency: 'USD', unpaid: 160_00, overdue: 60_00 },
  ]);
});
