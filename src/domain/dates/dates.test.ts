import { addMonths, isIsoDate, toIsoDate, toLocalInstant } from './isoDate';
import { getAdjacentPeriod, getPeriod } from './period';

test.each(['00:00', '23:59'])('%s on 1 January is still that day', time => {
  expect(toIsoDate(toLocalInstant('2026-01-01', time))).toBe('2026-01-01');
});

test.each(['2026-02-30', '2026-13-01', '2026-1-1', '0026-01-01', ''])(
  '"%s" is not a date',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('adding months clamps to the end of a shorter month', () => {
  const dates = [1, 2, 3].map(count => addMonths('2026-01-31', count));
  expect(dates).toEqual(['2026-02-28', '2026-03-31', '2026-04-30']);
});

test.each([
  ['year', '2026-01-01', '01-01', '2026-01-01', '2026-12-31'],
  ['month', '2028-02-10', '04-06', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-12-31', '01-01', '2026-10-01', '2026-12-31'],
  ['year', '2026-04-05', '04-06', '2025-04-06', '2026-04-05'],
  ['year', '2026-04-06', '04-06', '2026-04-06', '2027-04-05'],
  ['quarter', '2026-01-05', '04-06', '2025-10-06', '2026-01-05'],
])('the %s of %s from %s is %s to %s', (unit, date, yearStart, from, to) => {
  expect(getPeriod(unit, date, yearStart)).toEqual({ unit, from, to });
});

test('the month before March is the whole of February', () => {
  const march = getPeriod('month', '2026-03-31');
  expect(getAdjacentPeriod(march, -1)).toEqual(
    getPeriod('month', '2026-02-01'),
  );
});

test('a custom period steps by its own length', () => {
  const period = { unit: 'custom', from: '2026-03-01', to: '2026-03-10' };
  expect(getAdjacentPeriod(period, 1)).toMatchObject({
    from: '2026-03-11',
    to: '2026-03-20',
  });
});
