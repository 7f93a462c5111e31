import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { Decimal, toDecimalText } from '../money/decimal';
import {
  type MinorUnits,
  sumAmounts,
  toMajorUnits,
  toMinorUnits,
} from '../money/money';
import type { Invoice, InvoiceLine } from './invoice';
import type { InvoiceDetails } from './invoiceDetails';
import { type Settlement, sumSettlements } from './settlement';
import { calculateExactSubtotal, type PricedLine } from './totals';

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

/** `creditedLines` are the lines of the invoice's issued credit notes. */
export function getUncreditedContent(
  { invoice, lines, children }: InvoiceDetails,
  creditedLines: InvoiceLine[],
): UncreditedContent {
  const creditedDiscounts = children
    .filter(({ status }) => status === 'issued')
    .map(({ discount }) => discount);
  return {
    lines: creditedLines.reduce(subtractLine, lines),
    discount: Math.max(0, invoice.discount - sumAmounts(creditedDiscounts)),
  };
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
