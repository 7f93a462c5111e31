import { sql } from 'kysely';
import { type Business, DOCUMENT_COUNTERS } from '../../../../domain/business';
import type { Database } from '../../schema';

export type DocumentCounters = Pick<
  Business,
  'id' | (typeof DOCUMENT_COUNTERS)[number]
>;

export function listDocumentCounters(
  db: Database,
): Promise<DocumentCounters[]> {
  return db
    .selectFrom('businesses')
    .select(['id', ...DOCUMENT_COUNTERS])
    .execute();
}

/** Raises each business's counters to at least `minimums`, so that no number is used twice. */
export async function raiseDocumentCounters(
  db: Database,
  minimums: DocumentCounters[],
) {
  for (const minimum of minimums) {
    const assignments = DOCUMENT_COUNTERS.map(
      counter =>
        sql`${sql.ref(counter)} = max(${sql.ref(counter)}, ${minimum[counter]})`,
    );
    await sql`UPDATE businesses SET ${sql.join(assignments)} WHERE id = ${minimum.id}`.execute(
      db,
    );
  }
}
