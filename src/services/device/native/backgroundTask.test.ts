import {
  createNativeError,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

jest.useFakeTimers();

const TASK_ID = 'react-native-background-fetch';

function launchApp(platform, configure = jest.fn(async () => 2)) {
  const finish = jest.fn();
  const runTask = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  startNativeRuntime(platform, {
    RNBackgroundFetch: {
      configure,
      finish,
      addListener() {},
      removeListeners() {},
    },
  });
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('./backgroundTask').registerBackgroundTask(runTask);
  const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;
  return {
    configure,
    finish,
    runTask,
    emitFetchEvent: event => DeviceEventEmitter.emit('fetch', event),
    emitHeadlessEvent: getHeadlessTask(),
  };
}

describe.each([
  ['ios', 'emitFetchEvent'],
  ['android', 'emitFetchEvent'],
  ['android', 'emitHeadlessEvent'],
])('on %s through %s', (platform, emitterName) => {
  test('finishes only after the task has completed', async () => {
    const app = launchApp(platform);

    app[emitterName]({ taskId: TASK_ID, timeout: false });

    await jest.advanceTimersByTimeAsync(99);
    expect(app.finish).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(app.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('a timeout finishes without running the task', () => {
    const app = launchApp(platform);

    app[emitterName]({ taskId: TASK_ID, timeout: true });

    expect(app.finish).toHaveBeenCalledWith(TASK_ID);
    expect(app.runTask).not.toHaveBeenCalled();
  });
});

test('a failed task still finishes', async () => {
  const app = launchApp('android');
  app.runTask.mockRejectedValue(new Error('database is locked'));

  await expect(app.emitHeadlessEvent({ taskId: TASK_ID })).rejects.toThrow(
    'database is locked',
  );
  expect(app.finish).toHaveBeenCalledWith(TASK_ID);
});

test('Android keeps the task after termination and restart', () => {
  expect(launchApp('android').configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('the rejection for disabled Background App Refresh is handled', () => {
  const rejection = Promise.reject(createNativeError('1'));
  const catchRejection = jest.spyOn(rejection, 'catch');

  launchApp('ios', () => rejection);

  expect(catchRejection).toHaveBeenCalled();
});
