import dayjs from 'dayjs';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import { addDays, toIsoDate } from '../../domain/dates/isoDate';
import { getFormatters } from '../../i18n/formatters';
import type { PermissionState } from '../device/notifier';
import type { Services } from '../services';
import { listUnannouncedAdditions } from '../storage/repositories/recurrences';
import {
  listItemsAwaitingAlert,
  listUnpaidInvoicesDueFrom,
  type LowStockItem,
  markLowAlertsSent,
} from '../storage/repositories/reminders';
import { buildLowStockMessages } from './messages';
import { type Message, toNotificationId } from './notification';
import { type PlanInput, planReminders, type Reminder } from './planReminders';

/** Resolves `undetermined` when no prompt can be shown. */
export type PermissionRequest = () => Promise<PermissionState>;

export async function displayMessage(
  { notifier, clock }: Services,
  { subject, title, body }: Message,
) {
  await notifier.schedule(toNotificationId(subject), clock.now(), title, body);
}

async function readPlanInput({
  db,
  clock,
  locale,
  settings: store,
}: Services): Promise<PlanInput> {
  const settings = store.getSettings();
  // Android delivers an inexact alarm up to an hour late. A reminder stays in
  // the plan at least that long, so that it is not cancelled before it shows.
  const since = dayjs(clock.now()).subtract(1, 'hour').startOf('hour').toDate();
  const maxOverdueDayCount = max(settings.invoiceReminderDays) ?? 0;
  return {
    since,
    settings,
    unpaidInvoices: await listUnpaidInvoicesDueFrom(
      db,
      addDays(toIsoDate(since), -maxOverdueDayCount),
    ),
    additions: await listUnannouncedAdditions(db),
    formatters: getFormatters(locale.languageTag),
  };
}

/** Most commands change no reminder, so the last plan is reused while its input holds. */
function createCachedPlanner() {
  let cached = { key: '', plan: [] as Reminder[] };
  return (input: PlanInput) => {
    const key = JSON.stringify([input, input.since.getTimezoneOffset()]);
    if (key !== cached.key) {
      cached = { key, plan: planReminders(input) };
    }
    return cached.plan;
  };
}

/** The flag is set last, so that an alert that failed to show is tried again. */
async function sendLowStockAlerts(services: Services, items: LowStockItem[]) {
  if (items.length === 0) {
    return;
  }
  for (const message of buildLowStockMessages(items)) {
    await displayMessage(services, message);
  }
  await markLowAlertsSent(
    services.db,
    items.map(item => item.id),
  );
}

/**
 * Returns the function that makes the notifier match the books and settings.
 * Its calls must not overlap. The first one recreates every reminder, because
 * a force stop removes Android's alarms but leaves their ids listed.
 */
export function createNotificationSync(
  services: Services,
  requestPermission: PermissionRequest,
) {
  const { db, notifier, clock } = services;
  const getPlan = createCachedPlanner();
  let appliedPlan = new Map<string, Reminder>();

  async function applyPlan(plan: Reminder[]) {
    const pendingIds = await notifier.listPendingIds();
    const plannedIds = plan.map(reminder => reminder.id);
    for (const id of difference(pendingIds, plannedIds)) {
      await notifier.cancel(id);
    }
    for (const reminder of plan) {
      const { id, fireAt, title, body } = reminder;
      const isCurrent =
        pendingIds.includes(id) && isEqual(appliedPlan.get(id), reminder);
      if (!isCurrent && fireAt > clock.now()) {
        await notifier.schedule(id, fireAt, title, body);
      }
    }
    appliedPlan = new Map(plan.map(reminder => [reminder.id, reminder]));
  }

  return async function syncNotifications() {
    let permission = await notifier.permissionState();
    const plan = getPlan(await readPlanInput(services));
    const lowStockItems = await listItemsAwaitingAlert(db);
    const isPermissionRequired = plan.length > 0 || lowStockItems.length > 0;
    if (permission === 'undetermined' && isPermissionRequired) {
      permission = await requestPermission();
    }
    if (permission === 'granted') {
      await sendLowStockAlerts(services, lowStockItems);
    }
    await applyPlan(permission === 'granted' ? plan : []);
  };
}
