import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import type { DecimalText } from '../../../domain/money/decimal';
import { type MinorUnits, toMinorUnits } from '../../../domain/money/money';
import type { Item, StockMovement } from '../../../domain/stock/item';
import { calculateStockValue } from '../../../domain/stock/unitCost';
import { listItemsById } from '../../storage/repositories/stock/items';
import {
  listOwnedMovements,
  type MovementOwner,
  removeMovements,
  upsertMovements,
} from '../../storage/repositories/stock/stockMovements';
import { createNotFoundError } from '../../storage/sqlHelpers';
import type { CommandContext } from '../defineCommand';
import { recalculateUnitCosts } from './recalculateUnitCosts';

export interface SoldLine {
  itemId: string;
  quantity: number;
  /** Defaults to the item's current unit cost. */
  unitCost?: DecimalText;
  /** Whether the line changes the quantity. Defaults to true for a physical item. */
  isCounted?: boolean;
}

interface Sale {
  owner: MovementOwner;
  /** A new owner has no stored movements to read. */
  isNewOwner?: boolean;
  kind: 'sale' | 'return';
  lines: SoldLine[];
  businessId: string;
  baseCurrency: string;
  date: IsoDate;
}

interface SalePlan {
  /** Negative for a return. */
  cost: MinorUnits;
  movements: StockMovement[];
  obsoleteMovements: StockMovement[];
  /** Those of `movements` that can change their item's unit cost. */
  revaluingMovements: StockMovement[];
}

function buildMovement(
  { owner, kind, lines, businessId, date }: Sale,
  item: Item,
  existing: StockMovement | undefined,
): StockMovement {
  const itemLines = lines.filter(line => line.itemId === item.id);
  const unitCount = sumBy(itemLines, line => line.quantity);
  const quantity = kind === 'sale' ? -unitCount : unitCount;
  const isCounted = existing
    ? existing.stockChange !== 0
    : (itemLines[0]?.isCounted ?? item.kind === 'physical');
  return {
    id: existing?.id ?? createId(),
    businessId,
    itemId: item.id,
    kind,
    date,
    quantity,
    stockChange: isCounted ? quantity : 0,
    // A sold line keeps the unit cost that it was first saved with.
    unitCost: existing?.unitCost ?? itemLines[0]?.unitCost ?? item.unitCost,
    transactionId: owner.column === 'transactionId' ? owner.id : null,
    invoiceId: owner.column === 'invoiceId' ? owner.id : null,
  };
}

/** A new movement at the current unit cost leaves the average as it is. */
function canChangeUnitCost(
  movement: StockMovement,
  item: Item,
  existing: StockMovement | undefined,
): boolean {
  return existing
    ? movement.stockChange !== existing.stockChange
    : movement.unitCost !== item.unitCost;
}

/**
 * Builds one movement for each item. Planning is separate from `storeSale`
 * because the owner's row needs the cost and the movements need that row.
 */
export async function planSale(
  { db }: CommandContext,
  sale: Sale,
): Promise<SalePlan> {
  const itemIds = uniq(sale.lines.map(line => line.itemId));
  const items = itemIds.length > 0 ? await listItemsById(db, itemIds) : [];
  if (items.length !== itemIds.length) {
    throw createNotFoundError();
  }
  const existing = sale.isNewOwner
    ? []
    : await listOwnedMovements(db, sale.owner);
  const movements: StockMovement[] = [];
  const revaluingMovements: StockMovement[] = [];
  for (const item of items) {
    const previous = existing.find(({ itemId }) => itemId === item.id);
    const movement = buildMovement(sale, item, previous);
    movements.push(movement);
    if (canChangeUnitCost(movement, item, previous)) {
      revaluingMovements.push(movement);
    }
  }
  return {
    cost: toMinorUnits(calculateStockValue(movements).neg(), sale.baseCurrency),
    movements,
    revaluingMovements,
    obsoleteMovements: existing.filter(
      ({ itemId }) => !itemIds.includes(itemId),
    ),
  };
}

export async function storeSale(context: CommandContext, plan: SalePlan) {
  await removeMovements(context.db, plan.obsoleteMovements);
  await upsertMovements(context.db, plan.movements);
  await recalculateUnitCosts(context, [
    ...plan.obsoleteMovements,
    ...plan.revaluingMovements,
  ]);
}
