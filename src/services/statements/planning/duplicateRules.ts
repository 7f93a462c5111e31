import countBy from 'lodash/countBy';
import once from 'lodash/once';
import { isInRange } from '../../../domain/dates/isoDate';
import type { EarlierRow } from '../../storage/repositories/imports/importedRows';
import type { PairingRule } from './findPairs';
import { hasSharedName } from './payeeWords';
import type { PlannedRow, PlanningContext } from './types';

/** Exports differ in giving the day of purchase or the day of posting. */
export const MAX_POSTING_DAYS = 4;
const POSTING_WINDOW = {
  daysBefore: MAX_POSTING_DAYS,
  daysAfter: MAX_POSTING_DAYS,
};

/** A shorter id may be a row number that restarts in each file. */
const MIN_DISTINCTIVE_ID_LENGTH = 8;

const ACCOUNT_SUFFIX_LENGTH = 4;

export function hasSameDistinctiveId(
  { source }: PlannedRow,
  { bankId }: EarlierRow,
): boolean {
  return (
    bankId !== null &&
    bankId === source.bankId &&
    bankId.length >= MIN_DISTINCTIVE_ID_LENGTH
  );
}

/** One account can be an IBAN in one format and a masked number in another. */
function hasSuffixOf(accountId: string, otherAccountId: string): boolean {
  const suffix = otherAccountId
    .replace(/\D/g, '')
    .slice(-ACCOUNT_SUFFIX_LENGTH);
  return accountId.replace(/\D/g, '').includes(suffix);
}

/** In order of certainty. `hasSameColumns` says whether the text of two rows is comparable. */
export function listDuplicateRules(
  { rows, range }: PlanningContext,
  hasSameColumns: (earlier: EarlierRow) => boolean,
): PairingRule<EarlierRow>[] {
  const countIds = once(() => countBy(rows, row => row.source.bankId));

  function canBeSameAccount({ source }: PlannedRow, earlier: EarlierRow) {
    if (
      source.currency &&
      earlier.statedCurrency &&
      source.currency !== earlier.statedCurrency
    ) {
      return false;
    }
    if (source.accountId === null || earlier.accountId === null) {
      return true;
    }
    return hasSameColumns(earlier)
      ? source.accountId === earlier.accountId
      : hasSuffixOf(source.accountId, earlier.accountId) ||
          hasSuffixOf(earlier.accountId, source.accountId);
  }

  const identical: PairingRule<EarlierRow> = {
    getRowKey: ({ source, keywords }) =>
      `${source.amount}|${source.currency}|${source.accountId}|${source.bankId}|${keywords}`,
    getCandidateKey: earlier =>
      `${earlier.statedAmount}|${earlier.statedCurrency}|${earlier.accountId}|${earlier.bankId}|${earlier.keywords}`,
  };
  const sameId: PairingRule<EarlierRow> = {
    getRowKey: ({ source }) => `${source.amount}|${source.bankId}`,
    getCandidateKey: ({ statedAmount, bankId }) =>
      bankId && `${statedAmount}|${bankId}`,
    isCompatible: canBeSameAccount,
  };
  const sameIdOnAnotherDay: PairingRule<EarlierRow> = {
    ...sameId,
    ...POSTING_WINDOW,
    isCompatible: (row, earlier) =>
      canBeSameAccount(row, earlier) &&
      hasSameDistinctiveId(row, earlier) &&
      countIds()[String(earlier.bankId)] === 1,
  };
  const sameText: PairingRule<EarlierRow> = {
    getRowKey: ({ source, keywords }) => `${source.amount}|${keywords}`,
    getCandidateKey: ({ statedAmount, keywords }) =>
      `${statedAmount}|${keywords}`,
    isCompatible: canBeSameAccount,
  };
  const sameAmountInOtherFormat: PairingRule<EarlierRow> = {
    ...POSTING_WINDOW,
    getRowKey: ({ source }) => source.amount,
    getCandidateKey: earlier =>
      !hasSameColumns(earlier) && isInRange(earlier.date, range)
        ? earlier.statedAmount
        : null,
    isCompatible: canBeSameAccount,
  };
  const sameNameInOtherFormat: PairingRule<EarlierRow> = {
    ...sameAmountInOtherFormat,
    isCompatible: (row, earlier) =>
      canBeSameAccount(row, earlier) && hasSharedName(row, earlier),
  };

  return [
    identical,
    sameId,
    sameIdOnAnotherDay,
    sameText,
    sameNameInOtherFormat,
    sameAmountInOtherFormat,
  ];
}
