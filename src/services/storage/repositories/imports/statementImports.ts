import type { StatementImport } from '../../../../domain/statementImport';
import type { Database, Tables } from '../../schema';
import { createNotFoundError } from '../../sqlHelpers';

/** Newest first, including undone imports that kept some transactions. */
export function listStatementImports(
  db: Database,
  businessIds: string[],
): Promise<StatementImport[]> {
  return db
    .selectFrom('statementImports')
    .selectAll()
    .where('businessId', 'in', businessIds)
    .orderBy('id', 'desc')
    .execute();
}

export function getActiveImport(
  db: Database,
  id: string,
): Promise<StatementImport> {
  return db
    .selectFrom('statementImports')
    .selectAll()
    .where('id', '=', id)
    .where('isUndone', '=', false)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function insertStatementImport(
  db: Database,
  statementImport: StatementImport,
) {
  await db.insertInto('statementImports').values(statementImport).execute();
}

export async function markImportUndone(db: Database, id: string) {
  await db
    .updateTable('statementImports')
    .set({ isUndone: true })
    .where('id', '=', id)
    .execute();
}

export async function removeStatementImport(db: Database, id: string) {
  await db.deleteFrom('statementImports').where('id', '=', id).execute();
}

export async function insertImportedRecord(
  db: Database,
  record: Tables['importedRecords'],
) {
  await db.insertInto('importedRecords').values(record).execute();
}

export function listImportedRecords(db: Database, importId: string) {
  return db
    .selectFrom('importedRecords')
    .selectAll()
    .where('importId', '=', importId)
    .execute();
}

/** Returns the stored JSON. */
export async function findLayoutSettings(
  db: Database,
  layoutKey: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('statementLayouts')
    .select('settings')
    .where('layoutKey', '=', layoutKey)
    .executeTakeFirst();
  return row?.settings;
}

export async function upsertLayoutSettings(
  db: Database,
  layoutKey: string,
  settings: string,
) {
  await db
    .insertInto('statementLayouts')
    .values({ layoutKey, settings })
    .onConflict(conflict =>
      conflict.column('layoutKey').doUpdateSet({ settings }),
    )
    .execute();
}
