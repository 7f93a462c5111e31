import chunk from 'lodash/chunk';
import { replayUnitCost } from '../../../domain/stock/unitCost';
import { updateItem } from '../../storage/repositories/stock/items';
import {
  listItemMovements,
  upsertMovements,
} from '../../storage/repositories/stock/stockMovements';
import type { CommandContext } from '../defineCommand';
import { syncStockLosses } from './stockLosses';

// Keeps one statement below SQLite's limit of 32,766 parameters.
const MOVEMENTS_PER_STATEMENT = 1000;

/** Sold lines keep their cost. Losses are priced again, so a mistyped restock leaves no trace. */
export async function recalculateUnitCost(
  context: CommandContext,
  itemId: string,
) {
  const movements = await listItemMovements(context.db, itemId);
  const { unitCost, adjustments } = replayUnitCost(movements);
  await updateItem(context.db, itemId, { unitCost });
  for (const batch of chunk(adjustments, MOVEMENTS_PER_STATEMENT)) {
    await upsertMovements(context.db, batch);
  }
  await syncStockLosses(context, itemId);
}
