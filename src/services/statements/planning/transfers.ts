import compact from 'lodash/compact';
import {
  type EarlierRow,
  listRowsByHint,
} from '../../storage/repositories/imports/importedRows';
import { listConvertibleIds } from '../../storage/repositories/imports/importedTransfers';
import {
  findCounterparts,
  isTransferHint,
  listOtherSideImports,
} from './counterparts';
import { listCoveredPayouts, MAX_PAYOUT_DAYS } from './payouts';
import { getPaddedRange } from './queryInBatches';
import type { PlannedRow, PlanningContext } from './types';

/** The rows that move money between the owner's accounts, with what shows it. */
export type TransferRows = Map<PlannedRow, 'wording' | 'otherAccount'>;

export async function findTransferRows(
  context: PlanningContext,
): Promise<TransferRows> {
  const { file, rows, earlierImports } = context;
  // A payout that reaches the bank is income, unless its sales are in the books.
  const isReceivedPayout = (row: PlannedRow) =>
    file.accountKind === 'bank' && row.source.hint === 'payout';
  const payouts = rows.filter(isReceivedPayout);
  const coveredPayouts = earlierImports
    .filter(
      ({ accountKind, isUndone }) => accountKind === 'processor' && !isUndone,
    )
    .flatMap(earlier => listCoveredPayouts(payouts, earlier));
  const hintedRows = rows.filter(
    row => isTransferHint(row.source.hint) && !isReceivedPayout(row),
  );
  const counterparts = await findCounterparts(context, 'funding');
  const transferRows: TransferRows = new Map(
    hintedRows.map(row => [row, 'wording']),
  );
  for (const row of [...coveredPayouts, ...counterparts.keys()]) {
    transferRows.set(row, 'otherAccount');
  }
  return transferRows;
}

async function listEarlierPayouts(
  context: PlanningContext,
): Promise<EarlierRow[]> {
  const { db, file, range, rows } = context;
  const hasNewSales = rows.some(
    row => row.outcome === 'new' && row.amount > 0 && row.source.hint === null,
  );
  if (file.accountKind !== 'processor' || !hasNewSales) {
    return [];
  }
  const importIds = listOtherSideImports(context, 'funded').map(({ id }) => id);
  const payouts = await listRowsByHint(
    db,
    importIds,
    getPaddedRange(rows, MAX_PAYOUT_DAYS),
    'payout',
  );
  return listCoveredPayouts(payouts, {
    processor: file.processor,
    firstDate: range.from,
    lastDate: range.to,
  });
}

/** When the funding account's file came first, its side of a transfer still counts in profit. */
export async function listEarlierTransferIds(
  context: PlanningContext,
): Promise<string[]> {
  const counterparts = [...(await findCounterparts(context, 'funded'))]
    .filter(([row]) => row.outcome === 'new')
    .map(([, earlier]) => earlier);
  const transactionIds = [
    ...counterparts,
    ...(await listEarlierPayouts(context)),
  ]
    .filter(earlier => earlier.effect === 'added')
    .map(earlier => earlier.transactionId);
  return listConvertibleIds(context.db, compact(transactionIds));
}
