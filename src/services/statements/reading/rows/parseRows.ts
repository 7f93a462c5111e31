import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { UserError } from '../../../../domain/errors';
import type { ProgressListener } from '../../../concurrency/progress';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import {
  type AmountCell,
  isNonZero,
  parseAmountCell,
} from '../cells/amountCell';
import { parseCurrencyCell, parseHeaderCurrency } from '../cells/currencyCell';
import { type DateCell, parseDateCell, removeTime } from '../cells/dateCell';
import { isBlankCell } from '../cells/textCell';
import { isYearlessDate } from '../cells/yearlessDateCell';
import { inferYears } from '../period/inferYears';
import type { ColumnRole, SkippedRow, SkipReason, TableRow } from '../types';
import { BALANCE_ROW, TURNOVER_ROW } from '../vocabulary/cellWords';
import type { ColumnReader } from './columnReader';
import { toSkippedRow } from './rowExcerpt';
import {
  AMOUNT_ROLES,
  getStatusSkipReason,
  getUndatedSkipReason,
} from './skipReasons';

/** One amount of a row, before the date order, decimal mark and signs are resolved. */
export interface ParsedRow {
  tableRow: TableRow;
  date: DateCell;
  amount: AmountCell;
  /** The role of the column that `amount` comes from. */
  amountRole: ColumnRole;
  fee: AmountCell | null;
  /** Left as text, since few files need it parsed. */
  balanceCell: string;
  currency: string | null;
  /** The keywords of the type, the payee and the notes, in that order. */
  keywords: string;
  /** True when the wording is a known one for a balance or a total. */
  hasBalanceLabel: boolean;
}

const DESCRIBING_ROLES: ColumnRole[] = ['type', 'payee', 'notes'];

function createRowParser(columns: ColumnReader) {
  const { source, roles } = columns;
  const amountIndexes = [...AMOUNT_ROLES, 'refundedAmount' as const].flatMap(
    columns.listIndexes,
  );
  const headerCurrencies = source.header.map(parseHeaderCurrency);
  const getInferredDates = once(() => inferYears(columns));
  const parseDate = memoize(
    (cell: string) =>
      parseDateCell(cell) ??
      (isYearlessDate(cell) ? getInferredDates().get(cell) : null),
  );
  let hasBalanceRows = false;

  function isSummaryRow(descriptions: string[]): boolean {
    if (source.format === 'sumleaf') {
      return false;
    }
    if (descriptions.some(text => BALANCE_ROW.test(text))) {
      hasBalanceRows = true;
      return true;
    }
    // Without an opening balance above it, turnover is a shop's takings.
    return hasBalanceRows && descriptions.some(text => TURNOVER_ROW.test(text));
  }

  return (tableRow: TableRow): ParsedRow[] | SkipReason => {
    const skipReason =
      tableRow.skipReason ?? getStatusSkipReason(tableRow, columns);
    if (skipReason) {
      return skipReason;
    }
    const date = parseDate(removeTime(columns.getCell(tableRow, 'date')));
    if (!date) {
      return getUndatedSkipReason(tableRow, columns);
    }
    const descriptions = DESCRIBING_ROLES.map(role =>
      columns.getKeywords(tableRow, role),
    ).filter(Boolean);
    const hasBalanceLabel = isSummaryRow(descriptions);

    const feeCell = parseAmountCell(columns.getCell(tableRow, 'fee'));
    const filledIndexes = amountIndexes.filter(
      index => !isBlankCell(tableRow.cells[index] ?? ''),
    );
    const parsedRows: ParsedRow[] = [];
    for (const index of filledIndexes) {
      const amount = parseAmountCell(tableRow.cells[index] ?? '');
      if (!amount) {
        return hasBalanceLabel ? 'balance' : 'invalidAmount';
      }
      const fee =
        parsedRows.length === 0 && isNonZero(feeCell) ? feeCell : null;
      const isFeeOnly = fee !== null && index === filledIndexes.at(-1);
      if (isFeeOnly || isNonZero(amount)) {
        parsedRows.push({
          tableRow,
          date,
          amount,
          amountRole: roles[index] ?? 'amount',
          fee,
          balanceCell: columns.getCell(tableRow, 'balance'),
          currency:
            headerCurrencies[index] ??
            parseCurrencyCell(columns.getCell(tableRow, 'currency')) ??
            amount.currency,
          keywords: descriptions.join(' '),
          hasBalanceLabel,
        });
      }
    }
    if (parsedRows.length > 0) {
      return parsedRows;
    }
    if (hasBalanceLabel) {
      return 'balance';
    }
    return filledIndexes.length > 0 ? 'zeroAmount' : 'noAmount';
  };
}

/** A row with amounts in several columns, such as takings and costs, gives one result for each. */
export async function parseRows(
  columns: ColumnReader,
  onProgress: ProgressListener,
) {
  const parseRow = createRowParser(columns);
  const parsedRows: ParsedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  await visitInSlices(
    columns.source.rows,
    tableRow => {
      const result = parseRow(tableRow);
      if (typeof result === 'string') {
        skippedRows.push(toSkippedRow(tableRow, result));
      } else {
        parsedRows.push(...result);
      }
    },
    onProgress,
  );
  const yearlessRow = skippedRows.find(row => row.reason === 'noYear');
  if (yearlessRow && parsedRows.length === 0) {
    throw new UserError('statementReading.errors.noYear', {
      line: yearlessRow.line,
    });
  }
  return { parsedRows, skippedRows };
}
