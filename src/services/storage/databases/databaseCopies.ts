import orderBy from 'lodash/orderBy';
import type { IsoDateTime } from '../../../domain/dates/isoDate';
import { createId } from '../../../domain/ids';
import type { DatabaseStore } from '../../device/sql';

export const SNAPSHOT_KINDS = [
  'daily',
  'beforeRestore',
  'beforeMigration',
] as const;

export type SnapshotKind = (typeof SNAPSHOT_KINDS)[number];

/**
 * `temporary` is incomplete or staged. `unreadable` is a former books file
 * that failed to open, and that a restore renamed.
 */
type CopyKind = SnapshotKind | 'temporary' | 'unreadable';

/** The copies that hold the owner's records. */
export const RETAINED_KINDS = [...SNAPSHOT_KINDS, 'unreadable'] as const;

/** A database file other than the books. `name` encodes the other fields. */
export interface DatabaseCopy<Kind extends CopyKind = CopyKind> {
  id: string;
  name: string;
  kind: Kind;
  createdAt: IsoDateTime;
}

const COPY_NAME = /^([a-zA-Z]+)_(\d+)_([0-9a-z-]+)\.db$/;

export function createCopyName(kind: CopyKind, instant: Date): string {
  return `${kind}_${instant.getTime()}_${createId()}.db`;
}

/** Newest first. */
export async function listCopies<Kind extends CopyKind>(
  databases: DatabaseStore,
  kinds: readonly Kind[],
): Promise<DatabaseCopy<Kind>[]> {
  const copies = (await databases.list()).flatMap(name => {
    const [, prefix, timestamp, id = ''] = COPY_NAME.exec(name) ?? [];
    const kind = kinds.find(candidate => candidate === prefix);
    if (!kind) {
      return [];
    }
    const createdAt = new Date(Number(timestamp)).toISOString();
    return [{ id, name, kind, createdAt }];
  });
  return orderBy(copies, ['createdAt', 'id'], ['desc', 'desc']);
}

export async function removeCopies(
  databases: DatabaseStore,
  copies: DatabaseCopy[],
) {
  for (const { name } of copies) {
    await databases.remove(name);
  }
}
