import { z } from 'zod';
import type { MinorUnits } from './money/money';
import { matchesSearch } from './text';
import {
  createOptionalTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from './validation';

export const CONTACT_KINDS = ['client', 'vendor'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** What an invoice prints about its seller or its client. */
export interface PartyDetails {
  name: string;
  email: string | null;
  phone: string | null;
  address: string | null;
  taxId: string | null;
}

export const EMPTY_PARTY_DETAILS: PartyDetails = {
  name: '',
  email: null,
  phone: null,
  address: null,
  taxId: null,
};

export interface Contact extends PartyDetails {
  id: string;
  businessId: string;
  kind: ContactKind;
}

/** A contact with all-time figures in the base currency, net of refunds. */
export interface ContactSummary extends Contact {
  /** Money from the contact, inside profit or not. */
  received: MinorUnits;
  /** Money to the contact, restocks included. */
  paid: MinorUnits;
  pendingIncome: MinorUnits;
  unpaidInvoices: MinorUnits;
  outstanding: MinorUnits;
}

/** An undefined `kind` matches clients and vendors. */
export function filterContacts(
  contacts: Contact[],
  { kind, search }: { kind?: ContactKind; search: string },
): Contact[] {
  return contacts.filter(
    contact =>
      (kind === undefined || contact.kind === kind) &&
      matchesSearch(
        [contact.name, contact.email, contact.phone].join(' '),
        search,
      ),
  );
}

const MAX_ADDRESS_LENGTH = 1000;

export const partyDetailsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: createOptionalTextSchema(),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  taxId: createOptionalTextSchema(),
});

export const contactInputSchema = partyDetailsSchema.extend({
  id: idSchema.optional(),
  businessId: idSchema,
  kind: z.enum(CONTACT_KINDS),
});
