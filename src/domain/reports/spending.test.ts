import { getPeriod } from '../dates/period';
import { listCalendarWeeks, sumByWeekday } from './spending';

// 1 June 2026 is a Monday.
const JUNE = getPeriod('month', '2026-06-01');

function createDays(expensesByDay) {
  return Object.entries(expensesByDay).map(([day, expenses]) => ({
    date: `2026-06-${day.padStart(2, '0')}`,
    income: 0,
    expenses,
  }));
}

test.each([
  ['DE', [30, 0, 0, 0, 0, 0, 5]],
  ['US', [5, 30, 0, 0, 0, 0, 0]],
])('weekday totals follow the week of %s', (countryCode, expected) => {
  const weekdays = sumByWeekday(
    createDays({ 1: 10, 7: 5, 8: 20 }),
    countryCode,
  );
  expect(weekdays.map(({ expenses }) => expenses)).toEqual(expected);
});

test.each([
  ['DE', 0],
  ['US', 1],
])('in %s a Monday is in column %d', (countryCode, expected) => {
  const [firstWeek] = listCalendarWeeks([], JUNE, countryCode);
  expect(firstWeek.findIndex(day => day?.date === '2026-06-01')).toBe(expected);
});

test('one large payment leaves the other days their own levels', () => {
  const days = createDays({ 1: 900_000, 2: 10, 3: 20, 4: 30 });
  const [firstWeek] = listCalendarWeeks(days, JUNE, 'DE');
  expect(firstWeek.map(day => day.level)).toEqual([4, 1, 2, 3, 0, 0, 0]);
});

test('a day with a net refund keeps its amount and has no level', () => {
  const [[monday]] = listCalendarWeeks(createDays({ 1: -30 }), JUNE, 'DE');
  expect(monday).toMatchObject({ expenses: -30, level: 0 });
});
