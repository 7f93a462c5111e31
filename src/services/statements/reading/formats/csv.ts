import { UserError } from '../../../../domain/errors';
import type { ProgressListener } from '../../../concurrency/progress';
import { yieldToEventLoop } from '../../../concurrency/timeSlicing';
import { type ColumnProfile, profileColumns } from '../columns/columnProfile';
import { detectRoles } from '../columns/detectRoles';
import { assertRowCount } from '../limits';
import type { StatementSource } from '../types';
import { assertSingleTable, assertUnsplitAmounts } from './csvChecks';
import { detectDelimiter, removePadding, splitTable } from './csvLayout';
import { parseCsvRows } from './csvRows';
import { markSections } from './csvSections';
import { getSumleafRoles, isSumleafHeader } from './sumleafCsv';

function buildLayoutKey(columns: ColumnProfile[]): string {
  const hasHeader = columns.some(column => column.header !== '');
  const labels = columns.map(column =>
    hasHeader ? column.header : column.kind,
  );
  return `${hasHeader ? 'csv' : 'headerless'}:${labels.join('|')}`;
}

export async function parseCsv(
  paddedText: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const text = removePadding(paddedText);
  const delimiter = detectDelimiter(text);
  const allRows = await parseCsvRows(text, delimiter, onProgress);
  if (allRows.length > 0 && allRows.every(row => row.cells.length < 2)) {
    throw new UserError('statementReading.errors.noColumns');
  }
  await yieldToEventLoop();
  const table = splitTable(allRows);
  assertRowCount(table.rows.length);

  const columns = await profileColumns(table.header, table.rows);
  const isSumleaf = isSumleafHeader(table.header);
  const roles = isSumleaf
    ? getSumleafRoles(table.header)
    : await detectRoles(columns);
  assertSingleTable(columns, roles);
  if (delimiter === ',' && table.header.length === 0) {
    assertUnsplitAmounts(table.rows, roles);
  }
  return {
    ...table,
    rows: await markSections(table, roles),
    format: isSumleaf ? 'sumleaf' : 'csv',
    layoutKey: buildLayoutKey(columns),
    detectedRoles: roles,
    accountKind: isSumleaf ? 'bank' : null,
  };
}
