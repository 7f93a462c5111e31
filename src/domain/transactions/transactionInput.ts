import { z } from 'zod';
import { addMonths, type IsoDate } from '../dates/isoDate';
import { MONTHS_PER_UNIT } from '../dates/period';
import { ValidationError } from '../errors';
import {
  amountSchema,
  exchangeRateSchema,
  optionalAmountSchema,
  readAmount,
  requiredTaxPctSchema,
  taxPctSchema,
} from '../money/amountInput';
import type { DecimalText } from '../money/decimal';
import { attachmentsSchema } from '../storedFile';
import {
  allowNull,
  createDecimalSchema,
  createIntegerSchema,
  currencySchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalIdSchema,
} from '../validation';
import {
  calculateIncludedTax,
  type IncludedTax,
  readTaxParts,
} from './includedTax';
import { STORED_INCOME_STATUSES, TRANSACTION_TYPES } from './transaction';

const MAX_SOLD_LINE_COUNT = 500;

const soldItemSchema = z.object({
  itemId: idSchema,
  quantity: createIntegerSchema(1),
});

/** No field shows the parts, so invalid ones are dropped instead of blocking the save. */
export const taxPartsSchema = allowNull(
  z
    .array(
      z.object({
        taxPct: requiredTaxPctSchema,
        amount: createDecimalSchema('any'),
        taxAmount: createDecimalSchema('any'),
      }),
    )
    .max(MAX_SOLD_LINE_COUNT),
).catch(null);

/** The fields shared by every input that records a sum of money. */
export const moneyMovementSchema = z.object({
  id: idSchema.optional(),
  amount: amountSchema,
  /** Defaults to the base currency. */
  currency: currencySchema.optional(),
  fxRateToBase: exchangeRateSchema,
  taxPct: taxPctSchema,
  /** Ignored when `taxPct` is given. */
  taxAmount: optionalAmountSchema,
  /** Ignored unless they add up to `amount` and `taxAmount`. */
  taxParts: taxPartsSchema,
  date: dateSchema,
  contactId: optionalIdSchema,
  notes: notesSchema,
  attachments: attachmentsSchema,
});

export const transactionInputSchema = moneyMovementSchema.extend({
  businessId: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  isRefund: z.boolean().default(false),
  categoryId: optionalIdSchema,
  projectId: optionalIdSchema,
  status: z.enum(STORED_INCOME_STATUSES).default('received'),
  dueDate: allowNull(dateSchema),
  isDeductible: z.boolean().default(false),
  soldItems: z
    .array(soldItemSchema)
    .max(MAX_SOLD_LINE_COUNT, 'common.errors.tooMany')
    .default([]),
});

export type TransactionInput = z.input<typeof transactionInputSchema>;

export const receiptInputSchema = z.object({
  id: idSchema,
  date: dateSchema,
  fxRateToBase: exchangeRateSchema,
});

export type ReceiptInput = z.input<typeof receiptInputSchema>;

/** What stays editable on a transaction whose amount belongs to an invoice. */
export const invoiceTransactionInputSchema = receiptInputSchema.extend({
  categoryId: optionalIdSchema,
  notes: notesSchema,
  attachments: attachmentsSchema,
});

/** No transaction can be dated later. */
export function getLatestAllowedDate(today: IsoDate): IsoDate {
  return addMonths(today, MONTHS_PER_UNIT.year);
}

export function assertDateWithinOneYear(
  date: IsoDate,
  today: IsoDate,
  field = 'date',
) {
  if (date > getLatestAllowedDate(today)) {
    throw new ValidationError({ field, key: 'common.errors.dateTooFar' });
  }
}

export function readAmountAndTax(
  input: IncludedTax & { amount: DecimalText },
  currency: string,
) {
  const amount = readAmount('amount', input.amount, currency);
  const taxAmount =
    input.taxPct === null
      ? readAmount('taxAmount', input.taxAmount, currency)
      : calculateIncludedTax(input.amount, input.taxPct, currency);
  if (taxAmount > amount) {
    throw new ValidationError({
      field: 'taxAmount',
      key: 'money.errors.taxAboveAmount',
    });
  }
  return {
    amount,
    taxAmount,
    taxPct: input.taxPct,
    taxParts: input.taxParts && readTaxParts(input.taxParts, currency),
  };
}
