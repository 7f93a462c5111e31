import { useBusiness, useScope } from '../../state/scope';

/** The name that tells rows apart while several businesses are in view, otherwise null. */
export function useBusinessLabel(businessId: string): string | null {
  const { name } = useBusiness(businessId);
  return useScope().businesses.length > 1 ? name : null;
}
