import { setClock } from './standIns/clock';
import { diagnosticReports } from './standIns/crashReporter';
import { device } from './standIns/device';
import {
  notificationPermission,
  pendingNotifications,
} from './standIns/notifier/notificationState';
import { requestedTask } from './startupTasks';

/** What the panel operates, published on `window` for the browser tests. */
export const devControls = {
  device,
  setClock,
  notificationPermission,
  pendingNotifications,
  diagnosticReports,
  requestedTask,
};

declare global {
  interface Window {
    /** Assigned once the app has started. */
    devControls: typeof devControls;
  }
}
