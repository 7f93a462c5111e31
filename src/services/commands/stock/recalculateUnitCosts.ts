import uniq from 'lodash/uniq';
import type { StockMovement } from '../../../domain/stock/item';
import { replayUnitCosts } from '../../../domain/stock/unitCost';
import { updateUnitCosts } from '../../storage/repositories/stock/items';
import { listItemMovements } from '../../storage/repositories/stock/stockMovements';
import type { CommandContext } from '../defineCommand';

/** Averages the cost of each item again, after `changedMovements` were stored or removed. */
export async function recalculateUnitCosts(
  { db }: CommandContext,
  changedMovements: StockMovement[],
) {
  if (changedMovements.length === 0) {
    return;
  }
  const itemIds = uniq(changedMovements.map(({ itemId }) => itemId));
  await updateUnitCosts(
    db,
    replayUnitCosts(await listItemMovements(db, itemIds)),
  );
}
