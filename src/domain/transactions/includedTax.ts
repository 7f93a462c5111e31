import uniq from 'lodash/uniq';
import {
  calculateExactSubtotal,
  calculateTotals,
  listTaxParts,
  type PricedLine,
} from '../invoices/totals';
import { Decimal, type DecimalText } from '../money/decimal';
import { type MinorUnits, toMajorText, toMinorUnits } from '../money/money';
import type { TaxPart } from '../money/taxParts';
import type { Transaction } from './transaction';

/** A `TaxPart` in major units. */
export type TaxPartInput = Record<keyof TaxPart, DecimalText>;

/** The tax within an amount. `taxPct` takes precedence over the other two. */
export interface IncludedTax {
  taxPct: DecimalText | null;
  taxAmount: DecimalText | null;
  /** The split of `taxAmount` by rate. */
  taxParts: TaxPartInput[] | null;
}

export const NO_TAX: IncludedTax = {
  taxPct: null,
  taxAmount: null,
  taxParts: null,
};

function toTaxPartInput(
  { taxPct, amount, taxAmount }: TaxPart,
  currency: string,
): TaxPartInput {
  return {
    taxPct,
    amount: toMajorText(amount, currency),
    taxAmount: toMajorText(taxAmount, currency),
  };
}

export function readTaxParts(
  parts: TaxPartInput[],
  currency: string,
): TaxPart[] {
  return parts.map(({ taxPct, amount, taxAmount }) => ({
    taxPct,
    amount: toMinorUnits(amount, currency),
    taxAmount: toMinorUnits(taxAmount, currency),
  }));
}

function calculateGrossTotals(
  parts: Omit<PricedLine, 'quantity'>[],
  currency: string,
) {
  return calculateTotals(
    parts.map(part => ({ ...part, quantity: '1' })),
    { currency, taxPct: '0', isTaxIncluded: true, discount: 0 },
  );
}

export function calculateIncludedTax(
  amount: DecimalText,
  taxPct: DecimalText,
  currency: string,
): MinorUnits {
  return calculateGrossTotals([{ unitPrice: amount, taxPct }], currency)
    .taxTotal;
}

/** The input that saves the same tax and rates again. */
export function toIncludedTax({
  amount,
  taxAmount,
  taxPct,
  taxParts,
  currency,
}: Transaction): IncludedTax {
  const taxText = taxAmount === 0 ? null : toMajorText(taxAmount, currency);
  // A pro rata share, such as an imported payment's, can miss its rate by a rounding.
  if (
    taxPct !== null &&
    calculateIncludedTax(toMajorText(amount, currency), taxPct, currency) ===
      taxAmount
  ) {
    return { taxPct, taxAmount: taxText, taxParts: null };
  }
  const parts = taxPct === null ? taxParts : [{ taxPct, amount, taxAmount }];
  return {
    taxPct: null,
    taxAmount: taxText,
    taxParts: parts && parts.map(part => toTaxPartInput(part, currency)),
  };
}

/** For a transaction that has a tax amount but no rate: finds the rate that reproduces it. */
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
    return { ...NO_TAX, taxPct: taxRates[0] ?? null };
  }
  const subtotal = calculateExactSubtotal(lines);
  if (amount === null || subtotal.eq(0)) {
    return NO_TAX;
  }
  const parts = lines.map(line => ({
    taxPct: line.taxPct,
    unitPrice: Decimal(amount)
      .times(calculateExactSubtotal([line]))
      .div(subtotal)
      .toFixed(),
  }));
  const totals = calculateGrossTotals(parts, currency);
  // Each rate's total is rounded on its own, so the first takes any difference.
  const difference = toMinorUnits(amount, currency) - totals.total;
  return {
    taxPct: null,
    taxAmount: toMajorText(totals.taxTotal, currency),
    taxParts: listTaxParts(totals).map((part, index) =>
      toTaxPartInput(
        index === 0 ? { ...part, amount: part.amount + difference } : part,
        currency,
      ),
    ),
  };
}
