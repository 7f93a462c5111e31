import { addDays, type IsoDate } from '../dates/isoDate';
import type { DecimalText } from '../money/decimal';
import { type MinorUnits, toMajorText } from '../money/money';
import type { Invoice, InvoiceLine } from './invoice';
import type { InvoiceInput } from './invoiceInput';

/** A rate of zero is an empty field. */
export function toTaxInput(taxPct: DecimalText): DecimalText | null {
  return taxPct === '0' ? null : taxPct;
}

/** A discount of zero is an empty field. */
export function toDiscountInput(
  discount: MinorUnits,
  currency: string,
): DecimalText | null {
  return discount === 0 ? null : toMajorText(discount, currency);
}

/** The input that saves `invoice` unchanged. */
export function toInvoiceInput(invoice: Invoice, lines: InvoiceLine[]) {
  const { discount, currency } = invoice;
  return {
    id: invoice.id,
    businessId: invoice.businessId,
    kind: invoice.kind === 'quote' ? 'quote' : 'invoice',
    contactId: invoice.contactId,
    projectId: invoice.projectId,
    currency,
    fxRateToBase: invoice.fxRateToBase,
    lines,
    taxPct: toTaxInput(invoice.taxPct),
    isTaxIncluded: invoice.isTaxIncluded,
    discount: toDiscountInput(discount, currency),
    issueDate: invoice.issueDate,
    dueDate: invoice.dueDate,
    supplyDate: invoice.supplyDate,
    notes: invoice.notes,
  } satisfies InvoiceInput;
}

/** The input for a new document with the content of `source` and new dates. */
export function copyInvoiceInput<Input extends InvoiceInput>(
  source: Input,
  issueDate: IsoDate,
  paymentTermsDays: number,
) {
  const { id, ...content } = source;
  return {
    ...content,
    issueDate,
    dueDate: addDays(issueDate, paymentTermsDays),
    supplyDate: null,
  };
}
