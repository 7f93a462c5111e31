import type { Database } from '../../schema';

/** Whether the businesses have used each feature at any time. */
export function getFeatureUsage(db: Database, businessIds: string[]) {
  const selectRows = (table: 'dailyTotals' | 'projects') =>
    db
      .selectFrom(table)
      .select('businessId')
      .where('businessId', 'in', businessIds);
  return db
    .selectNoFrom(({ exists }) => [
      exists(selectRows('dailyTotals')).as('hasTransactions'),
      exists(selectRows('projects')).as('hasProjects'),
    ])
    .executeTakeFirstOrThrow();
}
