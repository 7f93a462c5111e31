import type { MatchCandidate } from '../../../domain/statementImport';
import { visitInSlices } from '../../concurrency/timeSlicing';
import {
  listPendingIncome,
  listUnpaidInvoices,
} from '../../storage/repositories/imports/matchCandidates';
import { isTransferCategory } from './classification';
import { createReceivableLedger } from './receivableLedger';
import { isPendingRow } from './transactionMatches';
import type { PlannedRow, PlanningContext } from './types';

export function canBePayment(row: PlannedRow): boolean {
  return (
    row.outcome === 'new' &&
    row.amount > 0 &&
    row.source.hint !== 'refund' &&
    !isTransferCategory(row.category) &&
    !isPendingRow(row)
  );
}

/** Matches money in to unpaid invoices and pending income. Returns every candidate. */
export async function matchReceivables({
  db,
  file,
  baseCurrency,
  rows,
}: PlanningContext): Promise<MatchCandidate[]> {
  const receivables = [
    ...(await listUnpaidInvoices(db, file.businessId)),
    ...(await listPendingIncome(db, file.businessId)),
  ];
  if (receivables.length === 0) {
    return [];
  }
  const ledger = createReceivableLedger(receivables, baseCurrency);
  const visitPayments = (visitRow: (row: PlannedRow) => void) =>
    visitInSlices(rows.filter(canBePayment), visitRow);

  function matchRow(row: PlannedRow, receivable: MatchCandidate | undefined) {
    if (receivable) {
      row.outcome = 'matched';
      row.match = receivable;
      ledger.reduceBalance(row, receivable);
    }
  }

  await visitPayments(row => matchRow(row, ledger.findByNumber(row)));
  await visitPayments(row => matchRow(row, ledger.findByName(row)));

  // An amount alone decides only when neither side has another option.
  const onlyRows = new Map<MatchCandidate, PlannedRow | null>();
  await visitPayments(row => {
    const receivable = ledger.findByAmount(row);
    if (receivable && !row.isRefund && !ledger.findByAmount(row, receivable)) {
      onlyRows.set(receivable, onlyRows.has(receivable) ? null : row);
    }
  });
  for (const [receivable, row] of onlyRows) {
    if (row) {
      matchRow(row, receivable);
    }
  }
  return receivables;
}
