import type { IconName } from '../../../components/ui/Icon';
import type { InvoiceActionName } from '../../../domain/invoices/invoiceActions';
import type { Tone } from '../../../theme/colors';

export const ACTION_STYLES: Record<
  InvoiceActionName,
  { icon: IconName; color: Tone }
> = {
  send: { icon: 'send-outline', color: 'positive' },
  markSent: { icon: 'send-check-outline', color: 'positive' },
  share: { icon: 'share-variant-outline', color: 'info' },
  remind: { icon: 'bell-outline', color: 'warning' },
  preview: { icon: 'eye-outline', color: 'info' },
  markPaid: { icon: 'check', color: 'positive' },
  recordPayment: { icon: 'cash-plus', color: 'positive' },
  accept: { icon: 'thumb-up-outline', color: 'positive' },
  decline: { icon: 'thumb-down-outline', color: 'neutral' },
  convert: { icon: 'file-replace-outline', color: 'positive' },
  openInvoice: { icon: 'file-document-outline', color: 'positive' },
  edit: { icon: 'pencil-outline', color: 'positive' },
  correct: { icon: 'pencil-outline', color: 'neutral' },
  credit: { icon: 'cash-refund', color: 'neutral' },
  duplicate: { icon: 'content-copy', color: 'neutral' },
  repeat: { icon: 'repeat', color: 'neutral' },
  returnToSent: { icon: 'undo', color: 'negative' },
  writeOff: { icon: 'cash-remove', color: 'negative' },
  void: { icon: 'cancel', color: 'negative' },
  delete: { icon: 'trash-can-outline', color: 'negative' },
};
