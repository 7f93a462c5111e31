import { groupBy } from 'lodash';
import type { Model } from './books';
import { Exact, hasRequiredRate, sumExact, toMinor } from './money';

function getSubtotal(lines) {
  return sumExact(
    lines.map(line => Exact(line.quantity).times(line.unitPrice)),
  );
}

/** For each tax rate: (its lines - its share of the discount) * (1 + rate), rounded once. */
export function getTotals({
  lines,
  taxPct,
  discount,
  isTaxIncluded,
  currency,
}) {
  const subtotal = getSubtotal(lines);
  const linesByRate = groupBy(lines, line => line.taxPct ?? taxPct ?? '0');
  const totals = { amount: 0, tax: 0, taxByRate: {} };
  for (const [percent, rateLines] of Object.entries(linesByRate)) {
    const rateSubtotal = getSubtotal(rateLines);
    const discountShare = subtotal.eq(0)
      ? 0
      : rateSubtotal.times(discount ?? 0).div(subtotal);
    const price = rateSubtotal.minus(discountShare);
    const factor = Exact(percent).div(100).plus(1);
    const gross = isTaxIncluded ? price : price.times(factor);
    const tax = gross.minus(gross.div(factor));
    // Drops the error of a repeating quotient, which could hide an exact half.
    totals.amount += toMinor(gross.round(40), currency);
    totals.taxByRate[percent] = toMinor(tax.round(40), currency);
    totals.tax += totals.taxByRate[percent];
  }
  return totals;
}

export function hasValidPricing(model: Model, content): boolean {
  return (
    getSubtotal(content.lines).gte(content.discount ?? 0) &&
    getTotals(content).amount >= 0 &&
    hasRequiredRate(model, content)
  );
}
