import pick from 'lodash/pick';
import { type Figures, hasRecordedTax } from '../figures';
import { type MinorUnits, sumAmounts } from '../money/money';

export const TAX_BASES = ['paymentDate', 'invoiceDate'] as const;

export type TaxBasis = (typeof TAX_BASES)[number];

export const TAX_FIGURE_NAMES = [
  'taxCollected',
  'taxOnPurchases',
  'taxRemitted',
  'taxOwed',
] as const;

export type TaxSummary = Record<
  TaxBasis,
  Pick<Figures, (typeof TAX_FIGURE_NAMES)[number]>
>;

/** Null where no tax is recorded. A purchase has one date, so only the tax on sales differs. */
export function summarizeTax(
  figures: Figures,
  invoicedTax: MinorUnits,
): TaxSummary | null {
  if (!hasRecordedTax(figures) && invoicedTax === 0) {
    return null;
  }
  const paymentDate = pick(figures, TAX_FIGURE_NAMES);
  return {
    paymentDate,
    invoiceDate: {
      ...paymentDate,
      taxCollected: invoicedTax,
      taxOwed: sumAmounts([
        figures.taxOwed,
        -figures.taxCollected,
        invoicedTax,
      ]),
    },
  };
}
