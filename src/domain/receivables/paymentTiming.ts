import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';

/** Only a client's latest paid invoices count, so that a change in behavior shows. */
export const TIMING_SAMPLE_SIZE = 12;

export interface PaymentTiming {
  /** From the issue date to the last payment. */
  daysToPay: number;
  /** From the due date to the last payment. */
  daysLate: number;
}

/** Keyed by `contactId`. A client with no paid invoice has no entry. */
export type PaymentTimings = Map<string | null, PaymentTiming>;

/** The median, because one disputed invoice would distort a mean. Never negative. */
function getMedianDayCount(dayCounts: number[]): number {
  const middle = (dayCounts.length - 1) / 2;
  const middleValues = sortBy(dayCounts).slice(
    Math.floor(middle),
    Math.ceil(middle) + 1,
  );
  return Math.max(0, Math.round(mean(middleValues)));
}

export function calculatePaymentTimings(
  paidInvoices: (PaymentTiming & { contactId: string })[],
): PaymentTimings {
  const invoicesByContact = groupBy(paidInvoices, 'contactId');
  return new Map(
    Object.entries(invoicesByContact).map(([contactId, invoices]) => [
      contactId,
      {
        daysToPay: getMedianDayCount(
          invoices.map(({ daysToPay }) => daysToPay),
        ),
        daysLate: getMedianDayCount(invoices.map(({ daysLate }) => daysLate)),
      },
    ]),
  );
}
