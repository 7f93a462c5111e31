import uniq from 'lodash/uniq';
import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import { createColumnReader } from './rows/columnReader';
import { interpretRows } from './rows/interpretRows';
import { parseRows } from './rows/parseRows';
import { toExcerptText, toSkippedRow } from './rows/rowExcerpt';
import { AMOUNT_ROLES } from './rows/skipReasons';
import type {
  ColumnRole,
  ReadSettings,
  Statement,
  StatementColumn,
  StatementSource,
} from './types';

const SAMPLE_CELL_COUNT = 3;
const SAMPLED_ROW_COUNT = 200;

function describeColumns(
  { header, rows }: StatementSource,
  roles: ColumnRole[],
): StatementColumn[] {
  const sampleRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return roles.map((role, index) => {
    const cells = sampleRows.map(row => row.cells[index] ?? '').filter(Boolean);
    const sampleCells = uniq(cells)
      .slice(0, SAMPLE_CELL_COUNT)
      .map(toExcerptText);
    return { index, header: header[index] || null, sampleCells, role };
  });
}

function listMissingRoles(roles: ColumnRole[]): Statement['missingRoles'] {
  const missingRoles: Statement['missingRoles'] = [];
  if (!roles.includes('date')) {
    missingRoles.push('date');
  }
  if (!roles.some(role => AMOUNT_ROLES.includes(role))) {
    missingRoles.push('amount');
  }
  return missingRoles;
}

/**
 * Reads the rows of an opened file. Call it again whenever `settings` change.
 * Throws `UserError` when no date has a year and the file states no period.
 */
export async function readStatement(
  source: StatementSource,
  settings: ReadSettings = {},
  onProgress?: ProgressListener,
): Promise<Statement> {
  const requestedRoles = source.detectedRoles.map((role, index) =>
    settings.roles ? (settings.roles[index] ?? 'ignored') : role,
  );
  const missingRoles = listMissingRoles(requestedRoles);
  const columns = createColumnReader(source, requestedRoles);
  const parsed =
    missingRoles.length === 0
      ? await parseRows(columns, scaleProgress(onProgress, 0, 0.5))
      : { parsedRows: [], skippedRows: [] };
  const { roles, skippedRows, ...interpreted } = await interpretRows(
    parsed.parsedRows,
    columns,
    settings.answers,
    scaleProgress(onProgress, 0.6, 1),
  );
  onProgress?.(1);
  return {
    ...interpreted,
    format: source.format,
    layoutKey: source.layoutKey,
    columns: describeColumns(source, roles),
    missingRoles,
    skippedRows: source.titleRows
      .map(row => toSkippedRow(row, 'title'))
      .concat(parsed.skippedRows, skippedRows)
      .sort((first, second) => first.line - second.line),
  };
}
