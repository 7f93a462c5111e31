import type { Category, SystemCategoryKey } from '../../../domain/category';
import { foldText } from '../../../domain/text';
import type { Database } from '../schema';
import { createNotFoundError, omitKeyColumns } from '../sqlHelpers';

function selectCategories(db: Database) {
  return db
    .selectFrom('categories')
    .select(['id', 'businessId', 'type', 'name', 'color', 'icon'])
    .select(['treatment', 'isDeductibleByDefault', 'systemKey']);
}

export function listCategories(
  db: Database,
  businessIds: string[],
): Promise<Category[]> {
  return selectCategories(db)
    .where('businessId', 'in', businessIds)
    .orderBy('searchText')
    .execute();
}

/** Most recently used first, then the unused ones in order of creation. */
export function listCategoriesByRecentUse(db: Database): Promise<Category[]> {
  return selectCategories(db)
    .orderBy(
      query =>
        query
          .selectFrom('transactions')
          .select('sequence')
          .whereRef('transactions.businessId', '=', 'categories.businessId')
          .whereRef('transactions.categoryId', '=', 'categories.id')
          .where('transactions.parentId', 'is', null)
          .orderBy('date', 'desc')
          .orderBy('sequence', 'desc')
          .limit(1),
      'desc',
    )
    .orderBy('id')
    .execute();
}

export function getCategory(db: Database, id: string): Promise<Category> {
  return selectCategories(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function findSystemCategory(
  db: Database,
  businessId: string,
  systemKey: SystemCategoryKey,
): Promise<Category | undefined> {
  return selectCategories(db)
    .where('businessId', '=', businessId)
    .where('systemKey', '=', systemKey)
    .executeTakeFirst();
}

function toRow(category: Category) {
  return { ...category, searchText: foldText(category.name) };
}

export async function insertCategories(db: Database, categories: Category[]) {
  await db.insertInto('categories').values(categories.map(toRow)).execute();
}

/** A changed `treatment` cascades to the category's transactions. */
export async function updateCategory(db: Database, category: Category) {
  await db
    .updateTable('categories')
    .set(omitKeyColumns(toRow(category)))
    .where('id', '=', category.id)
    .execute();
}

export async function removeCategory(db: Database, id: string) {
  await db.deleteFrom('categories').where('id', '=', id).execute();
}
