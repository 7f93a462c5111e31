import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {
  Decimal,
  type DecimalText,
  sumDecimals,
  toDecimalText,
} from '../money/decimal';
import {
  type MinorUnits,
  sumAmounts,
  toMajorUnits,
  toMinorUnits,
} from '../money/money';
import type { TaxPart } from '../money/taxParts';
import type { Invoice, InvoiceLine } from './invoice';

export type PricedLine = Pick<InvoiceLine, 'quantity' | 'unitPrice' | 'taxPct'>;

export type PricingTerms = Pick<
  Invoice,
  'currency' | 'taxPct' | 'isTaxIncluded' | 'discount'
>;

export interface TaxGroup {
  taxPct: DecimalText;
  /** After discount, without tax. */
  net: MinorUnits;
  tax: MinorUnits;
  total: MinorUnits;
}

export interface InvoiceTotals {
  lineAmounts: MinorUnits[];
  /** The sum of `lineAmounts`. */
  subtotal: MinorUnits;
  /** One for each rate in use, highest first. */
  taxGroups: TaxGroup[];
  taxTotal: MinorUnits;
  /** What the printed rows need in order to add up to `total`. */
  rounding: MinorUnits;
  total: MinorUnits;
}

export function calculateExactSubtotal(lines: PricedLine[]): Decimal {
  return sumDecimals(
    lines.map(line => Decimal(line.quantity).times(line.unitPrice)),
  );
}

/** Normalized, so that `19.00` and `19` compare equal. */
export function getLineTaxRate(
  line: Pick<PricedLine, 'taxPct'>,
  terms: Pick<PricingTerms, 'taxPct'>,
): DecimalText {
  return toDecimalText(Decimal(line.taxPct ?? terms.taxPct));
}

function calculateTaxGroup(
  taxPct: DecimalText,
  groupSubtotal: Decimal,
  subtotal: Decimal,
  { currency, discount, isTaxIncluded }: PricingTerms,
): TaxGroup {
  const grossPct = Decimal(taxPct).plus(100);
  const pricePct = isTaxIncluded ? grossPct : Decimal(100);

  // The discounted share stays a fraction, so that each result divides only once.
  let numerator = groupSubtotal;
  let denominator = pricePct;
  if (!subtotal.eq(0)) {
    numerator = numerator.times(
      subtotal.minus(toMajorUnits(discount, currency)),
    );
    denominator = denominator.times(subtotal);
  }
  const toPercentOfNet = (percent: Decimal) =>
    toMinorUnits(numerator.times(percent).div(denominator), currency);

  return {
    taxPct,
    net: toPercentOfNet(Decimal(100)),
    tax: toPercentOfNet(Decimal(taxPct)),
    total: toPercentOfNet(grossPct),
  };
}

/** Works on exact decimals and rounds the total once for each tax rate in use. */
export function calculateTotals(
  lines: PricedLine[],
  terms: PricingTerms,
): InvoiceTotals {
  const exactSubtotal = calculateExactSubtotal(lines);
  const linesByRate = groupBy(lines, line => getLineTaxRate(line, terms));
  const taxGroups = Object.entries(linesByRate).map(([taxPct, groupLines]) =>
    calculateTaxGroup(
      taxPct,
      calculateExactSubtotal(groupLines),
      exactSubtotal,
      terms,
    ),
  );

  const lineAmounts = lines.map(line =>
    toMinorUnits(calculateExactSubtotal([line]), terms.currency),
  );
  const subtotal = sumAmounts(lineAmounts);
  const taxTotal = sumAmounts(taxGroups.map(group => group.tax));
  const total = sumAmounts(taxGroups.map(group => group.total));
  const addedTax = terms.isTaxIncluded ? 0 : taxTotal;
  return {
    lineAmounts,
    subtotal,
    taxGroups: sortBy(taxGroups, group => -Number(group.taxPct)),
    taxTotal,
    rounding: total - (subtotal - terms.discount + addedTax),
    total,
  };
}

export function listTaxParts({ taxGroups }: InvoiceTotals): TaxPart[] {
  return taxGroups.map(({ taxPct, total, tax }) => ({
    taxPct,
    amount: total,
    taxAmount: tax,
  }));
}
