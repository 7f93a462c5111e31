import {
  addDays,
  type IsoDate,
  isIsoDate,
} from '../../../../domain/dates/isoDate';
import { foldText } from '../../../../domain/text';
import { DATE_STOP_WORD, MONTH_NAMES, WEEKDAY } from '../vocabulary/dateWords';
import { normalizeSymbols } from './textCell';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell means in each order; null where it is impossible. */
export type DateCell = Record<DateOrder, IsoDate | null>;

const MAX_DATE_LENGTH = 60;
const TIME_SUFFIX =
  /(t|[\s,]+(at |à |um |- )?|:)\d{1,2}([:h]\d\d|\.\d\d\.\d\d$| ?[ap]m$).*$/i;
// A zone without a time, a time such as 9.30, the Polish `r.`, a footnote mark or a weekday.
const NUMERIC_DATE_SUFFIX =
  /^(\d+[-./]\d+[-./]\d+)(z|[+-]\d\d:\d\d.*| \d\d?\.\d\d| ?r\.| ?\*| ?\(.+\))$/i;
const TIME_PREFIX = /^\d{1,2}(:\d\d){1,2}( ?[ap]m)?[\s,]+/i;
const TIME_BEFORE_YEAR = /^([a-z]{3} [a-z]{3} +\d+) [\d:]+( [a-z]+)?( \d{4})$/i;
const COMPACT_TIMESTAMP =
  /^(\d{4})(\d\d)(\d\d)(?=.)(t?\d{4}(\d\d)?(\.\d+)?)?\s*(\[.*\]|gmt|utc|z)?$/i;
const DATE_CHARACTERS = /^[\da-zа-я\s.,/\\'年月日년월일-]+$/;
const SPREADSHEET_SERIAL = /^[2-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
// Hermes parses month 13 as January of the next year, so `Date` cannot reject it.
const YEAR_AND_MONTH = /^(19|20)\d\d-(0[1-9]|1[0-2])-/;
const TWO_DIGIT_YEAR_PIVOT = 70;

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return YEAR_AND_MONTH.test(date) && isIsoDate(date) ? date : null;
}

function toUnambiguousCell(date: IsoDate | null): DateCell {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNumericParts([
  first = '',
  second = '',
  third = '',
]: string[]): DateCell {
  const yearFirst = buildDate(first, second, third);
  if (first.length === 4) {
    return toUnambiguousCell(yearFirst);
  }
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst,
  };
}

function parseNamedMonth(parts: string[], nameIndex: number): DateCell {
  const name = parts[nameIndex] ?? '';
  const month = String(
    MONTH_NAMES.findIndex(pattern => pattern.test(name)) + 1,
  );
  const [first = '', last = ''] = parts.filter(
    (_, index) => index !== nameIndex,
  );
  const yearLast = buildDate(last, month, first);
  if (nameIndex === 0 || last.length === 4) {
    return toUnambiguousCell(yearLast);
  }
  const yearFirst = buildDate(first, month, last);
  return first.length === 4
    ? toUnambiguousCell(yearFirst)
    : { dayFirst: yearLast, monthFirst: yearLast, yearFirst };
}

function parseCompactDigits(digits: string): DateCell {
  const isoDate = buildDate(
    digits.slice(0, 4),
    digits.slice(4, 6),
    digits.slice(6),
  );
  return isoDate
    ? toUnambiguousCell(isoDate)
    : parseNumericParts([
        digits.slice(0, 2),
        digits.slice(2, 4),
        digits.slice(4),
      ]);
}

function parseDateText(text: string): DateCell | null {
  if (/^(\d{6}|\d{8})$/.test(text)) {
    return parseCompactDigits(text);
  }
  // A spreadsheet drops the leading zero of 02032026.
  if (/^\d{3}20\d\d$/.test(text)) {
    return parseCompactDigits(`0${text}`);
  }
  if (SPREADSHEET_SERIAL.test(text)) {
    return toUnambiguousCell(
      addDays(SPREADSHEET_EPOCH, Number(text.slice(0, 5))),
    );
  }
  // Quicken writes the year 2004 as `' 4`.
  const tokens: string[] =
    text.replace(/' ?(\d)$/, '/0$1').match(/\d+|[a-zа-я]+/g) ?? [];
  const parts = tokens.filter(token => !DATE_STOP_WORD.test(token));
  if (parts.length === 4 && WEEKDAY.test(parts[0] ?? '')) {
    parts.shift();
  }
  if (parts.length !== 3 || !DATE_CHARACTERS.test(text)) {
    return null;
  }
  const nameIndex = parts.findIndex(part => /\D/.test(part));
  return nameIndex === -1
    ? parseNumericParts(parts)
    : parseNamedMonth(parts, nameIndex);
}

/** The day counts as the bank wrote it, so no time zone is applied. */
export function removeTime(cell: string): string {
  return cell.length > MAX_DATE_LENGTH
    ? cell
    : cell
        .replace(COMPACT_TIMESTAMP, '$1-$2-$3')
        .replace(TIME_PREFIX, '')
        .replace(TIME_BEFORE_YEAR, '$1$3')
        .replace(NUMERIC_DATE_SUFFIX, '$1')
        .replace(TIME_SUFFIX, '');
}

/** Null when no order makes `cell` a date. */
export function parseDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_DATE_LENGTH) {
    return null;
  }
  const date = parseDateText(foldText(removeTime(normalizeSymbols(cell))));
  return DATE_ORDERS.some(order => date?.[order]) ? date : null;
}

/** Stricter than `parseDateCell`: of bare numbers, only `YYYYMMDD` counts. */
export function isDateCell(cell: string): boolean {
  const isOtherNumber =
    /^\d+([.,]\d+)?$/.test(cell) && !/^(19|20)\d\d[01]\d[0-3]\d/.test(cell);
  return !isOtherNumber && parseDateCell(cell) !== null;
}
