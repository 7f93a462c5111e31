import pick from 'lodash/pick';
import { addDays, type IsoDate } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import { toMajorText } from '../../../domain/money/money';
import type { Recurrence } from '../../../domain/recurrences/recurrence';
import { occurrenceInputSchema } from '../../../domain/recurrences/recurrenceInput';
import {
  findOccurrenceOnOrAfter,
  hasEnded,
  listOccurrenceDates,
} from '../../../domain/recurrences/schedule';
import {
  findRecurrence,
  updateRecurrence,
} from '../../storage/repositories/recurrences';
import {
  getTransaction,
  insertTransactions,
} from '../../storage/repositories/transactions/transactions';
import { type CommandContext, defineCommand } from '../defineCommand';
import { saveInvoice } from '../invoices/saveInvoice';
import { saveTransaction } from '../transactions/saveTransaction';

/** A recurrence's stored rate must not replace the rate that the owner last typed. */
function withReadOnlySettings(context: CommandContext): CommandContext {
  return {
    ...context,
    settings: { ...context.settings, updateSettings: async () => {} },
  };
}

/** True when occurrences differ only in their dates: they take no number and move no stock. */
export function canCopyOccurrences(recurrence: Recurrence): boolean {
  return (
    recurrence.kind !== 'invoice' && recurrence.template.soldItems.length === 0
  );
}

function getDueDate({ paymentTermsDays }: Recurrence, date: IsoDate) {
  return paymentTermsDays === null ? null : addDays(date, paymentTermsDays);
}

function saveRecord(
  context: CommandContext,
  recurrence: Recurrence,
  date: IsoDate,
): Promise<{ id: string }> {
  const fields = pick(recurrence, [
    'businessId',
    'contactId',
    'projectId',
    'currency',
    'fxRateToBase',
    'notes',
  ]);
  if (recurrence.kind === 'invoice') {
    return saveInvoice(context, {
      ...recurrence.template,
      ...fields,
      issueDate: date,
      dueDate: addDays(date, recurrence.paymentTermsDays),
    });
  }
  return saveTransaction(context, {
    ...recurrence.template,
    ...fields,
    type: recurrence.kind,
    isRefund: recurrence.isRefund,
    categoryId: recurrence.categoryId,
    amount: toMajorText(recurrence.amount, recurrence.currency),
    status: 'pending',
    date,
    dueDate: getDueDate(recurrence, date),
  });
}

/** Repeats the saved transaction on each later date that is due, in one statement. */
async function copyToLaterDates(
  { db, today }: CommandContext,
  recurrence: Recurrence,
  transactionId: string,
) {
  const original = await getTransaction(db, transactionId);
  const laterDates = listOccurrenceDates(recurrence, today).slice(1);
  const copies = laterDates.map(date => ({
    ...original,
    id: createId(),
    date,
    dueDate: original.dueDate && getDueDate(recurrence, date),
  }));
  await insertTransactions(db, copies);
  return copies;
}

/**
 * Adds the record, with its later copies if `canCopyOccurrences`, and advances
 * the schedule in one SQL transaction. Returns the number added: zero when
 * `date` is no longer next, as after another connection added it.
 */
export const addOccurrence = defineCommand(
  occurrenceInputSchema,
  async (context, { id, date }) => {
    const recurrence = await findRecurrence(context.db, id);
    if (
      recurrence?.nextDate !== date ||
      recurrence.isPaused ||
      hasEnded(recurrence)
    ) {
      return 0;
    }
    const record = await saveRecord(
      withReadOnlySettings(context),
      recurrence,
      date,
    );
    const copies = canCopyOccurrences(recurrence)
      ? await copyToLaterDates(context, recurrence, record.id)
      : [];
    const lastRecord = copies.at(-1) ?? { id: record.id, date };
    const addedCount = 1 + copies.length;
    await updateRecurrence(context.db, id, {
      nextDate: findOccurrenceOnOrAfter(
        recurrence,
        addDays(lastRecord.date, 1),
      ),
      lastDate: lastRecord.date,
      lastRecordId: lastRecord.id,
      unannouncedCount: recurrence.unannouncedCount + addedCount,
    });
    return addedCount;
  },
);
