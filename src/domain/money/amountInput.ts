import { ValidationError } from '../errors';
import { allowNull, createDecimalSchema, requireValue } from '../validation';
import { getCurrency } from './currencies';
import {
  Decimal,
  type DecimalText,
  hasAtMostDecimals,
  MAX_DECIMALS,
} from './decimal';
import { type MinorUnits, toMinorUnits } from './money';

// Command inputs state amounts as decimal text in major units, such as `47.50`.

export const amountSchema = requireValue(
  createDecimalSchema('positive'),
  'money.errors.amountRequired',
);

export const optionalAmountSchema = allowNull(
  createDecimalSchema('nonNegative'),
);

export const exchangeRateSchema = allowNull(
  createDecimalSchema('positive', MAX_DECIMALS.exchangeRate),
);

export const requiredTaxPctSchema = createDecimalSchema(
  'nonNegative',
  MAX_DECIMALS.taxRate,
).refine(taxPct => Decimal(taxPct).lte(100), 'money.errors.taxAbove100');

export const taxPctSchema = allowNull(requiredTaxPctSchema);

/** Converts the input at `field` without rounding. Null is zero. */
export function readAmount(
  field: string,
  value: DecimalText | null,
  currency: string,
): MinorUnits {
  const amount = Decimal(value ?? 0);
  const { decimals } = getCurrency(currency);
  if (!hasAtMostDecimals(amount, decimals)) {
    throw new ValidationError({
      field,
      key: 'money.errors.tooManyDecimals',
      params: { count: decimals },
    });
  }
  return toMinorUnits(amount, currency);
}

/** A foreign currency needs a rate; it never defaults to 1. */
export function readExchangeRate(
  rate: DecimalText | null,
  currency: string,
  baseCurrency: string,
): DecimalText {
  if (currency === baseCurrency) {
    return '1';
  }
  if (rate === null) {
    throw new ValidationError({
      field: 'fxRateToBase',
      key: 'money.errors.rateRequired',
    });
  }
  return rate;
}
