import { useSetting } from '../state/settings';
import { RootNavigator } from './navigation/RootNavigator';
import { InterfaceProvider } from './providers/InterfaceProvider';
import { TodayProvider } from './providers/TodayProvider';

/** The app once its books are open. */
export function BooksApp() {
  return (
    <TodayProvider>
      <InterfaceProvider appearance={useSetting('appearance')}>
        <RootNavigator />
      </InterfaceProvider>
    </TodayProvider>
  );
}
