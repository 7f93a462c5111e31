import Big from 'big.js';
import { getBaseCurrency, type Model } from './books';

export const DECIMALS = { USD: 2, EUR: 2, JPY: 0, BHD: 3 };

export const Exact = Big();
Exact.DP = 60;

export function sumExact(values) {
  return values.reduce((total, value) => total.plus(value), Exact(0));
}

/** Half away from zero. */
export function roundToInteger(value): number {
  return Exact(value).round(0, Big.roundHalfUp).toNumber();
}

export function toMinor(majorAmount, currency: string): number {
  return roundToInteger(
    Exact(majorAmount ?? 0).times(10 ** DECIMALS[currency]),
  );
}

export function toMajor(minorAmount: number, currency: string) {
  return Exact(minorAmount).div(10 ** DECIMALS[currency]);
}

/** `record` supplies `businessId`, `currency` and `fxRateToBase`. */
export function toBase(model: Model, record, minorAmount: number): number {
  const baseCurrency = getBaseCurrency(model, record);
  const rate = record.currency === baseCurrency ? 1 : record.fxRateToBase;
  return toMinor(
    toMajor(minorAmount, record.currency).times(rate),
    baseCurrency,
  );
}

/** In major units. A rate takes precedence over a typed amount. */
export function getIncludedTax({ amount, taxPct, taxAmount }) {
  return taxPct
    ? Exact(amount).times(taxPct).div(Exact(taxPct).plus(100))
    : (taxAmount ?? 0);
}

export function hasRequiredRate(model: Model, record): boolean {
  return (
    record.currency === getBaseCurrency(model, record) ||
    record.fxRateToBase !== null
  );
}

export function hasValidAmount(model: Model, input): boolean {
  const amount = Exact(input.amount);
  return (
    amount.gt(0) &&
    amount.eq(amount.round(DECIMALS[input.currency])) &&
    amount.gte(getIncludedTax(input)) &&
    hasRequiredRate(model, input)
  );
}

export function getRateKey(model: Model, record): string {
  return `${record.currency}/${getBaseCurrency(model, record)}`;
}

/** Saving a record again with its `previous` rate is not a new use of that rate. */
export function recordRateUse(model: Model, record, previous?) {
  const isForeign = record.currency !== getBaseCurrency(model, record);
  const isNewRate =
    record.currency !== previous?.currency ||
    record.fxRateToBase !== previous.fxRateToBase;
  if (isForeign && isNewRate) {
    model.lastRates[getRateKey(model, record)] = record.fxRateToBase;
  }
}
