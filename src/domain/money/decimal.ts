import Big from 'big.js';

/** An exact decimal in plain notation with a dot, such as `-12.0875`. */
export type DecimalText = string;

export const MAX_DECIMALS = {
  unitPrice: 6,
  quantity: 4,
  taxRate: 4,
  exchangeRate: 10,
} as const;

/** A private constructor, so that these settings affect no other big.js user. */
export const Decimal = Big();
export type Decimal = Big;

// Decimal places of a quotient: enough that `roundDecimal` has no double-rounding error.
Decimal.DP = 40;

/** The only rounding rule in the app: half away from zero. */
export function roundDecimal(value: Decimal, decimals: number): Decimal {
  return value.round(decimals, Big.roundHalfUp);
}

export function toDecimalText(value: Decimal): DecimalText {
  return value.eq(0) ? '0' : value.toFixed();
}

export function sumDecimals(values: Decimal[]): Decimal {
  return values.reduce((total, value) => total.plus(value), Decimal(0));
}

export function hasAtMostDecimals(value: Decimal, decimals: number): boolean {
  return roundDecimal(value, decimals).eq(value);
}

export function isDecimalText(text: string): boolean {
  return /^-?\d+(\.\d+)?$/.test(text);
}
