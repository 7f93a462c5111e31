import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../../i18n/i18n';
import type { Notifier, PermissionState } from '../notifier';
import { keyValueStore } from './keyValueStore';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

// Notifee throws unless the timestamp is still in the future when it checks,
// and iOS truncates it to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

function buildNotification(
  id: string,
  title: string,
  body: string,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Android renders the title and body as HTML, and they can hold user text. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Android 13 and later report DENIED before the first request. */
async function isAwaitingFirstRequest(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    (await keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

async function getPermissionState(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAwaitingFirstRequest()) ? 'undetermined' : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

export const notifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    // Creating an existing channel keeps the owner's settings for it.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('device.notificationChannel'),
      sound: 'default',
    });
    const notification = buildNotification(id, title, body);
    if (fireAt.getTime() < Date.now() + MIN_TRIGGER_DELAY_MS) {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // This type fires in Doze and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  listPendingIds: () => notifee.getTriggerNotificationIds(),

  permissionState: getPermissionState,

  async requestPermission() {
    await notifee.requestPermission();
    await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermissionState();
  },

  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  subscribeToPresses,
};
