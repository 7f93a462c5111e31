import pick from 'lodash/pick';
import { countDaysBetween, type IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import { toInvoiceInput } from '../../../domain/invoices/copyInvoice';
import type { Invoice, InvoiceLine } from '../../../domain/invoices/invoice';
import { toMajorText } from '../../../domain/money/money';
import type {
  InvoiceRecurrence,
  RecurrenceDetails,
  TransactionRecurrence,
} from '../../../domain/recurrences/recurrence';
import type {
  InvoiceRecurrenceInput,
  ScheduleInput,
  TransactionRecurrenceInput,
} from '../../../domain/recurrences/recurrenceInput';
import { findFirstRepeatDate } from '../../../domain/recurrences/schedule';
import type { TransactionValues } from '../../transactions/editor/transactionValues';

export type TransactionRecurrenceValues = Required<TransactionRecurrenceInput>;
export type InvoiceRecurrenceValues = Required<InvoiceRecurrenceInput>;

const STORED_FIELDS = [
  'id',
  'businessId',
  'contactId',
  'projectId',
  'currency',
  'fxRateToBase',
  'paymentTermsDays',
  'notes',
  'frequency',
  'startDate',
  'nextDate',
  'endDate',
] as const;

function createScheduleValues(
  sourceDate: IsoDate,
  today: IsoDate,
): ScheduleInput {
  const rule = { frequency: 'monthly', startDate: sourceDate } as const;
  return { ...rule, nextDate: findFirstRepeatDate(rule, today), endDate: null };
}

/** A new schedule that repeats `source`. */
export function createTransactionValues(
  source: TransactionValues,
  today: IsoDate,
): TransactionRecurrenceValues {
  const { date, dueDate, status, attachments, ...content } = source;
  return {
    ...content,
    ...createScheduleValues(date, today),
    id: createId(),
    paymentTermsDays:
      dueDate && dueDate >= date ? countDaysBetween(date, dueDate) : null,
  };
}

/** A new schedule that repeats `invoice`. */
export function createInvoiceValues(
  { invoice, lines }: { invoice: Invoice; lines: InvoiceLine[] },
  today: IsoDate,
): InvoiceRecurrenceValues {
  const { kind, issueDate, dueDate, supplyDate, ...content } = toInvoiceInput(
    invoice,
    lines,
  );
  return {
    ...content,
    ...createScheduleValues(issueDate, today),
    id: createId(),
    paymentTermsDays: countDaysBetween(issueDate, dueDate),
  };
}

/** Leaves out the missing items, so that saving repairs the recurrence. */
export function toTransactionValues(
  recurrence: RecurrenceDetails & TransactionRecurrence,
): TransactionRecurrenceValues {
  const { template, missingItemIds } = recurrence;
  return {
    ...pick(recurrence, [...STORED_FIELDS, 'categoryId', 'isRefund']),
    ...template,
    type: recurrence.kind,
    amount: toMajorText(recurrence.amount, recurrence.currency),
    soldItems: template.soldItems.filter(
      ({ itemId }) => !missingItemIds.includes(itemId),
    ),
  };
}

/** A line whose item is missing stays as plain text, so that saving repairs the recurrence. */
export function toInvoiceValues(
  recurrence: RecurrenceDetails & InvoiceRecurrence,
): InvoiceRecurrenceValues {
  const { template, missingItemIds } = recurrence;
  return {
    ...pick(recurrence, STORED_FIELDS),
    ...template,
    lines: template.lines.map(line =>
      line.itemId && missingItemIds.includes(line.itemId)
        ? { ...line, itemId: null }
        : line,
    ),
  };
}
