import { negateSign, type Sign } from '../cells/flagCell';
import { countMatches, isMajority } from '../counting';
import type { ParsedRow } from '../rows/parseRows';
import type { StatementQuestion } from '../types';
import type { ResolutionContext } from './resolutionContext';

/** Gives `Interpretation.multiplier` for a row. */
export type MultiplierLookup = (row: ParsedRow) => Sign | null;

/** Beyond this many questions, the remaining rows are skipped as `unknownDirection`. */
export const MAX_DIRECTION_QUESTIONS = 8;

export function isNegativeRow(row: ParsedRow): boolean {
  return row.amount.isNegative;
}

/**
 * The multiplier that sends most of `rows` in `direction`, whichever sign they
 * are written with. The few with the other sign are reversals.
 */
export function getGroupMultiplier(rows: ParsedRow[], direction: Sign): Sign {
  return isMajority(rows, isNegativeRow) ? negateSign(direction) : direction;
}

/**
 * A card's balance is a debt and rises with spending. Most of a card's rows are
 * spending, so a balance that nearly always rises proves no direction.
 */
export function isAssetBalance(
  balanceSigns: (Sign | null)[],
  { accountKind }: ResolutionContext,
): boolean {
  const riseCount = countMatches(balanceSigns, sign => sign === 1);
  const fallCount = countMatches(balanceSigns, sign => sign === -1);
  return accountKind !== 'card' && fallCount > 0 && riseCount <= 2 * fallCount;
}

/** Asks whether `rows` are money in or out, and returns their multiplier. */
export function askDirection(
  rows: ParsedRow[],
  question: Pick<StatementQuestion, 'id' | 'kind'> & {
    params?: Partial<StatementQuestion['params']>;
  },
  { questionLog }: ResolutionContext,
): Sign {
  const outMultiplier = getGroupMultiplier(rows, -1);
  const sampleRows = rows.filter(
    row => isNegativeRow(row) === (outMultiplier === 1),
  );
  return questionLog.askQuestion({
    ...question,
    params: { example: sampleRows[0]?.amount.text ?? '', ...question.params },
    field: 'multiplier',
    sampleRows,
    options: [
      { answer: 'out', value: outMultiplier },
      { answer: 'in', value: negateSign(outMultiplier) },
    ],
  });
}
