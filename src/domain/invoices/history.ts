import sortBy from 'lodash/sortBy';
import { type MinorUnits, sumRecordAmounts } from '../money/money';
import type { InvoiceEvent } from './invoice';
import type { InvoiceDetails } from './invoiceDetails';
import { canUndoSettlement, type Settlement } from './settlement';

export interface SettlementEntry extends Settlement {
  /** What the bank kept of a payment. */
  fee: MinorUnits;
  /** What a credit note paid back. */
  refund: MinorUnits;
  creditNoteNumber: string | undefined;
  canUndo: boolean;
}

type HistoryEntry = InvoiceEvent | SettlementEntry;

export function isSettlementEntry(
  entry: HistoryEntry,
): entry is SettlementEntry {
  return 'amount' in entry;
}

function toSettlementEntry(
  settlement: Settlement,
  { invoice, settlements, transactions, children }: InvoiceDetails,
): SettlementEntry {
  const booked = transactions.find(({ id }) => id === settlement.transactionId);
  const fees = transactions.filter(
    ({ parentId, currency }) =>
      parentId === booked?.id && currency === invoice.currency,
  );
  return {
    ...settlement,
    fee: sumRecordAmounts(fees),
    refund: booked?.isRefund ? booked.amount : 0,
    creditNoteNumber: children.find(({ id }) => id === settlement.creditNoteId)
      ?.number,
    canUndo: canUndoSettlement(settlement.id, invoice.total, settlements),
  };
}

/** Events and settlements, with the most recently recorded first. */
export function buildHistory(details: InvoiceDetails): HistoryEntry[] {
  const entries = [
    ...details.events,
    ...details.settlements.map(settlement =>
      toSettlementEntry(settlement, details),
    ),
  ];
  return sortBy(entries, [
    entry => (isSettlementEntry(entry) ? entry.createdAt : entry.occurredAt),
    entry => entry.id,
  ]).reverse();
}
