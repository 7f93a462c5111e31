import type { DashboardCardKey } from '../../domain/settings';

export type DashboardBlock =
  | DashboardCardKey
  | 'quickActions'
  | 'backupDueNotice'
  | 'periodStepper'
  | 'noCardsState';

const PERIOD_CARD_KEYS: DashboardBlock[] = [
  'profitAndLoss',
  'incomeVersusExpenses',
  'topProjects',
  'topCategories',
];

/**
 * Inserts the controls among the visible cards. Only today's profit is short
 * enough to go above the quick actions without pushing them out of view.
 */
export function listDashboardBlocks(
  cardKeys: DashboardCardKey[],
): DashboardBlock[] {
  const blocks: DashboardBlock[] =
    cardKeys.length > 0 ? [...cardKeys] : ['noCardsState'];
  const periodIndex = blocks.findIndex(key => PERIOD_CARD_KEYS.includes(key));
  if (periodIndex !== -1) {
    blocks.splice(periodIndex, 0, 'periodStepper');
  }
  blocks.splice(
    blocks[0] === 'todayProfit' ? 1 : 0,
    0,
    'quickActions',
    'backupDueNotice',
  );
  return blocks;
}
