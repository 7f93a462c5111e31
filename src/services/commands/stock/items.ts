import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import { Decimal } from '../../../domain/money/decimal';
import {
  adjustmentInputSchema,
  type Item,
  itemInputSchema,
  type MovementKind,
  type StockMovement,
} from '../../../domain/stock/item';
import { idInputSchema } from '../../../domain/validation';
import {
  findItem,
  getItem,
  removeItem,
  updateItem,
  upsertItem,
} from '../../storage/repositories/items';
import {
  findLastMovement,
  hasMovementOfKind,
  removeMovements,
  upsertMovements,
} from '../../storage/repositories/stockMovements';
import type { Database } from '../../storage/schema';
import { type CommandContext, defineCommand } from '../defineCommand';
import { syncStockLosses } from './stockLosses';

function buildCountMovement(
  { today }: CommandContext,
  item: Pick<Item, 'id' | 'businessId' | 'unitCost'>,
  kind: MovementKind,
  quantity: number,
): StockMovement {
  return {
    id: createId(),
    businessId: item.businessId,
    itemId: item.id,
    kind,
    date: today,
    quantity,
    stockChange: quantity,
    unitCost: item.unitCost,
    transactionId: null,
    invoiceId: null,
  };
}

/** Corrects the count. Consecutive corrections on one day merge into one movement. */
export const adjustStock = defineCommand(
  adjustmentInputSchema,
  async (context, { itemId, change }) => {
    const { db, today } = context;
    const item = await getItem(db, itemId);
    if (item.kind === 'digital') {
      throw new UserError('inventory.errors.digitalHasNoStock');
    }
    let quantity = change;
    const lastMovement = await findLastMovement(db, itemId);
    if (lastMovement?.kind === 'adjustment' && lastMovement.date === today) {
      quantity += lastMovement.quantity;
      const merged = { ...lastMovement, quantity, stockChange: quantity };
      const storeMovements = quantity === 0 ? removeMovements : upsertMovements;
      await storeMovements(db, [merged]);
    } else if (quantity !== 0) {
      await upsertMovements(db, [
        buildCountMovement(context, item, 'adjustment', quantity),
      ]);
    }
    await syncStockLosses(context, itemId);
  },
);

/** A changed quantity or unit cost is recorded as a movement. */
export const saveItem = defineCommand(
  itemInputSchema,
  async (context, { id = createId(), quantity, ...fields }) => {
    const { db } = context;
    const item = { ...fields, id };
    const isPhysical = item.kind === 'physical';
    const existing = await findItem(db, id);
    await upsertItem(db, item);

    if (!existing) {
      await upsertMovements(db, [
        buildCountMovement(context, item, 'opening', isPhysical ? quantity : 0),
      ]);
      return getItem(db, id);
    }
    if (!Decimal(item.unitCost).eq(existing.unitCost)) {
      await upsertMovements(db, [
        buildCountMovement(context, item, 'costChange', 0),
      ]);
    }
    if (isPhysical && quantity !== existing.quantity) {
      const change = quantity - existing.quantity;
      await adjustStock(context, { itemId: id, change });
    }
    return getItem(db, id);
  },
);

/** True when the books refer to the item, so that it can only be archived. */
export function hasTradingHistory(db: Database, itemId: string) {
  return hasMovementOfKind(db, itemId, ['sale', 'return', 'restock']);
}

export const deleteItem = defineCommand(
  idInputSchema,
  async ({ db }, { id }) => {
    if (await hasTradingHistory(db, id)) {
      await updateItem(db, id, { isArchived: true });
      return 'archived';
    }
    await removeItem(db, id);
    return 'deleted';
  },
);
