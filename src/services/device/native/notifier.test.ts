import { createAsyncStorageModule } from '../../../../test/nativeModules/asyncStorageModule';
import {
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';
import { createNotifeeModule } from '../../../../test/nativeModules/notifeeModule';

const TOMORROW = new Date(Date.now() + 86_400_000);

// The values of Notifee's `AuthorizationStatus`.
const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;
const PROVISIONAL = 2;

function loadNotifier(platform, apiLevel = 34) {
  const notifee = createNotifeeModule();
  startNativeRuntime(platform, {
    NotifeeApiModule: notifee,
    RNAsyncStorage: createAsyncStorageModule(),
  });
  jest
    .spyOn(require('react-native').Platform, 'Version', 'get')
    .mockReturnValue(apiLevel);
  return { notifee, notifier: require('./notifier').notifier };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a future time creates a one-shot inexact alarm', async () => {
    const { notifee, notifier } = loadNotifier(platform);
    const { AlarmType, RepeatFrequency } = require('@notifee/react-native');

    await notifier.schedule('daily', TOMORROW, 'Title', 'Body');

    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'daily', title: 'Title', body: 'Body' },
      {
        timestamp: TOMORROW.getTime(),
        repeatFrequency: RepeatFrequency.NONE,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  test.each([-1000, 0, 500])(
    'a time %i ms from now displays at once',
    async offsetMs => {
      const { notifee, notifier } = loadNotifier(platform);

      await notifier.schedule(
        'stock',
        new Date(Date.now() + offsetMs),
        'Title',
        'Body',
      );

      expect(notifee.displayNotification.mock.lastCall).toMatchObject([
        { id: 'stock' },
      ]);
      expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
    },
  );

  test('listPendingIds returns the trigger ids', async () => {
    const { notifee, notifier } = loadNotifier(platform);
    notifee.getTriggerNotificationIds.mockResolvedValue(['daily']);

    expect(await notifier.listPendingIds()).toEqual(['daily']);
  });
});

test('Android gets a created channel, an icon and a press action', async () => {
  const { notifee, notifier } = loadNotifier('android');

  await notifier.schedule('daily', TOMORROW, 'Title', 'Body');

  expect(
    notifee.createTriggerNotification.mock.lastCall[0].android,
  ).toMatchObject({
    channelId: notifee.createChannel.mock.lastCall[0].id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test.each([
  ['android', 'Bolts &lt;M8&gt; &amp; nuts'],
  ['ios', 'Bolts <M8> & nuts'],
])('%s receives user text as %j', async (platform, expected) => {
  const { notifee, notifier } = loadNotifier(platform);
  const text = 'Bolts <M8> & nuts';

  await notifier.schedule('stock', TOMORROW, text, text);

  expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    title: expected,
    body: expected,
  });
});

test('cancel targets only the pending trigger', async () => {
  const { notifee, notifier } = loadNotifier('ios');

  await notifier.cancel('daily');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('daily');
});

test.each([
  ['ios', 18, NOT_DETERMINED, 'undetermined'],
  ['ios', 18, DENIED, 'denied'],
  ['ios', 18, AUTHORIZED, 'granted'],
  ['ios', 18, PROVISIONAL, 'granted'],
  ['android', 32, DENIED, 'denied'],
  ['android', 33, DENIED, 'undetermined'],
  ['android', 33, AUTHORIZED, 'granted'],
])(
  '%s %i status %i is %s before any request',
  async (platform, version, authorizationStatus, expected) => {
    const { notifee, notifier } = loadNotifier(platform, version);
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await notifier.permissionState()).toBe(expected);
  },
);

test('Android 13 stays denied after a refused request', async () => {
  const { notifee, notifier } = loadNotifier('android', 33);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: DENIED,
  });

  expect(await notifier.requestPermission()).toBe('denied');
  expect(await notifier.permissionState()).toBe('denied');
});

test('a blocked Android channel is denied', async () => {
  const { notifee, notifier } = loadNotifier('android');
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await notifier.permissionState()).toBe('denied');
});

test('Android opens its notification settings', async () => {
  const { notifee, notifier } = loadNotifier('android');

  await notifier.openSystemSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalled();
});

test('iOS opens the settings of the app', async () => {
  const { notifier } = loadNotifier('ios');

  await notifier.openSystemSettings();

  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});
