import { calculateBudgetUse, sortProjects } from './projectSummary';

test.each([
  { budget: 1000_00, actualCost: 800_00, level: 'within' },
  { budget: 1000_00, actualCost: 800_01, level: 'near' },
  { budget: 1000_00, actualCost: 1000_00, level: 'near' },
  { budget: 1000_00, actualCost: 1000_01, level: 'over' },
  { budget: 0, actualCost: 0, level: 'within' },
  { budget: 0, actualCost: 1, level: 'over' },
])(
  'a cost of $actualCost on a budget of $budget is $level',
  ({ budget, actualCost, level }) => {
    expect(calculateBudgetUse(budget, actualCost).level).toBe(level);
  },
);

test('a budget of zero has no ratio', () => {
  expect(calculateBudgetUse(0, 50_00).ratio).toBeNull();
});

test.each([
  ['name', ['Atlas', 'Éclair', 'zine']],
  ['deadline', ['zine', 'Éclair', 'Atlas']],
  ['profit', ['Éclair', 'Atlas', 'zine']],
])('projects sort by %s', (sortKey, expectedNames) => {
  const projects = [
    { name: 'zine', currency: 'USD', profit: -5, deadline: '2026-07-01' },
    { name: 'Atlas', currency: 'USD', profit: 10, deadline: null },
    { name: 'Éclair', currency: 'USD', profit: 90, deadline: '2026-08-01' },
  ];
  expect(sortProjects(projects, sortKey).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
