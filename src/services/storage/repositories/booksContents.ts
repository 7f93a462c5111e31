import type { StoredFile } from '../../../domain/storedFile';
import { countRows } from '../bulk/sourceTables';
import type { Database } from '../schema';
import { listBusinesses } from './businesses';

export const SUMMARIZED_TABLES = [
  'transactions',
  'invoices',
  'contacts',
  'projects',
  'items',
  'storedFiles',
] as const;

/** What the owner is told that a set of books holds. */
export interface BooksContents {
  businessNames: string[];
  rowCounts: Record<(typeof SUMMARIZED_TABLES)[number], number>;
}

export async function getBooksContents(db: Database): Promise<BooksContents> {
  const businesses = await listBusinesses(db);
  return {
    businessNames: businesses.map(({ name }) => name),
    rowCounts: await countRows(db, SUMMARIZED_TABLES),
  };
}

export async function hasBusiness(db: Database): Promise<boolean> {
  return (await listBusinesses(db)).length > 0;
}

export type FileReference = Pick<
  StoredFile,
  'id' | 'path' | 'name' | 'sizeBytes'
>;

/** Every attachment and logo. */
export function listFileReferences(db: Database): Promise<FileReference[]> {
  return db
    .selectFrom('storedFiles')
    .select(['id', 'path', 'name', 'sizeBytes'])
    .execute();
}
