import 'react-native-gesture-handler/jestSetup';
import { createAsyncStorageModule } from '../../../../test/nativeModules/asyncStorageModule';
import { startNativeRuntime } from '../../../../test/nativeModules/nativeRuntime';
import { createNotifeeModule } from '../../../../test/nativeModules/notifeeModule';
import { createNodeDatabaseStore } from '../../../../test/standIns/nodeDatabaseStore';

const runtime = startNativeRuntime('ios', {
  HtmlToPdf: {},
  ImagePicker: {},
  NotifeeApiModule: createNotifeeModule(),
  RNAsyncStorage: createAsyncStorageModule(),
  RNBackgroundFetch: {
    configure: async () => 2,
    addListener() {},
    removeListeners() {},
  },
  RNDocumentPicker: {},
  RNDocumentViewer: {},
  RNLocalize: {
    getLocales: () => [{ languageCode: 'en' }],
    getCountry: () => 'GB',
    getCurrencies: () => ['GBP'],
  },
  RNShare: { getConstants: () => ({}) },
});

// op-sqlite's Node build returns no rows for PRAGMA, which migrations need.
jest.doMock('./databaseStore', () => ({
  databaseStore: createNodeDatabaseStore(runtime.cachesDirectory),
}));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { render } = require('@testing-library/react-native');
const { createElement } = require('react');
const { AppRegistry } = require('react-native');

jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// Outside the tests, because a cold transform can exceed the test timeout.
require('../../../../index');

test('registers the background check', () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith(
    'BackgroundFetch',
    expect.any(Function),
  );
});

test("a first launch shows onboarding with the phone's currency", async () => {
  // MainActivity.kt and AppDelegate.swift start the component with this name.
  const getComponent = new Map(registerComponent.mock.calls).get('Sumleaf');

  const app = render(createElement(getComponent()));

  expect(await app.findByText(/GBP/)).toBeOnTheScreen();
});
