import { clockOffsetMs } from './clock';
import { notificationPermission } from './notifier/notificationState';

// react-native-web's AppState reports `active` on this event.
function reportForeground() {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** On a phone, the date and permissions change while the app is in the background. */
export function reportForegroundOnSystemChanges() {
  clockOffsetMs.subscribe(reportForeground);
  notificationPermission.subscribe(reportForeground);
}
