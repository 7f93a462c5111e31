import { useEffect } from 'react';
import { useDeviceViews } from '../state/services';
import { useSetting } from '../state/settings';
import { RootNavigator } from './navigation/RootNavigator';
import { DiagnosticsProvider } from './providers/DiagnosticsProvider';
import { InterfaceProvider } from './providers/InterfaceProvider';
import { TodayProvider } from './providers/TodayProvider';

/** The app once its books are open. */
export function BooksApp() {
  const appearance = useSetting('appearance');
  const { setAppearance } = useDeviceViews();
  useEffect(() => {
    setAppearance(appearance);
  }, [appearance, setAppearance]);

  return (
    <DiagnosticsProvider>
      <TodayProvider>
        <InterfaceProvider appearance={appearance}>
          <RootNavigator />
        </InterfaceProvider>
      </TodayProvider>
    </DiagnosticsProvider>
  );
}
