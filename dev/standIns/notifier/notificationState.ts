import type { PermissionState } from '../../../src/services/device/notifier';
import { clock } from '../clock';
import { createStoredValue, type StoredValue } from '../support/storedValue';

interface LocalNotification {
  id: string;
  /** As `Date.toISOString` prints it. */
  fireAt: string;
  title: string;
  body: string;
}

type NotificationList = StoredValue<LocalNotification[]>;

export const notificationPermission = createStoredValue<PermissionState>(
  'notificationPermission',
  'undetermined',
);

export const pendingNotifications = createStoredValue<LocalNotification[]>(
  'pendingNotifications',
  [],
);

export const displayedNotifications = createStoredValue<LocalNotification[]>(
  'displayedNotifications',
  [],
);

export function removeNotification(list: NotificationList, id: string) {
  list.set(list.get().filter(notification => notification.id !== id));
}

/** Replaces a notification with the same `id` and keeps the earliest first. */
export function upsertNotification(
  list: NotificationList,
  notification: LocalNotification,
) {
  const others = list.get().filter(({ id }) => id !== notification.id);
  list.set(
    [...others, notification].sort((first, second) =>
      first.fireAt.localeCompare(second.fireAt),
    ),
  );
}

/** As on a phone, a notification that is due without permission is dropped. */
export function deliverDueNotifications() {
  const now = clock.now().toISOString();
  const dueNotifications = pendingNotifications
    .get()
    .filter(({ fireAt }) => fireAt <= now);
  for (const notification of dueNotifications) {
    removeNotification(pendingNotifications, notification.id);
    if (notificationPermission.get() === 'granted') {
      upsertNotification(displayedNotifications, notification);
    }
  }
}
