import { listDashboardBlocks } from './dashboardBlocks';

test("the quick actions follow today's profit when that comes first", () => {
  const blocks = listDashboardBlocks(['todayProfit', 'topCategories']);
  expect(blocks.slice(0, 2)).toEqual(['todayProfit', 'quickActions']);
});

test('the quick actions come before any other first card', () => {
  expect(listDashboardBlocks(['topCategories', 'todayProfit'])[0]).toBe(
    'quickActions',
  );
});

test('the period selector sits above the first card that it changes', () => {
  const blocks = listDashboardBlocks(['lowStock', 'topProjects']);
  expect(blocks.slice(-3)).toEqual([
    'lowStock',
    'periodStepper',
    'topProjects',
  ]);
});

test('the period selector is left out when no card depends on it', () => {
  expect(listDashboardBlocks(['todayProfit', 'lowStock'])).not.toContain(
    'periodStepper',
  );
});

test('an empty state follows the quick actions when every card is hidden', () => {
  expect(listDashboardBlocks([])).toEqual([
    'quickActions',
    'backupDueNotice',
    'noCardsState',
  ]);
});
