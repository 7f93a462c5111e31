import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../test/support/testBooks';
import { getInvoiceStatus } from '../../../domain/invoices/invoice';
import { saveBusiness } from '../businesses';
import { deleteContact } from '../contacts';
import {
  deleteDraft,
  returnInvoiceToDraft,
  voidInvoice,
} from './invoiceStatus';
import { convertQuoteToInvoice } from './quotes';

const LINES = [createLine('1', '100')];

let books;

beforeEach(async () => {
  books = await createTestBooks({ nextInvoiceNo: 7 });
});

describe('numbers', () => {
  test('are not reused after a draft is deleted', async () => {
    await deleteDraft(books.services, await books.addDraft(LINES));
    expect(await books.addDraft(LINES)).toMatchObject({ number: 'INV-0008' });
  });

  test('are not consumed by a save that fails', async () => {
    await expect(books.addDraft(LINES, { discount: '101' })).rejects.toThrow(
      'discountAboveSubtotal',
    );
    expect(await books.addDraft(LINES)).toMatchObject({ number: 'INV-0007' });
  });

  test('cannot be lowered', async () => {
    const lowered = { ...books.business, nextInvoiceNo: 6 };
    await expect(saveBusiness(books.services, lowered)).rejects.toThrow(
      'counterLowered',
    );
  });

  test('print the prefix as typed', async () => {
    await saveBusiness(books.services, {
      ...books.business,
      invoicePrefix: 'FV/2026/',
    });
    expect(await books.addDraft(LINES)).toMatchObject({
      number: 'FV/2026/0007',
    });
  });
});

test('a negative subtotal is rejected', async () => {
  await expect(books.addDraft([createLine('1', '-5')])).rejects.toThrow(
    'negativeSubtotal',
  );
});

test('a stock line needs a whole quantity', async () => {
  const { id: itemId } = await books.addItem();
  await expect(
    books.addDraft([createLine('1.5', '5', { itemId })]),
  ).rejects.toThrow('stockQuantity');
});

test('a draft is never overdue', async () => {
  expect(getInvoiceStatus(await books.addDraft(LINES), '2027-01-01')).toBe(
    'draft',
  );
});

test.each([
  [TODAY, 'sent'],
  ['2026-06-16', 'overdue'],
])(
  'a sent invoice due on 2026-06-15 is, on %s, %s',
  async (today, expected) => {
    const invoice = await books.sendInvoice(LINES, { dueDate: TODAY });
    expect(getInvoiceStatus(invoice, today)).toBe(expected);
  },
);

test('deleting the contact changes no sent invoice', async () => {
  const { id } = await books.sendInvoice(LINES);
  await deleteContact(books.services, { id: books.client.id });
  expect((await books.getInvoice(id)).parties.client.name).toBe('Acme');
});

test('a foreign invoice is outstanding at its own rate', async () => {
  await books.sendInvoice(LINES, { currency: 'EUR', fxRateToBase: '1.1' });
  expect(await books.getOutstanding()).toMatchObject({
    unpaidInvoices: 110_00,
  });
});

describe('stock lines', () => {
  let item;
  let lines;

  beforeEach(async () => {
    item = await books.addItem({ quantity: 10 });
    lines = [createLine('4', '25', { itemId: item.id })];
  });

  const getQuantity = async () => (await books.getItem(item.id)).quantity;

  test('take no stock on a draft', async () => {
    await books.addDraft(lines);
    expect(await getQuantity()).toBe(10);
  });

  test('take stock once through sending and payment', async () => {
    await books.payInvoice((await books.sendInvoice(lines)).id);
    expect(await getQuantity()).toBe(6);
  });

  test('follow a correction', async () => {
    const { id } = await books.sendInvoice(lines);
    await books.editInvoice(id, { lines: [{ ...lines[0], quantity: '1' }] });
    expect(await getQuantity()).toBe(9);
  });

  test.each([
    ['voided', voidInvoice],
    ['returned to draft', returnInvoiceToDraft],
  ])('come back when the invoice is %s', async (_description, command) => {
    await command(books.services, await books.sendInvoice(lines));
    expect(await getQuantity()).toBe(10);
  });

  test('take no stock on a sent quote', async () => {
    await books.sendInvoice(lines, { kind: 'quote' });
    expect(await getQuantity()).toBe(10);
  });
});

describe('a sent quote', () => {
  let quote;

  beforeEach(async () => {
    quote = await books.sendInvoice(LINES, { kind: 'quote' });
  });

  test('has its own number', () => {
    expect(quote.number).toBe('QUO-0001');
  });

  test('is not outstanding', async () => {
    expect(await books.getOutstanding()).toMatchObject({ total: 0 });
  });

  test('converts to a draft invoice', async () => {
    expect(await convertQuoteToInvoice(books.services, quote)).toMatchObject({
      number: 'INV-0007',
      status: 'draft',
      total: 100_00,
    });
  });

  test('converts only once', async () => {
    await convertQuoteToInvoice(books.services, quote);
    await expect(convertQuoteToInvoice(books.services, quote)).rejects.toThrow(
      'quoteInvoiced',
    );
  });
});
