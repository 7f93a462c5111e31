import {
  createLine,
  createTestBooks,
} from '../../../../../test/support/testBooks';
import {
  findPaymentCategoryId,
  listLastCurrencies,
  listLastTaxTerms,
} from './invoiceDefaults';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createTestBooks();
});

test('the tax terms come from the invoice that was written last', async () => {
  await books.addDraft(LINES, { taxPct: '7' });
  await books.addDraft(LINES, {
    taxPct: '19',
    isTaxIncluded: true,
    issueDate: '2026-01-01',
  });
  expect(await listLastTaxTerms(books.db)).toMatchObject([
    { taxPct: '19', isTaxIncluded: true },
  ]);
});

test("a client's currency comes from the invoice that was written last", async () => {
  await books.addDraft(LINES);
  await books.addDraft(LINES, { currency: 'EUR', fxRateToBase: '1.1' });
  expect(await listLastCurrencies(books.db)).toEqual({
    [books.client.id]: 'EUR',
  });
});

test('the first payment defaults to the sales category', async () => {
  expect(await findPaymentCategoryId(books.db, books.businessId)).toBe(
    await books.getCategoryId('Sales'),
  );
});

test('a later payment defaults to the category of the last one', async () => {
  const categoryId = await books.getCategoryId('Services');
  await books.payInvoice((await books.sendInvoice(LINES)).id, { categoryId });
  expect(await findPaymentCategoryId(books.db, books.businessId)).toBe(
    categoryId,
  );
});
