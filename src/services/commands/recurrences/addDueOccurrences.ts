import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { toIsoDate } from '../../../domain/dates/isoDate';
import { findMissingRecord } from '../../../domain/recurrences/recurrence';
import { listOccurrenceDates } from '../../../domain/recurrences/schedule';
import { listDueRecurrences } from '../../storage/repositories/recurrences';
import type { CommandServices } from '../defineCommand';
import { addOccurrence, canCopyOccurrences } from './addOccurrence';

/**
 * Adds every missed occurrence, oldest first so that invoice numbers follow
 * their dates. Each commits alone, so a failure stops only its own recurrence.
 */
export async function addDueOccurrences(
  services: CommandServices,
  onError: (error: unknown) => Promise<void>,
) {
  const today = toIsoDate(services.clock.now());
  const [valid, blocked] = partition(
    await listDueRecurrences(services.db, today),
    recurrence => findMissingRecord(recurrence) === null,
  );
  const occurrences = valid.flatMap(recurrence => {
    const dates = listOccurrenceDates(recurrence, today);
    const savedDates = canCopyOccurrences(recurrence)
      ? dates.slice(0, 1)
      : dates;
    return savedDates.map(date => ({ id: recurrence.id, date }));
  });

  const blockedIds = blocked.map(recurrence => recurrence.id);
  let addedCount = 0;
  for (const occurrence of sortBy(occurrences, 'date')) {
    try {
      addedCount += await addOccurrence(services, occurrence);
    } catch (error) {
      blockedIds.push(occurrence.id);
      await onError(error);
    }
  }
  return { addedCount, blockedIds };
}
