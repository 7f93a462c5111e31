import type { Database } from '../services/storage/schema';
import { useInitialQuery } from './useBooksQuery';

/** The record that an editor opens with. Without an `id` it is null, for a new record. */
export function useSavedRecord<Data>(
  recordName: string,
  id: string | undefined,
  getRecord: (db: Database, id: string) => Promise<Data>,
) {
  return useInitialQuery(['savedRecord', recordName, id], async ({ db }) =>
    id ? getRecord(db, id) : null,
  );
}
