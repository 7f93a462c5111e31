import { createMemoryCrashReporter } from '../../../test/standIns/memoryCrashReporter';
import { createLine } from '../../../test/support/testBooks';
import { createRecurrenceBooks } from '../../../test/support/testRecurrences';
import {
  createTestDevice,
  openTestServices,
} from '../../../test/support/testServices';
import { runBackgroundCheck } from '../backgroundCheck';
import { voidInvoice } from '../commands/invoices/invoiceStatus';
import { createDiagnostics } from '../diagnostics/diagnostics';
import { createBooksCheck } from './booksCheck';
import { parseNotificationId } from './notification';

let device, books, notifier, checkBooks;

function launchCheck() {
  return createBooksCheck(books.services, createDiagnostics(books.services), {
    requestPermission: notifier.requestPermission,
    announceOutcome: async () => {},
  });
}

beforeEach(async () => {
  device = createTestDevice({ crashReporter: createMemoryCrashReporter() });
  books = await createRecurrenceBooks(await openTestServices(device));
  notifier = device.notifier;
  checkBooks = launchCheck();
});

const listPending = () => [...notifier.pending.values()];

describe('invoice follow-ups', () => {
  let invoice;
  beforeEach(async () => {
    invoice = await books.sendInvoice([createLine('1', '400')]);
    await checkBooks();
  });

  test('are scheduled on each configured day after the due date', () => {
    expect(listPending()).toMatchObject([
      {
        fireAt: new Date('2026-06-30T09:00'),
        title: 'INV-0001 is 1 day overdue',
      },
      { fireAt: new Date('2026-07-06T09:00') },
      { fireAt: new Date('2026-07-13T09:00') },
    ]);
  });

  test.each([
    ['paid', () => books.payInvoice(invoice.id)],
    ['voided', () => voidInvoice(books.services, invoice)],
  ])('are cancelled once the invoice is %s', async (_status, settleInvoice) => {
    await settleInvoice();
    await checkBooks();
    expect(listPending()).toEqual([]);
  });

  test('move with the due date', async () => {
    await books.editInvoice(invoice.id, { dueDate: '2026-07-31' });
    await checkBooks();
    expect(listPending().map(({ fireAt }) => fireAt.getDate())).toEqual([
      1, 7, 14,
    ]);
  });

  test('state the balance after a part payment', async () => {
    await books.payInvoice(invoice.id, { amount: '150' });
    await checkBooks();
    expect(listPending()[0].body).toContain('Acme owes $250.00');
  });

  test('are not rescheduled while nothing changes', async () => {
    const schedule = jest.spyOn(notifier, 'schedule');
    await checkBooks();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('are all recreated at launch', async () => {
    const schedule = jest.spyOn(notifier, 'schedule');
    await launchCheck()();
    expect(schedule).toHaveBeenCalledTimes(3);
  });

  test('that the system delivers late are neither cancelled nor repeated', async () => {
    device.clock.setTime('2026-06-30T09:20');
    await launchCheck()();
    expect(listPending()).toHaveLength(3);
    expect(notifier.displayed).toEqual([]);
  });
});

describe('low stock', () => {
  async function sellItem(item, quantity) {
    const sale = await books.addIncome('10', {
      soldItems: [{ itemId: item.id, quantity }],
    });
    await checkBooks();
    return sale;
  }
  const addItem = quantity => books.addItem({ quantity, lowStockThreshold: 3 });

  test('notifies once while stock stays low', async () => {
    const item = await addItem(5);
    const sale = await sellItem(item, 3);
    await books.editTransaction(sale.id, {
      soldItems: [{ itemId: item.id, quantity: 4 }],
    });
    await sellItem(item, 1);
    expect(notifier.displayed).toMatchObject([
      { title: 'Low stock: Mug', body: 'Only 2 left.' },
    ]);
  });

  test('notifies again after stock rose above the threshold', async () => {
    const item = await addItem(5);
    await sellItem(item, 3);
    await books.restockItem(item.id, 5, '20');
    await sellItem(item, 7);
    expect(notifier.displayed.map(({ body }) => body)).toEqual([
      'Only 2 left.',
      'None left.',
    ]);
  });

  test('does not notify of an item entered low, until it sells', async () => {
    const item = await addItem(2);
    await checkBooks();
    expect(notifier.displayed).toEqual([]);
    await sellItem(item, 1);
    expect(notifier.displayed).toHaveLength(1);
  });

  test('does not notify of an item that was never stocked', async () => {
    await sellItem(await addItem(0), 1);
    expect(notifier.displayed).toEqual([]);
  });

  test('of four items at once is one summary', async () => {
    const items = await Promise.all([5, 5, 5, 5].map(addItem));
    await books.addIncome('10', {
      soldItems: items.map(({ id }) => ({ itemId: id, quantity: 3 })),
    });
    await checkBooks();
    expect(notifier.displayed).toMatchObject([{ title: 'Low stock: 4 items' }]);
  });

  test('is reported and retried when the notifier fails', async () => {
    jest
      .spyOn(notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Unavailable'));
    await sellItem(await addItem(5), 3);
    await Promise.all([checkBooks(), checkBooks()]);
    expect(device.crashReporter.errors).toHaveLength(1);
    expect(notifier.displayed).toHaveLength(1);
  });
});

describe('permission', () => {
  beforeEach(() => {
    notifier.permission = 'undetermined';
  });

  test('is not requested while there is nothing to notify', async () => {
    await books.addDraft([createLine('1', '400')]);
    await checkBooks();
    expect(notifier.permission).toBe('undetermined');
  });

  test('is requested once an invoice is sent', async () => {
    await books.sendInvoice([createLine('1', '400')]);
    await checkBooks();
    expect(notifier.permission).toBe('granted');
  });

  test('is never requested by the background check', async () => {
    await books.sendInvoice([createLine('1', '400')]);
    await runBackgroundCheck(device);
    expect(notifier.permission).toBe('undetermined');
  });
});

describe('the background check', () => {
  test('notifies once of what it added', async () => {
    await books.repeatExpense();
    await books.repeatInvoice({ nextDate: '2026-08-01' });
    device.clock.setTime('2026-08-01T10:00');
    await runBackgroundCheck(device);
    await runBackgroundCheck(device);
    expect(notifier.displayed).toMatchObject([
      { body: '2 expenses, 1 draft invoice' },
    ]);
  });

  test('defers a night-time notification until the morning', async () => {
    await books.repeatExpense();
    for (const time of ['00:30', '06:30']) {
      device.clock.setTime(`2026-07-01T${time}`);
      await runBackgroundCheck(device);
    }
    expect(notifier.displayed).toEqual([]);
    expect(listPending()).toMatchObject([
      { fireAt: new Date('2026-07-01T09:00'), body: '1 expense' },
    ]);
  });

  test('makes a single addition the subject of its notification', async () => {
    await books.repeatInvoice({ nextDate: '2026-06-15' });
    await runBackgroundCheck(device);
    const [invoice] = await books.listInvoices();
    expect(parseNotificationId(notifier.displayed[0].id)).toEqual({
      kind: 'invoice',
      recordId: invoice.id,
    });
  });
});
