import { useQuery } from '@tanstack/react-query';
import { saveBusiness } from '../services/commands/businesses';
import { listBusinesses } from '../services/storage/repositories/businesses';
import { useServices } from './services';
import { useCommand } from './useCommand';

/** Runs above the navigator. Screens read the result through `useBusinesses`. */
export function useBusinessesQuery() {
  const { db } = useServices();
  return useQuery({
    queryKey: ['businesses'],
    queryFn: () => listBusinesses(db),
  });
}

export const useSaveBusiness = () => useCommand(saveBusiness);
