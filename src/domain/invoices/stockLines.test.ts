import { convertSalePrice, listStockShortages } from './stockLines';

test.each([
  ['20', 'USD', null, '20'],
  ['20', 'EUR', '1.1', '18.18'],
  ['20', 'JPY', '0.0067', '2985'],
  ['0.0875', 'EUR', '1.1', '0.079545'],
  ['20', 'EUR', null, null],
  ['20', 'EUR', '0', null],
])(
  '%s USD in %s at a rate of %s is %s',
  (price, currency, fxRateToBase, expected) => {
    const conversion = { currency, baseCurrency: 'USD', fxRateToBase };
    expect(convertSalePrice(price, conversion)).toBe(expected);
  },
);

test.each([
  [false, '20'],
  [true, '23.8'],
])(
  '23.80 with 19 percent tax, where isTaxIncluded is %s, is %s',
  (isTaxIncluded, expected) => {
    const conversion = {
      currency: 'EUR',
      baseCurrency: 'EUR',
      fxRateToBase: null,
      isTaxIncluded,
    };
    expect(convertSalePrice('23.80', conversion, '19')).toBe(expected);
  },
);

describe('with 5 in stock', () => {
  const item = { id: 'mug', kind: 'physical', quantity: 5 };
  const line = { itemId: 'mug', quantity: '3' };

  test('two lines of 3 are 1 short', () => {
    expect(listStockShortages([item], [line, line], [])).toEqual([
      { item, remainingQuantity: -1 },
    ]);
  });

  test('a correction does not count the units that it took already', () => {
    expect(listStockShortages([item], [line, line], [line])).toEqual([]);
  });

  test('a digital item is never short', () => {
    expect(
      listStockShortages([{ ...item, kind: 'digital' }], [line, line], []),
    ).toEqual([]);
  });
});
