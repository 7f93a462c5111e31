import { electronicFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import { type PartyDetails, partyDetailsSchema } from './contact';
import { isIsoDate, type IsoDateTime } from './dates/isoDate';
import { CALENDAR_YEAR_START, type YearStart } from './dates/period';
import { toCommonYearDate } from './dates/yearStart';
import { fileInputSchema, type StoredFile } from './storedFile';
import {
  allowNull,
  colorSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  currencySchema,
  idSchema,
  notesSchema,
} from './validation';

/** The part of a business that its documents print. */
export interface SellerDetails extends PartyDetails {
  brandColor: string;
  invoiceTitle: string | null;
  taxLabel: string | null;
  paymentInstructions: string | null;
  invoiceFooter: string | null;
  iban: string | null;
  bic: string | null;
  upiId: string | null;
  paymentLink: string | null;
}

export interface Business extends SellerDetails {
  id: string;
  logoFileId: string | null;
  baseCurrency: string;
  yearStart: YearStart;
  paymentTermsDays: number;
  invoicePrefix: string;
  nextInvoiceNo: number;
  quotePrefix: string;
  nextQuoteNo: number;
  creditNotePrefix: string;
  nextCreditNoteNo: number;
  createdAt: IsoDateTime;
}

export const DOCUMENT_COUNTERS = [
  'nextInvoiceNo',
  'nextQuoteNo',
  'nextCreditNoteNo',
] as const;

export const COUNTED_RECORDS = [
  'transactions',
  'invoices',
  'projects',
  'items',
  'contacts',
  'recurrences',
] as const;

export type RecordCounts = Record<(typeof COUNTED_RECORDS)[number], number>;

/** Every record but a contact holds amounts in the base currency. */
export function isBaseCurrencyLocked({ contacts, ...counts }: RecordCounts) {
  return Object.values(counts).some(count => count > 0);
}

export interface BusinessDetails {
  business: Business;
  logo: StoredFile | null;
  recordCounts: RecordCounts;
}

/** Businesses whose figures may be added, because they share a base currency. */
export interface CurrencyGroup {
  currency: string;
  businessIds: string[];
}

export function groupByBaseCurrency(businesses: Business[]): CurrencyGroup[] {
  const groups = groupBy(businesses, business => business.baseCurrency);
  return Object.entries(groups).map(([currency, members]) => ({
    currency,
    businessIds: members.map(business => business.id),
  }));
}

export const BUSINESS_DEFAULTS = {
  brandColor: '#15803D',
  yearStart: CALENDAR_YEAR_START,
  paymentTermsDays: 14,
  invoicePrefix: 'INV-',
  quotePrefix: 'QUO-',
  creditNotePrefix: 'CN-',
  nextInvoiceNo: 1,
  nextQuoteNo: 1,
  nextCreditNoteNo: 1,
};

const MAX_PREFIX_LENGTH = 30;
const MAX_PAYMENT_TERMS_DAYS = 365;
// Longer links give a QR code too dense to scan from paper.
const MAX_PAYMENT_LINK_LENGTH = 500;

const prefixSchema = z.string().max(MAX_PREFIX_LENGTH, 'common.errors.tooLong');

const yearStartSchema = z
  .string()
  .refine(
    text => isIsoDate(toCommonYearDate(text)),
    'businesses.errors.yearStart',
  );

function allowEmpty(isValid: (text: string) => boolean) {
  return (text: string | null) => text === null || isValid(text);
}

export const businessInputSchema = partyDetailsSchema.extend({
  id: idSchema.optional(),
  logo: allowNull(fileInputSchema),
  baseCurrency: currencySchema,
  brandColor: colorSchema.default(BUSINESS_DEFAULTS.brandColor),
  yearStart: yearStartSchema.default(BUSINESS_DEFAULTS.yearStart),
  paymentTermsDays: createIntegerSchema(0, MAX_PAYMENT_TERMS_DAYS).default(
    BUSINESS_DEFAULTS.paymentTermsDays,
  ),
  invoicePrefix: prefixSchema.default(BUSINESS_DEFAULTS.invoicePrefix),
  quotePrefix: prefixSchema.default(BUSINESS_DEFAULTS.quotePrefix),
  creditNotePrefix: prefixSchema.default(BUSINESS_DEFAULTS.creditNotePrefix),
  // An omitted counter keeps its stored value.
  nextInvoiceNo: createIntegerSchema(1).optional(),
  nextQuoteNo: createIntegerSchema(1).optional(),
  nextCreditNoteNo: createIntegerSchema(1).optional(),
  invoiceTitle: createOptionalTextSchema(),
  taxLabel: createOptionalTextSchema(),
  paymentInstructions: notesSchema,
  invoiceFooter: notesSchema,
  iban: createOptionalTextSchema()
    .transform(iban => electronicFormatIBAN(iban ?? undefined))
    .refine(allowEmpty(isValidIBAN), 'businesses.errors.iban'),
  bic: createOptionalTextSchema()
    .transform(bic => bic?.toUpperCase() ?? null)
    .refine(allowEmpty(isValidBIC), 'businesses.errors.bic'),
  upiId: createOptionalTextSchema().refine(
    allowEmpty(upiId => /^[\w.-]+@[a-z][\w.-]*$/i.test(upiId)),
    'businesses.errors.upiId',
  ),
  paymentLink: createOptionalTextSchema(MAX_PAYMENT_LINK_LENGTH).refine(
    allowEmpty(link => /^https:\/\/\S+\.\S+$/i.test(link)),
    'businesses.errors.paymentLink',
  ),
});

export type BusinessInput = z.input<typeof businessInputSchema>;
