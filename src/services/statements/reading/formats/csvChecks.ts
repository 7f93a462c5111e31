import min from 'lodash/min';
import { UserError } from '../../../../domain/errors';
import type { ColumnProfile } from '../columns/columnProfile';
import { getHeaderSign } from '../columns/moneyColumns';
import { AMOUNT_ROLES } from '../rows/skipReasons';
import type { ColumnRole, TableRow } from '../types';
import { AMOUNT_HEADER } from '../vocabulary/headerWords';

function isAmountColumn({ kind, header }: ColumnProfile): boolean {
  return (
    kind === 'number' &&
    (AMOUNT_HEADER.test(header) || getHeaderSign(header) !== null)
  );
}

/** Refuses tables side by side, whose amounts would all get the first table's dates and payees. */
export function assertSingleTable(
  columns: ColumnProfile[],
  roles: ColumnRole[],
) {
  const dateHeader = columns[roles.indexOf('date')]?.header;
  const [first, second] = columns.filter(
    ({ header, kind }) =>
      header !== '' && header === dateHeader && kind !== 'empty',
  );
  if (!first || !second) {
    return;
  }
  const hasAmounts = (start: number, end?: number) =>
    columns.slice(start, end).some(isAmountColumn);
  if (
    hasAmounts(first.index + 1, second.index) &&
    hasAmounts(second.index + 1) &&
    first.cells.some((cell, index) => cell !== second.cells[index])
  ) {
    throw new UserError('statementReading.errors.twoTables');
  }
}

/** Without a header, only the rows themselves show that an unquoted comma has split an amount. */
export function assertUnsplitAmounts(rows: TableRow[], roles: ColumnRole[]) {
  const index = roles.findIndex(role => AMOUNT_ROLES.includes(role));
  const amountRows = rows.filter(row => row.cells[index]);
  const joinCells = ({ cells }: TableRow) =>
    cells.slice(index, index + 2).join(',');
  const minCellCount = min(amountRows.map(row => row.cells.length)) ?? 0;

  const hasSplitCents =
    amountRows.every(row => /^[^.,]*\d(,\d\d)?$/.test(joinCells(row))) &&
    roles[index + 1] === 'ignored';
  const splitRow = amountRows.find(row => {
    const isLonger = row.cells.length > minCellCount;
    return hasSplitCents
      ? /,\d\d$/.test(joinCells(row))
      : isLonger && /^\D*\d{1,3},\d{3}(\.\d+)?$/.test(joinCells(row));
  });
  if (splitRow) {
    throw new UserError('statementReading.errors.splitAmount', {
      line: splitRow.line,
    });
  }
}
