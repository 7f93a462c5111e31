import { QueryContent } from '../../components/layout/QueryContent';
import { SheetProvider } from '../../components/modals/SheetProvider';
import type { Business } from '../../domain/business';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { useBusinessesQuery } from '../../state/businesses';
import { useDiagnostics } from '../../state/diagnostics';
import { BusinessesContext, type BusinessList } from '../../state/scope';
import { ErrorBoundary } from '../errors/ErrorBoundary';
import { AppListeners } from '../listeners/AppListeners';
import { TabNavigator } from './TabNavigator';

function isBusinessList(businesses: Business[]): businesses is BusinessList {
  return businesses.length > 0;
}

/** Sheets render inside `SheetProvider`, so the error boundary wraps it. */
export function RootNavigator() {
  const { reportError } = useDiagnostics();
  return (
    <ErrorBoundary onError={error => reportError(error, 'render')}>
      <QueryContent query={useBusinessesQuery()}>
        {businesses => {
          const businessList = isBusinessList(businesses) ? businesses : null;
          return (
            <BusinessesContext value={businessList}>
              {/* The key unmounts the open sheets together with the screens that own them. */}
              <SheetProvider key={businessList ? 'tabs' : 'onboarding'}>
                {businessList ? <TabNavigator /> : <OnboardingScreen />}
                <AppListeners businesses={businesses} />
              </SheetProvider>
            </BusinessesContext>
          );
        }}
      </QueryContent>
    </ErrorBoundary>
  );
}
