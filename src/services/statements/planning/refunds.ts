import uniq from 'lodash/uniq';
import { listPayeeSpending } from '../../storage/repositories/imports/payeeHistory';
import type { CategoryHistory } from './categoryHistory';
import { queryInBatches } from './queryInBatches';
import type { TransferRows } from './transfers';
import type { PlannedRow, PlanningContext } from './types';

/** Returns a test of whether a row that is no transfer reverses a purchase or a sale. */
export async function createRefundDetector(
  { db, file, rows }: PlanningContext,
  transferRows: TransferRows,
  history: CategoryHistory,
) {
  function canBeFromVendor(row: PlannedRow): boolean {
    return (
      row.amount > 0 &&
      row.payeeKey !== '' &&
      row.source.categoryName === null &&
      row.contact?.kind !== 'client' &&
      history.findImportedRow(row, true)?.type !== 'income'
    );
  }

  const plainRows = rows.filter(
    row => row.source.hint === null && !transferRows.has(row),
  );
  const spending = await queryInBatches(
    uniq(plainRows.filter(canBeFromVendor).map(row => row.payeeKey)),
    payeeKeys => listPayeeSpending(db, file.businessId, payeeKeys),
  );
  const netAmounts = new Map(
    spending.map(({ payeeKey, amount }) => [payeeKey, -amount]),
  );
  for (const { payeeKey, amount } of plainRows) {
    netAmounts.set(payeeKey, (netAmounts.get(payeeKey) ?? 0) + amount);
  }

  return (row: PlannedRow): boolean => {
    const { hint } = row.source;
    if (hint !== null || row.amount < 0) {
      return hint === 'refund';
    }
    // Income is not paid onto a credit card.
    if (file.accountKind === 'card') {
      return true;
    }
    // A vendor returns no more than it was paid.
    return (
      canBeFromVendor(row) &&
      (row.contact?.kind === 'vendor' ||
        (netAmounts.get(row.payeeKey) ?? 0) <= 0)
    );
  };
}
