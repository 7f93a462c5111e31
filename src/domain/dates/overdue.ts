import { addDays, type IsoDate } from './isoDate';

/** The latest due date that counts as overdue. Due today is not overdue. */
export function getOverdueCutoff(today: IsoDate): IsoDate {
  return addDays(today, -1);
}

export function isPastDue(dueDate: IsoDate | null, today: IsoDate): boolean {
  return dueDate !== null && dueDate <= getOverdueCutoff(today);
}
