import { z } from 'zod';
import { isIsoDate } from './dates/isoDate';
import type { ErrorKey } from './errors';
import { isCurrencyCode } from './money/currencies';
import { Decimal, hasAtMostDecimals, isDecimalText } from './money/decimal';
import { MAX_AMOUNT } from './money/money';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_COUNT = 999_999_999;

/** Accepts the null of an empty form field as input, and rejects it with `key`. */
export function requireValue<Output, Input>(
  schema: z.ZodType<Output, Input>,
  key: ErrorKey = 'common.errors.required',
) {
  return schema.nullable().transform((value, context) => {
    if (value === null) {
      context.addIssue(key);
      return z.NEVER;
    }
    return value;
  });
}

export function allowNull<Output, Input>(schema: z.ZodType<Output, Input>) {
  return schema.nullish().transform(value => value ?? null);
}

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'common.errors.tooLong');
}

export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}

type DecimalSign = 'positive' | 'nonNegative' | 'any';

export function createDecimalSchema(sign: DecimalSign, maxDecimals?: number) {
  return z
    .string()
    .refine(isDecimalText, { error: 'money.errors.notANumber', abort: true })
    .refine(
      text => sign !== 'positive' || Decimal(text).gt(0),
      'money.errors.notPositive',
    )
    .refine(
      text => sign !== 'nonNegative' || Decimal(text).gte(0),
      'money.errors.negative',
    )
    .refine(
      text => Decimal(text).abs().lte(MAX_AMOUNT),
      'money.errors.amountTooLarge',
    )
    .refine(
      text =>
        maxDecimals === undefined ||
        hasAtMostDecimals(Decimal(text), maxDecimals),
      { error: 'money.errors.tooManyDecimals', params: { count: maxDecimals } },
    );
}

export function createIntegerSchema(minimum: number, maximum = MAX_COUNT) {
  return requireValue(
    z
      .int('common.errors.notWhole')
      .min(minimum, 'common.errors.tooSmall')
      .max(maximum, 'common.errors.tooLarge'),
  );
}

export const idSchema = z.string().min(1);
export const optionalIdSchema = allowNull(idSchema);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'common.errors.nameRequired',
);
export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
export const dateSchema = z
  .string()
  .refine(isIsoDate, 'common.errors.invalidDate');
export const currencySchema = z
  .string()
  .refine(isCurrencyCode, 'money.errors.unknownCurrency');
export const colorSchema = z
  .string()
  .regex(/^#[0-9A-Fa-f]{6}$/, 'common.errors.invalidColor');
export const emailSchema = createOptionalTextSchema().refine(
  email => email === null || z.regexes.unicodeEmail.test(email),
  'common.errors.invalidEmail',
);

export const idInputSchema = z.object({ id: idSchema });

/** A null `replacementId` leaves the linked records unassigned. */
export const reassignInputSchema = z
  .object({ id: idSchema, replacementId: optionalIdSchema })
  .refine(input => input.id !== input.replacementId);
