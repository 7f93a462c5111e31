import {
  createLine,
  createTestBooks,
} from '../../../../test/support/testBooks';
import { getUncreditedContent } from '../../../domain/invoices/creditNote';
import { calculateTotals } from '../../../domain/invoices/totals';
import { getInvoiceDetails } from '../../storage/repositories/invoices/invoiceDetails';
import { listCreditedLines } from '../../storage/repositories/invoices/invoices';
import { voidCreditNote } from './undoSettlement';

let books;
let invoice;

beforeEach(async () => {
  books = await createTestBooks();
});

function creditLine(line, fields = {}) {
  return books.creditInvoice(invoice.id, [line], {
    taxPct: invoice.taxPct,
    ...fields,
  });
}

async function readUncreditedContent() {
  return getUncreditedContent(
    await getInvoiceDetails(books.db, invoice.id),
    await listCreditedLines(books.db, invoice.id),
    'Rounding',
  );
}

describe('an invoice of 4 × 50 with a discount of 20', () => {
  beforeEach(async () => {
    invoice = await books.sendInvoice([createLine('4', '50')], {
      discount: '20',
    });
  });

  test('has 3 units and their discount left after 1 is credited', async () => {
    await creditLine(createLine('1', '50'), { discount: '5' });
    expect(await readUncreditedContent()).toMatchObject({
      lines: [{ quantity: '3' }],
      discount: 15_00,
    });
  });

  test('shows a credit that matches no line as a negative line', async () => {
    await creditLine(createLine('1', '30', { description: 'Goodwill' }));
    expect((await readUncreditedContent()).lines).toMatchObject([
      { quantity: '4' },
      { description: 'Goodwill', unitPrice: '-30' },
    ]);
  });

  test('ignores a void credit note', async () => {
    const creditNote = await creditLine(createLine('1', '50'), {
      discount: '5',
    });
    await voidCreditNote(books.services, creditNote);
    expect(await readUncreditedContent()).toMatchObject({
      lines: [{ quantity: '4' }],
      discount: 20_00,
    });
  });
});

test.each([
  ['0.99', 1_17],
  ['1.02', 1_22],
])(
  'the last of 3 units at %s plus 19%% totals exactly the %d that is left',
  async (unitPrice, expected) => {
    invoice = await books.sendInvoice([createLine('3', unitPrice)], {
      taxPct: '19',
    });
    await creditLine(createLine('1', unitPrice));
    await creditLine(createLine('1', unitPrice));
    const { lines } = await readUncreditedContent();
    expect(calculateTotals(lines, invoice).total).toBe(expected);
  },
);
