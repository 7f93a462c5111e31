import groupBy from 'lodash/groupBy';
import { type MinorUnits, sumAmounts } from '../../../domain/money/money';
import { isReceivable } from '../../../domain/statementImport';
import type { SkippedRow, SkipReason } from '../reading/types';
import { createReceivableLedger } from './receivableLedger';
import { canBePayment } from './receivableMatches';
import type { ImportPlan, PlannedRow, RowOutcome } from './types';

export const SECTION_NAMES = [
  'all',
  'new',
  'matched',
  'possibleMatch',
  'duplicate',
  'leftOut',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export type ReviewItem = PlannedRow | SkippedRow;

/** `moneyIn` and `moneyOut` are unsigned, and before `fees`. */
interface CurrencyTotals {
  currency: string;
  moneyIn: MinorUnits;
  moneyOut: MinorUnits;
  fees: MinorUnits;
}

export function isPlannedRow(item: ReviewItem): item is PlannedRow {
  return 'outcome' in item;
}

/** These lines hold no money that the books would miss. */
const NON_PAYMENT_REASONS: SkipReason[] = [
  'title',
  'repeatedHeader',
  'balance',
  'pending',
  'notCompleted',
  'informational',
  'zeroAmount',
];

/** True when the line may be a real payment, so that the owner should look at it. */
export function isUnreadableRow({ reason }: SkippedRow): boolean {
  return !NON_PAYMENT_REASONS.includes(reason);
}

export function isImportedRow({ outcome }: PlannedRow): boolean {
  return outcome === 'new' || outcome === 'matched';
}

/** New rows that equal an unmatched receivable, where planning could not tell which pays which. */
function listPossibleMatches({
  rows,
  candidates,
  baseCurrency,
}: ImportPlan): PlannedRow[] {
  const matchedIds = new Set(rows.map(row => row.match?.id));
  const ledger = createReceivableLedger(
    candidates.filter(
      candidate => isReceivable(candidate) && !matchedIds.has(candidate.id),
    ),
    baseCurrency,
  );
  return rows.filter(
    row =>
      canBePayment(row) &&
      !row.isCategorizedByOwner &&
      ledger.findByAmount(row),
  );
}

/** The review's lists, newest first. */
export function listSections(
  plan: ImportPlan,
): Record<SectionName, ReviewItem[]> {
  const rows = [...plan.rows].reverse();
  const listRows = (...outcomes: RowOutcome[]) =>
    rows.filter(row => outcomes.includes(row.outcome));
  return {
    all: [...rows, ...plan.skippedRows],
    new: listRows('new'),
    matched: listRows('matched'),
    possibleMatch: listPossibleMatches(plan).reverse(),
    duplicate: listRows('duplicate'),
    leftOut: [...listRows('deleted', 'excluded'), ...plan.skippedRows],
  };
}

export function sumByCurrency(items: ReviewItem[]): CurrencyTotals[] {
  const rowsByCurrency = groupBy(
    items.filter(isPlannedRow),
    row => row.currency,
  );
  return Object.entries(rowsByCurrency).map(([currency, rows]) => ({
    currency,
    moneyIn: sumAmounts(rows.map(row => Math.max(row.amount, 0))),
    moneyOut: sumAmounts(rows.map(row => Math.max(-row.amount, 0))),
    fees: sumAmounts(rows.map(row => row.fee)),
  }));
}
