import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Money } from '../../../domain/money/money';
import type { MatchCandidate } from '../../../domain/statementImport';
import {
  listPendingIncome,
  listUnpaidInvoices,
} from '../../storage/repositories/matchCandidates';
import { visitInSlices } from '../reading/timeSlicing';
import { isTransferCategory } from './classification';
import { toDayNumber } from './findPairs';
import {
  canSettle,
  getSettledAmount,
  hasOtherContact,
  hasSameName,
  listNumberKeys,
  toNumberKey,
} from './matchEvidence';
import { isPendingRow } from './transactionMatches';
import type { PlannedRow, PlanningContext } from './types';

/** A sale may be written up a few days after it was paid. */
const MAX_PREPAYMENT_DAYS = 5;

export function toAmountKey({ amount, currency }: Money): string {
  return `${currency}${amount}`;
}

export function canBePayment(row: PlannedRow): boolean {
  return (
    row.outcome === 'new' &&
    row.amount > 0 &&
    row.source.hint !== 'refund' &&
    !isTransferCategory(row.category) &&
    !isPendingRow(row)
  );
}

export function isDatedAfterSale(
  row: PlannedRow,
  receivable: MatchCandidate,
): boolean {
  return (
    toDayNumber(row.date) >= toDayNumber(receivable.date) - MAX_PREPAYMENT_DAYS
  );
}

/** Matches money in to unpaid invoices and pending income. Returns every candidate. */
export async function matchReceivables({
  db,
  file,
  baseCurrency,
  rows,
}: PlanningContext): Promise<MatchCandidate[]> {
  const invoices = await listUnpaidInvoices(db, file.businessId);
  const receivables = sortBy(
    [...invoices, ...(await listPendingIncome(db, file.businessId))],
    ({ date }) => date,
  );
  if (receivables.length === 0) {
    return [];
  }
  const invoicesByNumber = new Map(
    invoices.map(invoice => [
      toNumberKey(invoice.invoiceNumber ?? ''),
      invoice,
    ]),
  );
  const receivablesByAmount = groupBy(receivables, toAmountKey);
  const foreignReceivables = receivables.filter(
    ({ currency }) => currency !== baseCurrency,
  );
  const balances = new Map(receivables.map(({ id, amount }) => [id, amount]));

  const canPay = (row: PlannedRow, receivable: MatchCandidate) =>
    canSettle(row, receivable, balances.get(receivable.id) ?? 0, baseCurrency);
  const listPayable = (row: PlannedRow, options: MatchCandidate[] = []) =>
    options.filter(
      receivable =>
        canPay(row, receivable) && isDatedAfterSale(row, receivable),
    );

  function matchRows(
    findReceivable: (row: PlannedRow) => MatchCandidate | undefined,
  ) {
    return visitInSlices(rows.filter(canBePayment), row => {
      const receivable = findReceivable(row);
      if (receivable) {
        row.outcome = 'matched';
        row.match = receivable;
        balances.set(
          receivable.id,
          (balances.get(receivable.id) ?? 0) -
            getSettledAmount(row, receivable),
        );
      }
    });
  }

  /** A number without a prefix could be any reference, so it needs the amount or the name too. */
  function findByNumber(row: PlannedRow) {
    return listNumberKeys(row)
      .flatMap(key => invoicesByNumber.get(key) ?? [])
      .filter(invoice => canPay(row, invoice))
      .find(
        invoice =>
          /\D/.test(toNumberKey(invoice.invoiceNumber ?? '')) ||
          row.amount === invoice.amount ||
          hasSameName(row, invoice),
      );
  }

  function findByName(row: PlannedRow) {
    return [
      ...listPayable(row, receivablesByAmount[toAmountKey(row)]),
      ...listPayable(
        row,
        row.currency === baseCurrency ? foreignReceivables : [],
      ),
    ].find(receivable => hasSameName(row, receivable));
  }

  function findOnlyEqualAmount(row: PlannedRow) {
    const options = listPayable(
      row,
      receivablesByAmount[toAmountKey(row)],
    ).filter(receivable => !hasOtherContact(row, receivable));
    return options.length === 1 && !row.isRefund ? options[0] : undefined;
  }

  await matchRows(findByNumber);
  await matchRows(findByName);
  // An amount alone decides only when neither side has another option.
  const rowCounts = countBy(
    rows.filter(canBePayment),
    row => findOnlyEqualAmount(row)?.id,
  );
  await matchRows(row => {
    const receivable = findOnlyEqualAmount(row);
    return receivable && rowCounts[receivable.id] === 1
      ? receivable
      : undefined;
  });
  return receivables;
}
