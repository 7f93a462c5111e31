import type { CurrencyGroup } from '../business';
import {
  Decimal,
  type DecimalText,
  sumDecimals,
  toDecimalText,
} from '../money/decimal';
import { roundToCurrency } from '../money/money';
import type { Item } from './item';
import { calculateStockValue } from './unitCost';

export type StockLevel =
  'archived' | 'digital' | 'inStock' | 'low' | 'empty' | 'negative';

export function getStockLevel(item: Item): StockLevel {
  if (item.isArchived) {
    return 'archived';
  }
  if (item.kind === 'digital') {
    return 'digital';
  }
  if (item.quantity <= 0) {
    return item.quantity === 0 ? 'empty' : 'negative';
  }
  return item.isLowStock ? 'low' : 'inStock';
}

/** True when the owner can count and restock `item`. */
export function isCountable(item: Item): boolean {
  return item.kind === 'physical' && !item.isArchived;
}

/**
 * The units in stock at unit cost; a count below zero has no value. It stays a
 * decimal, because the product can exceed a safe integer of minor units.
 */
export function calculateItemValue(
  { quantity, unitCost }: Item,
  currency: string,
): Decimal {
  const value = calculateStockValue([
    { quantity: Math.max(quantity, 0), unitCost },
  ]);
  return roundToCurrency(value, currency);
}

/** One total for each currency that has a physical item. */
export function sumItemValues(
  items: Item[],
  groups: CurrencyGroup[],
): { currency: string; value: DecimalText }[] {
  return groups.flatMap(({ currency, businessIds }) => {
    const values = items
      .filter(
        item =>
          item.kind === 'physical' && businessIds.includes(item.businessId),
      )
      .map(item => calculateItemValue(item, currency));
    return values.length > 0
      ? [{ currency, value: toDecimalText(sumDecimals(values)) }]
      : [];
  });
}

/** The profit on one unit, and its share of the sale price. Null without a sale price. */
export function calculateMargin({
  salePrice,
  unitCost,
}: Pick<Item, 'salePrice' | 'unitCost'>) {
  if (Decimal(salePrice).eq(0)) {
    return null;
  }
  const margin = Decimal(salePrice).minus(unitCost);
  return {
    amount: toDecimalText(margin),
    ratio: margin.div(salePrice).toNumber(),
  };
}
