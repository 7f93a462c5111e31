import type { Clock } from '../../src/services/device/deviceServices';
import type { PermissionState } from '../../src/services/device/notifier';

/** Records notifications in `pending` and `displayed`. A test may set `permission`. */
export function createMemoryNotifier(clock: Clock) {
  const notifier = {
    permission: 'granted' as PermissionState,
    pending: new Map(),
    displayed: [],
    async schedule(id: string, fireAt: Date, title: string, body: string) {
      const notification = { id, fireAt, title, body };
      if (fireAt > clock.now()) {
        notifier.pending.set(id, notification);
      } else if (notifier.permission === 'granted') {
        notifier.displayed.push(notification);
      }
    },
    async cancel(id: string) {
      notifier.pending.delete(id);
    },
    listPendingIds: async () => [...notifier.pending.keys()],
    permissionState: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = 'granted';
      }
      return notifier.permission;
    },
  };
  return notifier;
}
