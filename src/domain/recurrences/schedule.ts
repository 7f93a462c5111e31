import range from 'lodash/range';
import { DAYS_PER_WEEK } from '../dates/intervals';
import {
  addDays,
  addMonths,
  countDaysBetween,
  type IsoDate,
} from '../dates/isoDate';

export const FREQUENCIES = [
  'weekly',
  'monthly',
  'quarterly',
  'yearly',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

interface RepeatRule {
  frequency: Frequency;
  /** Every occurrence is counted from this date, so a short month shifts no later one. */
  startDate: IsoDate;
}

export interface Schedule extends RepeatRule {
  /** The first occurrence that has not been added. */
  nextDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate | null;
  isPaused: boolean;
}

const MONTH_COUNTS = { monthly: 1, quarterly: 3, yearly: 12 };
const MAX_INTERVAL_DAYS = {
  weekly: 7,
  monthly: 31,
  quarterly: 92,
  yearly: 366,
};

function getOccurrence({ frequency, startDate }: RepeatRule, index: number) {
  return frequency === 'weekly'
    ? addDays(startDate, DAYS_PER_WEEK * index)
    : addMonths(startDate, MONTH_COUNTS[frequency] * index);
}

function findIndexOnOrAfter(rule: RepeatRule, date: IsoDate): number {
  const dayCount = Math.max(0, countDaysBetween(rule.startDate, date));
  let index = Math.floor(dayCount / MAX_INTERVAL_DAYS[rule.frequency]);
  while (getOccurrence(rule, index) < date) {
    index += 1;
  }
  return index;
}

export function findOccurrenceOnOrAfter(rule: RepeatRule, date: IsoDate) {
  return getOccurrence(rule, findIndexOnOrAfter(rule, date));
}

/** For repeating a record dated `startDate`: neither that date again nor a past one. */
export function findFirstRepeatDate(rule: RepeatRule, today: IsoDate) {
  return getOccurrence(rule, Math.max(1, findIndexOnOrAfter(rule, today)));
}

function listOccurrenceIndexes(schedule: Schedule, lastDate: IsoDate) {
  const { nextDate, endDate, isPaused } = schedule;
  const cutoff = endDate !== null && endDate < lastDate ? endDate : lastDate;
  if (isPaused || cutoff < nextDate) {
    return [];
  }
  return range(
    findIndexOnOrAfter(schedule, nextDate),
    findIndexOnOrAfter(schedule, addDays(cutoff, 1)),
  );
}

/** The dates still to be added, through `lastDate`. A paused schedule has none. */
export function listOccurrenceDates(
  schedule: Schedule,
  lastDate: IsoDate,
): IsoDate[] {
  return listOccurrenceIndexes(schedule, lastDate).map(index =>
    getOccurrence(schedule, index),
  );
}

export function countOccurrences(schedule: Schedule, lastDate: IsoDate) {
  return listOccurrenceIndexes(schedule, lastDate).length;
}

export function hasEnded({ nextDate, endDate }: Schedule): boolean {
  return endDate !== null && nextDate > endDate;
}
