import { type InferResult, sql } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type {
  Recurrence,
  RecurrenceDetails,
  RecurrenceFields,
} from '../../../domain/recurrences/recurrence';
import type { Database } from '../schema';
import { upsertRow, createNotFoundError } from '../sqlHelpers';

const MISSING_ITEM_IDS = sql<string>`(
  SELECT json_group_array(node.atom) FROM json_tree(recurrences.template) AS node
  WHERE node.key = 'itemId' AND node.atom NOT NULL
    AND NOT EXISTS (SELECT 1 FROM items WHERE items.id = node.atom AND NOT items.isArchived)
)`;

function selectRecurrences(db: Database) {
  return db
    .selectFrom('recurrences')
    .leftJoin('contacts', 'contacts.id', 'recurrences.contactId')
    .leftJoin('categories', 'categories.id', 'recurrences.categoryId')
    .selectAll('recurrences')
    .select([
      'contacts.name as contactName',
      'categories.name as categoryName',
      'categories.icon as categoryIcon',
      'categories.color as categoryColor',
      MISSING_ITEM_IDS.as('missingItemIds'),
    ])
    .orderBy(sql`isPaused OR nextDate > coalesce(endDate, nextDate)`)
    .orderBy('nextDate')
    .orderBy('recurrences.id');
}

type RecurrenceRow = InferResult<ReturnType<typeof selectRecurrences>>[number];

function toDetails(row: RecurrenceRow): RecurrenceDetails {
  return {
    ...row,
    template: JSON.parse(row.template),
    missingItemIds: JSON.parse(row.missingItemIds),
  } as RecurrenceDetails;
}

/** By next date, with the paused and ended ones last. */
export async function listRecurrences(
  db: Database,
  businessIds: string[],
): Promise<RecurrenceDetails[]> {
  const rows = await selectRecurrences(db)
    .where('recurrences.businessId', 'in', businessIds)
    .execute();
  return rows.map(toDetails);
}

/** The recurrences of every business that have an occurrence to add. */
export async function listDueRecurrences(db: Database, today: IsoDate) {
  const rows = await selectRecurrences(db)
    .where('isPaused', '=', false)
    .where('nextDate', '<=', today)
    .where('nextDate', '<=', sql<string>`coalesce(endDate, nextDate)`)
    .execute();
  return rows.map(toDetails);
}

export function listUnannouncedAdditions(db: Database) {
  return db
    .selectFrom('recurrences')
    .select(['kind', 'unannouncedCount', 'lastDate', 'lastRecordId'])
    .where('unannouncedCount', '>', 0)
    .execute();
}

export async function clearUnannouncedCounts(db: Database) {
  await db
    .updateTable('recurrences')
    .set({ unannouncedCount: 0 })
    .where('unannouncedCount', '>', 0)
    .execute();
}

export async function findRecurrence(db: Database, id: string) {
  const row = await selectRecurrences(db)
    .where('recurrences.id', '=', id)
    .executeTakeFirst();
  return row && toDetails(row);
}

export async function getRecurrence(db: Database, id: string) {
  const recurrence = await findRecurrence(db, id);
  if (!recurrence) {
    throw createNotFoundError();
  }
  return recurrence;
}

export async function upsertRecurrence(db: Database, recurrence: Recurrence) {
  const row = { ...recurrence, template: JSON.stringify(recurrence.template) };
  await upsertRow(db, 'recurrences', row);
}

export async function updateRecurrence(
  db: Database,
  id: string,
  changes: Partial<RecurrenceFields>,
) {
  await db
    .updateTable('recurrences')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export async function removeRecurrence(db: Database, id: string) {
  await db.deleteFrom('recurrences').where('id', '=', id).execute();
}
