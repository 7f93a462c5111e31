import {
  convertToBase,
  prorateAmount,
  sumAmounts,
  toMajorText,
  toMinorUnits,
} from './money';

test.each([
  ['1.005', 'USD', 101],
  ['-1.005', 'USD', -101],
  ['-0.001', 'USD', 0],
  ['7507.5', 'JPY', 7508],
  ['12.375', 'BHD', 12375],
])('rounds %s %s half away from zero to %d', (value, currency, expected) => {
  expect(toMinorUnits(value, currency)).toBe(expected);
});

test.each([
  [-5, 'USD', '-0.05'],
  [7508, 'JPY', '7508'],
  [12375, 'BHD', '12.375'],
  [100, 'XCG', '1.00'],
])('prints %d %s as %s', (amount, currency, expected) => {
  expect(toMajorText(amount, currency)).toBe(expected);
});

test('converts between currencies with different minor units', () => {
  const yen = { amount: 15000, currency: 'JPY' };
  expect(convertToBase(yen, '0.0025123', 'BHD')).toBe(37685);
});

test('rejects a total that a double cannot hold exactly', () => {
  const amounts = Array(10).fill(999_999_999_999_000);
  expect(() => sumAmounts(amounts)).toThrow('money.errors.totalTooLarge');
});

test('prorates the largest amounts without losing a unit', () => {
  expect(prorateAmount(999_999_999_999_999, 1, 2)).toBe(500_000_000_000_000);
});
