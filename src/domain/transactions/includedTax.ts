import uniq from 'lodash/uniq';
import {
  calculateExactSubtotal,
  calculateTotals,
  type PricedLine,
} from '../invoices/totals';
import { Decimal, type DecimalText } from '../money/decimal';
import { type MinorUnits, toMajorText, toMinorUnits } from '../money/money';

/** The tax within an amount. `taxPct` takes precedence over `taxAmount`. */
export interface IncludedTax {
  taxPct: DecimalText | null;
  taxAmount: DecimalText | null;
}

function sumIncludedTax(
  parts: Omit<PricedLine, 'quantity'>[],
  currency: string,
): MinorUnits {
  return calculateTotals(
    parts.map(part => ({ ...part, quantity: '1' })),
    { currency, taxPct: '0', isTaxIncluded: true, discount: 0 },
  ).taxTotal;
}

export function calculateIncludedTax(
  amount: DecimalText,
  taxPct: DecimalText,
  currency: string,
): MinorUnits {
  return sumIncludedTax([{ unitPrice: amount, taxPct }], currency);
}

/** A transaction stores only its tax amount. Finds the rate that reproduces it. */
export function findMatchingTaxRate(
  taxRates: DecimalText[],
  amount: DecimalText,
  taxAmount: DecimalText,
  currency: string,
): DecimalText | null {
  const expectedTax = toMinorUnits(taxAmount, currency);
  return (
    taxRates.find(
      taxPct => calculateIncludedTax(amount, taxPct, currency) === expectedTax,
    ) ?? null
  );
}

/** Lines at one rate give that rate. At several, they share `amount` by price. */
export function suggestIncludedTax(
  lines: PricedLine[],
  amount: DecimalText | null,
  currency: string,
): IncludedTax {
  const taxRates = uniq(lines.map(line => line.taxPct));
  if (taxRates.length === 1) {
    return { taxPct: taxRates[0] ?? null, taxAmount: null };
  }
  const subtotal = calculateExactSubtotal(lines);
  if (amount === null || subtotal.eq(0)) {
    return { taxPct: null, taxAmount: null };
  }
  const parts = lines.map(line => ({
    taxPct: line.taxPct,
    unitPrice: Decimal(amount)
      .times(calculateExactSubtotal([line]))
      .div(subtotal)
      .toFixed(),
  }));
  return {
    taxPct: null,
    taxAmount: toMajorText(sumIncludedTax(parts, currency), currency),
  };
}
