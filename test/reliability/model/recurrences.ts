import { sortBy } from 'lodash';
import { findById, type Model } from './books';
import { shiftDays, shiftMonths } from './calendar';

const MONTH_COUNTS = { monthly: 1, quarterly: 3, yearly: 12 };

/** Every date is counted from `startDate`, so a short month shifts no later one. */
function listDates({ frequency, startDate }, lastDate: string) {
  const dates = [];
  for (let date = startDate; date <= lastDate;) {
    dates.push(date);
    date =
      frequency === 'weekly'
        ? shiftDays(startDate, 7 * dates.length)
        : shiftMonths(startDate, MONTH_COUNTS[frequency] * dates.length);
  }
  return dates;
}

/** A recurrence waits while its client, its category or one of its items is gone. */
function isActive(model: Model, recurrence): boolean {
  const { lines, soldItems, contactId, categoryId, isPaused } = recurrence;
  const hasItems = (lines ?? soldItems).every(
    ({ itemId }) =>
      !itemId || findById(model.items, itemId)?.isArchived === false,
  );
  return !isPaused && hasItems && (lines ? contactId : categoryId) !== null;
}

/** Oldest first. Dates before `earliestDate` were added or skipped. */
export function listDueOccurrences(model: Model) {
  const occurrences = model.recurrences
    .filter(recurrence => isActive(model, recurrence))
    .flatMap(recurrence =>
      listDates(recurrence, model.today)
        .filter(date => date >= recurrence.earliestDate)
        .filter(
          date => recurrence.endDate === null || date <= recurrence.endDate,
        )
        .map(date => ({ recurrence, date })),
    );
  return sortBy(occurrences, 'date', 'recurrence.id');
}
