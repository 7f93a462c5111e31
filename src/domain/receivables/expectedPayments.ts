import { addDays, type DateRange, type IsoDate } from '../dates/isoDate';
import type { MinorUnits } from '../money/money';
import {
  findMissingRecord,
  isRecurringMoneyIn,
  type RecurrenceDetails,
  type RecurrenceKind,
} from '../recurrences/recurrence';
import { listOccurrenceDates } from '../recurrences/schedule';
import type { PaymentTimings } from './paymentTiming';
import type { Receivable } from './receivable';

export interface ExpectedPayment {
  kind: RecurrenceKind;
  isRecurring: boolean;
  /** The ID of the recurrence, invoice or transaction. */
  recordId: string;
  contactName: string | null;
  reference: string | null;
  date: IsoDate;
  /** In the base currency. Money out is negative. */
  amount: MinorUnits;
  /** Days added to the due date because the client usually pays late. */
  delayDays: number;
  /** The expected date has passed, so `date` is today. */
  isLate: boolean;
}

export interface ForecastSources {
  receivables: Receivable[];
  recurrences: RecurrenceDetails[];
  timings: PaymentTimings;
}

function getDelayDays(
  { kind, contactId }: Receivable | RecurrenceDetails,
  timings: PaymentTimings,
): number {
  return kind === 'invoice' ? (timings.get(contactId)?.daysLate ?? 0) : 0;
}

function toExpectedPayment(
  receivable: Receivable,
  timings: PaymentTimings,
  today: IsoDate,
): ExpectedPayment {
  const delayDays = getDelayDays(receivable, timings);
  const dueDate = receivable.dueDate ?? receivable.date;
  const date = delayDays > 0 ? addDays(dueDate, delayDays) : dueDate;
  return {
    kind: receivable.kind,
    isRecurring: false,
    recordId: receivable.id,
    contactName: receivable.clientName,
    reference: receivable.reference,
    date,
    amount: receivable.baseAmount,
    delayDays,
    isLate: receivable.dueDate !== null && date < today,
  };
}

function listRecurringPayments(
  recurrence: RecurrenceDetails,
  timings: PaymentTimings,
  lastDate: IsoDate,
): ExpectedPayment[] {
  const { kind, notes, categoryName, baseAmount, paymentTermsDays } =
    recurrence;
  const delayDays = getDelayDays(recurrence, timings);
  return listOccurrenceDates(recurrence, lastDate).map(occurrenceDate => ({
    kind,
    isRecurring: true,
    recordId: recurrence.id,
    contactName: recurrence.contactName,
    reference: kind === 'invoice' ? null : (notes ?? categoryName),
    date: addDays(occurrenceDate, (paymentTermsDays ?? 0) + delayDays),
    amount: isRecurringMoneyIn(recurrence) ? baseAmount : -baseAmount,
    delayDays,
    isLate: false,
  }));
}

/** `range` starts today. A payment expected before it moves to today. */
export function listExpectedPayments(
  { receivables, recurrences, timings }: ForecastSources,
  { from: today, to: lastDate }: DateRange,
): ExpectedPayment[] {
  const payments = [
    ...receivables.map(receivable =>
      toExpectedPayment(receivable, timings, today),
    ),
    ...recurrences
      .filter(recurrence => findMissingRecord(recurrence) === null)
      .flatMap(recurrence =>
        listRecurringPayments(recurrence, timings, lastDate),
      ),
  ];
  return payments
    .filter(payment => payment.amount !== 0 && payment.date <= lastDate)
    .map(payment =>
      payment.date < today ? { ...payment, date: today } : payment,
    );
}
