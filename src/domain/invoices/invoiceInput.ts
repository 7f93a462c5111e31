import { z } from 'zod';
import {
  exchangeRateSchema,
  optionalAmountSchema,
  taxPctSchema,
} from '../money/amountInput';
import { Decimal, hasAtMostDecimals, MAX_DECIMALS } from '../money/decimal';
import {
  allowNull,
  createDecimalSchema,
  currencySchema,
  dateSchema,
  idSchema,
  MAX_COUNT,
  notesSchema,
  optionalIdSchema,
  requireValue,
} from '../validation';

const MAX_LINE_COUNT = 1000;

function isStockQuantity(text: string): boolean {
  const quantity = Decimal(text);
  return (
    quantity.gt(0) && quantity.lte(MAX_COUNT) && hasAtMostDecimals(quantity, 0)
  );
}

const lineSchema = z
  .object({
    description: requireValue(
      notesSchema,
      'invoices.errors.descriptionRequired',
    ),
    quantity: requireValue(createDecimalSchema('any', MAX_DECIMALS.quantity)),
    unitPrice: requireValue(createDecimalSchema('any', MAX_DECIMALS.unitPrice)),
    taxPct: taxPctSchema,
    itemId: optionalIdSchema,
  })
  .refine(line => line.itemId === null || isStockQuantity(line.quantity), {
    path: ['quantity'],
    error: 'invoices.errors.stockQuantity',
  });

export type LineInput = z.input<typeof lineSchema>;

/** The fields shared by invoices, quotes and credit notes. */
const documentContentSchema = z.object({
  id: idSchema.optional(),
  lines: z
    .array(lineSchema)
    .min(1, 'invoices.errors.noLines')
    .max(MAX_LINE_COUNT, 'common.errors.tooMany'),
  taxPct: taxPctSchema.transform(taxPct => taxPct ?? '0'),
  isTaxIncluded: z.boolean().default(false),
  discount: optionalAmountSchema,
  fxRateToBase: exchangeRateSchema,
  issueDate: dateSchema,
  notes: notesSchema,
});

export type DocumentContent = z.output<typeof documentContentSchema>;

export const invoiceInputSchema = documentContentSchema
  .extend({
    businessId: idSchema,
    kind: z.enum(['invoice', 'quote']).default('invoice'),
    contactId: requireValue(idSchema, 'invoices.errors.clientRequired'),
    projectId: optionalIdSchema,
    /** Defaults to the base currency. */
    currency: currencySchema.optional(),
    dueDate: dateSchema,
    supplyDate: allowNull(dateSchema),
  })
  .refine(invoice => invoice.dueDate >= invoice.issueDate, {
    path: ['dueDate'],
    error: 'invoices.errors.dueBeforeIssue',
  });

export type InvoiceInput = z.input<typeof invoiceInputSchema>;

/** `issueDate` and `fxRateToBase` also apply to the refund, if one results. */
export const creditNoteInputSchema = documentContentSchema.extend({
  invoiceId: idSchema,
  isStockReturned: z.boolean().default(false),
});

export const paymentInputSchema = z.object({
  invoiceId: idSchema,
  /** Omit it to pay the whole balance. */
  amount: requireValue(
    createDecimalSchema('nonNegative'),
    'money.errors.amountRequired',
  ).optional(),
  /** What the bank kept out of `amount`. */
  fee: optionalAmountSchema,
  date: dateSchema,
  fxRateToBase: exchangeRateSchema,
  /** Defaults to the sales category. */
  categoryId: optionalIdSchema,
});

export type PaymentInput = z.input<typeof paymentInputSchema>;

export const writeOffInputSchema = z.object({
  invoiceId: idSchema,
  date: dateSchema,
});

export const quoteAnswerInputSchema = z.object({
  id: idSchema,
  answer: z.enum(['accepted', 'declined']),
});
