import { toIsoDate, toLocalInstant } from '../domain/dates/isoDate';
import type { DeviceServices } from './device/deviceServices';
import { createDiagnostics } from './diagnostics/diagnostics';
import { createBooksCheck } from './reminders/booksCheck';
import { buildAdditionsMessage } from './reminders/messages';
import { displayMessage } from './reminders/notificationSync';
import { MORNING_TIME } from './reminders/planReminders';
import { openServices, type Services } from './services';
import { listUnannouncedAdditions } from './storage/repositories/recurrences';

const NIGHT_TIME = '21:00';

function isDaytime(now: Date): boolean {
  const today = toIsoDate(now);
  return (
    now >= toLocalInstant(today, MORNING_TIME) &&
    now < toLocalInstant(today, NIGHT_TIME)
  );
}

/** The additions stay unannounced, because the owner may never see this notification. */
async function notifyOfAdditions(services: Services) {
  const additions = await listUnannouncedAdditions(services.db);
  const permission = await services.notifier.permissionState();
  if (additions.length > 0 && permission === 'granted') {
    await displayMessage(services, buildAdditionsMessage(additions));
  }
}

/** Runs with no screen, on a database connection of its own. */
export async function runBackgroundCheck(device: DeviceServices) {
  const services = await openServices(device);
  const checkBooks = createBooksCheck(services, createDiagnostics(services), {
    requestPermission: async () => 'undetermined',
    async announceOutcome({ addedCount }) {
      // At night, `planReminders` schedules the notification for `MORNING_TIME` instead.
      if (addedCount > 0 && isDaytime(services.clock.now())) {
        await notifyOfAdditions(services);
      }
    },
  });
  await checkBooks();
  await services.db.destroy();
}
