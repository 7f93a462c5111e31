import type { IsoDate, IsoDateTime } from '../dates/isoDate';
import { ValidationError } from '../errors';
import { type MinorUnits, sumAmounts } from '../money/money';
import type { Invoice, StoredInvoiceStatus } from './invoice';

export type SettlementKind = 'payment' | 'creditNote' | 'writeOff';

/** One reduction of an invoice's balance. */
export interface Settlement {
  id: string;
  invoiceId: string;
  kind: SettlementKind;
  /** In the invoice's currency. A credit note above the balance is a refund. */
  amount: MinorUnits;
  date: IsoDate;
  /** Null when the settlement books no money, tax or cost. */
  transactionId: string | null;
  creditNoteId: string | null;
  createdAt: IsoDateTime;
}

/** Only a payment can precede its invoice, as a deposit. */
export function assertValidSettlementDate(
  { kind, date }: Pick<Settlement, 'kind' | 'date'>,
  { issueDate }: Pick<Invoice, 'issueDate'>,
  field = 'date',
) {
  if (kind !== 'payment' && date < issueDate) {
    throw new ValidationError({
      field,
      key: 'invoices.errors.dateBeforeInvoice',
    });
  }
}

/** The date that a credit note or write-off starts with. An invoice can be dated ahead. */
export function getDefaultSettlementDate(
  { issueDate }: Pick<Invoice, 'issueDate'>,
  today: IsoDate,
): IsoDate {
  return issueDate > today ? issueDate : today;
}

export function sumSettlements(
  settlements: Pick<Settlement, 'kind' | 'amount'>[],
  kind: SettlementKind,
): MinorUnits {
  return sumAmounts(
    settlements
      .filter(settlement => settlement.kind === kind)
      .map(settlement => settlement.amount),
  );
}

export function getSettledStatus(
  total: MinorUnits,
  settlements: Pick<Settlement, 'kind' | 'amount'>[],
): StoredInvoiceStatus {
  const settledAmount = sumAmounts(settlements.map(({ amount }) => amount));
  if (settlements.length === 0 || settledAmount < total) {
    return 'sent';
  }
  if (settlements.some(({ kind }) => kind === 'writeOff')) {
    return 'writtenOff';
  }
  const isFullyCredited =
    total > 0 && sumSettlements(settlements, 'creditNote') === total;
  return isFullyCredited ? 'credited' : 'paid';
}

/** A credit note or a write-off was worked out from the lines, so they lock them. */
export function canCorrect(
  { status }: Pick<Invoice, 'status'>,
  settlements: Pick<Settlement, 'kind'>[],
): boolean {
  return (
    (status === 'sent' || status === 'paid') &&
    settlements.every(({ kind }) => kind === 'payment')
  );
}

export function canVoid(
  { kind, status }: Pick<Invoice, 'kind' | 'status'>,
  settlements: Pick<Settlement, 'kind'>[],
): boolean {
  return kind === 'invoice' && status === 'sent' && settlements.length === 0;
}

/** The amount of a later refund or write-off depends on the settlements before it. */
export function canUndoSettlement(
  id: string,
  total: MinorUnits,
  settlements: Pick<Settlement, 'id' | 'kind' | 'amount'>[],
): boolean {
  const hasRefund = sumAmounts(settlements.map(({ amount }) => amount)) > total;
  const hasWriteOff = settlements.some(({ kind }) => kind === 'writeOff');
  return settlements.at(-1)?.id === id || !(hasRefund || hasWriteOff);
}

/** The settlement that returning to sent removes. It is never an earlier deposit. */
export function findLastPaymentOrWriteOff(
  settlements: Settlement[],
): Settlement | undefined {
  return settlements.filter(({ kind }) => kind !== 'creditNote').at(-1);
}

export function canReturnToSent(
  { status, total }: Pick<Invoice, 'status' | 'total'>,
  settlements: Settlement[],
): boolean {
  const last = findLastPaymentOrWriteOff(settlements);
  return (
    (status === 'paid' || status === 'writtenOff') &&
    last !== undefined &&
    canUndoSettlement(last.id, total, settlements)
  );
}
