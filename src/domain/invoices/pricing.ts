import { UserError, ValidationError } from '../errors';
import { readAmount, readExchangeRate } from '../money/amountInput';
import { convertToBase, isWithinAmountLimit, MAX_AMOUNT } from '../money/money';
import type { DocumentContent } from './invoiceInput';
import { calculateExactSubtotal, calculateTotals } from './totals';

function assertValidSubtotal({ lines, discount }: DocumentContent) {
  const subtotal = calculateExactSubtotal(lines);
  if (subtotal.lt(0)) {
    throw new UserError('invoices.errors.negativeSubtotal');
  }
  if (subtotal.gt(MAX_AMOUNT)) {
    throw new UserError('invoices.errors.totalTooLarge');
  }
  if (subtotal.lt(discount ?? 0)) {
    throw new ValidationError({
      field: 'discount',
      key: 'invoices.errors.discountAboveSubtotal',
    });
  }
}

/** Validates the sums of `content` and returns the money fields to store. */
export function priceDocument(
  content: DocumentContent,
  currency: string,
  baseCurrency: string,
) {
  assertValidSubtotal(content);
  const terms = {
    currency,
    taxPct: content.taxPct,
    isTaxIncluded: content.isTaxIncluded,
    discount: readAmount('discount', content.discount, currency),
  };
  const { total, taxTotal } = calculateTotals(content.lines, terms);
  // A negative line at a higher tax rate can outweigh a positive subtotal.
  if (total < 0) {
    throw new UserError('invoices.errors.negativeSubtotal');
  }

  const fxRateToBase = readExchangeRate(
    content.fxRateToBase,
    currency,
    baseCurrency,
  );
  const toBase = (amount: number) =>
    convertToBase({ amount, currency }, fxRateToBase, baseCurrency);
  const baseTotal = toBase(total);
  if (
    !isWithinAmountLimit({ amount: total, currency }) ||
    !isWithinAmountLimit({ amount: baseTotal, currency: baseCurrency })
  ) {
    throw new UserError('invoices.errors.totalTooLarge');
  }
  const baseTaxTotal = toBase(taxTotal);
  return { ...terms, fxRateToBase, total, taxTotal, baseTotal, baseTaxTotal };
}
