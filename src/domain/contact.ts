import { z } from 'zod';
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

export type ContactInput = z.input<typeof contactInputSchema>;
