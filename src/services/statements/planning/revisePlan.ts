import sortBy from 'lodash/sortBy';
import { toDayNumber } from '../../../domain/dates/isoDate';
import {
  isReceivable,
  type MatchCandidate,
} from '../../../domain/statementImport';
import { getRowKind, getRowType } from './classification';
import {
  canSettle,
  getMatchedAmount,
  isConvertedAmount,
} from './matchEvidence';
import { isImportedRow } from './summarizePlan';
import { isPendingRow, MAX_MATCH_DAYS } from './transactionMatches';
import type { Classification, ImportPlan, PlannedRow } from './types';

export type RowRevision = (
  | { outcome: 'new'; classification: Classification }
  | { outcome: 'matched'; match: MatchCandidate }
  | { outcome: 'excluded' }
) & {
  /** Applies it to `listPayeeRows`. A match is always for one row. */
  isForWholePayee?: boolean;
};

function isNewRowOfPayee(other: PlannedRow, { payeeKey }: PlannedRow): boolean {
  return (
    payeeKey !== '' && other.payeeKey === payeeKey && other.outcome === 'new'
  );
}

/** `row`, and the new rows of its payee whose money goes the same way. */
export function listPayeeRows(plan: ImportPlan, row: PlannedRow): PlannedRow[] {
  return plan.rows.filter(
    other =>
      other.index === row.index ||
      (isNewRowOfPayee(other, row) &&
        Math.sign(other.amount) === Math.sign(row.amount)),
  );
}

function applyRevision(row: PlannedRow, revision: RowRevision): PlannedRow {
  switch (revision.outcome) {
    case 'new':
      return {
        ...row,
        ...revision.classification,
        outcome: 'new',
        match: null,
        isCategorizedByOwner: true,
      };
    case 'matched':
      return { ...row, outcome: 'matched', match: revision.match };
    case 'excluded':
      return isImportedRow(row)
        ? { ...row, outcome: 'excluded', match: null }
        : row;
  }
}

/** Returns the plan with the owner's choice for `row`. */
export function revisePlan(
  plan: ImportPlan,
  row: PlannedRow,
  revision: RowRevision,
): ImportPlan {
  const rows = [...plan.rows];
  const isForWholePayee =
    revision.outcome !== 'matched' && revision.isForWholePayee;
  for (const target of isForWholePayee ? listPayeeRows(plan, row) : [row]) {
    rows[target.index] = applyRevision(target, revision);
  }

  // The payee's refunds follow its purchases or sales into their category.
  if (
    isForWholePayee &&
    revision.outcome === 'new' &&
    getRowKind(revision.classification) === 'regular'
  ) {
    const { category } = revision.classification;
    for (const other of rows) {
      if (
        isNewRowOfPayee(other, row) &&
        !other.isCategorizedByOwner &&
        getRowType(other) === category?.type
      ) {
        rows[other.index] = { ...other, category };
      }
    }
  }
  return { ...plan, rows };
}

function hasEqualAmount(row: PlannedRow, candidate: MatchCandidate): boolean {
  return (
    row.currency === candidate.currency &&
    (row.amount === candidate.amount ||
      row.amount - row.fee === candidate.amount - candidate.fee)
  );
}

/** What `row` can be matched to without using anything twice. Likeliest first. */
export function listMatchOptions(
  plan: ImportPlan,
  row: PlannedRow,
): MatchCandidate[] {
  if (isPendingRow(row)) {
    return [];
  }
  const usedAmounts = new Map<string, number>();
  for (const other of plan.rows) {
    if (other.match && other.index !== row.index) {
      const { id } = other.match;
      usedAmounts.set(
        id,
        (usedAmounts.get(id) ?? 0) + getMatchedAmount(other, other.match),
      );
    }
  }
  const getDayDistance = ({ date }: MatchCandidate) =>
    Math.abs(toDayNumber(date) - toDayNumber(row.date));

  const options = plan.candidates.filter(candidate => {
    const usedAmount = usedAmounts.get(candidate.id) ?? 0;
    if (isReceivable(candidate)) {
      return canSettle(
        row,
        candidate,
        candidate.amount - usedAmount,
        plan.baseCurrency,
      );
    }
    return (
      usedAmount === 0 &&
      (hasEqualAmount(row, candidate) ||
        isConvertedAmount(row, candidate, plan.baseCurrency)) &&
      getDayDistance(candidate) <= MAX_MATCH_DAYS
    );
  });
  return sortBy(options, [
    candidate => !hasEqualAmount(row, candidate),
    getDayDistance,
  ]);
}
