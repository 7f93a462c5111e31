import type { Money } from '../../../domain/money/money';
import type { MatchCandidate } from '../../../domain/statementImport';
import { toKeywords } from '../reading/cells/textCell';
import { hasSharedName, listWordRuns } from './payeeWords';
import type { PlannedRow } from './types';

/** How far the bank's exchange rate may lie from the one in the books. */
const RATE_TOLERANCE = 0.08;

const MAX_NUMBER_WORD_COUNT = 4;

export function toAmountKey({ amount, currency }: Money): string {
  return `${currency}${amount}`;
}

/** Equal for `INV-0007`, `inv 0007` and `INV0007`. */
export function toNumberKey(invoiceNumber: string): string {
  return toKeywords(invoiceNumber).replaceAll(' ', '');
}

/** Every part of the row's text that could be the `toNumberKey` of an invoice. */
export function listNumberKeys({ keywords }: PlannedRow): string[] {
  return listWordRuns(keywords, MAX_NUMBER_WORD_COUNT).map(words =>
    words.join(''),
  );
}

export function hasSameName(
  row: PlannedRow,
  candidate: MatchCandidate,
): boolean {
  if (row.contact && candidate.contactId) {
    return row.contact.id === candidate.contactId;
  }
  return hasSharedName(row, candidate);
}

export function hasSameNameOrNumber(
  row: PlannedRow,
  candidate: MatchCandidate,
): boolean {
  const { invoiceNumber } = candidate;
  return (
    hasSameName(row, candidate) ||
    (invoiceNumber !== null &&
      listNumberKeys(row).includes(toNumberKey(invoiceNumber)))
  );
}

export function hasOtherContact(
  { contact }: PlannedRow,
  { contactId }: MatchCandidate,
): boolean {
  return contact !== null && contactId !== null && contact.id !== contactId;
}

/** True when the row could be the candidate's foreign amount, converted by the bank. */
export function isConvertedAmount(
  row: PlannedRow,
  candidate: MatchCandidate,
  baseCurrency: string,
): boolean {
  return (
    row.currency === baseCurrency &&
    candidate.currency !== baseCurrency &&
    Math.abs(row.amount - candidate.baseAmount) <=
      Math.abs(candidate.baseAmount) * RATE_TOLERANCE
  );
}

/** `balance` is what other rows leave of the receivable. Only an invoice takes a part payment. */
export function canSettle(
  row: PlannedRow,
  receivable: MatchCandidate,
  balance: number,
  baseCurrency: string,
): boolean {
  if (row.currency !== receivable.currency) {
    return (
      balance === receivable.amount &&
      isConvertedAmount(row, receivable, baseCurrency)
    );
  }
  return receivable.kind === 'invoice'
    ? row.amount > 0 && row.amount <= balance
    : row.amount === balance;
}

/** How much of `candidate` the row uses up, in the candidate's currency. */
export function getMatchedAmount(
  row: PlannedRow,
  candidate: MatchCandidate,
): number {
  const isPartPossible =
    candidate.kind === 'invoice' && row.currency === candidate.currency;
  return isPartPossible ? row.amount : candidate.amount;
}
