import { sql } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../domain/dates/overdue';
import type { InvoiceKind } from '../../../domain/invoices/invoice';
import { SENT_CLIENT_NAME } from '../repositories/invoices/invoices';
import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { BASE_CURRENCY, createLinkColumns } from './linkTables';
import { formatBaseMoney, formatMoney, formatTaxParts } from './moneyCells';

function formatLinkedNumber(idColumn: string) {
  return formatText(
    sql`(SELECT number FROM invoices linked WHERE linked.id = ${sql.ref(idColumn)})`,
  );
}

/** The SQL form of `getInvoiceStatus`. */
function formatStatus(today: IsoDate) {
  return formatPlain(sql`iif(
    invoices.status = 'sent' AND invoices.dueDate <= ${sql.lit(getOverdueCutoff(today))},
    iif(invoices.kind = 'quote', 'expired', 'overdue'), invoices.status)`);
}

/** Invoices, quotes and credit notes each get a file, so that a column's sum means something. */
export function createDocumentsCsv(
  fileName: string,
  kind: InvoiceKind,
  today: IsoDate,
): CsvTable {
  return {
    fileName,
    table: 'invoices',
    condition: sql`invoices.kind = ${kind}`,
    joins: { contacts: 'invoices.contactId' },
    columns: {
      id: formatPlain('invoices.id'),
      ...createLinkColumns('business', 'businesses', 'invoices.businessId'),
      number: formatText('invoices.number'),
      status: formatStatus(today),
      issue_date: formatPlain('invoices.issueDate'),
      due_date: formatPlain('invoices.dueDate'),
      supply_date: formatPlain('invoices.supplyDate'),
      paid_date: formatPlain('invoices.paidDate'),
      contact_id: formatPlain('invoices.contactId'),
      contact: formatText(sql`coalesce(${SENT_CLIENT_NAME}, contacts.name)`),
      ...createLinkColumns('project', 'projects', 'invoices.projectId'),
      currency: formatPlain('invoices.currency'),
      exchange_rate: formatPlain('invoices.fxRateToBase'),
      tax_percent: formatPlain('invoices.taxPct'),
      prices_include_tax: formatBoolean('invoices.isTaxIncluded'),
      discount: formatMoney('invoices.discount', 'invoices.currency'),
      tax_total: formatMoney('invoices.taxTotal', 'invoices.currency'),
      total: formatMoney('invoices.total', 'invoices.currency'),
      balance: formatMoney('invoices.balance', 'invoices.currency'),
      base_currency: formatPlain(BASE_CURRENCY),
      base_tax_total: formatBaseMoney('invoices.baseTaxTotal'),
      base_total: formatBaseMoney('invoices.baseTotal'),
      base_balance: formatBaseMoney('invoices.baseBalance'),
      source_document_id: formatPlain('invoices.parentId'),
      source_document: formatLinkedNumber('invoices.parentId'),
      notes: formatText('invoices.notes'),
      sent_at: formatPlain('invoices.sentAt'),
      last_reminder_at: formatPlain('invoices.lastReminderAt'),
      created_at: formatPlain('invoices.createdAt'),
      tax_by_rate: formatTaxParts('invoices'),
    },
  };
}

export const LINE_ITEMS_CSV: CsvTable = {
  fileName: 'line_items.csv',
  table: 'invoiceLines',
  keyColumns: ['invoiceId', 'position'],
  joins: { invoices: 'invoiceLines.invoiceId' },
  columns: {
    ...createLinkColumns('business', 'businesses', 'invoices.businessId'),
    ...createLinkColumns('document', 'invoices', 'invoiceLines.invoiceId'),
    document_kind: formatPlain('invoices.kind'),
    line: formatPlain(sql`invoiceLines.position + 1`),
    description: formatText('invoiceLines.description'),
    quantity: formatPlain('invoiceLines.quantity'),
    unit_price: formatPlain('invoiceLines.unitPrice'),
    currency: formatPlain('invoices.currency'),
    tax_percent: formatPlain(
      sql`coalesce(invoiceLines.taxPct, invoices.taxPct)`,
    ),
    ...createLinkColumns('item', 'items', 'invoiceLines.itemId'),
  },
};

export const SETTLEMENTS_CSV: CsvTable = {
  fileName: 'settlements.csv',
  table: 'settlements',
  joins: {
    invoices: 'settlements.invoiceId',
    transactions: 'settlements.transactionId',
  },
  columns: {
    id: formatPlain('settlements.id'),
    ...createLinkColumns('business', 'businesses', 'invoices.businessId'),
    ...createLinkColumns('invoice', 'invoices', 'settlements.invoiceId'),
    kind: formatPlain('settlements.kind'),
    date: formatPlain('settlements.date'),
    amount: formatMoney('settlements.amount', 'invoices.currency'),
    currency: formatPlain('invoices.currency'),
    base_amount_received: formatBaseMoney(
      sql`coalesce(transactions.netAmount, 0)`,
    ),
    base_currency: formatPlain(BASE_CURRENCY),
    transaction_id: formatPlain('settlements.transactionId'),
    credit_note_id: formatPlain('settlements.creditNoteId'),
    credit_note: formatLinkedNumber('settlements.creditNoteId'),
    created_at: formatPlain('settlements.createdAt'),
  },
};

export const DOCUMENT_EVENTS_CSV: CsvTable = {
  fileName: 'document_history.csv',
  table: 'invoiceEvents',
  joins: { invoices: 'invoiceEvents.invoiceId' },
  columns: {
    id: formatPlain('invoiceEvents.id'),
    ...createLinkColumns('business', 'businesses', 'invoices.businessId'),
    ...createLinkColumns('document', 'invoices', 'invoiceEvents.invoiceId'),
    event: formatPlain('invoiceEvents.kind'),
    occurred_at: formatPlain('invoiceEvents.occurredAt'),
  },
};
