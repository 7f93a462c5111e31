import {
  countDaysBetween,
  type IsoDate,
  type IsoDateTime,
  toIsoDate,
} from './dates/isoDate';

const BACKUP_INTERVAL_DAYS = 30;

/** `firstChangeAt` is the time of the oldest change that no backup holds. */
export function hasBackupIntervalElapsed(
  firstChangeAt: IsoDateTime | null,
  today: IsoDate,
): boolean {
  if (firstChangeAt === null) {
    return false;
  }
  const firstChangeDate = toIsoDate(firstChangeAt);
  return countDaysBetween(firstChangeDate, today) >= BACKUP_INTERVAL_DAYS;
}
