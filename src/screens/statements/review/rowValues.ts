import type { Category } from '../../../domain/category';
import type { MatchCandidate } from '../../../domain/statementImport';
import {
  classifyAsTransfer,
  getRowKind,
  getRowType,
  type RowKind,
} from '../../../services/statements/planning/classification';
import type { RowRevision } from '../../../services/statements/planning/revisePlan';
import type { PlannedRow } from '../../../services/statements/planning/types';

export type RowChoice = RowKind | 'match' | 'excluded';

interface RowValues {
  choice: RowChoice;
  categoryId: string | null;
  matchId: string | null;
}

function getRowChoice(row: PlannedRow): RowChoice {
  if (row.outcome === 'new') {
    return getRowKind(row);
  }
  return row.outcome === 'matched' ? 'match' : 'excluded';
}

export function toRowValues(
  row: PlannedRow,
  matchOptions: MatchCandidate[],
): RowValues {
  return {
    choice: getRowChoice(row),
    categoryId:
      getRowKind(row) === 'transfer' ? null : (row.category?.id ?? null),
    matchId: (row.match ?? matchOptions[0])?.id ?? null,
  };
}

export function toRowRevision(
  row: PlannedRow,
  { choice, categoryId, matchId }: RowValues,
  categories: Category[],
  matchOptions: MatchCandidate[],
): RowRevision {
  const match = matchOptions.find(({ id }) => id === matchId);
  if (choice === 'match' && match) {
    return { outcome: 'matched', match };
  }
  if (choice === 'excluded') {
    return { outcome: 'excluded' };
  }
  if (choice === 'transfer') {
    return {
      outcome: 'new',
      classification: classifyAsTransfer(row, categories),
    };
  }
  const isRefund = choice === 'refund';
  const rowType = getRowType({ amount: row.amount, isRefund });
  const category =
    categories.find(({ id, type }) => id === categoryId && type === rowType) ??
    null;
  return { outcome: 'new', classification: { category, isRefund } };
}
