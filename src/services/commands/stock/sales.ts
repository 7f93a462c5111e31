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
  const movements = items.map(item =>
    buildMovement(
      sale,
      item,
      existing.find(movement => movement.itemId === item.id),
    ),
  );
  return {
    cost: toMinorUnits(calculateStockValue(movements).neg(), sale.baseCurrency),
    movements,
    obsoleteMovements: existing.filter(
      ({ itemId }) => !itemIds.includes(itemId),
    ),
  };
}

export async function storeSale({ db }: CommandContext, plan: SalePlan) {
  await removeMovements(db, plan.obsoleteMovements);
  await upsertMovements(db, plan.movements);
}
