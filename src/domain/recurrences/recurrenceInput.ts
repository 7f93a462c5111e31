import { z } from 'zod';
import { addDays, type IsoDate } from '../dates/isoDate';
import { ValidationError } from '../errors';
import { invoiceInputSchema } from '../invoices/invoiceInput';
import { transactionInputSchema } from '../transactions/transactionInput';
import {
  allowNull,
  createIntegerSchema,
  dateSchema,
  idSchema,
  requireValue,
} from '../validation';
import type { Recurrence } from './recurrence';
import {
  countOccurrences,
  findOccurrenceOnOrAfter,
  FREQUENCIES,
  hasEnded,
  type Schedule,
} from './schedule';

const MAX_PAST_OCCURRENCE_COUNT = 500;
const MAX_DAYS_UNTIL_DUE = 3650;

const paymentTermsSchema = createIntegerSchema(0, MAX_DAYS_UNTIL_DUE);

const scheduleInputSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  /** Ignored unless `nextDate` is one of its occurrences. */
  startDate: allowNull(dateSchema),
  nextDate: dateSchema,
  endDate: allowNull(dateSchema),
});

export type ScheduleInput = z.output<typeof scheduleInputSchema>;

export const transactionRecurrenceInputSchema = transactionInputSchema
  .omit({ date: true, dueDate: true, status: true, attachments: true })
  .extend({
    ...scheduleInputSchema.shape,
    categoryId: requireValue(idSchema, 'recurrences.errors.categoryRequired'),
    paymentTermsDays: allowNull(paymentTermsSchema),
  });

export type TransactionRecurrenceInput = z.input<
  typeof transactionRecurrenceInputSchema
>;

export const invoiceRecurrenceInputSchema = z
  .object(invoiceInputSchema.shape)
  .omit({ kind: true, issueDate: true, dueDate: true, supplyDate: true })
  .extend({
    ...scheduleInputSchema.shape,
    paymentTermsDays: paymentTermsSchema,
  });

export type InvoiceRecurrenceInput = z.input<
  typeof invoiceRecurrenceInputSchema
>;

export const pauseInputSchema = z.object({
  id: idSchema,
  isPaused: z.boolean(),
});

export const occurrenceInputSchema = z.object({
  id: idSchema,
  date: dateSchema,
});

/** The schedule that saving `input` gives. It never returns to a date that was added. */
export function resolveSchedule(
  { frequency, startDate, nextDate, endDate }: ScheduleInput,
  existing?: Pick<Recurrence, 'lastDate' | 'isPaused'>,
): Schedule {
  const isStartDateKept =
    startDate !== null &&
    findOccurrenceOnOrAfter({ frequency, startDate }, nextDate) === nextDate;
  const rule = { frequency, startDate: isStartDateKept ? startDate : nextDate };
  const lastDate = existing?.lastDate;
  const earliestDate =
    lastDate && lastDate >= nextDate ? addDays(lastDate, 1) : nextDate;
  return {
    ...rule,
    nextDate: findOccurrenceOnOrAfter(rule, earliestDate),
    endDate,
    isPaused: existing?.isPaused ?? false,
  };
}

/** An existing schedule may be given an end date that has passed, which ends it. */
export function assertValidSchedule(
  schedule: Schedule,
  today: IsoDate,
  isNew: boolean,
) {
  if (isNew && hasEnded(schedule)) {
    throw new ValidationError({
      field: 'endDate',
      key: 'recurrences.errors.endBeforeStart',
    });
  }
  if (countOccurrences(schedule, today) > MAX_PAST_OCCURRENCE_COUNT) {
    throw new ValidationError({
      field: 'nextDate',
      key: 'recurrences.errors.tooManyPastDates',
      params: { maximum: MAX_PAST_OCCURRENCE_COUNT },
    });
  }
}
