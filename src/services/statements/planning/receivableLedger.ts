import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { addDays, type IsoDate } from '../../../domain/dates/isoDate';
import type { MatchCandidate } from '../../../domain/statementImport';
import {
  canSettle,
  getMatchedAmount,
  hasOtherContact,
  hasSameName,
  listNumberKeys,
  toAmountKey,
  toNumberKey,
} from './matchEvidence';
import type { PlannedRow } from './types';

/** A sale may be written up a few days after it was paid. */
const MAX_PREPAYMENT_DAYS = 5;

/** Looks up the receivable that a row pays, and tracks what matched rows leave of each. */
export function createReceivableLedger(
  receivables: MatchCandidate[],
  baseCurrency: string,
) {
  const oldestFirst = sortBy(receivables, ({ date }) => date);
  const receivablesByAmount = groupBy(oldestFirst, toAmountKey);
  const foreignReceivables = oldestFirst.filter(
    ({ currency }) => currency !== baseCurrency,
  );
  const invoicesByNumber = new Map(
    receivables.map(receivable => [
      toNumberKey(receivable.invoiceNumber ?? ''),
      receivable,
    ]),
  );
  invoicesByNumber.delete('');
  const balances = new Map(
    receivables.map(receivable => [receivable, receivable.amount]),
  );
  const getBalance = (receivable: MatchCandidate) =>
    balances.get(receivable) ?? 0;
  const getLatestSaleDate = memoize((date: IsoDate) =>
    addDays(date, MAX_PREPAYMENT_DAYS),
  );

  const canPay = (row: PlannedRow, receivable: MatchCandidate) =>
    canSettle(row, receivable, getBalance(receivable), baseCurrency);

  function findOldest(
    row: PlannedRow,
    options: MatchCandidate[] | undefined,
    isMatch: (receivable: MatchCandidate) => boolean,
  ) {
    for (const receivable of options ?? []) {
      if (receivable.date > getLatestSaleDate(row.date)) {
        break;
      }
      if (canPay(row, receivable) && isMatch(receivable)) {
        return receivable;
      }
    }
    return undefined;
  }

  return {
    /** A number without a prefix could be any reference, so it needs the amount or the name too. */
    findByNumber(row: PlannedRow) {
      const numberKey = listNumberKeys(row).find(key => {
        const invoice = invoicesByNumber.get(key);
        return (
          invoice &&
          canPay(row, invoice) &&
          (/\D/.test(key) ||
            row.amount === invoice.amount ||
            hasSameName(row, invoice))
        );
      });
      return invoicesByNumber.get(numberKey ?? '');
    },

    findByName(row: PlannedRow) {
      const isNamed = (receivable: MatchCandidate) =>
        hasSameName(row, receivable);
      return (
        findOldest(row, receivablesByAmount[toAmountKey(row)], isNamed) ??
        findOldest(
          row,
          row.currency === baseCurrency ? foreignReceivables : [],
          isNamed,
        )
      );
    },

    findByAmount: (row: PlannedRow, excluded?: MatchCandidate) =>
      findOldest(
        row,
        receivablesByAmount[toAmountKey(row)],
        receivable =>
          receivable !== excluded && !hasOtherContact(row, receivable),
      ),

    reduceBalance(row: PlannedRow, receivable: MatchCandidate) {
      balances.set(
        receivable,
        getBalance(receivable) - getMatchedAmount(row, receivable),
      );
    },
  };
}
