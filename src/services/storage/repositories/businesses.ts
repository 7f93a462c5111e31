import { sql } from 'kysely';
import {
  type Business,
  type BusinessDetails,
  COUNTED_RECORDS,
  type RecordCounts,
} from '../../../domain/business';
import { deleteInBatches } from '../bulk/bulkRows';
import type { Database } from '../schema';
import { upsertRow, createNotFoundError } from '../sqlHelpers';
import { findLogo } from './storedFiles';

export function listBusinesses(db: Database): Promise<Business[]> {
  return db.selectFrom('businesses').selectAll().orderBy('id').execute();
}

function selectBusiness(db: Database, id: string) {
  return db.selectFrom('businesses').selectAll().where('id', '=', id);
}

export function findBusiness(db: Database, id: string) {
  return selectBusiness(db, id).executeTakeFirst();
}

export function getBusiness(db: Database, id: string): Promise<Business> {
  return selectBusiness(db, id).executeTakeFirstOrThrow(createNotFoundError);
}

export async function upsertBusiness(db: Database, business: Business) {
  await upsertRow(db, 'businesses', business);
}

export async function updateBusiness(
  db: Database,
  id: string,
  changes: Partial<Business>,
) {
  await db
    .updateTable('businesses')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** Call it in a transaction. Large tables are emptied in batches, and foreign keys cascade to the rest. */
export async function removeBusiness(db: Database, id: string) {
  const isOwned = sql`businessId = ${id}`;
  const conditionsByChildTable = {
    // The unary plus makes SQLite scan in rowid order instead of sorting.
    importedRows: sql`+importId IN (SELECT id FROM statementImports WHERE ${isOwned})`,
    settlements: sql`invoiceId IN (SELECT id FROM invoices WHERE ${isOwned})`,
    stockMovements: isOwned,
  };
  for (const [name, condition] of Object.entries(conditionsByChildTable)) {
    await deleteInBatches(db, { name, keyColumns: ['rowid'] }, condition);
  }
  await deleteInBatches(
    db,
    { name: 'transactions', keyColumns: ['businessId', 'date', 'sequence'] },
    isOwned,
  );
  await db.deleteFrom('businesses').where('id', '=', id).execute();
}

export function countBusinessRecords(
  db: Database,
  businessId: string,
): Promise<RecordCounts> {
  const counts = COUNTED_RECORDS.map(table =>
    db
      .selectFrom(table)
      .select(db.fn.countAll().as('count'))
      .where('businessId', '=', businessId)
      .as(table),
  );
  return db
    .selectNoFrom(counts)
    .$castTo<RecordCounts>()
    .executeTakeFirstOrThrow();
}

export async function getBusinessDetails(
  db: Database,
  id: string,
): Promise<BusinessDetails> {
  const business = await getBusiness(db, id);
  return {
    business,
    logo: await findLogo(db, business.logoFileId),
    recordCounts: await countBusinessRecords(db, id),
  };
}
