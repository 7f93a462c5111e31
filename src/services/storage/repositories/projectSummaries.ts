import { sql } from 'kysely';
import { ALL_TIME, type DateRange } from '../../../domain/dates/isoDate';
import type { ProjectSummary } from '../../../domain/projectSummary';
import type { Database } from '../schema';
import { assertExactRow, createNotFoundError, sumColumn } from '../sqlHelpers';
import { selectMilestonesByDueDate } from './projects';

function selectProjectTotals(db: Database, range: DateRange) {
  return db
    .selectFrom('projects')
    .leftJoin('transactions', join =>
      join
        .onRef('transactions.businessId', '=', 'projects.businessId')
        .onRef('transactions.projectId', '=', 'projects.id')
        .on(build => build.between('transactions.date', range.from, range.to)),
    )
    .selectAll('projects')
    .select([
      sumColumn('income').as('income'),
      sumColumn('expenses').as('expenses'),
      sumColumn('costOfGoods').as('costOfGoods'),
      sumColumn('profit').as('profit'),
    ])
    .select(
      sql<number>`${sumColumn('expenses')} + ${sumColumn('costOfGoods')}`.as(
        'actualCost',
      ),
    )
    .groupBy(['projects.businessId', 'projects.id']);
}

function selectSummaries(
  db: Database,
  totals: ReturnType<typeof selectProjectTotals>,
) {
  const nextMilestoneId = selectMilestonesByDueDate(db)
    .select('id')
    .where('projectId', '=', sql.ref<string>('totals.id'))
    .where('isDone', '=', false)
    .limit(1);
  return db
    .selectFrom(totals.as('totals'))
    .innerJoin('businesses', 'businesses.id', 'totals.businessId')
    .leftJoin('contacts', 'contacts.id', 'totals.contactId')
    .leftJoin('milestones as next', join =>
      join.on('next.id', '=', nextMilestoneId),
    )
    .selectAll('totals')
    .select([
      'businesses.baseCurrency as currency',
      'contacts.name as contactName',
      'next.title as nextMilestoneTitle',
      'next.dueDate as nextMilestoneDate',
    ]);
}

/** Every project, whatever its status, with its figures in `range`. Most profitable first. */
export async function listProjectSummaries(
  db: Database,
  businessIds: string[],
  range: DateRange = ALL_TIME,
): Promise<ProjectSummary[]> {
  const totals = selectProjectTotals(db, range).where(
    'projects.businessId',
    'in',
    businessIds,
  );
  const summaries = await selectSummaries(db, totals)
    .orderBy('totals.profit', 'desc')
    .execute();
  return summaries.map(assertExactRow);
}

export async function getProjectSummary(
  db: Database,
  id: string,
): Promise<ProjectSummary> {
  const totals = selectProjectTotals(db, ALL_TIME).where(
    'projects.id',
    '=',
    id,
  );
  return assertExactRow(
    await selectSummaries(db, totals).executeTakeFirstOrThrow(
      createNotFoundError,
    ),
  );
}
