import countBy from 'lodash/countBy';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import { isAmountCell } from '../cells/amountCell';
import { isDateCell } from '../cells/dateCell';
import { toKeywords } from '../cells/textCell';
import { hasDayAndMonth } from '../cells/yearlessDateCell';
import { countMatches } from '../counting';
import { MAX_COLUMN_COUNT, MAX_TITLE_ROW_COUNT } from '../limits';
import type { StatementSource, TableRow } from '../types';
import * as words from '../vocabulary/headerWords';
import { parseCsvRecords } from './csvRows';

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=([^\s"])/i;
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const MIN_HEADER_WORD_COUNT = 2;
// Title rows such as a balance on a date look like data rows.
const MAX_DATED_TITLE_ROW_COUNT = 5;

const HEADER_WORDS = [
  words.DATE_HEADER,
  words.AMOUNT_HEADER,
  words.GROSS_HEADER,
  words.MONEY_IN_HEADER,
  words.MONEY_OUT_HEADER,
  words.BALANCE_HEADER,
  ...words.PAYEE_HEADERS,
  ...words.DESCRIPTION_HEADERS,
];

function isDataRow(cells: string[]): boolean {
  return (
    cells.some(hasDayAndMonth) &&
    cells.some(cell => isAmountCell(cell) && !isDateCell(cell))
  );
}

/** A spreadsheet that expects semicolons pads each line of a comma-separated file with them. */
export function removePadding(text: string): string {
  const [firstLine = ''] = text.split('\n', 1);
  return /^[^;]+;+$/.test(firstLine) && firstLine.split(',').length > 2
    ? text.replace(/;{1,20}$/gm, '')
    : text;
}

/**
 * Prefers the delimiter that isolates dates and amounts. Counting cells alone,
 * as Papa Parse does, is misled by title rows and decimal commas.
 */
export function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const declaredDelimiters = SEPARATOR_LINE.exec(sample)?.slice(1) ?? [];
  const candidates = [...DELIMITERS, ...declaredDelimiters].map(delimiter => {
    const rows = parseCsvRecords(sample, delimiter)
      .map(record => record.cells.slice(0, MAX_COLUMN_COUNT))
      .filter(cells => cells.length > 1)
      .slice(0, 2 * MAX_TITLE_ROW_COUNT);
    return {
      delimiter,
      dataRowCount: countMatches(rows, isDataRow),
      equalWidthCount: Math.max(0, ...Object.values(countBy(rows, 'length'))),
    };
  });
  const [best] = orderBy(
    candidates,
    ['dataRowCount', 'equalWidthCount'],
    ['desc', 'desc'],
  );
  return best?.delimiter ?? ',';
}

function countHeaderWords({ cells }: TableRow): number {
  const labels = cells.filter(Boolean);
  if (
    labels.length < 2 ||
    labels.some(cell => isDateCell(cell) || /\d[.,]\d/.test(cell))
  ) {
    return 0;
  }
  const keywords = labels.map(toKeywords);
  return countMatches(HEADER_WORDS, pattern =>
    keywords.some(label => pattern.test(label)),
  );
}

/** True for a row of labels, in any language, that spans most of `dataRow`. */
function isLabelRow({ cells }: TableRow, dataRow: TableRow): boolean {
  const labels = cells.filter(Boolean);
  return (
    labels.length >= 0.75 * countMatches(dataRow.cells, Boolean) &&
    !labels.some(cell => isDateCell(cell) || /^[\d\s.,+-]+$/.test(cell))
  );
}

function findHeaderIndex(rows: TableRow[]): number {
  const dataRows = rows.filter(row => isDataRow(row.cells));
  // Labels below this row belong to a footer or to a second table.
  const boundaryRow = dataRows.slice(0, MAX_DATED_TITLE_ROW_COUNT + 1).at(-1);
  const candidates = boundaryRow
    ? rows.slice(0, rows.indexOf(boundaryRow))
    : rows;
  const namedRow = maxBy(candidates, countHeaderWords);
  if (namedRow && countHeaderWords(namedRow) >= MIN_HEADER_WORD_COUNT) {
    return rows.indexOf(namedRow);
  }
  const [firstDataRow] = dataRows;
  return firstDataRow
    ? findLastIndex(
        rows,
        row => isLabelRow(row, firstDataRow),
        rows.indexOf(firstDataRow),
      )
    : -1;
}

/** Separates title rows and the header, either of which may be absent, from the table. */
export function splitTable(
  rows: TableRow[],
): Pick<StatementSource, 'titleRows' | 'header' | 'rows'> {
  const headerIndex = findHeaderIndex(rows.slice(0, MAX_TITLE_ROW_COUNT));
  // Without a header every row stays in the table, where it gets its own skip reason.
  return {
    titleRows: rows.slice(0, Math.max(headerIndex, 0)),
    header: rows[headerIndex]?.cells ?? [],
    rows: rows.slice(headerIndex + 1),
  };
}
