import { calculateLiveTotals } from './liveTotals';

const LINE = { quantity: '2', unitPrice: '50' };

test('a line without a price counts as zero', () => {
  const lines = [LINE, { quantity: '1', unitPrice: null }];
  expect(calculateLiveTotals({ currency: 'USD', lines }).totals.total).toBe(
    100_00,
  );
});

test('a product too large to be exact gives no total', () => {
  const lines = [{ quantity: '999999999999', unitPrice: '999999999999' }];
  expect(calculateLiveTotals({ currency: 'USD', lines })).toBeNull();
});

test('a negative tax rate gives no total', () => {
  const content = {
    currency: 'USD',
    lines: [LINE],
    taxPct: '-100',
    isTaxIncluded: true,
  };
  expect(calculateLiveTotals(content)).toBeNull();
});
