import { visitInSlices } from '../../../concurrency/timeSlicing';
import { getFlagSign, negateSign, type Sign } from '../cells/flagCell';
import { isMajority } from '../counting';
import type { ParsedRow } from '../rows/parseRows';
import type { ColumnRole } from '../types';
import {
  askDirection,
  getGroupMultiplier,
  isNegativeRow,
  MAX_DIRECTION_QUESTIONS,
  type MultiplierLookup,
} from './directionEvidence';
import type { ResolutionContext } from './resolutionContext';

/** The rows that share one flag. */
export interface FlagGroup {
  flag: string;
  /** Null when the flag's meaning is unknown. */
  direction: Sign | null;
  rows: ParsedRow[];
}

/** Without a direction column, a type such as Debit or Expense serves as the flag. */
function getFlagRole({ columns }: ResolutionContext): ColumnRole {
  return columns.roles.includes('direction') ? 'direction' : 'type';
}

export function getFlag(row: ParsedRow, context: ResolutionContext): string {
  return (
    row.amount.flag ||
    context.columns.getKeywords(row.tableRow, getFlagRole(context))
  );
}

export async function groupByFlag(
  rows: ParsedRow[],
  context: ResolutionContext,
): Promise<FlagGroup[]> {
  const groupsByFlag = new Map<string, FlagGroup>();
  await visitInSlices(rows, row => {
    const flag = getFlag(row, context);
    const group = groupsByFlag.get(flag) ?? {
      flag,
      direction: getFlagSign(flag),
      rows: [],
    };
    group.rows.push(row);
    groupsByFlag.set(flag, group);
  });
  const groups = [...groupsByFlag.values()];

  // D is debit beside C, but deposit beside W.
  const letterGroups = groups.filter(group => group.flag.length === 1);
  if (letterGroups.some(group => !group.direction)) {
    letterGroups.forEach(group => (group.direction = null));
  }
  // Where only one direction is marked, as with CR on a card, the rest go the other way.
  const unmarkedGroup = groupsByFlag.get('');
  const markedDirection = (groupsByFlag.get('cr') ?? groupsByFlag.get('dr'))
    ?.direction;
  if (unmarkedGroup && markedDirection && groups.length === 2) {
    unmarkedGroup.direction = negateSign(markedDirection);
  }
  return groups;
}

/** True when rows flagged as money out are negative, so that the flags add nothing. */
export function hasSignedDebits(groups: FlagGroup[]): boolean {
  return groups.some(
    group => group.direction === -1 && isMajority(group.rows, isNegativeRow),
  );
}

/** Takes each row's direction from its flag, and asks about unknown flags. */
export function resolveFlagDirections(
  groups: FlagGroup[],
  context: ResolutionContext,
): MultiplierLookup {
  const multipliers = new Map<string, Sign>();
  for (const { flag, direction, rows } of groups) {
    if (flag === '' && direction === 1) {
      // Beside amounts marked DR, a minus sign still means money out.
      multipliers.set(flag, 1);
    } else if (direction) {
      multipliers.set(flag, getGroupMultiplier(rows, direction));
    }
  }
  const unknownGroups = groups.filter(group => !group.direction);
  for (const { flag, rows } of unknownGroups.slice(
    0,
    MAX_DIRECTION_QUESTIONS,
  )) {
    const id = `flagDirection:${flag}`;
    const example =
      rows[0] &&
      context.columns.getCell(rows[0].tableRow, getFlagRole(context));
    const multiplier = example
      ? askDirection(
          rows,
          { id, kind: 'flagDirection', params: { example } },
          context,
        )
      : askDirection(rows, { id, kind: 'amountDirection' }, context);
    multipliers.set(flag, multiplier);
  }
  return row => multipliers.get(getFlag(row, context)) ?? null;
}
