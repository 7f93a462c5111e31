import { sql } from 'kysely';
import type { Database } from '../schema';
import { type Migration, MIGRATIONS } from './migrations';

export async function readSchemaVersion(db: Database): Promise<number> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Each migration commits together with its version, so a crash repeats it whole. */
export async function applyMigrations(
  db: Database,
  fromVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
) {
  let version = fromVersion;
  for (const steps of migrations.slice(fromVersion)) {
    version += 1;
    await db.transaction().execute(async transaction => {
      // The background check's connection may have run it in the meantime.
      if ((await readSchemaVersion(transaction)) >= version) {
        return;
      }
      for (const step of steps) {
        if (typeof step === 'string') {
          await sql.raw(step).execute(transaction);
        } else {
          await step(transaction);
        }
      }
      await sql`PRAGMA user_version = ${sql.lit(version)}`.execute(transaction);
    });
  }
}
