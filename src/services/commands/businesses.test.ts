import { sql } from 'kysely';
import { TODAY } from '../../../test/standIns/nodeDevice';
import { seedLargeBooks } from '../../../test/support/largeBooks';
import { createLine, createTestBooks } from '../../../test/support/testBooks';
import { countRows } from '../storage/bulk/sourceTables';
import { listBusinesses } from '../storage/repositories/businesses';
import { addBusiness, deleteBusiness, saveBusiness } from './businesses';
import { issueCreditNote } from './invoices/issueCreditNote';
import { saveMilestone, saveProject } from './projects';
import { saveTransactionRecurrence } from './recurrences/saveRecurrence';
import { adjustStock } from './stock/items';

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

function editBusiness(changes) {
  return saveBusiness(books.services, {
    id: books.businessId,
    name: 'Studio',
    baseCurrency: 'USD',
    ...changes,
  });
}

test('an added business becomes the only one in view', async () => {
  const { settings } = books.services;
  await settings.updateSettings({ isShowingAllBusinesses: true });
  const shop = await addBusiness(books.services, {
    name: 'Shop',
    baseCurrency: 'EUR',
  });
  expect(settings.getSettings()).toMatchObject({
    activeBusinessId: shop.id,
    isShowingAllBusinesses: false,
  });
});

describe('the base currency', () => {
  test('can change while the business has only contacts', async () => {
    expect(await editBusiness({ baseCurrency: 'EUR' })).toMatchObject({
      baseCurrency: 'EUR',
    });
  });

  test.each([
    ['a transaction', () => books.addExpense('5')],
    ['an invoice', () => books.addDraft([createLine('1', '5')])],
    ['an item', () => books.addItem()],
    [
      'a project',
      () =>
        saveProject(books.services, {
          businessId: books.businessId,
          name: 'Website',
        }),
    ],
  ])('is locked by %s', async (_description, addRecord) => {
    await addRecord();
    await expect(editBusiness({ baseCurrency: 'EUR' })).rejects.toThrow(
      'businesses.errors.currencyLocked',
    );
  });
});

describe('the invoice counter', () => {
  beforeEach(() => editBusiness({ nextInvoiceNo: 214 }));

  test('keeps its stored value when it is omitted', async () => {
    await editBusiness({ name: 'Renamed' });
    expect(await books.addDraft([createLine('1', '5')])).toMatchObject({
      number: 'INV-0214',
    });
  });

  test('cannot be lowered', async () => {
    await expect(editBusiness({ nextInvoiceNo: 213 })).rejects.toThrow(
      'businesses.errors.counterLowered',
    );
  });
});

test.each([
  ['brandColor', '#12'],
  ['yearStart', '02-29'],
  ['iban', 'DE00 3704 0044 0532 0130 00'],
  ['bic', 'COBA'],
  ['upiId', 'studio'],
  ['paymentLink', 'example.com/pay'],
])('an invalid %s is refused at its field', async (field, value) => {
  await expect(editBusiness({ [field]: value })).rejects.toMatchObject({
    issues: [{ field }],
  });
});

describe('deleting a business that holds every kind of record', () => {
  async function createFile(name) {
    const path = `cache/${name}`;
    await books.services.files.write(path, 'content', 'utf8');
    return { path, name, mimeType: 'image/png', sizeBytes: 7 };
  }

  async function countRowsByTable() {
    const { rows: tables } = await sql`
      SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
    `.execute(books.db);
    const rowCounts = {};
    for (const { name } of tables) {
      rowCounts[name] = (
        await books.db.selectFrom(name).selectAll().execute()
      ).length;
    }
    return rowCounts;
  }

  async function createFullBusiness() {
    const { services } = books;
    const shop = await createTestBooks(
      { logo: await createFile('logo.png') },
      services,
    );
    const { businessId } = shop;
    const contactId = shop.client.id;
    const { id: projectId } = await saveProject(services, {
      businessId,
      contactId,
      name: 'Website',
    });
    await saveMilestone(services, { projectId, title: 'Launch' });
    const { id: itemId } = await shop.addItem();
    await shop.restockItem(itemId, 10, '80');
    await adjustStock(services, { itemId, change: -1 });
    await shop.addIncome('20', {
      contactId,
      projectId,
      soldItems: [{ itemId, quantity: 1 }],
      attachments: [await createFile('receipt.png')],
    });
    const invoice = await shop.sendInvoice(
      [createLine('2', '20', { itemId })],
      { projectId },
    );
    await shop.payInvoice(invoice.id, { amount: '10' });
    await issueCreditNote(services, {
      invoiceId: invoice.id,
      issueDate: TODAY,
      lines: [createLine('1', '20', { itemId })],
      isStockReturned: true,
    });
    await saveTransactionRecurrence(services, {
      businessId,
      contactId,
      projectId,
      type: 'expense',
      amount: '50',
      categoryId: await shop.getCategoryId('Software'),
      frequency: 'monthly',
      nextDate: '2026-07-01',
    });
    return shop.business;
  }

  test('removes all of its rows and no others', async () => {
    await books.addIncome('500');
    const expectedRowCounts = await countRowsByTable();
    await deleteBusiness(books.services, await createFullBusiness());
    expect(await countRowsByTable()).toEqual(expectedRowCounts);
  });
});

test('deleting a business larger than one batch keeps only the other business’s transactions', async () => {
  await seedLargeBooks(books.services, {
    attachmentCount: 0,
    transactionCount: 10_001,
  });
  await books.addExpense('5');
  const [, largeBusiness] = await listBusinesses(books.db);

  await deleteBusiness(books.services, { id: largeBusiness.id });

  expect(await countRows(books.db, ['transactions'])).toEqual({
    transactions: 1,
  });
  expect(await books.getFigures()).toMatchObject({ expenses: 5_00 });
});

test('adding a business succeeds when it cannot be made the active one', async () => {
  jest
    .spyOn(books.services.keyValues, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  const shop = await addBusiness(books.services, {
    name: 'Shop',
    baseCurrency: 'USD',
  });

  expect(await listBusinesses(books.db)).toEqual([books.business, shop]);
});
