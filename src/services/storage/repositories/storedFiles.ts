import type { StoredFile } from '../../../domain/storedFile';
import type { Database } from '../schema';

export function listAttachments(
  db: Database,
  transactionId: string,
): Promise<StoredFile[]> {
  return db
    .selectFrom('storedFiles')
    .selectAll()
    .where('transactionId', '=', transactionId)
    .orderBy('id')
    .execute();
}

export async function findLogo(
  db: Database,
  logoFileId: string | null,
): Promise<StoredFile | null> {
  const logo = await db
    .selectFrom('storedFiles')
    .selectAll()
    .where('id', '=', logoFileId)
    .executeTakeFirst();
  return logo ?? null;
}

export async function insertStoredFile(db: Database, file: StoredFile) {
  await db.insertInto('storedFiles').values(file).execute();
}

export async function removeAttachmentsExcept(
  db: Database,
  transactionId: string,
  keptIds: string[],
) {
  await db
    .deleteFrom('storedFiles')
    .where('transactionId', '=', transactionId)
    .where('id', 'not in', keptIds)
    .execute();
}

export async function removeUnusedLogos(db: Database) {
  const selectLogoIds = (table: 'businesses' | 'invoices') =>
    db
      .selectFrom(table)
      .select('logoFileId')
      .where('logoFileId', 'is not', null);
  await db
    .deleteFrom('storedFiles')
    .where('transactionId', 'is', null)
    .where('id', 'not in', selectLogoIds('businesses'))
    .where('id', 'not in', selectLogoIds('invoices'))
    .execute();
}
