import { assertValidRange } from './customRange';

test.each([
  ['2026-06-02', '2026-06-01', 'transactions.errors.rangeReversed'],
  ['1976-06-01', '2026-06-01', 'reports.errors.rangeTooLong'],
])('%s to %s is refused with %s', (from, to, errorKey) => {
  expect(() => assertValidRange({ from, to })).toThrow(errorKey);
});

test('a single day is a valid range', () => {
  expect(() =>
    assertValidRange({ from: '2026-06-01', to: '2026-06-01' }),
  ).not.toThrow();
});
