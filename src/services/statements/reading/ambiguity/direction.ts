import { yieldToEventLoop } from '../../../concurrency/timeSlicing';
import type { ParsedRow } from '../rows/parseRows';
import type { ColumnRole } from '../types';
import { OUTGOING_TYPE } from '../vocabulary/cellWords';
import { resolveBalanceDirections } from './balanceDirection';
import { resolveColumnDirections } from './columnDirection';
import {
  askDirection,
  isNegativeRow,
  MAX_DIRECTION_QUESTIONS,
  type MultiplierLookup,
} from './directionEvidence';
import {
  type FlagGroup,
  groupByFlag,
  hasSignedDebits,
  resolveFlagDirections,
} from './flagDirection';
import type { ResolutionContext } from './resolutionContext';
import { resolveSectionDirections } from './sectionDirection';
import {
  POSITIVE_AMOUNT_QUESTION,
  resolveSignedDirection,
} from './signedDirection';

const OPPOSITE_ROLES: Partial<Record<ColumnRole, ColumnRole>> = {
  moneyIn: 'moneyOut',
  moneyOut: 'moneyIn',
};

/** True when the format, or a processor's convention, makes positive amounts money in. */
function hasDefinedSigns({ columns, accountKind }: ResolutionContext): boolean {
  const { format } = columns.source;
  // Some card issuers invert the signs of a QIF file, which has no flag to show it.
  return (
    accountKind === 'processor' ||
    format === 'ofx' ||
    format === 'sumleaf' ||
    (format === 'qif' && accountKind === 'bank')
  );
}

async function resolveUnsignedAmounts(
  rows: ParsedRow[],
  groups: FlagGroup[],
  context: ResolutionContext,
): Promise<MultiplierLookup> {
  const hasDebitFlag = groups.some(
    ({ flag, direction }) => direction === -1 || OUTGOING_TYPE.test(flag),
  );
  if (hasDefinedSigns(context) && !hasDebitFlag) {
    return () => 1;
  }
  const getBalanceMultiplier = await resolveBalanceDirections(
    rows,
    groups,
    context,
  );
  if (getBalanceMultiplier) {
    return getBalanceMultiplier;
  }
  const hasUsableFlags =
    context.columns.roles.includes('direction') ||
    groups.some(group => group.direction) ||
    (groups.length > 1 && groups.length <= MAX_DIRECTION_QUESTIONS);
  const bareRows = rows.filter(row => !row.amount.hasPlusSign);
  if (hasUsableFlags && bareRows.length === rows.length) {
    return resolveFlagDirections(groups, context);
  }
  const multiplier =
    bareRows.length > 0
      ? askDirection(bareRows, POSITIVE_AMOUNT_QUESTION, context)
      : 1;
  return row => (row.amount.hasPlusSign ? 1 : multiplier);
}

/** Resolves `rows`, whose amounts come from one column for both directions. */
async function resolveAmountDirections(
  rows: ParsedRow[],
  context: ResolutionContext,
): Promise<MultiplierLookup> {
  const groups = await groupByFlag(rows, context);
  const isSigned = rows.some(isNegativeRow);
  if (hasSignedDebits(groups) || (isSigned && hasDefinedSigns(context))) {
    return () => 1;
  }
  if (groups.every(group => group.direction)) {
    return resolveFlagDirections(groups, context);
  }
  const getSectionMultiplier = resolveSectionDirections(rows, context);
  if (getSectionMultiplier) {
    return getSectionMultiplier;
  }
  await yieldToEventLoop();
  if (!isSigned) {
    return resolveUnsignedAmounts(rows, groups, context);
  }
  const multiplier = resolveSignedDirection(rows, context);
  return () => multiplier;
}

/** Decides for each row whether money came in or went out. `roles` reflects the outcome. */
export async function resolveDirections(
  rows: ParsedRow[],
  context: ResolutionContext,
): Promise<{ getMultiplier: MultiplierLookup; roles: ColumnRole[] }> {
  const amountRows = rows.filter(row => row.amountRole === 'amount');
  const getAmountMultiplier = await resolveAmountDirections(
    amountRows,
    context,
  );
  const columnRows = rows.filter(row => row.amountRole in OPPOSITE_ROLES);
  const { getMultiplier: getColumnMultiplier, isSwapped } =
    await resolveColumnDirections(columnRows, context);

  return {
    roles: context.columns.roles.map(role =>
      isSwapped ? (OPPOSITE_ROLES[role] ?? role) : role,
    ),
    getMultiplier(row) {
      if (row.amountRole === 'refundedAmount') {
        return isNegativeRow(row) ? 1 : -1;
      }
      return row.amountRole === 'amount'
        ? getAmountMultiplier(row)
        : getColumnMultiplier(row);
    },
  };
}
