import pick from 'lodash/pick';
import { type Figures, hasRecordedTax } from '../figures';
import type { DecimalText } from '../money/decimal';
import { type MinorUnits, sumAmounts } from '../money/money';

export const TAX_BASES = ['paymentDate', 'invoiceDate'] as const;

export type TaxBasis = (typeof TAX_BASES)[number];

export const TAX_FIGURE_NAMES = [
  'taxCollected',
  'taxOnPurchases',
  'taxRemitted',
  'taxOwed',
] as const;

export type TaxFigureName = (typeof TAX_FIGURE_NAMES)[number];

/** In the base currency. */
export interface TaxRateTotal {
  /** Null for the records that have a tax amount but no rate. */
  taxPct: DecimalText | null;
  /** The taxed amount, without the tax. */
  net: MinorUnits;
  tax: MinorUnits;
}

/** Each list starts with its highest rate. */
export interface TaxByRate {
  /** Received income, by payment date. */
  receipts: TaxRateTotal[];
  /** Sent invoices less credit notes, plus other income on the day of the sale, paid or not. */
  sales: TaxRateTotal[];
  purchases: TaxRateTotal[];
}

export type TaxSummary = Record<TaxBasis, Pick<Figures, TaxFigureName>> & {
  /** Each list adds up to its figure, or is empty when no rate is known. */
  rates: Record<TaxBasis, Partial<Record<TaxFigureName, TaxRateTotal[]>>>;
};

function omitIfUnrated(totals: TaxRateTotal[]): TaxRateTotal[] {
  return totals.some(({ taxPct }) => taxPct !== null) ? totals : [];
}

/** Null where no tax is recorded. A purchase has one date, so only the tax on sales differs. */
export function summarizeTax(
  figures: Figures,
  { receipts, sales, purchases }: TaxByRate,
): TaxSummary | null {
  if (!hasRecordedTax(figures) && sales.length === 0) {
    return null;
  }
  const invoicedTax = sumAmounts(sales.map(({ tax }) => tax));
  const paymentDate = pick(figures, TAX_FIGURE_NAMES);
  const taxOnPurchases = omitIfUnrated(purchases);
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
    rates: {
      paymentDate: { taxCollected: omitIfUnrated(receipts), taxOnPurchases },
      invoiceDate: { taxCollected: omitIfUnrated(sales), taxOnPurchases },
    },
  };
}
