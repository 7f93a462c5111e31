import uniqBy from 'lodash/uniqBy';
import type { MatchCandidate } from '../../../domain/statementImport';
import { listUnmatchedTransactions } from '../../storage/repositories/imports/matchCandidates';
import { isTransferCategory } from './classification';
import { findPairs, type PairingRule } from './findPairs';
import {
  hasOtherContact,
  hasSameNameOrNumber,
  isConvertedAmount,
  toAmountKey,
} from './matchEvidence';
import { getPaddedRange, queryInBatches } from './queryInBatches';
import type { PlannedRow, PlanningContext } from './types';

/** An invoice may be marked paid this long after the money arrived. */
export const MAX_MATCH_DAYS = 45;

/** Under a week, so that last week's payment of the same amount is not taken for this one. */
const ENTRY_WINDOW = { daysBefore: 5, daysAfter: 5 };

/** Suppliers are often paid some weeks before or after delivery. */
const RESTOCK_WINDOW = { daysBefore: 21, daysAfter: 21 };

type Rule = PairingRule<MatchCandidate>;

function toNetAmountKey({
  amount,
  fee,
  currency,
}: PlannedRow | MatchCandidate) {
  return toAmountKey({ amount: amount - fee, currency });
}

const SAME_AMOUNT: Rule = {
  ...ENTRY_WINDOW,
  getRowKey: toAmountKey,
  getCandidateKey: toAmountKey,
};

const SAME_AMOUNT_AFTER_FEES: Rule = {
  ...ENTRY_WINDOW,
  getRowKey: toNetAmountKey,
  getCandidateKey: toNetAmountKey,
};

/** An equal amount is enough, unless something speaks against the match. */
function isPlausible(row: PlannedRow, candidate: MatchCandidate): boolean {
  return (
    !hasOtherContact(row, candidate) &&
    (candidate.isOutsideProfit || !isTransferCategory(row.category))
  );
}

/** In order of certainty. */
function listRules(baseCurrency: string): Rule[] {
  const isMarkedLate = (row: PlannedRow, { saleDate }: MatchCandidate) =>
    saleDate !== null && saleDate <= row.date;
  const isNamedConversion = (row: PlannedRow, candidate: MatchCandidate) =>
    isConvertedAmount(row, candidate, baseCurrency) &&
    hasSameNameOrNumber(row, candidate);
  const foreignCurrency: Rule = {
    ...ENTRY_WINDOW,
    getRowKey: row => row.currency,
    getCandidateKey: ({ currency }) =>
      currency === baseCurrency ? null : baseCurrency,
  };
  const amountRules = [SAME_AMOUNT, SAME_AMOUNT_AFTER_FEES];
  const plausibleRules: Rule[] = [
    ...amountRules.map(rule => ({ ...rule, isCompatible: isPlausible })),
    {
      ...SAME_AMOUNT,
      getCandidateKey: ({ baseAmount }) =>
        toAmountKey({ amount: baseAmount, currency: baseCurrency }),
      isCompatible: isPlausible,
    },
    { ...foreignCurrency, isCompatible: isNamedConversion },
  ];

  return [
    ...amountRules.map(rule => ({
      ...rule,
      isCompatible: hasSameNameOrNumber,
    })),
    ...plausibleRules,
    ...plausibleRules.map((rule): Rule => ({
      ...rule,
      daysAfter: MAX_MATCH_DAYS,
      getCandidateKey: candidate =>
        candidate.saleDate && rule.getCandidateKey(candidate),
      isCompatible: (row, candidate) =>
        isMarkedLate(row, candidate) &&
        rule.isCompatible?.(row, candidate) === true,
    })),
    {
      ...SAME_AMOUNT,
      ...RESTOCK_WINDOW,
      getCandidateKey: candidate =>
        candidate.kind === 'restock' ? toAmountKey(candidate) : null,
      isCompatible: isPlausible,
    },
  ];
}

/** Pending income in Sumleaf's CSV moved no money, so it matches nothing. */
export function isPendingRow({ source: { sumleaf } }: PlannedRow): boolean {
  return sumleaf?.status === 'pending' || sumleaf?.status === 'overdue';
}

/** Matches new rows to transactions that the owner entered. Returns every candidate. */
export async function matchTransactions({
  db,
  file,
  baseCurrency,
  rows,
}: PlanningContext): Promise<MatchCandidate[]> {
  const newRows = rows.filter(
    row => row.outcome === 'new' && !isPendingRow(row),
  );
  const transactions = await queryInBatches(newRows, batch =>
    listUnmatchedTransactions(db, {
      ...file,
      baseCurrency,
      range: getPaddedRange(batch, MAX_MATCH_DAYS),
      amounts: batch
        .flatMap(({ amount, fee }) => [amount, amount - fee])
        .map(Math.abs),
    }),
  );
  // A transaction that Sumleaf's CSV lists by id has its own row already.
  const listedIds = new Set(
    file.format === 'sumleaf' ? rows.map(row => row.source.bankId) : [],
  );
  const candidates = uniqBy(transactions, ({ id }) => id).filter(
    ({ id }) => !listedIds.has(id),
  );

  for (const [row, candidate] of await findPairs(
    newRows,
    candidates,
    listRules(baseCurrency),
  )) {
    row.outcome = 'matched';
    row.match = candidate;
  }
  return candidates;
}
