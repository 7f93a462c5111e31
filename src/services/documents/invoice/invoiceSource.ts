import type { PartyDetails } from '../../../domain/contact';
import { type IsoDate, toIsoDate } from '../../../domain/dates/isoDate';
import type {
  InvoiceKind,
  InvoiceParties,
} from '../../../domain/invoices/invoice';
import type { InvoiceDetails } from '../../../domain/invoices/invoiceDetails';
import {
  calculateTotals,
  type InvoiceTotals,
} from '../../../domain/invoices/totals';
import type { MinorUnits } from '../../../domain/money/money';
import { type Formatters, getFormatters } from '../../../i18n/formatters';
import type { Services } from '../../services';
import { getBusiness } from '../../storage/repositories/businesses';
import { getContact } from '../../storage/repositories/contacts';
import { getInvoiceDetails } from '../../storage/repositories/invoices/invoiceDetails';
import { readParties } from '../../storage/repositories/invoices/invoiceParties';
import type { Database } from '../../storage/schema';
import { readLogoUri } from '../readLogoUri';

export interface InvoiceRequest {
  /** `invoice` also covers quotes and credit notes. */
  kind: 'invoice' | 'reminder';
  id: string;
}

/** Everything that the PDF and the message of one document are built from. */
export interface InvoiceSource extends InvoiceDetails, InvoiceParties {
  variant: InvoiceKind | 'reminder';
  totals: InvoiceTotals;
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
  const details = await getInvoiceDetails(db, id);
  const { invoice, lines } = details;
  const business = await getBusiness(db, invoice.businessId);
  const parties =
    invoice.parties ?? (await readParties(db, business, invoice.contactId));
  // A draft prints as it will be once sent, because sending follows the share.
  const isDraft = invoice.status === 'draft';
  const { logoFileId } = isDraft ? business : invoice;
  return {
    ...details,
    ...parties,
    variant: kind === 'reminder' ? kind : invoice.kind,
    totals: calculateTotals(lines, invoice),
    amountDue:
      isDraft && invoice.kind === 'invoice' ? invoice.total : invoice.balance,
    logoUri: await readLogoUri(services, logoFileId),
    recipient: await readRecipient(db, invoice.contactId, parties.client),
    today: toIsoDate(clock.now()),
    formatters: getFormatters(locale.languageTag),
  };
}
