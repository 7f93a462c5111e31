import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import zip from 'lodash/zip';
import {
  addDays,
  addMonths,
  type DateRange,
  type IsoDate,
} from '../../../../domain/dates/isoDate';
import { type DateOrder, parseDateCell } from '../cells/dateCell';
import { toKeywords } from '../cells/textCell';
import { hasDayAndMonth, parseDateInYear } from '../cells/yearlessDateCell';
import type { TableRow } from '../types';
import * as words from '../vocabulary/dateWords';

/** A title or footer row. */
interface Caption {
  keywords: string;
  dateTexts: string[];
}

const MAX_DATE_WORD_COUNT = 5;
const MAX_CAPTION_CELL_COUNT = 10;
const MAX_CAPTION_CELL_LENGTH = 200;
// Under a year, so that a row just after the closing date is not put a year back.
const MONTHS_BEFORE_CLOSING_DATE = 10;

function findTrailingDate(text: string): string | undefined {
  const textWords = text.trim().split(/\s+/);
  return range(MAX_DATE_WORD_COUNT, 0)
    .map(wordCount => textWords.slice(-wordCount).join(' '))
    .find(hasDayAndMonth);
}

export function toCaption({ cells }: TableRow): Caption {
  const dateTexts = cells
    .filter(cell => cell !== '' && cell.length <= MAX_CAPTION_CELL_LENGTH)
    .slice(0, MAX_CAPTION_CELL_COUNT)
    .join('\n')
    // An unquoted `January 14, 2026` arrives as two cells.
    .replace(/([a-z]\.? \d\d?)\n(?=\d{4}\b)/gi, '$1 ')
    .split('\n')
    // In 01.12.2025-31.12.2025 the hyphen separates two dates.
    .map(cell => cell.replace(/([./ ]\d{4}|[./]\d\d\.?)-/, '$1 - '))
    .flatMap(cell => cell.split(words.PERIOD_SEPARATOR))
    .flatMap(segment => findTrailingDate(segment) ?? []);
  return { keywords: toKeywords(cells.join(' ')), dateTexts };
}

/** In `15 Dec to 14 Jan 2026`, the start takes its year from `endDate`. */
function parseStartDate(text: string, endDate: IsoDate, order: DateOrder) {
  const endYear = Number(endDate.slice(0, 4));
  return [
    parseDateCell(text),
    parseDateInYear(text, endYear),
    parseDateInYear(text, endYear - 1),
  ]
    .map(cell => cell?.[order])
    .find(date => date && date <= endDate);
}

function parseDateRange(
  [startText, endText = '']: (string | undefined)[],
  order: DateOrder,
): DateRange | null {
  const to = parseDateCell(endText)?.[order];
  if (!to) {
    return null;
  }
  const from = startText
    ? parseStartDate(startText, to, order)
    : addMonths(to, -MONTHS_BEFORE_CLOSING_DATE);
  return from ? { from, to } : null;
}

function listLabeledDates(captions: Caption[], label: RegExp): string[] {
  return captions
    .filter(caption => label.test(caption.keywords))
    .flatMap(caption => caption.dateTexts.slice(0, 1));
}

/** Reads a title such as `Statement for January 2026` or `Expenses 2026`. */
function parseMonthOrYear({ keywords }: Caption): DateRange | null {
  const titleWords = keywords.split(' ');
  const year = titleWords.pop() ?? '';
  if (!/^20\d\d$/.test(year)) {
    return null;
  }
  if (words.PERIOD_TITLE.test(titleWords.join(' '))) {
    return { from: `${year}-01-01`, to: `${year}-12-31` };
  }
  const from = parseDateCell(`1 ${titleWords.pop()} ${year}`)?.dayFirst;
  return from && words.PERIOD_TITLE.test(titleWords.join(' '))
    ? { from, to: addDays(addMonths(from, 1), -1) }
    : null;
}

/** The period that `captions` state, with numeric dates read in `order`. */
export function findStatedPeriod(
  captions: Caption[],
  order: DateOrder,
): DateRange | null {
  const labeledDatePairs = zip(
    listLabeledDates(captions, words.PERIOD_START_LABEL),
    listLabeledDates(captions, words.PERIOD_END_LABEL),
  );
  const periods = [
    captions.map(caption => parseDateRange(caption.dateTexts, order)),
    labeledDatePairs.map(dateTexts => parseDateRange(dateTexts, order)),
    captions.map(parseMonthOrYear),
  ]
    .map(compact)
    .find(candidates => candidates.length > 0);
  // Statements joined end to end state one period each.
  const from = min(periods?.map(period => period.from));
  const to = max(periods?.map(period => period.to));
  return from && to ? { from, to } : null;
}
