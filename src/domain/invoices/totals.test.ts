import { calculateTotals } from './totals';

const TERMS = {
  currency: 'USD',
  taxPct: '0',
  discount: 0,
  isTaxIncluded: false,
};

/** Each line is `quantity x unitPrice`, with an optional `@ taxPct`. */
function getTotals(lines: string[], terms = {}) {
  const pricedLines = lines.map(line => {
    const [quantity, unitPrice, taxPct = null] = line.split(/ [x@] /);
    return { quantity, unitPrice, taxPct };
  });
  return calculateTotals(pricedLines, { ...TERMS, ...terms });
}

test.each([
  [['2 x 50', '1 x 30'], { taxPct: '10', discount: 10_00 }, 132_00],
  [['1 x 20.10'], { taxPct: '5' }, 21_11],
  [['1 x 16.50'], { taxPct: '19' }, 19_64],
  [Array(3).fill('1 x 0.99'), { taxPct: '19' }, 3_53],
  [Array(3).fill('0.5 x 33.33'), {}, 50_00],
  [['1200 x 0.0875'], {}, 105_00],
  [['1001 x 7.5'], { currency: 'JPY' }, 7508],
  [['3 x 4.125'], { currency: 'BHD' }, 12_375],
  [['1 x 100 @ 19', '1 x 100 @ 7'], {}, 226_00],
  [['1 x 100 @ 19', '1 x 100 @ 7'], { discount: 20_00 }, 203_40],
  [['1 x 500', '1 x -500'], { taxPct: '19' }, 0],
])('%j with %j totals %d', (lines, terms, expected) => {
  expect(getTotals(lines, terms).total).toBe(expected);
});

test('a rounding row makes the printed lines add up', () => {
  expect(getTotals(Array(3).fill('0.5 x 33.33'))).toMatchObject({
    subtotal: 50_01,
    rounding: -1,
  });
});

test('a price of 15.00 that includes 19% holds 2.39 of tax', () => {
  expect(
    getTotals(['1 x 15'], { taxPct: '19', isTaxIncluded: true }),
  ).toMatchObject({
    total: 15_00,
    taxTotal: 2_39,
    rounding: 0,
  });
});

test('equal rates form one group however they are written', () => {
  const totals = getTotals(['1 x 10 @ 19.00', '1 x 10'], { taxPct: '19' });
  expect(totals.taxGroups).toEqual([
    { taxPct: '19', net: 20_00, tax: 3_80, total: 23_80 },
  ]);
});
