import { createId } from '../../../domain/ids';
import type { DatabaseStore } from '../../device/sql';
import {
  BOOKS_DATABASE_NAME,
  withDatabase,
} from '../../storage/databases/connections';
import { createCopyName } from '../../storage/databases/databaseCopies';
import { listSnapshots } from '../../storage/databases/snapshots';
import {
  type DocumentCounters,
  listDocumentCounters,
  raiseDocumentCounters,
} from '../../storage/repositories/invoices/documentCounters';
import {
  insertPendingReplacement,
  listPendingReplacements,
  removePendingReplacement,
} from '../../storage/repositories/pendingReplacements';
import {
  discardStagingArea,
  moveStagedFiles,
  type RestoreDevice,
  type StagedRestore,
} from './stagingArea';

/** The counters in the books file and the snapshots, as far as each can be read. */
async function listReadableCounters(databases: DatabaseStore) {
  const snapshots = await listSnapshots(databases);
  const counters: DocumentCounters[] = [];
  for (const name of [
    BOOKS_DATABASE_NAME,
    ...snapshots.map(snapshot => snapshot.name),
  ]) {
    counters.push(
      ...(await withDatabase(databases, name, listDocumentCounters).catch(
        () => [],
      )),
    );
  }
  return counters;
}

async function prepareStagedDatabase(
  databases: DatabaseStore,
  { area, settings }: StagedRestore,
) {
  const counters = await listReadableCounters(databases);
  await withDatabase(databases, area.databaseName, async db => {
    await raiseDocumentCounters(db, counters);
    // A snapshot can hold a replacement that has been finished since.
    for (const { id } of await listPendingReplacements(db)) {
      await removePendingReplacement(db, id);
    }
    await insertPendingReplacement(db, {
      id: createId(),
      kind: 'restore',
      settings,
    });
  });
}

/**
 * Commits a restore when the books will not open: their closed file is set
 * aside and the staged database takes its name. A crash between the two
 * renames leaves no books file, and `openDatabase` then refuses to start afresh.
 */
export async function recoverBooks(
  device: RestoreDevice,
  staged: StagedRestore,
) {
  const { databases, files, clock } = device;
  try {
    await prepareStagedDatabase(databases, staged);
    await moveStagedFiles(files, staged);
    await databases.rename(
      BOOKS_DATABASE_NAME,
      createCopyName('unreadable', clock.now()),
    );
    await databases.rename(staged.area.databaseName, BOOKS_DATABASE_NAME);
  } finally {
    await discardStagingArea(device, staged.area);
  }
}
