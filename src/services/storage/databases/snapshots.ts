import type { DeviceServices } from '../../device/deviceServices';
import type { DatabaseStore } from '../../device/sql';
import type { Database } from '../schema';
import { copyDatabase } from './connections';
import {
  createCopyName,
  type DatabaseCopy,
  listCopies,
  removeCopies,
  SNAPSHOT_KINDS,
  type SnapshotKind,
} from './databaseCopies';

export type Snapshot = DatabaseCopy<SnapshotKind>;

export type DatabaseDevice = Pick<DeviceServices, 'databases' | 'clock'>;

const RETAINED_COUNTS: Record<SnapshotKind, number> = {
  daily: 3,
  beforeRestore: 1,
  beforeMigration: 1,
};

/** Newest first. */
export function listSnapshots(databases: DatabaseStore): Promise<Snapshot[]> {
  return listCopies(databases, SNAPSHOT_KINDS);
}

/** Returns the snapshot's name, which the file takes only once it is complete. */
export async function createSnapshot(
  { databases, clock }: DatabaseDevice,
  db: Database,
  kind: SnapshotKind,
): Promise<string> {
  const temporaryName = createCopyName('temporary', clock.now());
  const name = createCopyName(kind, clock.now());
  try {
    await copyDatabase(db, databases, temporaryName);
    await databases.rename(temporaryName, name);
    return name;
  } catch (error) {
    await databases.remove(temporaryName);
    throw error;
  }
}

/** `latestName` always stays, even when the phone's clock has been set back. */
export async function pruneSnapshots(
  databases: DatabaseStore,
  kind: SnapshotKind,
  latestName: string,
) {
  const snapshots = await listCopies(databases, [kind]);
  const earlierSnapshots = snapshots.filter(({ name }) => name !== latestName);
  await removeCopies(
    databases,
    earlierSnapshots.slice(RETAINED_COUNTS[kind] - 1),
  );
}
