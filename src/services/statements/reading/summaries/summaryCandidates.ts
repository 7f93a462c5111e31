import compact from 'lodash/compact';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { isMajority } from '../counting';
import * as words from '../vocabulary/cellWords';
import {
  hasBalance,
  isNeighborBalance,
  isStartingBalance,
} from './balanceEvidence';
import type { Figure } from './figure';
import type { SumMatches } from './sumEvidence';

function listFirstAndLast(figures: Figure[]): Figure[] {
  return figures.length > 1 ? compact([figures[0], figures.at(-1)]) : [];
}

function canBeBalance({ label, hasSummaryWord }: Figure): boolean {
  return hasSummaryWord || !words.FIRST_DEPOSIT_WORD.test(label);
}

/** A lone balance, or a total that includes pending rows, has only its wording and position to show. */
function listNamedOuterRows(figures: Figure[]): Figure[] {
  const isNamed = (figure: Figure) => figure.hasSummaryWord;
  // In a shop's sheet of daily totals, the totals are the entries.
  if (isMajority(figures, isNamed)) {
    return [];
  }
  return [
    ...takeWhile(figures, isNamed),
    ...takeRightWhile(figures, isNamed),
  ].filter(figure => !hasBalance(figure) && !figure.hasTransactionCells);
}

/** The rows whose figures or position suggest a balance or a total. */
export function listSummaryCandidates(
  figures: Figure[],
  sums: SumMatches,
): Figure[] {
  const balances = [
    ...figures.filter(figure => isNeighborBalance(figure, figures)),
    ...listFirstAndLast(figures).filter(figure =>
      isStartingBalance(figure, figures),
    ),
  ];
  return [
    ...balances.filter(canBeBalance),
    ...sums.keys(),
    ...listNamedOuterRows(figures),
  ];
}

/** An opening balance and all rows add up to the closing balance, just as all rows do to a total. */
export function listOpeningCandidates(
  summaries: Figure[],
  figures: Figure[],
  sums: SumMatches,
): Figure[] {
  const closingSums = summaries
    .filter(figure => !words.TOTAL_WORD.test(figure.label))
    .flatMap(figure => sums.get(figure) ?? [])
    .filter(sum => sum.sign === null);
  // Subtotals start from different rows, but every balance starts from the opening one.
  return listFirstAndLast(figures).filter(
    figure =>
      closingSums.length > 0 &&
      closingSums.every(sum => sum.firstTerm === figure) &&
      canBeBalance(figure),
  );
}
