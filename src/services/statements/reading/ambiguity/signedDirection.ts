import partition from 'lodash/partition';
import type { Sign } from '../cells/flagCell';
import { WORDING_SAMPLE_SIZE } from '../rows/accountKind';
import type { ParsedRow } from '../rows/parseRows';
import * as words from '../vocabulary/cellWords';
import { askDirection, isNegativeRow } from './directionEvidence';
import type { ResolutionContext } from './resolutionContext';

/** Asks which way positive amounts go. */
export const POSITIVE_AMOUNT_QUESTION = {
  id: 'amountDirection',
  kind: 'amountDirection',
} as const;

const NEGATIVE_AMOUNT_QUESTION = {
  id: 'amountDirection:negative',
  kind: 'amountDirection',
} as const;

// A card that writes spending as positive has several purchases to each credit.
const CARD_PURCHASES_PER_CREDIT = 3;

function hasWording(rows: ParsedRow[], pattern: RegExp): boolean {
  return rows
    .slice(0, WORDING_SAMPLE_SIZE)
    .some(row => pattern.test(row.keywords));
}

function canBePositiveSpending(
  positiveRows: ParsedRow[],
  negativeRows: ParsedRow[],
  { accountKind, columns, questionLog }: ResolutionContext,
): boolean {
  if (hasWording(positiveRows, words.REPAYMENT_RECEIVED)) {
    return false;
  }
  if (hasWording(negativeRows, words.REPAYMENT_RECEIVED)) {
    return true;
  }
  if (positiveRows.length < negativeRows.length) {
    return false;
  }
  if (accountKind === 'card') {
    return true;
  }
  if (hasWording(positiveRows, words.INCOME_WORD)) {
    return false;
  }
  return (
    questionLog.hasAnswer(POSITIVE_AMOUNT_QUESTION.id) ||
    hasWording(positiveRows, words.SPENDING_WORD) ||
    hasWording(negativeRows, words.REFUND_WORD) ||
    hasWording(negativeRows, words.CARD_CREDIT_WORD) ||
    (!columns.roles.includes('balance') &&
      positiveRows.length >= CARD_PURCHASES_PER_CREDIT * negativeRows.length)
  );
}

/**
 * A minus sign means money out, except on cards that write spending as
 * positive. Asks when the file shows any trait of those.
 */
export function resolveSignedDirection(
  rows: ParsedRow[],
  context: ResolutionContext,
): Sign {
  const [negativeRows, positiveRows] = partition(rows, isNegativeRow);
  if (!canBePositiveSpending(positiveRows, negativeRows, context)) {
    return 1;
  }
  return positiveRows.length > 0
    ? askDirection(positiveRows, POSITIVE_AMOUNT_QUESTION, context)
    : askDirection(negativeRows, NEGATIVE_AMOUNT_QUESTION, context);
}
