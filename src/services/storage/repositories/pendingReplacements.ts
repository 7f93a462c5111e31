import type { Settings } from '../../../domain/settings';
import type { Database } from '../schema';

/**
 * The work outside the database that a restore or "Delete all data" has
 * not completed. It commits with the records, so it survives a crash.
 */
export interface PendingReplacement {
  id: string;
  kind: 'restore' | 'deletion';
  settings: Partial<Settings>;
}

type ReplacementRow = Omit<PendingReplacement, 'settings'> & {
  settings: string;
};

function withReplacementTable(db: Database) {
  return db.withTables<{ pendingReplacements: ReplacementRow }>();
}

export async function insertPendingReplacement(
  db: Database,
  replacement: PendingReplacement,
) {
  await withReplacementTable(db)
    .insertInto('pendingReplacements')
    .values({ ...replacement, settings: JSON.stringify(replacement.settings) })
    .execute();
}

/** Oldest first. */
export async function listPendingReplacements(
  db: Database,
): Promise<PendingReplacement[]> {
  const rows = await withReplacementTable(db)
    .selectFrom('pendingReplacements')
    .selectAll()
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, settings: JSON.parse(row.settings) }));
}

export async function removePendingReplacement(db: Database, id: string) {
  await withReplacementTable(db)
    .deleteFrom('pendingReplacements')
    .where('id', '=', id)
    .execute();
}
