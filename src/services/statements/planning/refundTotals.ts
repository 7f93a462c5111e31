import groupBy from 'lodash/groupBy';
import { toMinorUnits } from '../../../domain/money/money';
import { listRowsByHint } from '../../storage/repositories/imports/importedRows';
import type { PlanningContext } from './types';

/** A sale's refunded total can grow between downloads. Only the increase is new. */
export async function subtractEarlierRefunds({
  db,
  rows,
  range,
  earlierImports,
}: PlanningContext) {
  const totalRows = rows.filter(
    ({ source, outcome }) =>
      source.isRefundTotal && source.bankId && outcome === 'new',
  );
  if (totalRows.length === 0) {
    return;
  }
  const importIds = earlierImports.map(({ id }) => id);
  const refundsBySale = groupBy(
    await listRowsByHint(db, importIds, range, 'refund'),
    ({ date, bankId }) => `${date}|${bankId}`,
  );
  for (const row of totalRows) {
    const refunds = refundsBySale[`${row.date}|${row.source.bankId}`] ?? [];
    const earlierTotal = Math.min(
      0,
      ...refunds.map(({ statedAmount }) =>
        toMinorUnits(statedAmount, row.currency),
      ),
    );
    if (row.amount < earlierTotal) {
      row.amount -= earlierTotal;
    } else if (refunds.length > 0) {
      row.outcome = 'duplicate';
    }
  }
}
