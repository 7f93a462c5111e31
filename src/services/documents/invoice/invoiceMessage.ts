import { isPastDue } from '../../../domain/dates/overdue';
import { i18n } from '../../../i18n/i18n';
import { buildCoverMessage } from '../coverMessage';
import { getDocumentTitle } from './headingView';
import type { InvoiceSource } from './invoiceSource';

function getMessageName({ variant, invoice, amountDue, today }: InvoiceSource) {
  if (invoice.status === 'void') {
    return 'void';
  }
  if (invoice.kind === 'invoice' && amountDue === 0) {
    return 'settled';
  }
  return variant === 'reminder' && isPastDue(invoice.dueDate, today)
    ? 'overdue'
    : variant;
}

export function buildInvoiceMessage(source: InvoiceSource) {
  const { variant, invoice, amountDue, seller, formatters } = source;
  const amount = invoice.kind === 'invoice' ? amountDue : invoice.total;
  const values = {
    title: getDocumentTitle(source),
    number: invoice.number,
    seller: seller.name,
    amount: formatters.formatMoney(amount, invoice.currency),
    dueDate: formatters.formatDate(invoice.dueDate),
    parentNumber: source.parent?.number,
  };
  const subjectName = variant === 'reminder' ? 'reminder' : 'document';
  return buildCoverMessage(
    { seller, client: source.recipient },
    i18n.t(`documents.subjects.${subjectName}`, values),
    i18n.t(`documents.messages.${getMessageName(source)}`, values),
  );
}
