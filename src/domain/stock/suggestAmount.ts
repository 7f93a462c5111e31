import { getCurrency } from '../money/currencies';
import {
  Decimal,
  type DecimalText,
  roundDecimal,
  sumDecimals,
} from '../money/decimal';

interface PricedQuantity {
  salePrice: DecimalText;
  quantity: number;
}

/** The sale prices of `lines`, converted into `currency`. Null when that gives no amount. */
export function suggestSaleAmount(
  lines: PricedQuantity[],
  currency: string,
  rateToBase: DecimalText | null,
): DecimalText | null {
  const baseTotal = sumDecimals(
    lines.map(({ salePrice, quantity }) => Decimal(salePrice).times(quantity)),
  );
  if (rateToBase === null || Decimal(rateToBase).lte(0) || baseTotal.lte(0)) {
    return null;
  }
  const { decimals } = getCurrency(currency);
  return roundDecimal(baseTotal.div(rateToBase), decimals).toFixed(decimals);
}
