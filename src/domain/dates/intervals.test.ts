import { splitRange } from './intervals';

test('a year from 6 April has a partial April at each end', () => {
  const months = splitRange({ from: '2026-04-06', to: '2027-04-05' }, 'month');
  expect([months.length, months[0], months.at(-1)]).toEqual([
    13,
    { from: '2026-04-06', to: '2026-04-30' },
    { from: '2027-04-01', to: '2027-04-05' },
  ]);
});

test('the last week stops at the end of the range', () => {
  expect(splitRange({ from: '2026-06-01', to: '2026-06-10' }, 'week')).toEqual([
    { from: '2026-06-01', to: '2026-06-07' },
    { from: '2026-06-08', to: '2026-06-10' },
  ]);
});
