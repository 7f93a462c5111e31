import { findFirstRepeatDate, listOccurrenceDates } from './schedule';

function createSchedule(frequency, startDate, fields = {}) {
  return {
    frequency,
    startDate,
    nextDate: startDate,
    endDate: null,
    isPaused: false,
    ...fields,
  };
}

test.each([
  ['monthly', ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']],
  ['weekly', ['2026-12-24', '2026-12-31', '2027-01-07']],
  ['quarterly', ['2026-11-30', '2027-02-28', '2027-05-30']],
  [
    'yearly',
    ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
  ],
])('a %s schedule gives %j', (frequency, expectedDates) => {
  const schedule = createSchedule(frequency, expectedDates[0]);
  expect(listOccurrenceDates(schedule, expectedDates.at(-1))).toEqual(
    expectedDates,
  );
});

test('the end date is inclusive', () => {
  const schedule = createSchedule('weekly', '2026-06-01', {
    endDate: '2026-06-08',
  });
  expect(listOccurrenceDates(schedule, '2026-12-31')).toEqual([
    '2026-06-01',
    '2026-06-08',
  ]);
});

test('a paused schedule has no occurrences', () => {
  const schedule = createSchedule('weekly', '2026-06-01', { isPaused: true });
  expect(listOccurrenceDates(schedule, '2026-12-31')).toEqual([]);
});

test.each([
  ['2026-06-15', '2026-07-15'],
  ['2026-01-31', '2026-06-30'],
  ['2026-08-01', '2026-09-01'],
])('on 15 June, a record of %s first repeats on %s', (startDate, expected) => {
  expect(
    findFirstRepeatDate({ frequency: 'monthly', startDate }, '2026-06-15'),
  ).toBe(expected);
});
