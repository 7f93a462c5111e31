import {
  listAmounts,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

test('columns with unknown names are found by their cells', async () => {
  const { columns } = await readLines([
    'Dyddiad;Manylion;Swm;Gweddill',
    '2026-03-16;Papur;-5,00;95,00',
    '2026-03-17;Inc;-7,00;88,00',
  ]);
  expect(columns.map(column => column.role)).toEqual([
    'date',
    'payee',
    'amount',
    'balance',
  ]);
});

test('a file with no date column still shows its columns', async () => {
  expect(await readLines(['Payee,Amount', 'Paper,-5.00'])).toMatchObject({
    missingRoles: ['date'],
    rows: [],
    columns: [
      { header: 'Payee', sampleCells: ['Paper'], role: 'payee' },
      { header: 'Amount', sampleCells: ['-5.00'], role: 'amount' },
    ],
  });
});

test("the owner's roles replace the detected ones", async () => {
  const statement = await readLines(
    ['Date,Amount,My share', '2026-03-16,10.00,4.00'],
    { roles: ['date', 'ignored', 'moneyOut'] },
  );
  expect(listAmounts(statement)).toEqual(['-4']);
});

test("the amount in the account's currency is preferred to the original one", async () => {
  const { rows } = await readLines([
    'Date,Original Amount,Original Currency,Amount (EUR)',
    '2026-03-16,-10.00,USD,-9.20',
  ]);
  expect(rows).toMatchObject([{ amount: '-9.2', currency: 'EUR' }]);
});

test.each([
  ['on top of', '69.00', '1'],
  ['included in', '70.00', null],
])(
  'the balance shows a fee to be %s the amount',
  async (_, balance, expectedFee) => {
    const { rows } = await readLines([
      'Date,Amount,Fee,Balance',
      '2026-03-16,-10.00,0.00,90.00',
      `2026-03-17,-20.00,1.00,${balance}`,
    ]);
    expect(rows[1].fee).toBe(expectedFee);
  },
);

test('a column first filled far down the file is still found', async () => {
  const lines = [
    ...Array(500).fill('2026-03-16,Paper,-5.00,'),
    '2026-03-17,Ida Brandt,,7.00',
  ];
  expect(listAmounts(await readLines(lines)).at(-1)).toBe('7');
});

describe('layoutKey', () => {
  const getLayoutKey = async (...lines: string[]) =>
    (await readLines(lines)).layoutKey;

  test('is the same for another month saved another way', async () => {
    expect(await getLayoutKey('April', 'DATE;AMOUNT', '2026-04-01;-9')).toBe(
      await getLayoutKey('Date,Amount', '2026-03-16,-5'),
    );
  });

  test('differs when the columns differ', async () => {
    expect(await getLayoutKey('Amount,Date', '-5,2026-03-16')).not.toBe(
      await getLayoutKey('Date,Amount', '2026-03-16,-5'),
    );
  });
});
