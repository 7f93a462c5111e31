import type { PartyDetails } from '../../../domain/contact';
import { type IsoDate, toIsoDate } from '../../../domain/dates/isoDate';
import type {
  Invoice,
  InvoiceKind,
  InvoiceLine,
  InvoiceParties,
} from '../../../domain/invoices/invoice';
import type { Settlement } from '../../../domain/invoices/settlement';
import {
  calculateTotals,
  type InvoiceTotals,
} from '../../../domain/invoices/totals';
import type { MinorUnits } from '../../../domain/money/money';
import { type Formatters, getFormatters } from '../../../i18n/formatters';
import { readParties } from '../../commands/invoices/documentSteps';
import type { Services } from '../../services';
import { getBusiness } from '../../storage/repositories/businesses';
import { getContact } from '../../storage/repositories/contacts';
import {
  getInvoice,
  listChildDocuments,
  listInvoiceLines,
} from '../../storage/repositories/invoices';
import { listSettlements } from '../../storage/repositories/settlements';
import type { Database } from '../../storage/schema';
import { readLogoUri } from '../pageFrame';

export interface InvoiceRequest {
  /** `invoice` also covers quotes and credit notes. */
  kind: 'invoice' | 'reminder';
  id: string;
}

/** Everything that the PDF and the message of one document are built from. */
export interface InvoiceSource extends InvoiceParties {
  variant: InvoiceKind | 'reminder';
  invoice: Invoice;
  lines: InvoiceLine[];
  totals: InvoiceTotals;
  settlements: Settlement[];
  parent: Invoice | null;
  children: Invoice[];
  amountDue: MinorUnits;
  logoUri: string | null;
  recipient: PartyDetails;
  today: IsoDate;
  formatters: Formatters;
}

/**
 * A message goes to the client's current address. A contact with another name may
 * be another party, to whom the invoice was reassigned, so the stored copy applies.
 */
async function readRecipient(
  db: Database,
  contactId: string | null,
  client: PartyDetails,
): Promise<PartyDetails> {
  const contact = contactId ? await getContact(db, contactId) : null;
  return contact?.name === client.name ? contact : client;
}

export async function readInvoiceSource(
  services: Services,
  { kind, id }: InvoiceRequest,
): Promise<InvoiceSource> {
  const { db, clock, locale } = services;
  const invoice = await getInvoice(db, id);
  const business = await getBusiness(db, invoice.businessId);
  const lines = await listInvoiceLines(db, id);
  const parties =
    invoice.parties ?? (await readParties(db, business, invoice.contactId));
  // A draft prints as it will be once sent, because sending follows the share.
  const isDraft = invoice.status === 'draft';
  const { logoFileId } = isDraft ? business : invoice;
  return {
    ...parties,
    variant: kind === 'reminder' ? kind : invoice.kind,
    invoice,
    lines,
    totals: calculateTotals(lines, invoice),
    settlements: await listSettlements(db, id),
    parent: invoice.parentId ? await getInvoice(db, invoice.parentId) : null,
    children: await listChildDocuments(db, id),
    amountDue:
      isDraft && invoice.kind === 'invoice' ? invoice.total : invoice.balance,
    logoUri: await readLogoUri(services, logoFileId),
    recipient: await readRecipient(db, invoice.contactId, parties.client),
    today: toIsoDate(clock.now()),
    formatters: getFormatters(locale.languageTag),
  };
}
