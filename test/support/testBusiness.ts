import { ALL_TIME } from '../../src/domain/dates/isoDate';
import { toInvoiceInput } from '../../src/domain/invoices/copyInvoice';
import { toTransactionInput } from '../../src/domain/transactions/transactionDetails';
import { saveBusiness } from '../../src/services/commands/businesses';
import { saveContact } from '../../src/services/commands/contacts';
import { markInvoiceSent } from '../../src/services/commands/invoices/invoiceStatus';
import { issueCreditNote } from '../../src/services/commands/invoices/issueCreditNote';
import { recordPayment } from '../../src/services/commands/invoices/payments';
import { saveInvoice } from '../../src/services/commands/invoices/saveInvoice';
import { saveProject } from '../../src/services/commands/projects';
import { saveItem } from '../../src/services/commands/stock/items';
import { saveRestock } from '../../src/services/commands/stock/saveRestock';
import { saveTransaction } from '../../src/services/commands/transactions/saveTransaction';
import { listCategories } from '../../src/services/storage/repositories/categories';
import {
  getInvoice,
  listInvoiceLines,
} from '../../src/services/storage/repositories/invoices/invoices';
import {
  getFigures,
  getOutstanding,
} from '../../src/services/storage/repositories/reports/figures';
import { getItem } from '../../src/services/storage/repositories/stock/items';
import { getTransactionDetails } from '../../src/services/storage/repositories/transactions/transactionDetails';
import { listTransactionPage } from '../../src/services/storage/repositories/transactions/transactionPages';
import { TODAY } from '../standIns/nodeDevice';

export function createLine(quantity: string, unitPrice: string, fields = {}) {
  return { description: 'Work', quantity, unitPrice, taxPct: null, ...fields };
}

/**
 * One business with one client, and the common commands with their defaults
 * filled in. Inputs are decimal text; results are in minor units.
 */
export async function createTestBusiness(services, businessFields = {}) {
  const { db } = services;
  const business = await saveBusiness(services, {
    name: 'Studio',
    baseCurrency: 'USD',
    ...businessFields,
  });
  const businessId = business.id;
  const group = { currency: business.baseCurrency, businessIds: [businessId] };
  const client = await saveContact(services, {
    businessId,
    kind: 'client',
    name: 'Acme',
  });

  const addTransaction = (type, amount, fields) =>
    saveTransaction(services, {
      businessId,
      type,
      amount,
      date: TODAY,
      ...fields,
    });
  const addDraft = (lines, fields = {}) =>
    saveInvoice(services, {
      businessId,
      contactId: client.id,
      issueDate: TODAY,
      dueDate: '2026-06-29',
      lines,
      ...fields,
    });

  return {
    services,
    db,
    business,
    businessId,
    group,
    client,
    addIncome: (amount, fields = {}) =>
      addTransaction('income', amount, fields),
    addExpense: (amount, fields = {}) =>
      addTransaction('expense', amount, fields),
    async editTransaction(id, changes) {
      const input = toTransactionInput(await getTransactionDetails(db, id));
      return saveTransaction(services, { ...input, ...changes });
    },
    addProject: (fields = {}) =>
      saveProject(services, { businessId, name: 'Website', ...fields }),
    addItem: (fields = {}) =>
      saveItem(services, { businessId, name: 'Mug', ...fields }),
    restockItem: (itemId, quantity, amount, fields = {}) =>
      saveRestock(services, {
        itemId,
        quantity,
        amount,
        date: TODAY,
        ...fields,
      }),
    addDraft,
    sendInvoice: async (lines, fields = {}) =>
      markInvoiceSent(services, await addDraft(lines, fields)),
    async editInvoice(id, changes) {
      const input = toInvoiceInput(
        await getInvoice(db, id),
        await listInvoiceLines(db, id),
      );
      return saveInvoice(services, { ...input, ...changes });
    },
    payInvoice: (invoiceId, fields = {}) =>
      recordPayment(services, { invoiceId, date: TODAY, ...fields }),
    creditInvoice: (invoiceId, lines, fields = {}) =>
      issueCreditNote(services, {
        invoiceId,
        issueDate: TODAY,
        lines,
        ...fields,
      }),

    getFigures: (range = ALL_TIME) => getFigures(db, group, range),
    getOutstanding: () => getOutstanding(db, group),
    getInvoice: id => getInvoice(db, id),
    getItem: id => getItem(db, id),
    async getCategoryId(name) {
      const categories = await listCategories(db, [businessId]);
      return categories.find(category => category.name === name).id;
    },
    async listTransactions(criteria = {}) {
      const filter = { businessIds: [businessId], ...criteria };
      return (await listTransactionPage(db, filter, TODAY)).rows;
    },
  };
}
