import { ALL_BUSINESSES } from '../../../components/forms/recordOptions';
import type { Business } from '../../../domain/business';
import { useBusinesses, useScope } from '../../../state/scope';

/** The businesses that the filter's business field selects. */
export function useFilterBusinesses(selection: string | null): Business[] {
  const scope = useScope();
  const selected = useBusinesses().filter(
    business => selection === ALL_BUSINESSES || selection === business.id,
  );
  return selected.length > 0 ? selected : scope.businesses;
}
