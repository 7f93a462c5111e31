import {
  createLine,
  createTestBooks,
  TODAY,
} from '../../../../test/support/testBooks';
import { listViolatedInvariants } from '../../storage/invariants';
import { issueCreditNote } from './issueCreditNote';
import { writeOffInvoice } from './payments';
import { updateInvoiceTransaction } from './updateInvoiceTransaction';

const DAY_BEFORE_ISSUE = '2026-06-14';

let books;
let invoiceId;

beforeEach(async () => {
  books = await createTestBooks();
  const item = await books.addItem({ quantity: 5, unitCost: '4' });
  invoiceId = (
    await books.sendInvoice([createLine('1', '100', { itemId: item.id })])
  ).id;
});

function createDateError(field) {
  return { issues: [{ field, key: 'invoices.errors.dateBeforeInvoice' }] };
}

async function editLastTransaction(changes) {
  const [{ id }] = await books.listTransactions();
  return updateInvoiceTransaction(books.services, { id, ...changes });
}

test('a write-off cannot precede its invoice', async () => {
  await expect(
    writeOffInvoice(books.services, { invoiceId, date: DAY_BEFORE_ISSUE }),
  ).rejects.toMatchObject(createDateError('date'));
});

test('a write-off cannot be moved before its invoice', async () => {
  await writeOffInvoice(books.services, { invoiceId, date: TODAY });
  await expect(
    editLastTransaction({ date: DAY_BEFORE_ISSUE }),
  ).rejects.toMatchObject(createDateError('date'));
});

test('a credit note cannot precede its invoice', async () => {
  await expect(
    issueCreditNote(books.services, {
      invoiceId,
      issueDate: DAY_BEFORE_ISSUE,
      lines: [createLine('1', '10')],
    }),
  ).rejects.toMatchObject(createDateError('issueDate'));
});

test('a refund cannot be moved before its invoice', async () => {
  await books.payInvoice(invoiceId);
  await issueCreditNote(books.services, {
    invoiceId,
    issueDate: TODAY,
    lines: [createLine('1', '10')],
  });
  await expect(
    editLastTransaction({ date: DAY_BEFORE_ISSUE }),
  ).rejects.toMatchObject(createDateError('date'));
});

test('a deposit can precede its invoice', async () => {
  await books.payInvoice(invoiceId, { amount: '30', date: DAY_BEFORE_ISSUE });
  expect(await books.getInvoice(invoiceId)).toMatchObject({ balance: 70_00 });
});

describe('a write-off that is stored with a date before its invoice', () => {
  beforeEach(async () => {
    await writeOffInvoice(books.services, { invoiceId, date: TODAY });
    for (const table of ['settlements', 'transactions']) {
      await books.db
        .updateTable(table)
        .set({ date: DAY_BEFORE_ISSUE })
        .execute();
    }
  });

  test('passes the checks of a restore', async () => {
    expect(await listViolatedInvariants(books.db)).toEqual([]);
  });

  test('can be edited with that date', async () => {
    await editLastTransaction({ date: DAY_BEFORE_ISSUE, notes: 'Insolvent' });
    expect(await books.listTransactions()).toMatchObject([
      { notes: 'Insolvent' },
    ]);
  });
});
