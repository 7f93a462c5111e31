import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refetchStaleQueries } from '../../state/queryClient';
import { navigationRef } from '../navigation/navigationRef';

/** Updates the screen that comes into view, whose queries were disabled until now. */
export function useRefetchOnNavigation() {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        void refetchStaleQueries(queryClient);
      }),
    [queryClient],
  );
}
