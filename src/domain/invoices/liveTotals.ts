import { UserError } from '../errors';
import { toMinorUnits } from '../money/money';
import type { InvoiceInput, LineInput } from './invoiceInput';
import {
  calculateTotals,
  getLineTaxRate,
  type InvoiceTotals,
  type PricedLine,
  type PricingTerms,
} from './totals';

type TypedLine = Pick<LineInput, keyof PricedLine>;

type TypedContent = Pick<
  InvoiceInput,
  'taxPct' | 'isTaxIncluded' | 'discount'
> & { currency: string; lines: TypedLine[] };

/** An empty quantity or price counts as zero. */
export function toPricedLines(lines: TypedLine[]): PricedLine[] {
  return lines.map(line => ({
    quantity: line.quantity ?? '0',
    unitPrice: line.unitPrice ?? '0',
    taxPct: line.taxPct ?? null,
  }));
}

/**
 * The totals of a form that is still being filled in. Null when a tax rate is
 * negative or the result is too large to be exact.
 */
export function calculateLiveTotals(
  content: TypedContent,
): { terms: PricingTerms; totals: InvoiceTotals } | null {
  const { currency } = content;
  try {
    const terms = {
      currency,
      taxPct: content.taxPct ?? '0',
      isTaxIncluded: content.isTaxIncluded ?? false,
      discount: toMinorUnits(content.discount ?? '0', currency),
    };
    const lines = toPricedLines(content.lines);
    // An included rate of -100 would divide by zero.
    const hasNegativeRate = lines.some(
      line => Number(getLineTaxRate(line, terms)) < 0,
    );
    return hasNegativeRate
      ? null
      : { terms, totals: calculateTotals(lines, terms) };
  } catch (error) {
    if (error instanceof UserError) {
      return null;
    }
    throw error;
  }
}
