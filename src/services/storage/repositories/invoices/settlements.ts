import type { Settlement } from '../../../../domain/invoices/settlement';
import type { Database } from '../../schema';
import { upsertRow, createNotFoundError } from '../../sqlHelpers';

function selectSettlements(db: Database) {
  return db
    .selectFrom('settlements')
    .select(['id', 'invoiceId', 'kind', 'amount', 'date'])
    .select(['transactionId', 'creditNoteId', 'createdAt']);
}

/** In recorded order, which decides how tax and cost are shared. */
export function listSettlements(
  db: Database,
  invoiceId: string,
): Promise<Settlement[]> {
  return selectSettlements(db)
    .where('invoiceId', '=', invoiceId)
    .orderBy('sequence')
    .execute();
}

export function getSettlement(
  db: Database,
  column: 'id' | 'transactionId' | 'creditNoteId',
  id: string,
): Promise<Settlement> {
  return selectSettlements(db)
    .where(column, '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function upsertSettlement(db: Database, settlement: Settlement) {
  await upsertRow(db, 'settlements', settlement);
}

export async function removeSettlement(db: Database, id: string) {
  await db.deleteFrom('settlements').where('id', '=', id).execute();
}
