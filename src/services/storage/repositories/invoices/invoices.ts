import { sql, type Selectable } from 'kysely';
import type {
  Invoice,
  InvoiceEvent,
  InvoiceLine,
} from '../../../../domain/invoices/invoice';
import { foldText } from '../../../../domain/text';
import { parseJsonColumn, toJsonColumn } from '../../jsonColumns';
import type { Database, Tables } from '../../schema';
import { upsertRow, createNotFoundError } from '../../sqlHelpers';

function toInvoice(row: Selectable<Tables['invoices']>): Invoice {
  const { searchText, parties, taxParts, ...columns } = row;
  return {
    ...columns,
    parties: parseJsonColumn(parties),
    taxParts: parseJsonColumn(taxParts),
  };
}

function toRow(invoice: Invoice) {
  const { number, parties, notes } = invoice;
  return {
    ...invoice,
    parties: toJsonColumn(parties),
    taxParts: toJsonColumn(invoice.taxParts),
    searchText: foldText([number, parties?.client.name, notes].join(' ')),
  };
}

export async function findInvoice(
  db: Database,
  id: string,
): Promise<Invoice | undefined> {
  const row = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toInvoice(row);
}

export async function getInvoice(db: Database, id: string): Promise<Invoice> {
  const invoice = await findInvoice(db, id);
  if (!invoice) {
    throw createNotFoundError();
  }
  return invoice;
}

/** The credit notes of an invoice, or the invoices made from a quote. */
export async function listChildDocuments(
  db: Database,
  parentId: string,
): Promise<Invoice[]> {
  const rows = await db
    .selectFrom('invoices')
    .selectAll()
    .where('parentId', '=', parentId)
    .orderBy('id')
    .execute();
  return rows.map(toInvoice);
}

export async function isNumberTaken(
  db: Database,
  identity: Pick<Invoice, 'businessId' | 'kind' | 'number'>,
): Promise<boolean> {
  const row = await db
    .selectFrom('invoices')
    .select('id')
    .where(build => build.and(identity))
    .executeTakeFirst();
  return row !== undefined;
}

export async function upsertInvoice(db: Database, invoice: Invoice) {
  await upsertRow(db, 'invoices', toRow(invoice));
}

export async function removeInvoice(db: Database, id: string) {
  await db.deleteFrom('invoices').where('id', '=', id).execute();
}

function selectLines(db: Database) {
  return db
    .selectFrom('invoiceLines')
    .select(['description', 'quantity', 'unitPrice', 'taxPct', 'itemId'])
    .orderBy('invoiceId')
    .orderBy('position');
}

export function listInvoiceLines(
  db: Database,
  invoiceId: string,
): Promise<InvoiceLine[]> {
  return selectLines(db).where('invoiceId', '=', invoiceId).execute();
}

/** The lines of the issued credit notes of an invoice. */
export function listCreditedLines(
  db: Database,
  invoiceId: string,
): Promise<InvoiceLine[]> {
  const creditNoteIds = db
    .selectFrom('invoices')
    .select('id')
    .where('parentId', '=', invoiceId)
    .where('status', '=', 'issued');
  return selectLines(db).where('invoiceId', 'in', creditNoteIds).execute();
}

export async function replaceInvoiceLines(
  db: Database,
  invoiceId: string,
  lines: InvoiceLine[],
) {
  await db
    .deleteFrom('invoiceLines')
    .where('invoiceId', '=', invoiceId)
    .execute();
  await db
    .insertInto('invoiceLines')
    .values(lines.map((line, position) => ({ ...line, invoiceId, position })))
    .execute();
}

export function listInvoiceEvents(
  db: Database,
  invoiceId: string,
): Promise<InvoiceEvent[]> {
  return db
    .selectFrom('invoiceEvents')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('id')
    .execute();
}

export async function insertInvoiceEvent(db: Database, event: InvoiceEvent) {
  await db.insertInto('invoiceEvents').values(event).execute();
}

/** The client's name as a document was sent with it. Null on a draft. */
export const SENT_CLIENT_NAME = sql<string>`invoices.parties ->> '$.client.name'`;
