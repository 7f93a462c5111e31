// Must be first: later modules use these globals.
import './src/services/device/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { runBackgroundCheck } from './src/services/backgroundCheck';
import { registerBackgroundTask } from './src/services/device/native/backgroundTask';
import { createNativeDevice } from './src/services/device/native/nativeDevice';
import { registerNotificationHandlers } from './src/services/device/native/notificationPresses';
import { nativeViews } from './src/services/device/native/views/nativeViews';

const device = createNativeDevice();

function PhoneApp() {
  return <App device={device} views={nativeViews} />;
}

registerNotificationHandlers();
registerBackgroundTask(() => runBackgroundCheck(device));
AppRegistry.registerComponent(appName, () => PhoneApp);
