import partition from 'lodash/partition';
import { toKeywords } from '../cells/textCell';
import { getHeaderSign } from '../columns/moneyColumns';
import { traceBalance } from '../columns/runningBalance';
import { isMajority } from '../counting';
import type { ColumnReader } from '../rows/columnReader';
import type { ParsedRow } from '../rows/parseRows';
import {
  askDirection,
  getGroupMultiplier,
  isAssetBalance,
  isNegativeRow,
  type MultiplierLookup,
} from './directionEvidence';
import type { ResolutionContext } from './resolutionContext';

/** True when a header or the owner has said which column is which. */
function hasDeclaredDirections({
  source,
  roles,
  listIndexes,
}: ColumnReader): boolean {
  return [...listIndexes('moneyOut'), ...listIndexes('moneyIn')].some(
    index =>
      roles[index] !== source.detectedRoles[index] ||
      getHeaderSign(toKeywords(source.header[index] ?? '')) !== null,
  );
}

function isOutColumnRow(row: ParsedRow): boolean {
  return row.amountRole === 'moneyOut';
}

/** True when the column detected as money out is really money in. */
async function isPairSwapped(
  rows: ParsedRow[],
  context: ResolutionContext,
): Promise<boolean> {
  const [outRows, inRows] = partition(rows, isOutColumnRow);
  if (
    outRows.length === 0 ||
    hasDeclaredDirections(context.columns) ||
    isMajority(outRows, isNegativeRow)
  ) {
    return false;
  }
  const balanceSigns = await traceBalance(rows, context.decimalMark);
  if (isAssetBalance(balanceSigns, context)) {
    const decreasingRows = rows.filter(
      (_, index) => balanceSigns[index] === -1,
    );
    return !isMajority(decreasingRows, isOutColumnRow);
  }
  // Fewer negative rows could as well be a card's repayments.
  if (isMajority(inRows, isNegativeRow) && inRows.length > outRows.length) {
    return true;
  }
  const column = context.columns.roles.indexOf('moneyOut') + 1;
  const question = {
    id: 'columnDirection',
    kind: 'columnDirection',
    params: { column },
  } as const;
  return askDirection(outRows, question, context) === 1;
}

/** Resolves `rows`, whose amounts come from money in and money out columns. */
export async function resolveColumnDirections(
  rows: ParsedRow[],
  context: ResolutionContext,
): Promise<{ getMultiplier: MultiplierLookup; isSwapped: boolean }> {
  const { roles, source } = context.columns;
  const [outRows, inRows] = partition(rows, isOutColumnRow);
  if (!roles.includes('moneyIn') || !roles.includes('moneyOut')) {
    // In a lone column a minus sign reverses the direction, unless every expense has one.
    const hasSignedExpenses =
      source.detectedRoles.includes('moneyOut') && outRows.every(isNegativeRow);
    return {
      getMultiplier: row =>
        isOutColumnRow(row) && !hasSignedExpenses ? -1 : 1,
      isSwapped: false,
    };
  }
  const isSwapped = await isPairSwapped(rows, context);
  const outMultiplier = getGroupMultiplier(outRows, isSwapped ? 1 : -1);
  const inMultiplier = getGroupMultiplier(inRows, isSwapped ? -1 : 1);
  return {
    getMultiplier: row => (isOutColumnRow(row) ? outMultiplier : inMultiplier),
    isSwapped,
  };
}
