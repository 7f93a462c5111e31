import { QueryContent } from '../../components/layout/QueryContent';
import { SheetProvider } from '../../components/modals/SheetProvider';
import type { Business } from '../../domain/business';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { useBusinessesQuery } from '../../state/businesses';
import { BusinessesContext, type BusinessList } from '../../state/scope';
import { TabNavigator } from './TabNavigator';

function isBusinessList(businesses: Business[]): businesses is BusinessList {
  return businesses.length > 0;
}

export function RootNavigator() {
  return (
    <QueryContent query={useBusinessesQuery()}>
      {businesses =>
        isBusinessList(businesses) ? (
          <BusinessesContext value={businesses}>
            <SheetProvider>
              <TabNavigator />
            </SheetProvider>
          </BusinessesContext>
        ) : (
          <SheetProvider>
            <OnboardingScreen />
          </SheetProvider>
        )
      }
    </QueryContent>
  );
}
