import {
  listAmounts,
  listSkipReasons,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

const LEADING_LINES = [
  'Date,Status,Payee,Amount',
  '2026-03-14,Posted,Paper,-5.00',
  '2026-03-15,Posted,Ink,-7.00',
];

test.each([
  ['2026-02-30,Posted,Glue,-2.00', 'invalidDate'],
  [',Posted,Glue,-2.00', 'noDate'],
  ['2026-03-16,Posted,Glue,', 'noAmount'],
  ['2026-03-16,Posted,Glue,#REF!', 'invalidAmount'],
  ['2026-03-16,Posted,Glue,about 2', 'invalidAmount'],
  ['2026-03-16,Posted,Glue,0.00', 'zeroAmount'],
  ['2026-03-16,Posted,Glue,-1000000000000', 'amountTooLarge'],
  ['2026-03-16,Posted,Glue,-1,200.00', 'extraCells'],
  ['2026-03-16,Pending,Glue,-2.00', 'pending'],
  ['2026-03-16,Declined,Glue,-2.00', 'notCompleted'],
  ['2026-03-16,,Closing balance,88.00', 'balance'],
  ['Date,Status,Payee,Amount', 'repeatedHeader'],
])('%s is skipped as %s', async (line, expectedReason) => {
  expect(listSkipReasons(await readLines([...LEADING_LINES, line]))).toEqual([
    [4, expectedReason],
  ]);
});

test.each(['Total', 'New Balance', 'Turnover', 'Pending Tray Ltd'])(
  'a dated row for %s is a transaction',
  async payee => {
    expect(
      listAmounts(
        await readLines([...LEADING_LINES, `2026-03-16,Posted,${payee},-2.00`]),
      ),
    ).toEqual(['-5', '-7', '-2']);
  },
);

test('a row with only a fee is money out', async () => {
  const { rows } = await readLines([
    'Date,Amount,Fee',
    '2026-03-15,-5.00,0.00',
    '2026-03-16,0.00,7.99',
  ]);
  expect(rows[1]).toMatchObject({ amount: '-7.99', fee: null });
});

test.each([
  ['STRIPE PAYMENTS UK,77.25', 'payout'],
  ['PAYPAL *FONTFOUNDRY,-19.00', null],
  ['Credit card payment,-300.00', 'cardRepayment'],
  ['Payment - thank you,300.00', 'cardRepayment'],
  ['Refund Paper Mill,10.00', 'refund'],
  ['Transfer to savings,-200.00', 'transfer'],
  ['Transfer from Harbour Studio,1250.00', null],
])('%s has the hint %s', async (cells, expectedHint) => {
  const { rows } = await readLines([
    ...LEADING_LINES,
    `2026-03-16,Posted,${cells}`,
  ]);
  expect(rows[2].hint).toBe(expectedHint);
});

test('the payee is the payer when money comes in', async () => {
  const { rows } = await readLines([
    'Date,Payer,Payee,Amount',
    '2026-03-15,Fern Press,Paper Mill,-5.00',
    '2026-03-16,Ida Brandt,Fern Press,7.00',
  ]);
  expect(rows.map(row => row.payee)).toEqual(['Paper Mill', 'Ida Brandt']);
});
