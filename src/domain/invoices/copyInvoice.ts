import { addDays, type IsoDate } from '../dates/isoDate';
import { toMajorText } from '../money/money';
import type { Invoice, InvoiceLine } from './invoice';
import type { InvoiceInput } from './invoiceInput';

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
    taxPct: invoice.taxPct,
    isTaxIncluded: invoice.isTaxIncluded,
    discount: discount === 0 ? null : toMajorText(discount, currency),
    issueDate: invoice.issueDate,
    dueDate: invoice.dueDate,
    supplyDate: invoice.supplyDate,
    notes: invoice.notes,
  } satisfies InvoiceInput;
}

/** The input for a new document with the content of `source` and new dates. */
export function copyInvoiceInput(
  source: InvoiceInput,
  issueDate: IsoDate,
  paymentTermsDays: number,
): InvoiceInput {
  return {
    ...source,
    id: undefined,
    issueDate,
    dueDate: addDays(issueDate, paymentTermsDays),
    supplyDate: null,
  };
}
