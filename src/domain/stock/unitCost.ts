import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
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

/**
 * The unit cost of `stock` after `lot` has joined it or, with a negative quantity,
 * left it. Units that arrive while nothing is in stock bring their own cost.
 */
export function calculateAverageUnitCost(
  stock: StockLot,
  lot: StockLot,
): DecimalText {
  if (stock.quantity <= 0 && lot.quantity > 0) {
    return lot.unitCost;
  }
  const quantity = stock.quantity + lot.quantity;
  if (quantity <= 0 || lot.unitCost === stock.unitCost) {
    return stock.unitCost;
  }
  const value = calculateStockValue([stock, lot]);
  return value.lt(0) ? '0' : calculateUnitCost(value, quantity);
}

export type CostedMovement = Pick<
  StockMovement,
  'itemId' | 'kind' | 'stockChange' | 'unitCost'
>;

const EMPTY_STOCK: StockLot = { quantity: 0, unitCost: '0' };

function applyMovement(
  stock: StockLot,
  { kind, stockChange, unitCost }: CostedMovement,
): StockLot {
  const isStatedCost = kind === 'opening' || kind === 'costChange';
  return {
    quantity: stock.quantity + stockChange,
    unitCost: isStatedCost
      ? unitCost
      : calculateAverageUnitCost(stock, { quantity: stockChange, unitCost }),
  };
}

/**
 * Each of `movements`, in recorded order, moves its own cost in or out. The
 * remaining units therefore hold the cost that has not reached profit yet.
 */
export function replayUnitCost(movements: CostedMovement[]): DecimalText {
  return movements.reduce(applyMovement, EMPTY_STOCK).unitCost;
}

/** By item id. */
export function replayUnitCosts(
  movements: CostedMovement[],
): Record<string, DecimalText> {
  return mapValues(groupBy(movements, 'itemId'), replayUnitCost);
}

/** Returns `movements` with each adjustment at the unit cost of its moment. */
export function repriceAdjustments(
  movements: StockMovement[],
): StockMovement[] {
  let stock = EMPTY_STOCK;
  return movements.map(movement => {
    const repriced =
      movement.kind === 'adjustment'
        ? { ...movement, unitCost: stock.unitCost }
        : movement;
    stock = applyMovement(stock, repriced);
    return repriced;
  });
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
