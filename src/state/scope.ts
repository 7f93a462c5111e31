import { createContext, useMemo } from 'react';
import { type Business, groupByBaseCurrency } from '../domain/business';
import { CALENDAR_YEAR_START } from '../domain/dates/period';
import { useSetting } from './settings';
import { useRequiredContext } from './useRequiredContext';

/** Onboarding shows instead of the tabs while there is no business. */
export type BusinessList = [Business, ...Business[]];

export const BusinessesContext = createContext<BusinessList | null>(null);

export function useBusinesses(): BusinessList {
  return useRequiredContext(BusinessesContext, 'BusinessesContext');
}

/** Falls back to the first business, when the one with `id` was just deleted. */
export function useBusiness(id: string | null): Business {
  const businesses = useBusinesses();
  return businesses.find(business => business.id === id) ?? businesses[0];
}

/** What the business switcher selects. New records go to `activeBusiness`. */
export function useScope() {
  const allBusinesses = useBusinesses();
  const activeBusiness = useBusiness(useSetting('activeBusinessId'));
  const isAllBusinesses = useSetting('isShowingAllBusinesses');

  return useMemo(() => {
    const businesses = isAllBusinesses ? allBusinesses : [activeBusiness];
    const { yearStart } = activeBusiness;
    const hasCommonYear = businesses.every(
      business => business.yearStart === yearStart,
    );
    return {
      activeBusiness,
      isAllBusinesses,
      businesses,
      businessIds: businesses.map(business => business.id),
      currencyGroups: groupByBaseCurrency(businesses),
      yearStart: hasCommonYear ? yearStart : CALENDAR_YEAR_START,
    };
  }, [activeBusiness, allBusinesses, isAllBusinesses]);
}
