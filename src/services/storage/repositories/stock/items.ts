import { sql } from 'kysely';
import type { DecimalText } from '../../../../domain/money/decimal';
import {
  type Item,
  ITEM_KINDS,
  type ItemChoice,
  type ItemKind,
} from '../../../../domain/stock/item';
import { foldText } from '../../../../domain/text';
import type { Database } from '../../schema';
import { upsertRow, createNotFoundError } from '../../sqlHelpers';

type WritableItem = Omit<Item, 'quantity' | 'isLowStock'>;

function selectItems(db: Database) {
  return db
    .selectFrom('items')
    .select(['id', 'businessId', 'name', 'kind', 'sku', 'isArchived'])
    .select(['unitCost', 'salePrice', 'quantity'])
    .select(['lowStockThreshold', 'isLowStock', 'isLowAlertSent']);
}

/** By name, archived items included. */
export function listItems(
  db: Database,
  businessIds: string[],
): Promise<Item[]> {
  return selectItems(db)
    .where('businessId', 'in', businessIds)
    .orderBy('searchText')
    .execute();
}

/** By name, without archived items. */
export function listItemChoices(
  db: Database,
  businessId: string,
): Promise<ItemChoice[]> {
  return db
    .selectFrom('items')
    .select(['id', 'name', 'kind', 'sku', 'salePrice', 'quantity'])
    .where('businessId', '=', businessId)
    .where('isArchived', '=', false)
    .orderBy('searchText')
    .execute();
}

export function listLowStockItems(
  db: Database,
  businessIds: string[],
): Promise<Item[]> {
  return selectItems(db)
    .where('businessId', 'in', businessIds)
    .where('isLowStock', '=', true)
    .orderBy('quantity')
    .execute();
}

export function listItemsById(db: Database, ids: string[]): Promise<Item[]> {
  return selectItems(db).where('id', 'in', ids).execute();
}

export async function hasItems(
  db: Database,
  businessId: string,
  kinds: readonly ItemKind[] = ITEM_KINDS,
) {
  const item = await selectItems(db)
    .where('businessId', '=', businessId)
    .where('isArchived', '=', false)
    .where('kind', 'in', kinds)
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}

export function findItem(db: Database, id: string): Promise<Item | undefined> {
  return selectItems(db).where('id', '=', id).executeTakeFirst();
}

export function getItem(db: Database, id: string): Promise<Item> {
  return selectItems(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function upsertItem(
  db: Database,
  item: Omit<WritableItem, 'isLowAlertSent'>,
) {
  const searchText = foldText(`${item.name} ${item.sku ?? ''}`);
  const row = { ...item, searchText };
  await upsertRow(db, 'items', row);
}

export async function updateItem(
  db: Database,
  id: string,
  changes: Partial<Pick<WritableItem, 'unitCost' | 'isArchived'>>,
) {
  await db.updateTable('items').set(changes).where('id', '=', id).execute();
}

export async function updateUnitCosts(
  db: Database,
  unitCostsById: Record<string, DecimalText>,
) {
  await sql`UPDATE items SET unitCost = costs.value
    FROM json_each(${JSON.stringify(unitCostsById)}) AS costs
    WHERE items.id = costs.key`.execute(db);
}

export async function removeItem(db: Database, id: string) {
  await db.deleteFrom('items').where('id', '=', id).execute();
}
