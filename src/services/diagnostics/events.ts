import attempt from 'lodash/attempt';
import { z } from 'zod';

/** An event is its name and time only. docs/privacy.md lists these names. */
export const EVENT_NAMES = [
  'appOpened',
  'changeSaved',
  'notificationOpened',
  'dashboardViewed',
  'transactionsViewed',
  'transactionEditorViewed',
  'projectsViewed',
  'invoicesViewed',
  'invoiceEditorViewed',
  'reportsViewed',
  'inventoryViewed',
  'recurrencesViewed',
  'statementImportsViewed',
  'backupViewed',
  'settingsViewed',
] as const;

export type EventName = (typeof EVENT_NAMES)[number];

const MAX_EVENT_COUNT = 200;
const MAX_EVENT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const queueSchema = z
  .array(z.object({ name: z.enum(EVENT_NAMES), occurredAt: z.iso.datetime() }))
  .catch([]);

/** Oldest first. */
type EventQueue = z.output<typeof queueSchema>;

/** A missing or unreadable queue is empty. */
export function parseQueue(json: string | null): EventQueue {
  return queueSchema.parse(attempt(JSON.parse, json));
}

export function trimQueue(queue: EventQueue, now: Date): EventQueue {
  return queue
    .filter(
      event => now.getTime() - Date.parse(event.occurredAt) <= MAX_EVENT_AGE_MS,
    )
    .slice(-MAX_EVENT_COUNT);
}
