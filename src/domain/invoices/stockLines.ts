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
  isTaxIncluded: boolean;
}

/**
 * An item's sale price in the document's currency, without `includedTaxPct` if
 * the document adds tax on top. Null while a foreign currency has no rate.
 */
export function convertSalePrice(
  salePrice: DecimalText,
  { currency, baseCurrency, fxRateToBase, isTaxIncluded }: Conversion,
  includedTaxPct: DecimalText | null = null,
): DecimalText | null {
  const rate = Decimal(currency === baseCurrency ? 1 : (fxRateToBase ?? 0));
  if (rate.lte(0)) {
    return null;
  }
  const removedTaxPct = isTaxIncluded ? 0 : (includedTaxPct ?? 0);
  const divisor = Decimal(removedTaxPct).div(100).plus(1).times(rate);
  const price = Decimal(salePrice);
  // A price such as 0.0875 would lose too much if it were rounded to cents.
  const decimals = hasAtMostDecimals(price, getCurrency(baseCurrency).decimals)
    ? getCurrency(currency).decimals
    : MAX_DECIMALS.unitPrice;
  return toDecimalText(roundDecimal(price.div(divisor), decimals));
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
