import type { Business } from '../../../domain/business';
import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import {
  formatDocumentNumber,
  type Invoice,
  type InvoiceEventKind,
  type InvoiceKind,
  type InvoiceLine,
  NUMBERING_FIELDS,
  type StoredInvoiceStatus,
} from '../../../domain/invoices/invoice';
import { updateBusiness } from '../../storage/repositories/businesses';
import {
  getInvoice,
  insertInvoiceEvent,
  isNumberTaken,
} from '../../storage/repositories/invoices/invoices';
import { listItemsById } from '../../storage/repositories/stock/items';
import { createNotFoundError } from '../../storage/sqlHelpers';
import type { CommandContext } from '../defineCommand';
import type { SoldLine } from '../stock/sales';

/** The state of a document that has not been sent or settled. */
export const DRAFT_FIELDS = {
  status: 'draft',
  parentId: null,
  balance: 0,
  baseBalance: 0,
  soldItemsCost: 0,
  parties: null,
  logoFileId: null,
  sentAt: null,
  paidDate: null,
  lastReminderAt: null,
} satisfies Partial<Invoice>;

export async function takeDocumentNumber(
  { db }: CommandContext,
  business: Business,
  kind: InvoiceKind,
): Promise<string> {
  const fields = NUMBERING_FIELDS[kind];
  let counter = business[fields.counter];
  let number: string;
  // After a prefix change, `A1` + `0001` can equal an earlier `A` + `10001`.
  do {
    number = formatDocumentNumber(business[fields.prefix], counter);
    counter += 1;
  } while (await isNumberTaken(db, { businessId: business.id, kind, number }));
  await updateBusiness(db, business.id, { [fields.counter]: counter });
  return number;
}

export async function recordEvent(
  { db, now }: CommandContext,
  invoiceId: string,
  kind: InvoiceEventKind,
) {
  const event = { id: createId(), invoiceId, kind, occurredAt: now };
  await insertInvoiceEvent(db, event);
}

/** Loads a document, and rejects it unless its kind and status allow the action. */
export async function getDocumentInStatus(
  { db }: CommandContext,
  id: string,
  allowed: Partial<Record<InvoiceKind, StoredInvoiceStatus[]>>,
): Promise<Invoice> {
  const document = await getInvoice(db, id);
  if (!allowed[document.kind]?.includes(document.status)) {
    throw new UserError('invoices.errors.invalidStatus');
  }
  return document;
}

export function toSoldLines(lines: InvoiceLine[]): SoldLine[] {
  return lines.flatMap(({ itemId, quantity }) =>
    itemId === null ? [] : [{ itemId, quantity: Number(quantity) }],
  );
}

/** A line's `itemId` is the one link whose foreign key lacks the business. */
export async function assertItemsInBusiness(
  { db }: CommandContext,
  businessId: string,
  lines: InvoiceLine[],
) {
  const itemIds = toSoldLines(lines).map(line => line.itemId);
  const items = await listItemsById(db, itemIds);
  if (items.some(item => item.businessId !== businessId)) {
    throw createNotFoundError();
  }
}
