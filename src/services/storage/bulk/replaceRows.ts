import { sql } from 'kysely';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import { setPragmas } from '../databases/connections';
import {
  listDocumentCounters,
  raiseDocumentCounters,
} from '../repositories/invoices/documentCounters';
import {
  insertPendingReplacement,
  type PendingReplacement,
} from '../repositories/pendingReplacements';
import type { Database } from '../schema';
import { copySourceRows, deleteSourceRows } from './bulkRows';
import { rebuildDerivedData } from './derivedData';

/**
 * Runs `writeRows` with every trigger dropped, then rebuilds the derived data.
 * A trigger would treat copied rows as new events, and clear low-stock flags.
 * If this fails, the rollback of `transaction` brings the triggers back.
 */
export async function writeWithoutTriggers<Result>(
  transaction: Database,
  writeRows: () => Promise<Result>,
): Promise<Result> {
  const { rows: triggers } = await sql<{ name: string; definition: string }>`
    SELECT name, sql AS definition FROM main.sqlite_schema
    WHERE type = 'trigger' ORDER BY rowid`.execute(transaction);
  for (const { name } of triggers) {
    await sql`DROP TRIGGER ${sql.id('main', name)}`.execute(transaction);
  }
  const result = await writeRows();
  await rebuildDerivedData(transaction);
  for (const { definition } of triggers) {
    await sql.raw(definition).execute(transaction);
  }
  return result;
}

/** In one transaction: deletes every record, copies those of `sourceSchema`, and stores `replacement`. */
function replaceAllRows(
  db: Database,
  replacement: PendingReplacement,
  sourceSchema?: string,
  onProgress?: ProgressListener,
) {
  return db.transaction().execute(async transaction => {
    // SQLite resets this pragma when the transaction ends.
    await setPragmas(transaction, ['defer_foreign_keys = ON']);
    const counters = await listDocumentCounters(transaction);
    await writeWithoutTriggers(transaction, async () => {
      await deleteSourceRows(transaction, scaleProgress(onProgress, 0, 0.35));
      if (sourceSchema) {
        await copySourceRows(
          transaction,
          sourceSchema,
          scaleProgress(onProgress, 0.35, 0.85),
        );
      }
    });
    await raiseDocumentCounters(transaction, counters);
    await insertPendingReplacement(transaction, replacement);
  });
}

/** The closed database at `sourcePath` must have the same schema version as `db`. */
export async function replaceRowsFrom(
  db: Database,
  sourcePath: string,
  replacement: PendingReplacement,
  onProgress?: ProgressListener,
) {
  const sourceSchema = uniqueId('source');
  await sql`ATTACH ${sourcePath} AS ${sql.id(sourceSchema)}`.execute(db);
  try {
    await replaceAllRows(db, replacement, sourceSchema, onProgress);
  } finally {
    // A failure here must not report committed rows as not replaced.
    await sql`DETACH ${sql.id(sourceSchema)}`.execute(db).catch(noop);
  }
}

export function deleteAllRows(db: Database, replacement: PendingReplacement) {
  return replaceAllRows(db, replacement);
}

/** Throws when a reader on another connection keeps the log from being emptied. */
export async function truncateWriteAheadLog(db: Database) {
  const { rows } = await sql<{
    busy: number;
  }>`PRAGMA main.wal_checkpoint(TRUNCATE)`.execute(db);
  if (rows[0]?.busy) {
    throw new Error('wal_checkpoint(TRUNCATE) returned busy = 1.');
  }
}

/** Deleted rows stay readable in free pages until the file is rewritten. */
export async function removeFreePages(db: Database) {
  await sql`VACUUM`.execute(db);
}
