import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useId } from 'react';
import type { Services } from '../services/services';
import { useServices } from './services';

type Reader<Data> = (services: Services) => Promise<Data>;

/** A callback, because `useIsFocused` would re-render both screens at each navigation. */
function useFocusCondition(isEnabled = true) {
  const navigation = useNavigation();
  return () => isEnabled && navigation.isFocused();
}

/** A live query. It refetches after a command, but only while its screen is in view. */
export function useBooksQuery<Data>(
  queryKey: QueryKey,
  read: Reader<Data>,
  isEnabled = true,
) {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(services),
    enabled: useFocusCondition(isEnabled),
    placeholderData: keepPreviousData,
  });
}

/** A picker's live options. They are dropped with its screen, so that the next one opens with current data. */
export function useChoicesQuery<Data>(
  queryKey: QueryKey,
  read: Reader<Data>,
  isEnabled: boolean,
) {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(services),
    enabled: useFocusCondition(isEnabled),
    gcTime: 0,
  });
}

/** An editor's starting values: read on each opening, and never refetched while the form is mounted. */
export function useInitialQuery<Data>(queryKey: QueryKey, read: Reader<Data>) {
  const services = useServices();
  return useQuery({
    queryKey: [...queryKey, useId()],
    queryFn: () => read(services),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** A live query that is read one page at a time. */
export function usePagedQuery<
  Cursor,
  Page extends { nextCursor: Cursor | null },
>(
  queryKey: QueryKey,
  readPage: (services: Services, cursor: Cursor | null) => Promise<Page>,
) {
  const services = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(services, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: page => page.nextCursor,
    enabled: useFocusCondition(),
    placeholderData: keepPreviousData,
  });
  const { data, error, refetch, hasNextPage, fetchNextPage } = query;

  function loadNextPage() {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return { data: data?.pages, error, refetch, loadNextPage };
}
