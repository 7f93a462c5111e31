import { useSetting } from '../../../state/settings';

/** Newest first. Empty until the business records tax by its rate. */
export function useRecentTaxRates(businessId: string) {
  return useSetting('recentTaxRates')[businessId] ?? [];
}
