import { useBusiness, useScope } from '../../state/scope';

/** The business's name when the scope has several businesses, otherwise null. */
export function useBusinessLabel(businessId: string): string | null {
  const { name } = useBusiness(businessId);
  return useScope().businesses.length > 1 ? name : null;
}
