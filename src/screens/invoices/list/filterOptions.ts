import type {
  Invoice,
  InvoiceKind,
  InvoiceStatus,
} from '../../../domain/invoices/invoice';

type UsedStatus = Pick<Invoice, 'kind' | 'status'>;

const KINDS: InvoiceKind[] = ['invoice', 'quote', 'creditNote'];

const COMMON_STATUSES: Record<InvoiceKind, InvoiceStatus[]> = {
  invoice: ['draft', 'sent', 'overdue', 'paid'],
  quote: ['draft', 'sent', 'accepted', 'declined', 'expired'],
  creditNote: ['issued'],
};

const RARE_STATUSES: InvoiceStatus[] = ['credited', 'writtenOff', 'void'];

/** Quotes and credit notes are offered once there is one. */
export function listKindOptions(usedStatuses: UsedStatus[]): InvoiceKind[] {
  return KINDS.filter(
    kind => kind === 'invoice' || usedStatuses.some(used => used.kind === kind),
  );
}

/** A rare status is offered once a document has it. */
export function listStatusOptions(
  kind: InvoiceKind,
  usedStatuses: UsedStatus[],
): InvoiceStatus[] {
  const isUsed = (status: InvoiceStatus) =>
    usedStatuses.some(used => used.kind === kind && used.status === status);
  return [...COMMON_STATUSES[kind], ...RARE_STATUSES.filter(isUsed)];
}
