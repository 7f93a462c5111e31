import sum from 'lodash/sum';
import type { Database } from '../schema';

/** The tables that point at a category, a contact or a project. */
const LINKING_TABLES = {
  categoryId: ['transactions', 'recurrences'],
  contactId: ['transactions', 'recurrences', 'invoices', 'projects'],
  projectId: ['transactions', 'recurrences', 'invoices'],
} as const;

export type LinkColumn = keyof typeof LINKING_TABLES;

export interface LinkTarget {
  id: string;
  businessId: string;
}

export async function countLinks(
  db: Database,
  column: LinkColumn,
  target: LinkTarget,
): Promise<number> {
  const counts = LINKING_TABLES[column].map(table =>
    db
      .selectFrom(table)
      .select(db.fn.countAll<number>().as('count'))
      .where('businessId', '=', target.businessId)
      .where(db.dynamic.ref(column), '=', target.id)
      .as(table),
  );
  const row = await db.selectNoFrom(counts).executeTakeFirstOrThrow();
  return sum(Object.values(row));
}

export async function reassignLinks(
  db: Database,
  column: LinkColumn,
  target: LinkTarget,
  replacementId: string | null,
) {
  for (const table of LINKING_TABLES[column]) {
    await db
      .updateTable(table)
      .set({ [column]: replacementId })
      .where('businessId', '=', target.businessId)
      .where(db.dynamic.ref(column), '=', target.id)
      .execute();
  }
}
