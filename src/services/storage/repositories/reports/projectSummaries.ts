import { sql } from 'kysely';
import type { ProjectSummary } from '../../../../domain/projectSummary';
import type { Database } from '../../schema';
import { assertExactRow, createNotFoundError } from '../../sqlHelpers';
import { selectMilestonesByDueDate } from '../projects';

const FIGURES = ['income', 'expenses', 'costOfGoods', 'profit'] as const;

function selectSummaries(db: Database) {
  const nextMilestoneId = selectMilestonesByDueDate(db)
    .select('id')
    .where('projectId', '=', sql.ref<string>('projects.id'))
    .where('isDone', '=', false)
    .limit(1);
  return db
    .selectFrom('projects')
    .innerJoin('businesses', 'businesses.id', 'projects.businessId')
    .leftJoin('projectTotals', 'projectTotals.projectId', 'projects.id')
    .leftJoin('contacts', 'contacts.id', 'projects.contactId')
    .leftJoin('milestones as next', join =>
      join.on('next.id', '=', nextMilestoneId),
    )
    .selectAll('projects')
    .select(
      FIGURES.map(name => sql<number>`coalesce(${sql.ref(name)}, 0)`.as(name)),
    )
    .select([
      sql<number>`coalesce(expenses + costOfGoods, 0)`.as('actualCost'),
      'businesses.baseCurrency as currency',
      'contacts.name as contactName',
      'next.title as nextMilestoneTitle',
      'next.dueDate as nextMilestoneDate',
    ]);
}

/** Every project, whatever its status. Most profitable first. */
export async function listProjectSummaries(
  db: Database,
  businessIds: string[],
): Promise<ProjectSummary[]> {
  const summaries = await selectSummaries(db)
    .where('projects.businessId', 'in', businessIds)
    .orderBy('profit', 'desc')
    .execute();
  return summaries.map(assertExactRow);
}

export async function getProjectSummary(
  db: Database,
  id: string,
): Promise<ProjectSummary> {
  return assertExactRow(
    await selectSummaries(db)
      .where('projects.id', '=', id)
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}
