import memoize from 'lodash/memoize';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import { getFlag } from '../ambiguity/flagDirection';
import type { ResolutionContext } from '../ambiguity/resolutionContext';
import { toSignedNumber } from '../cells/amountCell';
import type { DateOrder } from '../cells/dateCell';
import { getFlagSign, type Sign } from '../cells/flagCell';
import { parseBalance } from '../columns/runningBalance';
import { isMajority } from '../counting';
import type { ParsedRow } from '../rows/parseRows';
import type { ColumnRole } from '../types';
import { SUMMARY_WORD } from '../vocabulary/cellWords';
import { MONTH_NAME } from '../vocabulary/dateWords';

/** One amount of a row, in the form in which rows are compared. */
export interface Figure {
  index: number;
  row: ParsedRow;
  /** Signed by its column or flag, or else as written. */
  amount: number;
  /** `NaN` when the row has none. */
  balance: number;
  /** The wording without digits and months, so equal for `Total May` and `Total June`. */
  label: string;
  month: string | undefined;
  hasSummaryWord: boolean;
  /** True when the row has a bank id or a status. */
  hasTransactionCells: boolean;
  /** True when the row lacks the direction or balance that most rows have. */
  isIncomplete: boolean;
}

const COMPLETING_ROLES: ColumnRole[] = ['direction', 'balance'];

function toLabel(keywords: string): string {
  return keywords
    .split(' ')
    .filter(Boolean)
    .filter((word, index) => index === 0 || !MONTH_NAME.test(word))
    .join(' ');
}

function getColumnSign({ amountRole }: ParsedRow): Sign | null {
  if (amountRole === 'amount') {
    return null;
  }
  return amountRole === 'moneyIn' ? 1 : -1;
}

export async function listFigures(
  rows: ParsedRow[],
  dateOrder: DateOrder,
  context: ResolutionContext,
): Promise<Figure[]> {
  const { columns, decimalMark } = context;
  const completingRoles = COMPLETING_ROLES.filter(role =>
    isMajority(rows, row => columns.getCell(row.tableRow, role) !== ''),
  );
  const getSign = memoize(getFlagSign);
  const getLabel = memoize(toLabel);
  const hasSummaryWord = memoize((label: string) => SUMMARY_WORD.test(label));
  const figures: Figure[] = [];
  await visitInSlices(rows, (row, index) => {
    const isFilled = (role: ColumnRole) =>
      columns.getCell(row.tableRow, role) !== '';
    const label = getLabel(row.keywords.replace(/\d+/g, ''));
    const sign = getColumnSign(row) ?? getSign(getFlag(row, context));
    const writtenAmount = toSignedNumber(row.amount, decimalMark);
    figures.push({
      index,
      row,
      amount: sign ? sign * Math.abs(writtenAmount) : writtenAmount,
      balance: parseBalance(row.balanceCell, decimalMark),
      label,
      month: row.date[dateOrder]?.slice(0, 7),
      hasSummaryWord: row.hasBalanceLabel || hasSummaryWord(label),
      hasTransactionCells: isFilled('bankId') || isFilled('status'),
      isIncomplete: !completingRoles.every(isFilled),
    });
  });
  return figures;
}
