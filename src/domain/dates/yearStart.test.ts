import { buildYearStart } from './yearStart';

test.each([
  [4, 6, '04-06'],
  [4, 31, '04-30'],
  [2, 29, '02-28'],
  [12, 31, '12-31'],
])('month %i and day %i give the year start %s', (month, day, expected) => {
  expect(buildYearStart(month, day)).toBe(expected);
});
