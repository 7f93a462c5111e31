import { UserError } from '../../../../domain/errors';
import type { ProgressListener } from '../../../concurrency/progress';
import { yieldToEventLoop } from '../../../concurrency/timeSlicing';
import { type ColumnProfile, profileColumns } from '../columns/columnProfile';
import { detectRoles } from '../columns/detectRoles';
import { assertRowCount } from '../limits';
import type { StatementSource } from '../types';
import { detectDelimiter, splitTable } from './csvLayout';
import { parseCsvRows } from './csvRows';
import { getSumleafRoles, isSumleafHeader } from './sumleafCsv';

function buildLayoutKey(columns: ColumnProfile[]): string {
  const hasHeader = columns.some(column => column.header !== '');
  const labels = columns.map(column =>
    hasHeader ? column.header : column.kind,
  );
  return `${hasHeader ? 'csv' : 'headerless'}:${labels.join('|')}`;
}

export async function parseCsv(
  text: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const allRows = await parseCsvRows(text, detectDelimiter(text), onProgress);
  if (allRows.length > 0 && allRows.every(row => row.cells.length < 2)) {
    throw new UserError('statementReading.errors.unknownFormat');
  }
  await yieldToEventLoop();
  const table = splitTable(allRows);
  assertRowCount(table.rows.length);

  const columns = await profileColumns(table.header, table.rows);
  const isSumleaf = isSumleafHeader(table.header);
  return {
    ...table,
    format: isSumleaf ? 'sumleaf' : 'csv',
    layoutKey: buildLayoutKey(columns),
    detectedRoles: isSumleaf
      ? getSumleafRoles(table.header)
      : await detectRoles(columns),
    accountKind: isSumleaf ? 'bank' : null,
  };
}
