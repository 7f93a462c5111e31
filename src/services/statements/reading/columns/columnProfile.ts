import range from 'lodash/range';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import { type AmountCell, parseAmountCell } from '../cells/amountCell';
import { isDateCell } from '../cells/dateCell';
import { isBlankCell, toKeywords } from '../cells/textCell';
import { hasDayAndMonth } from '../cells/yearlessDateCell';
import { countMatches } from '../counting';
import type { TableRow } from '../types';

/** What one column holds in a sample of the rows. */
export interface ColumnProfile {
  index: number;
  /** The output of `toKeywords`; empty when the column has no name. */
  header: string;
  kind: 'empty' | 'date' | 'number' | 'text';
  /** One for each sampled row, as is `amounts`. */
  cells: string[];
  amounts: (AmountCell | null)[];
  filledCells: string[];
}

const LEADING_ROW_COUNT = 200;
const MIN_CELLS_PER_COLUMN = 3;

/** The leading rows, and later ones that fill a column which those leave empty or zero. */
async function selectSampleRows(rows: TableRow[]): Promise<TableRow[]> {
  const sampleRows: TableRow[] = [];
  const filledCounts: number[] = [];
  await visitInSlices(rows, (row, rowIndex) => {
    let isSampled = rowIndex < LEADING_ROW_COUNT;
    row.cells.forEach((cell, index) => {
      const filledCount = filledCounts[index] ?? 0;
      if (
        filledCount < MIN_CELLS_PER_COLUMN &&
        cell !== '' &&
        /[^0.,]/.test(cell)
      ) {
        filledCounts[index] = filledCount + 1;
        isSampled = true;
      }
    });
    if (isSampled) {
      sampleRows.push(row);
    }
  });
  // Undated rows are footers and notes, whose cells say nothing about a column.
  const datedRows = sampleRows.filter(row => row.cells.some(hasDayAndMonth));
  return datedRows.length * 4 >= sampleRows.length ? datedRows : sampleRows;
}

function detectKind(
  filledCells: string[],
  amountCount: number,
): ColumnProfile['kind'] {
  if (filledCells.length === 0) {
    return 'empty';
  }
  if (countMatches(filledCells, isDateCell) * 2 > filledCells.length) {
    return 'date';
  }
  return amountCount * 2 >= filledCells.length ? 'number' : 'text';
}

export async function profileColumns(
  header: string[],
  rows: TableRow[],
): Promise<ColumnProfile[]> {
  const sampleRows = await selectSampleRows(rows);
  const columnCount = Math.max(
    header.length,
    ...sampleRows.map(row => row.cells.length),
  );
  const columns: ColumnProfile[] = [];
  await visitInSlices(range(columnCount), index => {
    const cells = sampleRows.map(row => row.cells[index] ?? '');
    const amounts = cells.map(parseAmountCell);
    const filledCells = cells.filter(cell => !isBlankCell(cell));
    const kind = detectKind(filledCells, countMatches(amounts, Boolean));
    columns.push({
      index,
      header: toKeywords(header[index] ?? ''),
      kind,
      cells,
      amounts,
      filledCells,
    });
  });
  return columns;
}

/** The columns whose header matches one of `patterns`, in the order of the patterns. */
export function filterByHeader(
  columns: ColumnProfile[],
  ...patterns: RegExp[]
): ColumnProfile[] {
  const matches = patterns.flatMap(pattern =>
    columns.filter(column => pattern.test(column.header)),
  );
  return [...new Set(matches)];
}

export function rejectByHeader(
  columns: ColumnProfile[],
  ...patterns: RegExp[]
): ColumnProfile[] {
  return columns.filter(
    column => !patterns.some(pattern => pattern.test(column.header)),
  );
}

export function isMostlyFilled(column: ColumnProfile): boolean {
  return column.filledCells.length * 2 >= column.cells.length;
}
