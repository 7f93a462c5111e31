import { useQuery } from '@tanstack/react-query';
import {
  addBusiness,
  deleteBusiness,
  saveBusiness,
} from '../services/commands/businesses';
import {
  getBusinessDetails,
  listBusinesses,
} from '../services/storage/repositories/businesses';
import { useServices } from './services';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

/** Runs above the navigator. Screens read the result through `useBusinesses`. */
export function useBusinessesQuery() {
  const { db } = useServices();
  return useQuery({
    queryKey: ['businesses'],
    queryFn: () => listBusinesses(db),
  });
}

export function useBusinessEditorData(id: string | undefined) {
  return useSavedRecord('business', id, getBusinessDetails);
}

export const useSaveBusiness = () => useCommand(saveBusiness);
export const useAddBusiness = () => useCommand(addBusiness);
export const useDeleteBusiness = () => useCommand(deleteBusiness);
