import escapeRegExp from 'lodash/escapeRegExp';
import range from 'lodash/range';
import Papa from 'papaparse';
import { UserError } from '../../../../domain/errors';
import type { ProgressListener } from '../../../concurrency/progress';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import {
  assertRowCount,
  MAX_COLUMN_COUNT,
  MAX_TITLE_ROW_COUNT,
} from '../limits';
import type { TableRow } from '../types';
import { createLineCounter } from './lineCounter';

interface CsvRecord {
  cells: string[];
  startOffset: number;
  hasUnclosedQuote: boolean;
}

const CHUNK_LENGTH = 32 * 1024;
const MAX_ROW_LENGTH = 128 * 1024;
const MIN_QUOTED_LINE_CELL_COUNT = 3;

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  const escaped = escapeRegExp(delimiter);
  const spacedQuotedCell = new RegExp(
    `${escaped} +("[^"\\n]*")(?=${escaped}|\\n)`,
    'g',
  );
  return text.replace(spacedQuotedCell, `${delimiter}$1`);
}

/** Removes the wrappers that stop a spreadsheet from evaluating a cell. */
function unwrapCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('=') || text.startsWith("'")
    ? text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[=+\-@])/, '')
    : text;
}

/** A spreadsheet that expects another delimiter saves each line as one quoted cell. */
function splitQuotedLine(cells: string[], delimiter: string): string[] {
  const [line = ''] = cells;
  if (cells.length > 1 || !line.includes(delimiter) || line.includes('\n')) {
    return cells;
  }
  const [innerCells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return innerCells.length >= MIN_QUOTED_LINE_CELL_COUNT ? innerCells : cells;
}

export function parseCsvRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let startOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const hasUnescapedQuote = errors.length > 0;
      // Text that ends in an unescaped quote runs on into the next quoted cell.
      const cells = hasUnescapedQuote
        ? data.flatMap(cell => cell.split(`"${delimiter}"`))
        : splitQuotedLine(data, delimiter);
      const hasUnclosedQuote =
        hasUnescapedQuote &&
        cells.some(
          cell => cell.includes('\n') || cell.includes(`"${delimiter}`),
        );
      records.push({
        cells: cells.map(unwrapCell),
        startOffset,
        hasUnclosedQuote,
      });
      startOffset = meta.cursor;
    },
  });
  return records;
}

function assertWellFormed(
  { cells, hasUnclosedQuote }: CsvRecord,
  line: number,
) {
  if (hasUnclosedQuote) {
    throw new UserError('statementReading.errors.unclosedQuote', { line });
  }
  if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new UserError('statementReading.errors.tooManyColumns', {
      line,
      maxColumnCount: MAX_COLUMN_COUNT,
    });
  }
}

/** Returns the rows that have any content. */
export async function parseCsvRows(
  text: string,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  // A chunk's last record may be cut short, so it is parsed again with the next chunk.
  let remainder = { text: '', line: 1 };

  function parseChunk(offset: number) {
    const endOffset = offset + CHUNK_LENGTH;
    const isLastChunk = endOffset >= text.length;
    const chunk = removeSpaceBeforeQuotes(
      remainder.text +
        text.slice(offset, endOffset) +
        (isLastChunk ? '\n' : ''),
      delimiter,
    );
    const getLine = createLineCounter(chunk, remainder.line);
    const records = parseCsvRecords(chunk, delimiter);
    const partialRecord = isLastChunk ? undefined : records.pop();

    for (const record of records.filter(({ cells }) => cells.some(Boolean))) {
      const line = getLine(record.startOffset);
      assertWellFormed(record, line);
      rows.push({ line, cells: record.cells.slice(0, MAX_COLUMN_COUNT) });
    }
    assertRowCount(rows.length - MAX_TITLE_ROW_COUNT);

    if (partialRecord) {
      const line = getLine(partialRecord.startOffset);
      remainder = { text: chunk.slice(partialRecord.startOffset), line };
      if (remainder.text.length > MAX_ROW_LENGTH) {
        assertWellFormed(partialRecord, line);
        throw new UserError('statementReading.errors.rowTooLong', { line });
      }
    }
  }

  await visitInSlices(
    range(0, text.length, CHUNK_LENGTH),
    parseChunk,
    onProgress,
  );
  return rows;
}
