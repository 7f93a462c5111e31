import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Calls `listener` after each command that succeeds. It runs inside the
 * command's completion, so it must not throw, and it is not awaited.
 */
export function useAfterCommand(listener: () => void) {
  const mutationCache = useQueryClient().getMutationCache();
  useEffect(
    () =>
      mutationCache.subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success') {
          listener();
        }
      }),
    [mutationCache, listener],
  );
}
