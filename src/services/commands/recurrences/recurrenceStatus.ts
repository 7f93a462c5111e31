import { pauseInputSchema } from '../../../domain/recurrences/recurrenceInput';
import { findOccurrenceOnOrAfter } from '../../../domain/recurrences/schedule';
import { idInputSchema } from '../../../domain/validation';
import {
  getRecurrence,
  removeRecurrence,
  updateRecurrence,
} from '../../storage/repositories/recurrences';
import { defineCommand } from '../defineCommand';

/** Resuming skips the occurrences that fell in the pause. */
export const setRecurrencePaused = defineCommand(
  pauseInputSchema,
  async ({ db, today }, { id, isPaused }) => {
    const recurrence = await getRecurrence(db, id);
    const isResuming = recurrence.isPaused && !isPaused;
    const nextDate =
      isResuming && recurrence.nextDate < today
        ? findOccurrenceOnOrAfter(recurrence, today)
        : recurrence.nextDate;
    await updateRecurrence(db, id, { isPaused, nextDate });
    return { ...recurrence, isPaused, nextDate };
  },
);

/** The records that it added are kept. */
export const deleteRecurrence = defineCommand(idInputSchema, ({ db }, { id }) =>
  removeRecurrence(db, id),
);
