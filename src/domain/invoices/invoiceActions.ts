import compact from 'lodash/compact';
import { canCredit } from './creditNote';
import type { Invoice } from './invoice';
import type { InvoiceDetails } from './invoiceDetails';
import { canCorrect, canReturnToSent, canVoid } from './settlement';

export type InvoiceActionName =
  | 'send'
  | 'markSent'
  | 'share'
  | 'remind'
  | 'preview'
  | 'markPaid'
  | 'recordPayment'
  | 'accept'
  | 'decline'
  | 'convert'
  | 'openInvoice'
  | 'edit'
  | 'correct'
  | 'credit'
  | 'duplicate'
  | 'repeat'
  | 'returnToSent'
  | 'writeOff'
  | 'void'
  | 'delete';

type ActionSubject = Pick<
  InvoiceDetails,
  'invoice' | 'settlements' | 'children'
>;

/** The invoice that a quote was turned into, unless it was voided since. */
export function findQuoteInvoice(children: Invoice[]): Invoice | undefined {
  return children.find(
    ({ kind, status }) => kind === 'invoice' && status !== 'void',
  );
}

/** Every action that the document allows, in menu order. */
export function listInvoiceActions({
  invoice,
  settlements,
  children,
}: ActionSubject): InvoiceActionName[] {
  const { kind, status } = invoice;
  const isDraft = status === 'draft';
  const isUnpaid = kind === 'invoice' && status === 'sent';
  const hasBalance = invoice.balance > 0;
  const isInvoiced = findQuoteInvoice(children) !== undefined;
  const isOpenQuote = kind === 'quote' && !isDraft && !isInvoiced;

  return compact<InvoiceActionName>([
    isDraft && 'send',
    isDraft && 'edit',
    isDraft && 'markSent',
    isUnpaid && 'markPaid',
    hasBalance && 'recordPayment',
    hasBalance && 'remind',
    isOpenQuote && 'convert',
    isOpenQuote && status !== 'accepted' && 'accept',
    isOpenQuote && status !== 'declined' && 'decline',
    isInvoiced && 'openInvoice',
    'preview',
    !isDraft && 'share',
    kind !== 'creditNote' && 'duplicate',
    kind === 'invoice' && status !== 'void' && 'repeat',
    canCorrect(invoice, settlements) && 'correct',
    canCredit(invoice, settlements) && 'credit',
    canReturnToSent(invoice, settlements) && 'returnToSent',
    hasBalance && 'writeOff',
    (canVoid(invoice, settlements) || status === 'issued') && 'void',
    isDraft && 'delete',
  ]);
}

/** The action that normally follows from the document's state. */
export function getNextAction({
  invoice: { kind, status },
  children,
}: ActionSubject): InvoiceActionName {
  if (status === 'draft') {
    return 'send';
  }
  if (kind !== 'quote') {
    return status === 'sent' ? 'markPaid' : 'share';
  }
  if (findQuoteInvoice(children)) {
    return 'openInvoice';
  }
  return status === 'declined' ? 'duplicate' : 'convert';
}
