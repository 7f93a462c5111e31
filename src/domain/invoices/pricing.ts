import { UserError, ValidationError } from '../errors';
import { readAmount, readExchangeRate } from '../money/amountInput';
import {
  convertToBase,
  isWithinAmountLimit,
  MAX_AMOUNT,
  type MinorUnits,
} from '../money/money';
import { toStoredTaxParts } from '../money/taxParts';
import type { DocumentContent } from './invoiceInput';
import {
  calculateExactSubtotal,
  calculateTotals,
  type InvoiceTotals,
  listTaxParts,
} from './totals';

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

export function buildDocumentTaxParts(
  totals: InvoiceTotals,
  toBase: (amount: MinorUnits) => MinorUnits,
) {
  const parts = listTaxParts(totals);
  return parts.some(({ taxPct }) => taxPct !== '0')
    ? toStoredTaxParts(parts, toBase)
    : null;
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
  const totals = calculateTotals(content.lines, terms);
  const { total, taxTotal } = totals;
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
  return {
    ...terms,
    fxRateToBase,
    total,
    taxTotal,
    baseTotal,
    baseTaxTotal,
    taxParts: buildDocumentTaxParts(totals, toBase),
  };
}
