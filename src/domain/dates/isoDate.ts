import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Its string order is its date order. */
export type IsoDate = string;

/** An instant in UTC, as `Date.toISOString` prints it. */
export type IsoDateTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const ALL_TIME: DateRange = { from: '1000-01-01', to: '2999-12-31' };

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

export function isIsoDate(text: string): boolean {
  // An impossible day such as 30 February rolls over to another day number.
  return (
    /^[12]\d{3}-(0[1-9]|1[0-2])-\d{2}$/.test(text) &&
    new Date(`${text}T00:00:00Z`).getUTCDate() === getDayOfMonth(text)
  );
}

/** The calendar day of `instant` in the phone's time zone. */
export function toIsoDate(instant: Date | IsoDateTime): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** The instant at which the phone's wall clock shows `time` (`HH:mm`) on `date`. */
export function toLocalInstant(date: IsoDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.

/** Days since 1 January 1970. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const midnight = new Date((toDayNumber(date) + dayCount) * MS_PER_DAY);
  return midnight.toISOString().slice(0, ISO_DATE_FORMAT.length);
}

/** Clamps to the end of a shorter month: 31 January plus one is 28 February. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return dayjs.utc(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function countDays(range: DateRange): number {
  return countDaysBetween(range.from, range.to) + 1;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function isSameYear(date: IsoDate, otherDate: IsoDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return dayjs.utc(date).day() || 7;
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function listDays(range: DateRange): IsoDate[] {
  const length = countDays(range);
  return Array.from({ length }, (_, index) => addDays(range.from, index));
}
