import type { Milestone, Project } from '../../../domain/project';
import type { Database } from '../schema';
import { upsertRow, createNotFoundError } from '../sqlHelpers';

export function listProjects(
  db: Database,
  businessIds: string[],
): Promise<Project[]> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('businessId', 'in', businessIds)
    .orderBy('name', order => order.collate('nocase'))
    .execute();
}

export function getProject(db: Database, id: string): Promise<Project> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function upsertProject(db: Database, project: Project) {
  await upsertRow(db, 'projects', project);
}

export async function removeProject(db: Database, id: string) {
  await db.deleteFrom('projects').where('id', '=', id).execute();
}

export async function upsertMilestone(db: Database, milestone: Milestone) {
  await upsertRow(db, 'milestones', milestone);
}

export async function removeMilestone(db: Database, id: string) {
  await db.deleteFrom('milestones').where('id', '=', id).execute();
}

/** Undated milestones come last, in order of creation. */
export function selectMilestonesByDueDate(db: Database) {
  return db
    .selectFrom('milestones')
    .orderBy('dueDate', order => order.asc().nullsLast())
    .orderBy('id');
}

export function listMilestones(
  db: Database,
  projectId: string,
): Promise<Milestone[]> {
  return selectMilestonesByDueDate(db)
    .selectAll()
    .where('projectId', '=', projectId)
    .execute();
}
