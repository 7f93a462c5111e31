import { visitInSlices } from '../../../concurrency/timeSlicing';
import { negateSign, type Sign } from '../cells/flagCell';
import { traceBalance } from '../columns/runningBalance';
import type { ParsedRow } from '../rows/parseRows';
import {
  askDirection,
  isAssetBalance,
  MAX_DIRECTION_QUESTIONS,
  type MultiplierLookup,
} from './directionEvidence';
import type { FlagGroup } from './flagDirection';
import type { ResolutionContext } from './resolutionContext';

/** The oldest row has no balance before it, but goes the way that all rows of its type go. */
function fillFromFlagGroups(
  multipliers: Map<ParsedRow, Sign>,
  groups: FlagGroup[],
) {
  for (const { rows } of groups.filter(group => group.flag !== '')) {
    const [multiplier, otherMultiplier] = new Set(
      rows.flatMap(row => multipliers.get(row) ?? []),
    );
    if (multiplier && !otherMultiplier) {
      rows.forEach(row => multipliers.set(row, multiplier));
    }
  }
}

/** Signs unsigned `rows` by the running balance. Null when the balance never falls by an amount. */
export async function resolveBalanceDirections(
  rows: ParsedRow[],
  groups: FlagGroup[],
  context: ResolutionContext,
): Promise<MultiplierLookup | null> {
  const balanceSigns = await traceBalance(rows, context.decimalMark);
  if (!balanceSigns.includes(-1)) {
    return null;
  }
  const decreasingRows = rows.filter((_, index) => balanceSigns[index] === -1);
  const fallMultiplier = isAssetBalance(balanceSigns, context)
    ? -1
    : askDirection(
        decreasingRows,
        { id: 'amountDirection:fallingBalance', kind: 'amountDirection' },
        context,
      );

  const multipliers = new Map<ParsedRow, Sign>();
  await visitInSlices(rows, (row, index) => {
    if (balanceSigns[index]) {
      multipliers.set(
        row,
        balanceSigns[index] === -1
          ? fallMultiplier
          : negateSign(fallMultiplier),
      );
    }
  });
  fillFromFlagGroups(multipliers, groups);

  const unsignedRows = rows.filter(row => !multipliers.has(row));
  for (const row of unsignedRows.slice(0, MAX_DIRECTION_QUESTIONS)) {
    // The id is specific to the row, so that the answer does not carry over to another file.
    const id = `amountDirection:${row.tableRow.line}:${row.amount.digits}:${row.balanceCell}`;
    multipliers.set(
      row,
      askDirection([row], { id, kind: 'amountDirection' }, context),
    );
  }
  return row => multipliers.get(row) ?? null;
}
