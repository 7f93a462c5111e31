import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { DAYS_PER_WEEK } from '../../domain/dates/intervals';
import {
  addDays,
  getWeekday,
  type IsoDate,
  toIsoDate,
  toLocalInstant,
} from '../../domain/dates/isoDate';
import type { RecurrenceAddition } from '../../domain/recurrences/recurrence';
import type { Settings } from '../../domain/settings';
import type { Formatters } from '../../i18n/formatters';
import type { UnpaidInvoice } from '../storage/repositories/reminders';
import {
  buildAdditionsMessage,
  buildFollowUpMessages,
  buildPeriodicMessage,
} from './messages';
import { type Message, toNotificationId } from './notification';

/** Android holds 50 pending notifications, and iOS 64. */
const MAX_PENDING_COUNT = 48;

/** When a notification fires if the owner has not chosen its time. */
export const MORNING_TIME = '09:00';

// These come before invoice follow-ups. Later ones only fill unused slots.
const RESERVED_DAILY_COUNT = 7;
const RESERVED_WEEKLY_COUNT = 2;

export interface Reminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface PlanInput {
  /** Only reminders that fire after this instant are planned. */
  since: Date;
  settings: Pick<
    Settings,
    'dailyReminderTime' | 'weeklyCheckIn' | 'invoiceReminderDays'
  >;
  unpaidInvoices: UnpaidInvoice[];
  /** Recurring records that the app has not announced on screen. */
  additions: RecurrenceAddition[];
  formatters: Formatters;
}

/** Each reminder is a one-shot, because Android's repeats drift with daylight saving. */
function toReminder(
  { subject, title, body }: Message,
  date: IsoDate,
  time: string,
): Reminder {
  const id = toNotificationId(subject, `${date}T${time}`);
  return { id, fireAt: toLocalInstant(date, time), title, body };
}

function planDailyReminders({ since, settings }: PlanInput): Reminder[] {
  const time = settings.dailyReminderTime;
  if (time === null) {
    return [];
  }
  const message = buildPeriodicMessage('dailyLog');
  const firstDate = toIsoDate(since);
  return range(MAX_PENDING_COUNT + 1)
    .map(index => toReminder(message, addDays(firstDate, index), time))
    .filter(reminder => reminder.fireAt > since);
}

function planWeeklyReminders({ since, settings }: PlanInput): Reminder[] {
  if (settings.weeklyCheckIn === null) {
    return [];
  }
  const { weekday, time } = settings.weeklyCheckIn;
  const message = buildPeriodicMessage('weeklyCheckIn');
  const sinceDate = toIsoDate(since);
  const firstDate = addDays(sinceDate, weekday - getWeekday(sinceDate));
  return range(MAX_PENDING_COUNT + 1)
    .map(index =>
      toReminder(message, addDays(firstDate, DAYS_PER_WEEK * index), time),
    )
    .filter(reminder => reminder.fireAt > since);
}

function planFollowUps({
  since,
  settings,
  unpaidInvoices,
  formatters,
}: PlanInput): Reminder[] {
  const invoicesByDueDate = Object.entries(groupBy(unpaidInvoices, 'dueDate'));
  const followUps = uniq(settings.invoiceReminderDays).flatMap(
    overdueDayCount =>
      invoicesByDueDate.flatMap(([dueDate, invoices]) => {
        const date = addDays(dueDate, overdueDayCount);
        return invoices.map(invoice => ({ invoice, overdueDayCount, date }));
      }),
  );
  const firstDate = toIsoDate(since);
  return sortBy(Object.entries(groupBy(followUps, 'date')), ([date]) => date)
    .filter(([date]) => date >= firstDate)
    .slice(0, MAX_PENDING_COUNT + 1)
    .flatMap(([date, dayFollowUps]) =>
      buildFollowUpMessages(dayFollowUps, formatters).map(message =>
        toReminder(message, date, MORNING_TIME),
      ),
    )
    .filter(reminder => reminder.fireAt > since);
}

/** Records added at night are announced in the morning. */
function planAnnouncement({ since, additions }: PlanInput): Reminder[] {
  const date = max(additions.map(addition => addition.lastDate));
  if (!date) {
    return [];
  }
  const reminder = toReminder(
    buildAdditionsMessage(additions),
    date,
    MORNING_TIME,
  );
  return reminder.fireAt > since ? [reminder] : [];
}

/** The notifications that should be pending, soonest first. */
export function planReminders(input: PlanInput): Reminder[] {
  const daily = planDailyReminders(input);
  const weekly = planWeeklyReminders(input);
  const remindersByPriority = [
    ...planAnnouncement(input),
    ...daily.slice(0, RESERVED_DAILY_COUNT),
    ...weekly.slice(0, RESERVED_WEEKLY_COUNT),
    ...planFollowUps(input),
    ...sortBy(
      [
        ...daily.slice(RESERVED_DAILY_COUNT),
        ...weekly.slice(RESERVED_WEEKLY_COUNT),
      ],
      'fireAt',
    ),
  ];
  return sortBy(remindersByPriority.slice(0, MAX_PENDING_COUNT), 'fireAt');
}
