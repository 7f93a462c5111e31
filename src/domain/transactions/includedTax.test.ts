import { findMatchingTaxRate, suggestIncludedTax } from './includedTax';

const mugs = { quantity: '2', unitPrice: '59.50', taxPct: '19' };
const book = { quantity: '1', unitPrice: '107', taxPct: '7' };

test('items at one rate suggest that rate', () => {
  expect(suggestIncludedTax([mugs], '119', 'EUR')).toEqual({
    taxPct: '19',
    taxAmount: null,
    taxParts: null,
  });
});

test.each([
  ['226', '26.00'],
  ['203.40', '23.40'],
])(
  'items at two rates sold for %s suggest a tax of %s',
  (amount, taxAmount) => {
    expect(suggestIncludedTax([mugs, book], amount, 'EUR')).toMatchObject({
      taxPct: null,
      taxAmount,
    });
  },
);

test('the parts of an odd amount add up to it', () => {
  const lines = [mugs, { ...mugs, taxPct: '7' }];
  expect(suggestIncludedTax(lines, '10.01', 'EUR').taxParts).toEqual([
    { taxPct: '19', amount: '5.00', taxAmount: '0.80' },
    { taxPct: '7', amount: '5.01', taxAmount: '0.33' },
  ]);
});

test.each([
  ['2.39', '19'],
  ['0.98', '7'],
  ['2.40', null],
])('a tax of %s within 15.00 matches the rate %s', (taxAmount, expected) => {
  expect(findMatchingTaxRate(['7', '19'], '15', taxAmount, 'EUR')).toBe(
    expected,
  );
});
