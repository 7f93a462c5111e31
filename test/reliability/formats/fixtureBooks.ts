// The comments give each record's effect on the figures in formats.test.ts.
import {
  recordReminderSent,
  voidInvoice,
} from '../../../src/services/commands/invoices/invoiceStatus';
import { issueCreditNote } from '../../../src/services/commands/invoices/issueCreditNote';
import { writeOffInvoice } from '../../../src/services/commands/invoices/payments';
import { convertQuoteToInvoice } from '../../../src/services/commands/invoices/quotes';
import {
  saveMilestone,
  saveProject,
} from '../../../src/services/commands/projects';
import { addOccurrence } from '../../../src/services/commands/recurrences/addOccurrence';
import {
  saveInvoiceRecurrence,
  saveTransactionRecurrence,
} from '../../../src/services/commands/recurrences/saveRecurrence';
import { adjustStock } from '../../../src/services/commands/stock/items';
import { TODAY } from '../../standIns/nodeDevice';
import { createLine, createTestBusiness } from '../../support/testBusiness';
import { PICKED_FILE } from '../support/sandbox';
import { addStatementImports } from './fixtureImports';

async function addProject({ services, businessId, client }) {
  const project = { id: 'project', businessId, contactId: client.id };
  await saveProject(services, {
    ...project,
    name: 'Café “Zoë”',
    budget: '500',
  });
  await saveMilestone(services, {
    projectId: 'project',
    title: 'Sketches',
    dueDate: TODAY,
  });
}

async function addStock(books) {
  await books.addItem({ id: 'mug', unitCost: '7', lowStockThreshold: 90 });
  await books.addItem({ id: 'guide', name: 'Guide', kind: 'digital' });
  await books.addItem({
    id: 'guide',
    name: 'Guide',
    kind: 'digital',
    unitCost: '1',
  });
  // Expenses 152 (all tax), unit cost 8; then a loss of 16.
  await books.restockItem('mug', 100, '952', { taxAmount: '152' });
  await adjustStock(books.services, { itemId: 'mug', change: -2 });
}

async function addTransactions(books) {
  // Income 238 with tax 38, cost 80.
  await books.addIncome('238', {
    taxAmount: '38',
    soldItems: [{ itemId: 'mug', quantity: 10 }],
  });
  // Pending 110.
  await books.addIncome('100', {
    currency: 'EUR',
    fxRateToBase: '1.1',
    status: 'pending',
    dueDate: '2026-06-01',
  });
  // Expenses 120 - 30.
  await books.addExpense('120', {
    projectId: 'project',
    isDeductible: true,
    notes: '領収書 "Paper"\nand ink',
    attachments: [PICKED_FILE],
  });
  await books.addExpense('30', { isRefund: true });
  // Expenses 5, remitted as tax.
  await books.addExpense('5', {
    categoryId: await books.getCategoryId('Sales tax payment'),
  });
}

async function addDocuments(books) {
  const { services } = books;
  const createMugLines = quantity => [
    createLine(quantity, '20', { itemId: 'mug' }),
  ];

  // Income 275 with tax 25, fee 3, unpaid 825.
  const partlyPaid = await books.sendInvoice([createLine('10', '100')], {
    taxPct: '10',
    projectId: 'project',
  });
  await books.payInvoice(partlyPaid.id, { amount: '275', fee: '3' });
  await recordReminderSent(services, partlyPaid);

  // Income 100 - 20, cost 40 - 8.
  const refunded = await books.sendInvoice(createMugLines('5'));
  await books.payInvoice(refunded.id);
  await issueCreditNote(services, {
    invoiceId: refunded.id,
    issueDate: TODAY,
    lines: createMugLines('1'),
    isStockReturned: true,
  });

  // Cost 8.
  const writtenOff = await books.sendInvoice(createMugLines('1'));
  await writeOffInvoice(services, { invoiceId: writtenOff.id, date: TODAY });

  await voidInvoice(services, await books.sendInvoice(createMugLines('2')));
  await convertQuoteToInvoice(
    services,
    await books.sendInvoice(createMugLines('3'), { kind: 'quote' }),
  );
}

async function addRecurrences({ services, businessId, client, getCategoryId }) {
  const schedule = { businessId, frequency: 'monthly', nextDate: TODAY };
  await saveInvoiceRecurrence(services, {
    ...schedule,
    contactId: client.id,
    paymentTermsDays: 14,
    lines: [createLine('1', '50')],
  });
  // Expenses 40.
  const { id } = await saveTransactionRecurrence(services, {
    ...schedule,
    type: 'expense',
    amount: '40',
    categoryId: await getCategoryId('Software'),
  });
  await addOccurrence(services, { id, date: TODAY });
}

/** Small books that hold every kind of record. */
export async function createFixtureBooks(services) {
  const studio = await createTestBusiness(services, {
    id: 'studio',
    logo: PICKED_FILE,
  });
  await addProject(studio);
  await addStock(studio);
  await addTransactions(studio);
  await addDocuments(studio);
  await addRecurrences(studio);

  const shop = await createTestBusiness(services, {
    id: 'shop',
    name: '山田商店',
    baseCurrency: 'JPY',
  });
  // Income 4,950.
  await shop.addIncome('12.375', { currency: 'BHD', fxRateToBase: '400' });
  await addStatementImports(shop);

  await services.settings.updateSettings({
    activeBusinessId: 'studio',
    dailyReminderTime: '19:30',
  });
}
