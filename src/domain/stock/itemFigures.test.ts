import { calculateMargin, sumItemValues } from './itemFigures';

const GROUPS = [
  { currency: 'USD', businessIds: ['studio'] },
  { currency: 'JPY', businessIds: ['shop'] },
];

function createItem(fields) {
  return {
    businessId: 'studio',
    kind: 'physical',
    quantity: 3,
    unitCost: '2.5',
    ...fields,
  };
}

test('stock value is summed and rounded in each currency', () => {
  const items = [
    createItem({}),
    createItem({}),
    createItem({ businessId: 'shop' }),
  ];
  expect(sumItemValues(items, GROUPS)).toEqual([
    { currency: 'USD', value: '15' },
    { currency: 'JPY', value: '8' },
  ]);
});

test('digital items and negative counts add no stock value', () => {
  const items = [createItem({ kind: 'digital' }), createItem({ quantity: -4 })];
  expect(sumItemValues(items, GROUPS)).toEqual([
    { currency: 'USD', value: '0' },
  ]);
});

test('the margin is a share of the sale price', () => {
  expect(calculateMargin({ salePrice: '20', unitCost: '8' })).toEqual({
    amount: '12',
    ratio: 0.6,
  });
});

test('an item without a sale price has no margin', () => {
  expect(calculateMargin({ salePrice: '0', unitCost: '8' })).toBeNull();
});
