import { addDueOccurrences } from '../../src/services/commands/recurrences/addDueOccurrences';
import {
  saveInvoiceRecurrence,
  saveTransactionRecurrence,
} from '../../src/services/commands/recurrences/saveRecurrence';
import { getRecurrence } from '../../src/services/storage/repositories/recurrences';
import { createLine, createTestBooks } from './testBooks';

/** Test books with commands for recurrences that default to monthly from 1 July 2026. */
export async function createRecurrenceBooks(openedServices?) {
  const books = await createTestBooks({}, openedServices);
  const { services, businessId, db } = books;
  const schedule = { businessId, frequency: 'monthly', nextDate: '2026-07-01' };

  const repeatTransaction = async (type, categoryName, fields) =>
    saveTransactionRecurrence(services, {
      ...schedule,
      type,
      amount: '100',
      categoryId: await books.getCategoryId(categoryName),
      ...fields,
    });

  return {
    ...books,
    repeatExpense: (fields = {}) =>
      repeatTransaction('expense', 'Software', fields),
    repeatIncome: (fields = {}) => repeatTransaction('income', 'Sales', fields),
    repeatInvoice: (fields = {}) =>
      saveInvoiceRecurrence(services, {
        ...schedule,
        contactId: books.client.id,
        lines: [createLine('2', '50')],
        paymentTermsDays: 14,
        ...fields,
      }),
    getRecurrence: id => getRecurrence(db, id),
    addOccurrencesOn(date, onError = error => Promise.reject(error)) {
      services.clock.setTime(`${date}T10:00`);
      return addDueOccurrences(services, onError);
    },
    listTransactionDates: async () =>
      (await books.listTransactions()).map(row => row.date).reverse(),
    listInvoices: () =>
      db.selectFrom('invoices').selectAll().orderBy('number').execute(),
  };
}
