import type { Notifier } from '../../../src/services/device/notifier';
import { showDialog } from '../support/overlay';
import { SystemDialog } from '../support/SystemDialog';
import {
  deliverDueNotifications,
  displayedNotifications,
  notificationPermission,
  pendingNotifications,
  removeNotification,
  upsertNotification,
} from './notificationState';
import { PermissionSelect } from './PermissionSelect';

const pressListeners = new Set<(id: string) => void>();

// A press before the app subscribes is the one that launched it.
let launchPressId: string | null = null;

export function pressNotification(id: string) {
  removeNotification(displayedNotifications, id);
  launchPressId = pressListeners.size === 0 ? id : null;
  pressListeners.forEach(listener => listener(id));
}

export const notifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    upsertNotification(pendingNotifications, {
      id,
      fireAt: fireAt.toISOString(),
      title,
      body,
    });
    deliverDueNotifications();
  },
  cancel: async id => removeNotification(pendingNotifications, id),
  listPendingIds: async () => pendingNotifications.get().map(({ id }) => id),
  permissionState: async () => notificationPermission.get(),
  // The first request is granted. The panel simulates a refusal.
  async requestPermission() {
    if (notificationPermission.get() === 'undetermined') {
      notificationPermission.set('granted');
    }
    return notificationPermission.get();
  },
  async openSystemSettings() {
    void showDialog(close => (
      <SystemDialog title="System settings" onCancel={close}>
        <PermissionSelect />
        <button onClick={() => close()}>Back to Sumleaf</button>
      </SystemDialog>
    ));
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    if (launchPressId !== null) {
      pressNotification(launchPressId);
    }
    return () => pressListeners.delete(listener);
  },
};
