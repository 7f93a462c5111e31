import { UserError } from '../errors';
import { getCurrency } from './currencies';
import { Decimal, type DecimalText, roundDecimal } from './decimal';

/** An integer count of a currency's ISO 4217 minor unit. */
export type MinorUnits = number;

export interface Money {
  amount: MinorUnits;
  currency: string;
}

/** In major units. With three decimals it is still a safe integer. */
export const MAX_AMOUNT = 999_999_999_999;

/** A total is exact or an error: doubles skip integers above 2^53. */
export function assertExact(amount: number): MinorUnits {
  if (!Number.isSafeInteger(amount)) {
    throw new UserError('money.errors.totalTooLarge');
  }
  // Adding zero turns -0 into 0.
  return amount + 0;
}

export function isWithinAmountLimit({ amount, currency }: Money): boolean {
  return Math.abs(amount) <= MAX_AMOUNT * 10 ** getCurrency(currency).decimals;
}

export function roundToCurrency(value: Decimal, currency: string): Decimal {
  return roundDecimal(value, getCurrency(currency).decimals);
}

export function toMinorUnits(
  value: Decimal | DecimalText,
  currency: string,
): MinorUnits {
  const { decimals } = getCurrency(currency);
  const majorText = roundDecimal(Decimal(value), decimals).toFixed(decimals);
  return assertExact(Number(majorText.replace('.', '')));
}

/** Prints every decimal of the currency: 4750 USD gives `47.50`. */
export function toMajorText(amount: MinorUnits, currency: string): DecimalText {
  const { decimals } = getCurrency(currency);
  if (decimals === 0) {
    return String(amount);
  }
  const sign = amount < 0 ? '-' : '';
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function toMajorUnits(amount: MinorUnits, currency: string): Decimal {
  return Decimal(toMajorText(amount, currency));
}

export function sumAmounts(amounts: MinorUnits[]): MinorUnits {
  return amounts.reduce((total, amount) => assertExact(total + amount), 0);
}

export function sumRecordAmounts(
  records: { amount: MinorUnits }[],
): MinorUnits {
  return sumAmounts(records.map(record => record.amount));
}

export function convertToBase(
  { amount, currency }: Money,
  rateToBase: DecimalText,
  baseCurrency: string,
): MinorUnits {
  if (currency === baseCurrency) {
    return amount;
  }
  const converted = toMajorUnits(amount, currency).times(rateToBase);
  return toMinorUnits(converted, baseCurrency);
}

/** `amount × part / whole`, rounded once. A `whole` of zero gives zero. */
export function prorateAmount(
  amount: MinorUnits,
  part: number,
  whole: number,
): MinorUnits {
  if (whole === 0) {
    return 0;
  }
  const share = roundDecimal(Decimal(amount).times(part).div(whole), 0);
  return assertExact(Number(share.toFixed()));
}
