import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import type { IsoDate } from './dates/isoDate';
import { type MinorUnits, sumAmounts } from './money/money';
import type { Project } from './project';
import { foldText } from './text';

/** A project with its figures, in `currency`: the base currency of its business. */
export interface ProjectSummary extends Project {
  currency: string;
  contactName: string | null;
  /** Received income only. */
  income: MinorUnits;
  expenses: MinorUnits;
  costOfGoods: MinorUnits;
  /** Expenses plus cost of goods. */
  actualCost: MinorUnits;
  profit: MinorUnits;
  nextMilestoneTitle: string | null;
  nextMilestoneDate: IsoDate | null;
}

export type BudgetLevel = 'within' | 'near' | 'over';

interface BudgetUse {
  level: BudgetLevel;
  /** Actual cost divided by budget. Null for a budget of zero. */
  ratio: number | null;
  /** Negative when over budget. */
  remaining: MinorUnits;
}

const NEAR_BUDGET_RATIO = 0.8;

export function calculateBudgetUse(
  budget: MinorUnits,
  actualCost: MinorUnits,
): BudgetUse {
  const remaining = sumAmounts([budget, -actualCost]);
  // Refunds can make the cost negative.
  const ratio = budget === 0 ? null : Math.max(actualCost, 0) / budget;
  if (remaining < 0) {
    return { level: 'over', ratio, remaining };
  }
  const isNear = ratio !== null && ratio > NEAR_BUDGET_RATIO;
  return { level: isNear ? 'near' : 'within', ratio, remaining };
}

export const PROJECT_SORT_KEYS = ['deadline', 'profit', 'name'] as const;
export type ProjectSortKey = (typeof PROJECT_SORT_KEYS)[number];

/** Ties sort by name. Profit ranks within each currency, because currencies do not compare. */
export function sortProjects(
  projects: ProjectSummary[],
  sortKey: ProjectSortKey,
): ProjectSummary[] {
  const byName = sortBy(projects, project => foldText(project.name));
  switch (sortKey) {
    case 'name':
      return byName;
    case 'deadline':
      // lodash sorts null after every date.
      return sortBy(byName, 'deadline');
    case 'profit':
      return orderBy(byName, ['currency', 'profit'], ['asc', 'desc']);
  }
}
