import { startNativeRuntime } from '../../../../test/nativeModules/nativeRuntime';

jest.useFakeTimers();

/** Returns the reporter and the calls that reach the native SDK, in order. */
function loadLinkedReporter({ isCollectionEnabled }) {
  const calls = [];
  const crashlytics = {
    isCrashlyticsCollectionEnabled: isCollectionEnabled,
    deleteUnsentReports: jest.fn(async () => calls.push('delete')),
    setCrashlyticsCollectionEnabled: async isEnabled =>
      calls.push(isEnabled ? 'enable' : 'disable'),
    log: message => calls.push(`log ${message}`),
    recordErrorPromise: async error => calls.push(`record ${error.message}`),
  };
  startNativeRuntime('ios', {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: crashlytics,
  });
  return {
    calls,
    crashlytics,
    reporter: require('./crashReporter').crashReporter,
  };
}

test('a build without Firebase is not configured and does not reject', async () => {
  startNativeRuntime('ios');
  const { crashReporter } = require('./crashReporter');

  expect(crashReporter.isConfigured()).toBe(false);
  await expect(
    crashReporter.setCollectionEnabled(true),
  ).resolves.toBeUndefined();
});

test('a build without Firebase never loads the SDK', () => {
  startNativeRuntime('ios');
  const loadSdk = jest.fn();
  jest.doMock('@react-native-firebase/crashlytics', loadSdk);

  require('./crashReporter').crashReporter.logMessage('appOpened');

  jest.dontMock('@react-native-firebase/crashlytics');
  expect(loadSdk).not.toHaveBeenCalled();
});

test.each([
  [false, true, ['delete', 'enable']],
  [true, true, ['enable']],
  [true, false, ['disable', 'delete']],
  [false, false, ['disable', 'delete']],
])(
  'changing collection from %s to %s calls %j',
  async (isCollectionEnabled, isEnabled, expectedCalls) => {
    const { calls, reporter } = loadLinkedReporter({ isCollectionEnabled });

    await reporter.setCollectionEnabled(isEnabled);

    expect(calls).toEqual(expectedCalls);
  },
);

test('log lines and errors reach the SDK', async () => {
  const { calls, reporter } = loadLinkedReporter({ isCollectionEnabled: true });

  reporter.logMessage('appOpened');
  reporter.recordError(new Error('Query failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(calls).toEqual(['log appOpened', 'record Query failed']);
});

test('an SDK failure does not reject', async () => {
  const { crashlytics, reporter } = loadLinkedReporter({
    isCollectionEnabled: true,
  });
  crashlytics.deleteUnsentReports.mockRejectedValue(new Error('Unavailable'));

  await expect(reporter.setCollectionEnabled(false)).resolves.toBeUndefined();
});
