import sumBy from 'lodash/sumBy';
import { getCurrency } from '../money/currencies';
import {
  Decimal,
  type DecimalText,
  hasAtMostDecimals,
  MAX_DECIMALS,
  roundDecimal,
  toDecimalText,
} from '../money/decimal';
import type { Item } from '../stock/item';

export interface StockLine {
  itemId?: string | null;
  quantity: DecimalText | null;
}

interface Conversion {
  currency: string;
  baseCurrency: string;
  fxRateToBase: DecimalText | null;
}

/** An item's sale price in the document's currency. Null while a foreign one has no rate. */
export function convertSalePrice(
  salePrice: DecimalText,
  { currency, baseCurrency, fxRateToBase }: Conversion,
): DecimalText | null {
  if (currency === baseCurrency) {
    return salePrice;
  }
  if (fxRateToBase === null || Decimal(fxRateToBase).lte(0)) {
    return null;
  }
  const price = Decimal(salePrice);
  // A price such as 0.0875 would lose too much if it were rounded to cents.
  const decimals = hasAtMostDecimals(price, getCurrency(baseCurrency).decimals)
    ? getCurrency(currency).decimals
    : MAX_DECIMALS.unitPrice;
  return toDecimalText(roundDecimal(price.div(fxRateToBase), decimals));
}

function countUnits(lines: StockLine[], itemId: string): number {
  return sumBy(lines, line =>
    line.itemId === itemId ? Number(line.quantity) : 0,
  );
}

/** The items that `lines` would take below zero. `takenLines` have lowered the stock already. */
export function listStockShortages(
  items: Item[],
  lines: StockLine[],
  takenLines: StockLine[],
) {
  return items
    .filter(item => item.kind === 'physical' && countUnits(lines, item.id) > 0)
    .map(item => ({
      item,
      remainingQuantity:
        item.quantity +
        countUnits(takenLines, item.id) -
        countUnits(lines, item.id),
    }))
    .filter(({ remainingQuantity }) => remainingQuantity < 0);
}
