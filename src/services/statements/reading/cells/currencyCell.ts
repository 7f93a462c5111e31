import { isCurrencyCode } from '../../../../domain/money/currencies';
import { normalizeWidth } from './textCell';

// Only signs that name one currency: $, ¥ and kr each stand for several.
const CURRENCY_BY_SIGN = new Map(
  Object.entries({
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₦': 'NGN',
    '₱': 'PHP',
    '₫': 'VND',
    '฿': 'THB',
    '₩': 'KRW',
    원: 'KRW',
    円: 'JPY',
    US$: 'USD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    R$: 'BRL',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    EURO: 'EUR',
  }),
);

// Shift_JIS stores the yen sign at the code of the backslash.
const SHARED_SIGN =
  /^([a-z]{0,2}\$|[^ -~]|k[^ -~]|z[^ -~]|\\|kr|s?fr|rs|rp|rm|r|tl|lei|ksh|руб|грн|лв)\.?$/i;

/** The ISO 4217 code that `text`, a code or a currency sign, stands for. */
export function findCurrencyCode(text: string): string | null {
  const upperCase = text.toUpperCase();
  return isCurrencyCode(upperCase)
    ? upperCase
    : (CURRENCY_BY_SIGN.get(upperCase) ?? null);
}

export function isCurrencyMarker(text: string): boolean {
  return findCurrencyCode(text) !== null || SHARED_SIGN.test(text);
}

/** Keeps an unknown code, so that its rows are not taken for the base currency. */
export function parseCurrencyCell(cell: string): string | null {
  const text = normalizeWidth(cell);
  return /^[a-z]{3}\b/i.exec(text)?.[0].toUpperCase() ?? findCurrencyCode(text);
}

/** Reads the currency at the end of a header such as `Amount (EUR)`. */
export function parseHeaderCurrency(header: string): string | null {
  const words = header.split(/[\s_()[\]]+/).filter(Boolean);
  return findCurrencyCode(words.at(-1) ?? '');
}
