import pick from 'lodash/pick';
import { addDays, type IsoDate } from '../../../domain/dates/isoDate';
import { toMajorText } from '../../../domain/money/money';
import type { Recurrence } from '../../../domain/recurrences/recurrence';
import { occurrenceInputSchema } from '../../../domain/recurrences/recurrenceInput';
import {
  findOccurrenceOnOrAfter,
  hasEnded,
} from '../../../domain/recurrences/schedule';
import {
  findRecurrence,
  updateRecurrence,
} from '../../storage/repositories/recurrences';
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
  const { paymentTermsDays } = recurrence;
  return saveTransaction(context, {
    ...recurrence.template,
    ...fields,
    type: recurrence.kind,
    isRefund: recurrence.isRefund,
    categoryId: recurrence.categoryId,
    amount: toMajorText(recurrence.amount, recurrence.currency),
    status: 'pending',
    date,
    dueDate: paymentTermsDays === null ? null : addDays(date, paymentTermsDays),
  });
}

/**
 * Adds the record and advances the schedule in one SQL transaction. Returns
 * false when `date` is no longer next, as after another connection added it.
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
      return false;
    }
    const record = await saveRecord(
      withReadOnlySettings(context),
      recurrence,
      date,
    );
    await updateRecurrence(context.db, id, {
      nextDate: findOccurrenceOnOrAfter(recurrence, addDays(date, 1)),
      lastDate: date,
      lastRecordId: record.id,
      unannouncedCount: recurrence.unannouncedCount + 1,
    });
    return true;
  },
);
