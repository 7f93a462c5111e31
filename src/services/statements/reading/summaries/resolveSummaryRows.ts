import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import type { ResolutionContext } from '../ambiguity/resolutionContext';
import type { DateOrder } from '../cells/dateCell';
import type { ParsedRow } from '../rows/parseRows';
import { toExcerptText } from '../rows/rowExcerpt';
import { TOTAL_LABEL } from '../vocabulary/cellWords';
import {
  isBalanceUnchanged,
  isInRunningBalance,
  isNeighborBalance,
} from './balanceEvidence';
import { type Figure, listFigures } from './figure';
import { findSumMatches } from './sumEvidence';
import {
  listOpeningCandidates,
  listSummaryCandidates,
} from './summaryCandidates';

const MIN_PROVING_TERM_COUNT = 3;

function askIsSummary(
  label: string,
  figures: Figure[],
  { columns, questionLog }: ResolutionContext,
): boolean {
  const sampleRows = figures.map(figure => figure.row);
  const [example = ''] = sampleRows.map(
    ({ tableRow, amount }) =>
      columns.getCell(tableRow, 'payee') ||
      columns.getCell(tableRow, 'notes') ||
      amount.text,
  );
  return questionLog.askQuestion({
    id: `summaryRow:${label}`,
    kind: 'summaryRow',
    params: { example: toExcerptText(example) },
    field: 'isSummary',
    sampleRows,
    options: [
      { answer: 'summary', value: true },
      { answer: 'entry', value: false },
    ],
  });
}

/** Returns the rows that state a balance or a total. Asks where the evidence is no proof. */
export async function resolveSummaryRows(
  rows: ParsedRow[],
  dateOrder: DateOrder,
  context: ResolutionContext,
): Promise<Set<ParsedRow>> {
  if (context.columns.source.format === 'sumleaf') {
    return new Set();
  }
  const figures = await listFigures(rows, dateOrder, context);
  const figuresByLabel = groupBy(figures, 'label');
  const sums = await findSumMatches(figures);

  const canBeSummary = (figure: Figure) =>
    (figure.hasSummaryWord || !figure.hasTransactionCells) &&
    !isInRunningBalance(figure, figures);
  const isProvenSummary = (figure: Figure) =>
    isBalanceUnchanged(figure, figures) ||
    (TOTAL_LABEL.test(figure.label) &&
      (sums.get(figure)?.termCount ?? 0) >= MIN_PROVING_TERM_COUNT);

  function confirmLabel(label: string, candidates: Figure[]): Figure[] {
    const labelFigures = figuresByLabel[label] ?? [];
    const isUsuallySummary = candidates.length * 2 > labelFigures.length;
    if (
      !isUsuallySummary &&
      !candidates.some(figure => figure.hasSummaryWord)
    ) {
      return [];
    }
    // A subtotal that does not add up is asked about with those that do.
    const group = isUsuallySummary
      ? labelFigures.filter(canBeSummary)
      : candidates;
    const isLabelProven = candidates.some(isProvenSummary);
    const [proven, unproven] = partition(
      group,
      figure =>
        isLabelProven &&
        (sums.has(figure) || isNeighborBalance(figure, figures)),
    );
    return unproven.length > 0 && askIsSummary(label, unproven, context)
      ? group
      : proven;
  }

  function confirmCandidates(candidates: Figure[]): Figure[] {
    const undecided = uniq(candidates).filter(
      figure => !figure.row.hasBalanceLabel && canBeSummary(figure),
    );
    return Object.entries(groupBy(undecided, 'label')).flatMap(
      ([label, group]) => confirmLabel(label, group),
    );
  }

  const summaries = figures
    .filter(figure => figure.row.hasBalanceLabel && canBeSummary(figure))
    .concat(confirmCandidates(listSummaryCandidates(figures, sums)));
  const confirmedRows = new Set(summaries.map(figure => figure.row));
  const openings = listOpeningCandidates(summaries, figures, sums).filter(
    figure => !confirmedRows.has(figure.row),
  );
  confirmCandidates(openings).forEach(figure => confirmedRows.add(figure.row));
  return confirmedRows;
}
