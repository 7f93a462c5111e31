import type { StockMovement } from '../../../../domain/stock/item';
import type { Database } from '../../schema';
import { selectJsonList } from '../../sqlHelpers';

/** The record that a sale, return or restock movement belongs to. */
export interface MovementOwner {
  column: 'transactionId' | 'invoiceId';
  id: string;
}

function selectMovements(db: Database) {
  return db
    .selectFrom('stockMovements')
    .select(['id', 'businessId', 'itemId', 'kind', 'date'])
    .select(['quantity', 'stockChange', 'unitCost'])
    .select(['transactionId', 'invoiceId']);
}

export function listOwnedMovements(
  db: Database,
  owner: MovementOwner,
): Promise<StockMovement[]> {
  return selectMovements(db)
    .where(owner.column, '=', owner.id)
    .orderBy('sequence')
    .execute();
}

/** The movements of these transactions and of those that deleting them cascades to. */
export function listDependentMovements(
  db: Database,
  transactionIds: string[],
): Promise<StockMovement[]> {
  const ids = selectJsonList(transactionIds);
  const childIds = db
    .selectFrom('transactions')
    .select('id')
    .where('parentId', 'in', ids);
  return selectMovements(db)
    .where(build =>
      build('transactionId', 'in', ids).or('transactionId', 'in', childIds),
    )
    .execute();
}

/** The sales of an invoice, followed by the returns of its credit notes. */
export function listInvoiceMovements(
  db: Database,
  invoiceId: string,
): Promise<StockMovement[]> {
  const documentIds = db
    .selectFrom('invoices')
    .select('id')
    .where(build => build.or({ id: invoiceId, parentId: invoiceId }));
  return selectMovements(db)
    .where('invoiceId', 'in', documentIds)
    .orderBy('sequence')
    .execute();
}

function selectItemMovements(db: Database, itemId: string) {
  return selectMovements(db).where('itemId', '=', itemId);
}

export function listItemMovements(
  db: Database,
  itemIds: string[],
): Promise<StockMovement[]> {
  return selectMovements(db)
    .where('itemId', 'in', itemIds)
    .orderBy('itemId')
    .orderBy('sequence')
    .execute();
}

export function findLastMovement(db: Database, itemId: string) {
  return selectItemMovements(db, itemId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listAdjustmentsSinceFirstRestock(
  db: Database,
  itemId: string,
): Promise<StockMovement[]> {
  const firstRestock = db
    .selectFrom('stockMovements')
    .select('sequence')
    .where('itemId', '=', itemId)
    .where('kind', '=', 'restock')
    .orderBy('sequence')
    .limit(1);
  return selectItemMovements(db, itemId)
    .where('kind', '=', 'adjustment')
    .where('sequence', '>', firstRestock)
    .execute();
}

/** An existing movement keeps its `sequence`, and so its turn in the cost average. */
export async function upsertMovements(
  db: Database,
  movements: StockMovement[],
) {
  if (movements.length === 0) {
    return;
  }
  await db
    .insertInto('stockMovements')
    .values(movements)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        kind: ref('excluded.kind'),
        date: ref('excluded.date'),
        quantity: ref('excluded.quantity'),
        stockChange: ref('excluded.stockChange'),
        unitCost: ref('excluded.unitCost'),
      })),
    )
    .execute();
}

export async function removeMovements(
  db: Database,
  movements: StockMovement[],
) {
  if (movements.length === 0) {
    return;
  }
  const ids = movements.map(movement => movement.id);
  await db.deleteFrom('stockMovements').where('id', 'in', ids).execute();
}
