import chunk from 'lodash/chunk';
import {
  replayUnitCost,
  repriceAdjustments,
} from '../../../domain/stock/unitCost';
import { updateItem } from '../../storage/repositories/stock/items';
import {
  listItemMovements,
  upsertMovements,
} from '../../storage/repositories/stock/stockMovements';
import type { CommandContext } from '../defineCommand';
import { syncStockLosses } from './stockLosses';

// Keeps one statement below SQLite's limit of 32,766 parameters.
const MOVEMENTS_PER_STATEMENT = 1000;

/** Follows an edited or deleted restock. Losses are priced again; sold lines keep their cost. */
export async function repriceStock(context: CommandContext, itemId: string) {
  const movements = repriceAdjustments(
    await listItemMovements(context.db, [itemId]),
  );
  await updateItem(context.db, itemId, { unitCost: replayUnitCost(movements) });
  const adjustments = movements.filter(({ kind }) => kind === 'adjustment');
  for (const batch of chunk(adjustments, MOVEMENTS_PER_STATEMENT)) {
    await upsertMovements(context.db, batch);
  }
  await syncStockLosses(context, itemId);
}
