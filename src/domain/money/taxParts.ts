import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { DecimalText } from './decimal';
import { type MinorUnits, sumAmounts } from './money';

/** The part of a record's amount that is taxed at one rate. */
export interface TaxPart {
  taxPct: DecimalText;
  /** Includes `taxAmount`. */
  amount: MinorUnits;
  taxAmount: MinorUnits;
}

export interface StoredTaxPart extends TaxPart {
  baseAmount: MinorUnits;
  baseTaxAmount: MinorUnits;
}

type AmountScaler = (amount: MinorUnits) => MinorUnits;

/** Scales the running total, so that successive results add up to the scaled sum. */
function createCumulativeScaler(scaleAmount: AmountScaler): AmountScaler {
  let total = 0;
  return amount => {
    total += amount;
    return scaleAmount(total) - scaleAmount(total - amount);
  };
}

export function scaleTaxParts(
  parts: TaxPart[],
  scaleAmount: AmountScaler,
): TaxPart[] {
  const scaleNextAmount = createCumulativeScaler(scaleAmount);
  const scaleNextTax = createCumulativeScaler(scaleAmount);
  return parts.map(({ taxPct, amount, taxAmount }) => ({
    taxPct,
    amount: scaleNextAmount(amount),
    taxAmount: scaleNextTax(taxAmount),
  }));
}

export function toStoredTaxParts(
  parts: TaxPart[],
  toBase: AmountScaler,
): StoredTaxPart[] {
  const convertNextAmount = createCumulativeScaler(toBase);
  const convertNextTax = createCumulativeScaler(toBase);
  return parts.map(({ taxPct, amount, taxAmount }) => ({
    taxPct,
    amount,
    taxAmount,
    baseAmount: convertNextAmount(amount),
    baseTaxAmount: convertNextTax(taxAmount),
  }));
}

export function sumTaxParts(parts: TaxPart[]) {
  return {
    amount: sumAmounts(parts.map(part => part.amount)),
    taxAmount: sumAmounts(parts.map(part => part.taxAmount)),
  };
}

export function negateTaxParts(parts: TaxPart[]): TaxPart[] {
  return scaleTaxParts(parts, amount => -amount);
}

/** Highest rate first. */
export function subtractTaxParts(
  parts: TaxPart[],
  subtractedParts: TaxPart[],
): TaxPart[] {
  const partsByRate = groupBy(
    [...parts, ...negateTaxParts(subtractedParts)],
    'taxPct',
  );
  const differences = Object.entries(partsByRate).map(
    ([taxPct, rateParts]) => ({ taxPct, ...sumTaxParts(rateParts) }),
  );
  return sortBy(differences, part => -Number(part.taxPct));
}
