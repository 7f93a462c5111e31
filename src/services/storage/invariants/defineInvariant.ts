import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../schema';

/** Resolves to true when the books satisfy the invariant. */
type Invariant = (db: Database) => Promise<boolean>;

/** An invariant that holds while none of `violationQueries` selects a row. */
export function defineInvariant(
  ...violationQueries: RawBuilder<unknown>[]
): Invariant {
  const conditions = violationQueries.map(query => sql`EXISTS (${query})`);
  const query = sql`SELECT 1 WHERE ${sql.join(conditions, sql` OR `)}`;
  return async db => (await query.execute(db)).rows.length === 0;
}
