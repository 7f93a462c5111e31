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
import { mergeItemEdit } from '../../../domain/stock/mergeItemEdit';
import { idInputSchema } from '../../../domain/validation';
import { getItemDetails } from '../../storage/repositories/stock/itemDetails';
import {
  findItem,
  getItem,
  removeItem,
  updateItem,
  upsertItem,
} from '../../storage/repositories/stock/items';
import {
  findLastMovement,
  removeMovements,
  upsertMovements,
} from '../../storage/repositories/stock/stockMovements';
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

/** Corrects the count. Consecutive corrections on one day and at one cost merge into one movement. */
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
    if (
      lastMovement?.kind === 'adjustment' &&
      lastMovement.date === today &&
      Decimal(lastMovement.unitCost).eq(item.unitCost)
    ) {
      quantity += lastMovement.quantity;
      const merged = { ...lastMovement, quantity, stockChange: quantity };
      const storeMovements = quantity === 0 ? removeMovements : upsertMovements;
      await storeMovements(db, [merged]);
    } else if (quantity !== 0) {
      await upsertMovements(db, [
        buildCountMovement(context, item, 'adjustment', quantity),
      ]);
    }
    const changedLosses = await syncStockLosses(context, itemId);
    return {
      quantity: item.quantity + change,
      /** Today's stock loss for the item, or null when this correction left it unchanged. */
      lossAmount: changedLosses.get(today) ?? null,
    };
  },
);

/** A changed quantity or unit cost is recorded as a movement. */
export const saveItem = defineCommand(
  itemInputSchema,
  async (context, { id = createId(), quantity, original, ...fields }) => {
    const { db } = context;
    const isPhysical = fields.kind === 'physical';
    const stored = await findItem(db, id);

    if (!stored) {
      const item = { ...fields, id };
      const openingQuantity = isPhysical ? (quantity ?? 0) : 0;
      await upsertItem(db, item);
      await upsertMovements(db, [
        buildCountMovement(context, item, 'opening', openingQuantity),
      ]);
      return getItem(db, id);
    }

    const merged = mergeItemEdit({
      original: original ?? stored,
      edited: { ...fields, quantity: quantity ?? stored.quantity },
      stored,
    });
    const item = { ...fields, id, unitCost: merged.unitCost };
    await upsertItem(db, item);
    if (!Decimal(item.unitCost).eq(stored.unitCost)) {
      await upsertMovements(db, [
        buildCountMovement(context, item, 'costChange', 0),
      ]);
    }
    const change = merged.quantity - stored.quantity;
    if (isPhysical && change !== 0) {
      await adjustStock(context, { itemId: id, change });
    }
    return getItem(db, id);
  },
);

export const deleteItem = defineCommand(
  idInputSchema,
  async ({ db }, { id }) => {
    const { hasTradingHistory } = await getItemDetails(db, id);
    if (hasTradingHistory) {
      await updateItem(db, id, { isArchived: true });
      return 'archived';
    }
    await removeItem(db, id);
    return 'deleted';
  },
);
