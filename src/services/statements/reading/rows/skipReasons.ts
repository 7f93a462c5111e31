import { toKeywords } from '../cells/textCell';
import { isYearlessDate } from '../cells/yearlessDateCell';
import type { ColumnRole, SkipReason, TableRow } from '../types';
import * as words from '../vocabulary/cellWords';
import type { ColumnReader } from './columnReader';

export const AMOUNT_ROLES: ColumnRole[] = ['amount', 'moneyOut', 'moneyIn'];

const LABEL_ROLES: ColumnRole[] = ['status', 'direction', 'type'];
const FREE_TEXT_ROLES: ColumnRole[] = ['payee', 'notes'];

/** True when an unquoted delimiter has pushed the row's cells out of their columns. */
function hasShiftedCells(
  { cells }: TableRow,
  { source, roles }: ColumnReader,
): boolean {
  const columnCount = source.header.length;
  if (columnCount === 0 || !cells.slice(columnCount).some(Boolean)) {
    return false;
  }
  const hasSplitAmount = roles.some(
    (role, index) =>
      AMOUNT_ROLES.includes(role) &&
      /^[^.,]*\d,\d{1,3}(\.\d+)?$/.test(`${cells[index]},${cells[index + 1]}`),
  );
  const hasTextLast = FREE_TEXT_ROLES.includes(
    roles[columnCount - 1] ?? 'ignored',
  );
  return (
    hasSplitAmount ||
    (!hasTextLast && /\d/.test(cells.slice(columnCount).join('')))
  );
}

/** The reason to skip `row` whatever its date and amount are. */
export function getStatusSkipReason(
  row: TableRow,
  columns: ColumnReader,
): SkipReason | null {
  const status = columns.getKeywords(row, 'status');
  if (words.PENDING_STATUS.test(status)) {
    return 'pending';
  }
  if (words.NOT_COMPLETED_STATUS.test(status)) {
    return 'notCompleted';
  }
  if (
    LABEL_ROLES.some(role =>
      words.INFORMATIONAL_LABEL.test(columns.getKeywords(row, role)),
    )
  ) {
    return 'informational';
  }
  return hasShiftedCells(row, columns) ? 'extraCells' : null;
}

/** Tells what a row without a readable date is. */
export function getUndatedSkipReason(
  row: TableRow,
  columns: ColumnReader,
): SkipReason {
  const dateCell = columns.getCell(row, 'date');
  const keywords = row.cells.filter(Boolean).map(toKeywords);
  if (
    dateCell !== '' &&
    columns.source.header.some(
      name => name.toLowerCase() === dateCell.toLowerCase(),
    )
  ) {
    return 'repeatedHeader';
  }
  if (isYearlessDate(dateCell)) {
    return 'noYear';
  }
  if (keywords.some(text => words.PENDING_STATUS.test(text))) {
    return 'pending';
  }
  const hasDigits = /\d/.test(dateCell);
  if (
    keywords.some(
      text =>
        words.BALANCE_ROW.test(text) ||
        (!hasDigits && words.SUMMARY_WORD.test(text)),
    )
  ) {
    return 'balance';
  }
  return hasDigits ? 'invalidDate' : 'noDate';
}
