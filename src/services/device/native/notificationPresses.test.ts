import {
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';
import { createNotifeeModule } from '../../../../test/nativeModules/notifeeModule';

jest.useFakeTimers();

const EVENT_NAME = 'app.notifee.notification-event';
const DETAIL = { notification: { id: 'invoice:7' } };
const PRESS_EVENT = { type: 1, detail: DETAIL };
const DELIVERED_EVENT = { type: 3, detail: DETAIL };

function launchApp(platform, initialNotification = null) {
  const notifee = createNotifeeModule();
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  startNativeRuntime(platform, { NotifeeApiModule: notifee });
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const presses = require('./notificationPresses');
  presses.registerNotificationHandlers();

  const pressedIds = [];
  return {
    pressedIds,
    async subscribe() {
      const unsubscribe = presses.subscribeToPresses(id => pressedIds.push(id));
      await jest.advanceTimersByTimeAsync(0);
      return unsubscribe;
    },
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitHeadlessEvent(event) {
      const getTask = new Map(registerHeadlessTask.mock.calls).get(EVENT_NAME);
      return getTask()(event);
    },
  };
}

test.each(PLATFORMS)(
  '%s reports presses and no other event',
  async platform => {
    const app = launchApp(platform);
    await app.subscribe();

    app.emitForegroundEvent(DELIVERED_EVENT);
    expect(app.pressedIds).toEqual([]);
    app.emitForegroundEvent(PRESS_EVENT);
    expect(app.pressedIds).toEqual(['invoice:7']);
  },
);

test('an iOS launch press waits for the first subscriber', async () => {
  const app = launchApp('ios', DETAIL);
  app.emitForegroundEvent(PRESS_EVENT);

  await app.subscribe();

  expect(app.pressedIds).toEqual(['invoice:7']);
});

test('an Android press in the background is reported', async () => {
  const app = launchApp('android');
  await app.subscribe();

  await app.emitHeadlessEvent(PRESS_EVENT);

  expect(app.pressedIds).toEqual(['invoice:7']);
});

test('an Android launch press that arrives by both routes is reported once', async () => {
  const app = launchApp('android', DETAIL);
  await app.emitHeadlessEvent(PRESS_EVENT);
  await jest.advanceTimersByTimeAsync(10_000);

  await app.subscribe();

  expect(app.pressedIds).toEqual(['invoice:7']);
});

test('the Android initial notification is not repeated for a later subscriber', async () => {
  const app = launchApp('android', DETAIL);
  const unsubscribe = await app.subscribe();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(10_000);

  await app.subscribe();

  expect(app.pressedIds).toEqual(['invoice:7']);
});

test('a later press with the same id is reported again', async () => {
  const app = launchApp('android', DETAIL);
  await app.subscribe();
  await jest.advanceTimersByTimeAsync(10_000);

  app.emitForegroundEvent(PRESS_EVENT);

  expect(app.pressedIds).toEqual(['invoice:7', 'invoice:7']);
});
