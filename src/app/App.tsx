import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { i18n } from '../i18n/i18n';
import type { DeviceServices } from '../services/device/deviceServices';
import type { DeviceViews } from '../services/device/views';
import { DeviceViewsContext } from '../state/services';
import { BooksApp } from './BooksApp';
import { ServicesProvider } from './providers/ServicesProvider';

interface AppProps {
  device: DeviceServices;
  views: DeviceViews;
}

export function App({ device, views }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DeviceViewsContext value={views}>
            <ServicesProvider device={device}>
              <BooksApp />
            </ServicesProvider>
          </DeviceViewsContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
