import takeRight from 'lodash/takeRight';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import { isClose } from '../columns/runningBalance';
import type { Figure } from './figure';
import { RunningSums, type Sum } from './runningSums';

/** Maps a row to the sum of other rows that its amount equals. */
export type SumMatches = Map<Figure, Sum>;

// Up to money in, money out, net and closing balance.
const FOOTER_ROW_COUNTS = [0, 1, 2, 3, 4];

/** With the opposite sign, a sum is normally a card repayment or a payout. */
function hasFittingSign(figure: Figure, sum: Sum): boolean {
  return (
    isClose(figure.amount, sum.value) ||
    figure.hasSummaryWord ||
    figure.isIncomplete
  );
}

/** Two round amounts often add up to a third by chance. */
function isBeyondChance(figure: Figure, { termCount }: Sum): boolean {
  const isDistinctive =
    figure.hasSummaryWord ||
    figure.isIncomplete ||
    !Number.isInteger(figure.amount);
  return termCount >= (isDistinctive ? 2 : 3);
}

async function scanRows(
  figures: Figure[],
  footer: Figure[],
): Promise<SumMatches> {
  const matches: SumMatches = new Map();
  const sums = new RunningSums();
  const footerLabels = footer.map(figure => figure.label);

  await visitInSlices(figures, (figure, index) => {
    const isInFooter = footer.includes(figure);
    const isNamed =
      figure.hasSummaryWord || footerLabels.includes(figure.label);
    const isLastOfMonth = figure.month !== figures[index + 1]?.month;
    const minTermCount = isInFooter || (isNamed && matches.size > 0) ? 1 : 2;
    // Anywhere else, an amount that equals a sum is a coincidence.
    const matchingSum =
      (isNamed || isLastOfMonth) &&
      sums
        .listByMagnitude(figure.amount)
        .find(
          sum =>
            sum.termCount >= minTermCount &&
            (isInFooter || hasFittingSign(figure, sum)),
        );
    if (matchingSum) {
      matches.set(figure, matchingSum);
    } else if (!isInFooter && (index === 0 || !figure.row.hasBalanceLabel)) {
      sums.addFigure(figure);
    }
    if (matchingSum || isNamed) {
      sums.closeSection();
    }
  });
  return matches;
}

/** A footer's rows that are no sum, such as a balance, share the date of one that is. */
function isCredibleScan(matches: SumMatches, footer: Figure[]): boolean {
  const pairs = [...matches];
  return (
    pairs.some(([figure, sum]) => isBeyondChance(figure, sum)) &&
    pairs.some(([figure, sum]) => hasFittingSign(figure, sum)) &&
    footer.every(({ row }) =>
      footer.some(other => matches.has(other) && other.row.date === row.date),
    )
  );
}

async function findSumsOfEarlierRows(figures: Figure[]): Promise<SumMatches> {
  let bestMatches: SumMatches = new Map();
  for (const footerRowCount of FOOTER_ROW_COUNTS) {
    const footer = takeRight(figures, footerRowCount);
    const matches = await scanRows(figures, footer);
    if (matches.size > bestMatches.size && isCredibleScan(matches, footer)) {
      bestMatches = matches;
    }
  }
  return bestMatches;
}

/** Finds the rows that add up the rows above them or below them. */
export async function findSumMatches(figures: Figure[]): Promise<SumMatches> {
  return new Map([
    ...(await findSumsOfEarlierRows([...figures].reverse())),
    ...(await findSumsOfEarlierRows(figures)),
  ]);
}
