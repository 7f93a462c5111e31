import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { IsoDate } from '../dates/isoDate';
import {
  Decimal,
  type DecimalText,
  MAX_DECIMALS,
  roundDecimal,
  sumDecimals,
  toDecimalText,
} from '../money/decimal';
import type { StockMovement } from './item';

interface StockLot {
  quantity: number;
  unitCost: DecimalText;
}

export function calculateStockValue(lots: StockLot[]): Decimal {
  return sumDecimals(
    lots.map(lot => Decimal(lot.unitCost).times(lot.quantity)),
  );
}

export function calculateUnitCost(
  totalCost: Decimal,
  quantity: number,
): DecimalText {
  return toDecimalText(
    roundDecimal(totalCost.div(quantity), MAX_DECIMALS.unitPrice),
  );
}

/** The weighted average, or the restock's own cost when nothing was in stock. */
export function calculateAverageUnitCost(
  stock: StockLot,
  restock: StockLot,
): DecimalText {
  if (stock.quantity <= 0) {
    return restock.unitCost;
  }
  return calculateUnitCost(
    calculateStockValue([stock, restock]),
    stock.quantity + restock.quantity,
  );
}

/**
 * Replays `movements` in recorded order. Returns the final unit cost, and the
 * adjustments priced at the unit cost of their moment.
 */
export function replayUnitCost(movements: StockMovement[]) {
  const stock: StockLot = { quantity: 0, unitCost: '0' };
  const adjustments: StockMovement[] = [];
  for (const movement of movements) {
    if (movement.kind === 'opening' || movement.kind === 'costChange') {
      stock.unitCost = movement.unitCost;
    } else if (movement.kind === 'restock') {
      stock.unitCost = calculateAverageUnitCost(stock, movement);
    } else if (movement.kind === 'adjustment') {
      adjustments.push({ ...movement, unitCost: stock.unitCost });
    }
    stock.quantity += movement.stockChange;
  }
  return { unitCost: stock.unitCost, adjustments };
}

/** The value of each day's net decrease. Days without one are absent. */
export function calculateDailyLosses(
  adjustments: StockMovement[],
): Map<IsoDate, Decimal> {
  const losses = new Map<IsoDate, Decimal>();
  const byDate = groupBy(adjustments, adjustment => adjustment.date);
  for (const [date, movements] of Object.entries(byDate)) {
    if (sumBy(movements, movement => movement.quantity) < 0) {
      losses.set(date, calculateStockValue(movements).neg());
    }
  }
  return losses;
}
