import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {
  Decimal,
  type DecimalText,
  MAX_DECIMALS,
  roundDecimal,
  toDecimalText,
} from '../money/decimal';
import {
  type MinorUnits,
  sumAmounts,
  toMajorUnits,
  toMinorUnits,
} from '../money/money';
import type { Invoice, InvoiceLine } from './invoice';
import type { InvoiceDetails } from './invoiceDetails';
import { type Settlement, sumSettlements } from './settlement';
import {
  calculateExactSubtotal,
  calculateTotals,
  getLineTaxRate,
  type PricedLine,
} from './totals';

/** The part of an invoice that no credit note covers yet. */
export interface UncreditedContent {
  lines: InvoiceLine[];
  discount: MinorUnits;
}

export function getCreditableAmount(
  { total }: Pick<Invoice, 'total'>,
  settlements: Settlement[],
): MinorUnits {
  return total - sumSettlements(settlements, 'creditNote');
}

export function canCredit(
  invoice: Invoice,
  settlements: Settlement[],
): boolean {
  return (
    invoice.kind === 'invoice' &&
    (invoice.status === 'sent' || invoice.status === 'paid') &&
    getCreditableAmount(invoice, settlements) > 0
  );
}

/** Lowers the quantity of the matching line, or else appends a negative line. */
function subtractLine(
  lines: InvoiceLine[],
  credited: InvoiceLine,
): InvoiceLine[] {
  const match = lines.find(
    line =>
      isEqual(omit(line, 'quantity'), omit(credited, 'quantity')) &&
      Decimal(line.quantity).gte(credited.quantity),
  );
  if (!match) {
    const unitPrice = toDecimalText(Decimal(credited.unitPrice).neg());
    return [...lines, { ...credited, unitPrice, itemId: null }];
  }
  const quantity = toDecimalText(
    Decimal(match.quantity).minus(credited.quantity),
  );
  return quantity === '0'
    ? lines.filter(line => line !== match)
    : lines.map(line => (line === match ? { ...line, quantity } : line));
}

/** A line that changes the total by `amount`, including its tax at `taxPct`. */
function createRoundingLine(
  amount: MinorUnits,
  taxPct: DecimalText | null,
  invoice: Invoice,
) {
  const addedTaxPct = invoice.isTaxIncluded
    ? 0
    : getLineTaxRate({ taxPct }, invoice);
  const unitPrice = toMajorUnits(amount, invoice.currency)
    .times(100)
    .div(Decimal(addedTaxPct).plus(100));
  return {
    quantity: '1',
    unitPrice: toDecimalText(roundDecimal(unitPrice, MAX_DECIMALS.unitPrice)),
    taxPct,
    itemId: null,
  };
}

/** `creditedLines` are the lines of the invoice's issued credit notes. */
export function getUncreditedContent(
  details: InvoiceDetails,
  creditedLines: InvoiceLine[],
  roundingDescription: string,
): UncreditedContent {
  const { invoice, children, settlements } = details;
  const creditedDiscounts = children
    .filter(({ status }) => status === 'issued')
    .map(creditNote => creditNote.discount);
  const discount = Math.max(
    0,
    invoice.discount - sumAmounts(creditedDiscounts),
  );
  const lines = creditedLines.reduce(subtractLine, details.lines);

  // Each earlier credit note was rounded on its own, so the rest can miss by a cent.
  const difference =
    getCreditableAmount(invoice, settlements) -
    calculateTotals(lines, { ...invoice, discount }).total;
  if (difference === 0) {
    return { lines, discount };
  }
  const taxPct = (lines[0] ?? details.lines[0])?.taxPct ?? null;
  const roundingLine = {
    ...createRoundingLine(difference, taxPct, invoice),
    description: roundingDescription,
  };
  return { lines: [...lines, roundingLine], discount };
}

/** The share of the uncredited discount that belongs to `creditLines`. */
export function prorateDiscount(
  uncredited: UncreditedContent,
  creditLines: PricedLine[],
  currency: string,
): MinorUnits {
  const wholeSubtotal = calculateExactSubtotal(uncredited.lines);
  const creditSubtotal = calculateExactSubtotal(creditLines);
  if (creditSubtotal.lte(0)) {
    return 0;
  }
  if (creditSubtotal.gte(wholeSubtotal)) {
    return uncredited.discount;
  }
  const discount = toMajorUnits(uncredited.discount, currency);
  return toMinorUnits(
    discount.times(creditSubtotal).div(wholeSubtotal),
    currency,
  );
}

/** A credit lowers the balance first, and whatever exceeds it is refunded. */
export function splitCredit(balance: MinorUnits, credit: MinorUnits) {
  return {
    remainingBalance: Math.max(0, balance - credit),
    refund: Math.max(0, credit - balance),
  };
}
