import { data as isoCurrencies } from 'currency-codes';
import sortBy from 'lodash/sortBy';

interface Currency {
  code: string;
  name: string;
  /** ISO 4217 minor unit exponent. */
  decimals: number;
}

// ISO 4217 codes for metals, funds and testing, which are not legal tender.
const NON_TENDER_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

const CODES_MISSING_FROM_LIBRARY: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', decimals: 2 },
];

export const CURRENCIES: Currency[] = sortBy(
  isoCurrencies
    .filter(({ code }) => !NON_TENDER_CODES.has(code))
    .map(({ code, currency, digits }) => ({
      code,
      name: currency,
      decimals: digits,
    }))
    .concat(CODES_MISSING_FROM_LIBRARY),
  currency => currency.code,
);

const currenciesByCode = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) {
    throw new RangeError(`code is not an ISO 4217 currency: ${code}`);
  }
  return currency;
}
