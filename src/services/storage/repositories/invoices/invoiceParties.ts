import pick from 'lodash/pick';
import type { Business } from '../../../../domain/business';
import { UserError } from '../../../../domain/errors';
import type { InvoiceParties } from '../../../../domain/invoices/invoice';
import type { Database } from '../../schema';
import { getContact } from '../contacts';

const PARTY_FIELDS = ['name', 'email', 'phone', 'address', 'taxId'] as const;

const SELLER_FIELDS = [
  ...PARTY_FIELDS,
  'brandColor',
  'invoiceTitle',
  'taxLabel',
  'paymentInstructions',
  'invoiceFooter',
  'iban',
  'bic',
  'upiId',
  'paymentLink',
] as const;

/** The current details of both parties, which sending copies into the document. */
export async function readParties(
  db: Database,
  business: Business,
  contactId: string | null,
): Promise<InvoiceParties> {
  if (contactId === null) {
    throw new UserError('invoices.errors.clientRequired');
  }
  const contact = await getContact(db, contactId);
  return {
    seller: pick(business, SELLER_FIELDS),
    client: pick(contact, PARTY_FIELDS),
  };
}
