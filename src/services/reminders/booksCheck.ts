import { addDueOccurrences } from '../commands/recurrences/addDueOccurrences';
import { coalesceCalls } from '../concurrency/coalesceCalls';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Services } from '../services';
import {
  createNotificationSync,
  type PermissionRequest,
} from './notificationSync';

export type RecurrenceOutcome = Awaited<ReturnType<typeof addDueOccurrences>>;

interface CheckOptions {
  requestPermission: PermissionRequest;
  announceOutcome: (outcome: RecurrenceOutcome) => Promise<void>;
}

/**
 * Returns the check that the app and the background task share: it adds due
 * occurrences, then updates the notifier. It is serialized and never rejects.
 */
export function createBooksCheck(
  services: Services,
  { reportError }: Diagnostics,
  { requestPermission, announceOutcome }: CheckOptions,
) {
  const syncNotifications = createNotificationSync(services, requestPermission);
  const reportRecurrenceError = (error: unknown) =>
    reportError(error, 'recurrences');

  return coalesceCalls(async () => {
    await addDueOccurrences(services, reportRecurrenceError)
      .then(announceOutcome)
      .catch(reportRecurrenceError);
    await syncNotifications().catch(error =>
      reportError(error, 'notifications'),
    );
  });
}
