import { toDecimalText } from '../../../../domain/money/decimal';
import { MAX_AMOUNT } from '../../../../domain/money/money';
import type { DecimalMark } from '../../../../domain/money/parseNumber';
import { isMoneyIn } from '../../../../domain/transactions/transaction';
import { toSignedDecimal } from '../cells/amountCell';
import type { DateOrder } from '../cells/dateCell';
import type { Sign } from '../cells/flagCell';
import { isMajority } from '../counting';
import { createSumleafFieldReader } from '../formats/sumleafCsv';
import type { AccountKind, SkipReason, StatementRow } from '../types';
import type { ColumnReader } from './columnReader';
import type { ParsedRow } from './parseRows';
import { createHintDetector } from './rowHint';

/** The choices that turn a `ParsedRow` into a date and a signed amount. */
export interface Interpretation {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** Multiplies the amount as written. Null when the direction is unknown. */
  multiplier: Sign | null;
  /** True for a row that states a balance or a total. */
  isSummary: boolean;
}

type RowBuilder = (
  row: ParsedRow,
  interpretation: Interpretation,
) => StatementRow | SkipReason;

/** Some files write a charged fee as negative. Sales show which, since a refund may return its fee. */
function detectFeeMultiplier(rows: ParsedRow[]): Sign {
  const feeRows = rows.filter(row => row.fee);
  const saleRows = feeRows.filter(row => !row.amount.isNegative);
  return isMajority(
    saleRows.length > 0 ? saleRows : feeRows,
    row => row.fee?.isNegative === true,
  )
    ? -1
    : 1;
}

/** A spreadsheet rounds a long id to `1.23457E+15`, which identifies nothing. */
function parseBankId(cell: string): string | null {
  return cell === '' || /^\d([.,]\d+)?E\+\d+$/.test(cell) ? null : cell;
}

export function createRowBuilder(
  rows: ParsedRow[],
  columns: ColumnReader,
  accountKind: AccountKind,
): RowBuilder {
  const { format, header } = columns.source;
  const readSumleafFields =
    format === 'sumleaf' ? createSumleafFieldReader(header) : null;
  const feeMultiplier = detectFeeMultiplier(rows);
  const detectHint = createHintDetector(accountKind);

  function computeAmounts(
    row: ParsedRow,
    decimalMark: DecimalMark,
    multiplier: Sign,
  ) {
    const amount = toSignedDecimal(row.amount, decimalMark, multiplier);
    const fee = row.fee && toSignedDecimal(row.fee, decimalMark, feeMultiplier);
    return fee && amount.eq(0)
      ? { amount: fee.neg(), fee: null }
      : { amount, fee };
  }

  return (row, { dateOrder, decimalMark, multiplier, isSummary }) => {
    if (isSummary) {
      return 'balance';
    }
    const { tableRow } = row;
    const date = row.date[dateOrder];
    if (!date) {
      return 'invalidDate';
    }
    if (!multiplier) {
      return 'unknownDirection';
    }
    const { amount, fee } = computeAmounts(row, decimalMark, multiplier);
    if (amount.abs().gt(MAX_AMOUNT) || fee?.abs().gt(MAX_AMOUNT)) {
      return 'amountTooLarge';
    }
    const isPositive = amount.gt(0);
    const statementRow: StatementRow = {
      line: tableRow.line,
      date,
      amount: toDecimalText(amount),
      fee: fee && toDecimalText(fee),
      currency: row.currency,
      payee:
        (isPositive && columns.getText(tableRow, 'payer')) ||
        columns.getText(tableRow, 'payee'),
      notes: columns.getText(tableRow, 'notes'),
      categoryName: columns.getText(tableRow, 'category') || null,
      bankId: parseBankId(columns.getText(tableRow, 'bankId')),
      accountId: columns.getText(tableRow, 'account') || null,
      hint: readSumleafFields ? null : detectHint(row, isPositive),
    };
    if (row.amountRole === 'refundedAmount') {
      statementRow.isRefundTotal = true;
    }
    if (readSumleafFields) {
      const fields = readSumleafFields(tableRow.cells, dateOrder, isPositive);
      statementRow.sumleaf = fields;
      // The type decides, since a row added in a spreadsheet often lacks its minus sign.
      statementRow.amount = toDecimalText(
        amount.abs().times(isMoneyIn(fields) ? 1 : -1),
      );
    }
    return statementRow;
  };
}
