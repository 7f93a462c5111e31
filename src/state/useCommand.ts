import { MutationObserver, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Services } from '../services/services';
import { useServices } from './services';

/** Binds a command to the services. Queries refresh after it succeeds. */
export function useCommand<Input, Result>(
  command: (services: Services, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    input => {
      // `useMutation` would re-render the calling form at each change of status.
      const observer = new MutationObserver(queryClient, {
        mutationFn: () => command(services, input),
      });
      return observer.mutate().finally(() => observer.reset());
    },
    [command, services, queryClient],
  );
}
