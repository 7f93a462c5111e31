import { getPeriod } from '../dates/period';
import { calculateChange, listGrowthRanges } from './growth';

function listEarlierRanges(period, today, yearStart = '01-01') {
  return listGrowthRanges(period, today, yearStart).map(
    ({ earlierRange }) => `${earlierRange.from}/${earlierRange.to}`,
  );
}

test('an unfinished month is compared with the same days of earlier months', () => {
  expect(
    listEarlierRanges(getPeriod('month', '2026-06-15'), '2026-06-15'),
  ).toEqual(['2026-05-01/2026-05-15', '2025-06-01/2025-06-15']);
});

test('an unfinished month counts only up to today', () => {
  const [{ currentRange }] = listGrowthRanges(
    getPeriod('month', '2026-06-15'),
    '2026-06-15',
    '01-01',
  );
  expect(currentRange).toEqual({ from: '2026-06-01', to: '2026-06-15' });
});

test('30 March is compared with the whole of February', () => {
  const [previous] = listEarlierRanges(
    getPeriod('month', '2026-03-30'),
    '2026-03-30',
  );
  expect(previous).toBe('2026-02-01/2026-02-28');
});

test('a finished February is compared with whole months, leap day included', () => {
  expect(
    listEarlierRanges(getPeriod('month', '2025-02-01'), '2026-06-15'),
  ).toEqual(['2025-01-01/2025-01-31', '2024-02-01/2024-02-29']);
});

test('a quarter of a year from 6 April is compared with its own quarters', () => {
  const quarter = getPeriod('quarter', '2026-06-15', '04-06');
  expect(listEarlierRanges(quarter, '2026-06-15', '04-06')).toEqual([
    '2026-01-06/2026-03-15',
    '2025-04-06/2025-06-15',
  ]);
});

test('a year has one comparison, because the period before is last year', () => {
  const year = getPeriod('year', '2026-06-15', '04-06');
  expect(listEarlierRanges(year, '2026-06-15', '04-06')).toEqual([
    '2025-04-06/2025-06-15',
  ]);
});

test('an unfinished custom range is compared with as many days', () => {
  const period = { unit: 'custom', from: '2026-06-11', to: '2026-06-20' };
  expect(listEarlierRanges(period, '2026-06-15')[0]).toBe(
    '2026-06-01/2026-06-05',
  );
});

test('a future period has no growth', () => {
  expect(
    listEarlierRanges(getPeriod('month', '2026-07-01'), '2026-06-15'),
  ).toEqual([]);
});

test.each([
  [100, 150, 0.5],
  [100, 0, -1],
  [0, 150, null],
  [-100, 50, null],
  [100, -50, null],
])('a change from %d to %d has the ratio %s', (earlier, current, expected) => {
  expect(calculateChange(current, earlier).ratio).toBe(expected);
});
