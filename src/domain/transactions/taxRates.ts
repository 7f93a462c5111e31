import { Decimal, toDecimalText } from '../money/decimal';
import type { MinorUnits } from '../money/money';
import { sumTaxParts, type TaxPart, toStoredTaxParts } from '../money/taxParts';
import type { Transaction } from './transaction';

type TaxRates = Pick<Transaction, 'taxPct' | 'taxParts'>;

type TaxedAmount = Pick<Transaction, 'amount' | 'taxAmount' | 'taxPct'> & {
  taxParts: TaxPart[] | null;
};

const NO_RATES: TaxRates = { taxPct: null, taxParts: null };

/**
 * The rate columns to store. `taxPct` takes precedence. Parts that do not add up,
 * as after the owner typed another tax amount, are dropped.
 */
export function resolveTaxRates(
  { amount, taxAmount, taxPct, taxParts }: TaxedAmount,
  toBase: (amount: MinorUnits) => MinorUnits,
): TaxRates {
  const statedParts =
    taxPct === null ? taxParts : [{ taxPct, amount, taxAmount }];
  if (statedParts === null) {
    return NO_RATES;
  }
  const parts = statedParts
    .filter(part => part.amount !== 0 || part.taxAmount !== 0)
    .map(part => ({ ...part, taxPct: toDecimalText(Decimal(part.taxPct)) }));
  const sums = sumTaxParts(parts);
  const taxedPart = parts.find(part => part.taxPct !== '0');
  if (!taxedPart || sums.amount !== amount || sums.taxAmount !== taxAmount) {
    return NO_RATES;
  }
  return parts.length === 1
    ? { taxPct: taxedPart.taxPct, taxParts: null }
    : { taxPct: null, taxParts: toStoredTaxParts(parts, toBase) };
}
