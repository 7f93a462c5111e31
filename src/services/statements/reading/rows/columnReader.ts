import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { normalizeFlag } from '../cells/flagCell';
import { toSingleLine } from '../cells/textCell';
import type { ColumnRole, StatementSource, TableRow } from '../types';

/** Reads a source's cells by role. Of several columns with one role, the first counts. */
export interface ColumnReader {
  source: StatementSource;
  roles: ColumnRole[];
  listIndexes(role: ColumnRole): number[];
  getCell(row: TableRow, role: ColumnRole): string;
  /** The cell in the form that vocabulary patterns match. */
  getKeywords(row: TableRow, role: ColumnRole): string;
  /** Joins the distinct texts of all the columns that have `role`. */
  getText(row: TableRow, role: ColumnRole): string;
}

export function createColumnReader(
  source: StatementSource,
  roles: ColumnRole[],
): ColumnReader {
  const indexesByRole = new Map<ColumnRole, number[]>();
  const listIndexes = (role: ColumnRole) => indexesByRole.get(role) ?? [];
  roles.forEach((role, index) =>
    indexesByRole.set(role, [...listIndexes(role), index]),
  );

  function getCell(row: TableRow, role: ColumnRole): string {
    const index = indexesByRole.get(role)?.[0];
    return index === undefined ? '' : (row.cells[index] ?? '');
  }

  // Statuses, types and payees repeat on many rows.
  const normalizeCell = memoize(normalizeFlag);

  function getKeywords(row: TableRow, role: ColumnRole): string {
    const cell = getCell(row, role);
    return cell === '' ? '' : normalizeCell(cell);
  }

  // Banks pad and wrap their text, but the owner's own stays as typed.
  function cleanCell(cell: string): string {
    return source.format === 'sumleaf' ? cell : toSingleLine(cell);
  }

  function getText(row: TableRow, role: ColumnRole): string {
    const indexes = listIndexes(role);
    if (indexes.length <= 1) {
      return cleanCell(getCell(row, role));
    }
    const texts = indexes.map(index => cleanCell(row.cells[index] ?? ''));
    return uniq(texts).filter(Boolean).join(' · ');
  }

  return { source, roles, listIndexes, getCell, getKeywords, getText };
}
