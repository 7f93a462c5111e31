import type { CurrencyGroup } from '../../domain/business';
import type { Period } from '../../domain/dates/period';
import { rankRecords } from '../../domain/reports/ranking';
import {
  getFigures,
  getOutstanding,
} from '../storage/repositories/reports/figures';
import { listTotalsByLink } from '../storage/repositories/reports/rankings';
import type { Database } from '../storage/schema';

/** What the Dashboard and the reports both show for one base currency. */
export async function readOverview(
  db: Database,
  group: CurrencyGroup,
  period: Period,
) {
  const [figures, outstanding, categories, projects] = await Promise.all([
    getFigures(db, group, period),
    getOutstanding(db, group),
    listTotalsByLink(db, 'categoryId', group, period),
    listTotalsByLink(db, 'projectId', group, period),
  ]);
  return {
    group,
    period,
    figures,
    outstanding,
    incomeCategories: rankRecords('categoryId', 'income', categories),
    expenseCategories: rankRecords('categoryId', 'expenses', categories),
    deductibleCategories: rankRecords(
      'categoryId',
      'deductibleExpenses',
      categories,
    ),
    projects: rankRecords('projectId', 'profit', projects),
  };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;
