import { UserError } from '../../../../domain/errors';
import { Decimal } from '../../../../domain/money/decimal';
import {
  type DecimalMark,
  parseNumber,
} from '../../../../domain/money/parseNumber';
import { isCurrencyMarker, findCurrencyCode } from './currencyCell';
import type { Sign } from './flagCell';
import { normalizeSymbols } from './textCell';

/** An amount as written, before the file's decimal mark and signs are known. */
export interface AmountCell {
  text: string;
  /** Unsigned, with its group and decimal marks. */
  digits: string;
  isNegative: boolean;
  hasPlusSign: boolean;
  /** A debit or credit mark such as `cr`, in lower case. Empty when absent. */
  flag: string;
  currency: string | null;
}

const MAX_AMOUNT_LENGTH = 40;
const PLAIN_DIGITS = /^\d+([.,]\d+)?$/;
// The dot of an abbreviation such as `Rs.` belongs to the prefix.
const AMOUNT_PARTS = /^(\D*[a-z]\.|\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/i;
const EXPONENT_NOTATION = /^[+-]?\d([.,]\d+)?e[+-]?\d{1,2}$/i;
const FLAG = /^(cr|dr|db|[cdsh])\.?$/i;

function normalizeAmount(cell: string): string {
  if (EXPONENT_NOTATION.test(cell)) {
    // Four decimals cannot be mistaken for a group of thousands.
    return Decimal(cell.replace(',', '.').replace(/^\+/, '')).toFixed(4);
  }
  return (
    normalizeSymbols(cell)
      .replace(/[△▲]/g, '-')
      .replace(/^['=](?=.*[.,]\d\d$)/, '')
      // In `12€50` the symbol is the decimal mark.
      .replace(/(\d)€(\d\d)$/, '$1,$2 €')
      .replace(/ (credit|in)$/i, ' cr')
      .replace(/ (debit|out)$/i, ' dr')
      // In `120,-` and `120/-` the dash stands for zero cents and is no minus sign.
      .replace(/(\d)[.,/]-+/, '$1')
  );
}

function parseDigits(digits: string, decimalMark: DecimalMark): Decimal {
  // With `maxDecimals` under 3, `decimalMark` alone decides how 1.234 reads.
  return parseNumber(digits, { decimalMark, maxDecimals: 2 });
}

function hasValidGrouping(digits: string): boolean {
  try {
    parseDigits(digits, '.');
    return true;
  } catch (error) {
    if (error instanceof UserError) {
      return false;
    }
    throw error;
  }
}

export function parseAmountCell(cell: string): AmountCell | null {
  if (cell === '' || cell.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  const isNegative = cell.startsWith('-');
  const unsignedText = isNegative ? cell.slice(1) : cell;
  // Most amounts are bare numbers, which need none of the slower analysis.
  return PLAIN_DIGITS.test(unsignedText)
    ? {
        text: cell,
        digits: unsignedText,
        isNegative,
        hasPlusSign: false,
        flag: '',
        currency: null,
      }
    : parseFormattedAmount(cell);
}

function parseFormattedAmount(cell: string): AmountCell | null {
  const [, prefix = '', digits = '', suffix = ''] =
    AMOUNT_PARTS.exec(normalizeAmount(cell)) ?? [];
  const affixes = `${prefix} ${suffix}`;
  const words: string[] = affixes.match(/[^\s()+-]+/g) ?? [];
  const isAmount =
    digits !== '' &&
    words.every(word => FLAG.test(word) || isCurrencyMarker(word)) &&
    (PLAIN_DIGITS.test(digits) || hasValidGrouping(digits));
  if (!isAmount) {
    return null;
  }
  const flag = words.find(word => FLAG.test(word)) ?? '';
  return {
    text: cell,
    digits,
    isNegative:
      affixes.includes('-') || (prefix.includes('(') && suffix.includes(')')),
    hasPlusSign: affixes.includes('+'),
    flag: flag.replace('.', '').toLowerCase(),
    currency: words.map(findCurrencyCode).find(Boolean) ?? null,
  };
}

export function isAmountCell(cell: string): boolean {
  return parseAmountCell(cell) !== null;
}

export function isNonZero(amount: AmountCell | null): amount is AmountCell {
  return amount !== null && /[1-9]/.test(amount.digits);
}

export function toSignedDecimal(
  amount: AmountCell,
  decimalMark: DecimalMark,
  multiplier: Sign = 1,
): Decimal {
  const magnitude = parseDigits(amount.digits, decimalMark);
  const writtenSign = amount.isNegative ? -1 : 1;
  return writtenSign === multiplier ? magnitude : magnitude.neg();
}

/** For comparing figures only. Stored amounts come from `toSignedDecimal`. */
export function toSignedNumber(
  amount: AmountCell,
  decimalMark: DecimalMark,
): number {
  // `Number` reads most amounts, at a fraction of the cost of a `Decimal`.
  return /^\d+(\.\d\d?)?$/.test(amount.digits)
    ? Number(amount.digits) * (amount.isNegative ? -1 : 1)
    : toSignedDecimal(amount, decimalMark).toNumber();
}

/** True for `1.234` and `1,234`, whose mark may separate thousands or decimals. */
export function hasAmbiguousMark({ digits }: AmountCell): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

export function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** The decimal mark that `amount` proves its file to use, if it proves one. */
export function getProvenDecimalMark(
  amount: AmountCell | null,
): DecimalMark | null {
  if (!amount || hasAmbiguousMark(amount)) {
    return null;
  }
  const { digits } = amount;
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index === -1) {
    return null;
  }
  const lastMark = digits[index] === '.' ? '.' : ',';
  const isRepeated = digits.indexOf(lastMark) !== index;
  return isRepeated ? getOtherMark(lastMark) : lastMark;
}
