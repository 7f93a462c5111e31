import sortBy from 'lodash/sortBy';
import { getProvenDecimalMark, isNonZero } from '../cells/amountCell';
import { countMatches, isMajority } from '../counting';
import type { ColumnRole } from '../types';
import type { ColumnProfile } from './columnProfile';
import { traceBalance } from './runningBalance';

export type RoleColumns = Partial<Record<ColumnRole, ColumnProfile>>;

// Bounds the search, which tries every amount column with every balance column.
const MAX_CANDIDATE_COUNT = 6;

/** The number of sampled rows on which the balance moves by the amount. */
export async function countBalanceMatches({
  amount,
  moneyIn,
  moneyOut,
  fee,
  balance,
}: RoleColumns): Promise<number> {
  const steps = (balance?.cells ?? []).map((balanceCell, index) => ({
    amount:
      [amount, moneyOut, moneyIn]
        .map(column => column?.amounts[index] ?? null)
        .find(isNonZero) ?? null,
    fee: fee?.amounts[index],
    balanceCell,
  }));
  const decimalMark = [
    ...steps.map(step => step.amount),
    ...(balance?.amounts ?? []),
  ]
    .map(getProvenDecimalMark)
    .find(Boolean);
  return countMatches(await traceBalance(steps, decimalMark ?? '.'), Boolean);
}

function isIdentifierColumn({ filledCells }: ColumnProfile): boolean {
  return isMajority(filledCells, cell => /^(0\d+|\d{9,})$/.test(cell));
}

function hasMoneyNotation({ amounts }: ColumnProfile): boolean {
  return amounts.some(amount => amount !== null && /[^\d-]/.test(amount.text));
}

/** The column that has amounts only on the rows where `column` has none. */
export function findComplement(
  column: ColumnProfile,
  candidates: ColumnProfile[],
): ColumnProfile | undefined {
  const complements = candidates.filter(
    ({ amounts }) =>
      amounts.some(isNonZero) &&
      amounts.every(
        (amount, index) =>
          !isNonZero(amount) || !isNonZero(column.amounts[index] ?? null),
      ),
  );
  return sortBy(
    complements,
    other => !hasMoneyNotation(other),
    other => Math.abs(other.index - column.index),
  )[0];
}

/** The left column of a pair is money out until the signs are resolved. */
function buildLayout(
  column: ColumnProfile,
  candidates: ColumnProfile[],
): RoleColumns {
  const complement = findComplement(column, candidates);
  if (!complement) {
    return { amount: column };
  }
  const [moneyOut, moneyIn] = sortBy([column, complement], 'index');
  return { moneyOut, moneyIn };
}

/** Finds the amounts among number columns whose headers say nothing. */
export async function detectMoneyByContent(
  columns: ColumnProfile[],
  namedBalance: ColumnProfile | undefined,
): Promise<RoleColumns> {
  const candidates = sortBy(
    columns.filter(
      column => column.amounts.some(isNonZero) && !isIdentifierColumn(column),
    ),
    column => !hasMoneyNotation(column),
    column => !column.amounts.some(amount => amount?.isNegative),
  ).slice(0, MAX_CANDIDATE_COUNT);
  const layouts = candidates.map(column => buildLayout(column, candidates));

  let best: RoleColumns = { ...layouts[0], balance: namedBalance };
  let bestMatchCount = 0;
  for (const layout of layouts) {
    const unusedColumns = candidates.filter(
      column => !Object.values(layout).includes(column),
    );
    for (const balance of namedBalance ? [namedBalance] : unusedColumns) {
      const matchCount = await countBalanceMatches({ ...layout, balance });
      if (matchCount > bestMatchCount) {
        best = { ...layout, balance };
        bestMatchCount = matchCount;
      }
    }
  }
  return best;
}
