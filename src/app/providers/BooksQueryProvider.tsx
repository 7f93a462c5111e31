import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useBooksLifecycle } from '../../state/booksLifecycle';
import {
  createQueryClient,
  subscribeToQueryErrors,
} from '../../state/queryClient';

/** The query cache. Checks each query error for corruption, which opening does not always detect. */
export function BooksQueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const { handleDatabaseError } = useBooksLifecycle();

  useEffect(
    () => subscribeToQueryErrors(queryClient, handleDatabaseError),
    [queryClient, handleDatabaseError],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
