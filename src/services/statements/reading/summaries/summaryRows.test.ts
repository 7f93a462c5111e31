import {
  listAmounts,
  listQuestionIds,
  listSkipReasons,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

const BALANCE_HEADER = 'Date,Payee,Amount,Balance';
const BALANCE_ROWS = [
  '2026-03-02,Harbour Studio invoice,1250.00,2250.00',
  '2026-03-09,Corner Coffee,-2.80,2247.20',
  '2026-03-16,Paper Mill,-64.15,2183.05',
];
const HEADER = 'Date,Payee,Amount';
const ROWS = BALANCE_ROWS.map(line => line.replace(/,[^,]+$/, ''));
const EXPECTED_AMOUNTS = ['1250', '-2.8', '-64.15'];

function readWithAnswer(lines: string[], labels: string[], answer: string) {
  const answers = Object.fromEntries(
    labels.map(label => [`summaryRow:${label}`, answer]),
  );
  return readLines(lines, { answers });
}

test.each([
  [
    'a closing balance',
    [BALANCE_HEADER, ...BALANCE_ROWS, '2026-03-31,Position,2183.05,2183.05'],
  ],
  [
    'a balance after each day',
    [
      BALANCE_HEADER,
      ...BALANCE_ROWS.flatMap(line => [
        line,
        line.replace(/,.*,(.*)/, ',Day end,$1,$1'),
      ]),
    ],
  ],
  [
    'a sum that leaves the balance unchanged',
    [BALANCE_HEADER, ...BALANCE_ROWS, '2026-03-31,Movement,1183.05,2183.05'],
  ],
  [
    'a sum named Total',
    [HEADER, ...ROWS, '2026-03-31,Total for March,1183.05'],
  ],
])('%s is left out without a question', async (_, lines) => {
  expect(listAmounts(await readLines(lines))).toEqual(EXPECTED_AMOUNTS);
});

test('a closing balance at the top of a newest-first file is left out', async () => {
  const statement = await readLines([
    BALANCE_HEADER,
    '2026-03-31,Position,2183.05,2183.05',
    ...[...BALANCE_ROWS].reverse(),
  ]);
  expect(listAmounts(statement)).toEqual(['-64.15', '-2.8', '1250']);
});

describe.each([
  [
    'an opening row that equals its own balance',
    [BALANCE_HEADER, '2026-03-01,Vortrag,1000.00,1000.00', ...BALANCE_ROWS],
    ['vortrag'],
  ],
  [
    'an opening row from which the balance continues',
    [BALANCE_HEADER, '2026-03-01,Vortrag,1000.00,', ...BALANCE_ROWS],
    ['vortrag'],
  ],
  [
    'unsigned sums of each direction, then the balance',
    [
      BALANCE_HEADER,
      ...BALANCE_ROWS,
      '2026-03-31,Spent,66.95,',
      '2026-03-31,Earned,1250.00,',
      '2026-03-31,Position,2183.05,',
    ],
    ['position', 'spent', 'earned'],
  ],
  [
    'opening and closing rows without a balance column',
    [HEADER, '2026-03-01,Start,1000.00', ...ROWS, '2026-03-31,End,2183.05'],
    ['end', 'start'],
  ],
  [
    'an opening row that a known closing row includes',
    [
      HEADER,
      '2026-03-01,Start,1000.00',
      ...ROWS,
      '2026-03-31,Closing balance,2183.05',
    ],
    ['start'],
  ],
  [
    'a sum above its rows',
    [HEADER, '2026-03-31,Spent,-66.95', ...ROWS],
    ['spent'],
  ],
  [
    'sums in two columns',
    [
      'Date,Payee,Paid out,Paid in',
      '2026-03-02,Harbour Studio,,1250.00',
      '2026-03-09,Corner Coffee,2.80,',
      '2026-03-16,Paper Mill,64.15,',
      '2026-03-31,Movements,66.95,1250.00',
    ],
    ['movements'],
  ],
  [
    'a lone balance in the last row',
    [HEADER, ...ROWS, '2026-03-31,Your balance today,912.40'],
    ['your balance today'],
  ],
])('a file with %s', (_, lines, labels) => {
  test('asks about each wording', async () => {
    expect(listQuestionIds(await readLines(lines))).toEqual(
      labels.map(label => `summaryRow:${label}`),
    );
  });

  test('reads like the clean file once confirmed', async () => {
    expect(listAmounts(await readWithAnswer(lines, labels, 'summary'))).toEqual(
      EXPECTED_AMOUNTS,
    );
  });
});

test('one answer covers every subtotal, including a miscalculated one', async () => {
  const lines = [
    HEADER,
    '2026-01-02,Paper,-5.10',
    '2026-01-03,Ink,-7.20',
    '2026-01-31,Spent in January,-12.30',
    '2026-02-02,Glue,-1.10',
    '2026-02-28,Spent in February,-1.01',
    '2026-03-02,Tape,-3.10',
    '2026-03-03,Stamps,-4.00',
    '2026-03-31,Spent in March,-7.10',
  ];
  expect(
    listSkipReasons(await readWithAnswer(lines, ['spent in'], 'summary')),
  ).toEqual([
    [4, 'balance'],
    [6, 'balance'],
    [9, 'balance'],
  ]);
});

test('a last row that equals a sum by chance is kept when answered so', async () => {
  const lines = [
    HEADER,
    '2026-03-02,Paper,-10.20',
    '2026-03-03,Ink,-10',
    '2026-03-04,Glue,-20.20',
  ];
  expect(listAmounts(await readWithAnswer(lines, ['glue'], 'entry'))).toEqual([
    '-10.2',
    '-10',
    '-20.2',
  ]);
});

test.each([
  [
    'a repayment of all spending',
    [HEADER, ...ROWS, '2026-03-31,Lastschrift,66.95'],
  ],
  [
    'a chance sum in the middle of a month',
    [HEADER, ...ROWS, '2026-03-17,Ink,-66.95', '2026-03-18,Glue,-3.00'],
  ],
  [
    'a chance sum from a regular payee',
    [HEADER, ...ROWS, '2026-03-31,Paper Mill,-66.95'],
  ],
  [
    'a round amount that equals two others',
    [
      HEADER,
      '2026-03-02,Paper,-10',
      '2026-03-03,Ink,-20',
      '2026-03-04,Glue,-30',
    ],
  ],
  [
    'the first deposit into an account',
    [
      BALANCE_HEADER,
      '2026-03-01,Cash deposit,1000.00,1000.00',
      ...BALANCE_ROWS,
    ],
  ],
  [
    'a sum named Total that moves the balance',
    [BALANCE_HEADER, ...BALANCE_ROWS, '2026-03-31,Total,1183.05,3366.10'],
  ],
  [
    'a row named Saldo that moves the balance',
    [BALANCE_HEADER, ...BALANCE_ROWS, '2026-03-31,Saldo,100.00,2283.05'],
  ],
])('%s is a transaction', async (_, lines) => {
  expect(listAmounts(await readLines(lines))).toHaveLength(lines.length - 1);
});

test('a remembered answer does not drop a row without evidence', async () => {
  const statement = await readWithAnswer(
    [HEADER, ...ROWS],
    ['paper mill'],
    'summary',
  );
  expect(listAmounts(statement)).toEqual(EXPECTED_AMOUNTS);
});

test('a sheet of daily totals is read as entries', async () => {
  const statement = await readLines([
    'Date,Details,Takings',
    '2026-03-02,Daily total,120',
    '2026-03-03,Daily total,95',
  ]);
  expect(listAmounts(statement)).toEqual(['120', '95']);
});

test('a purchase at Total can be kept beside a proven total', async () => {
  const lines = [
    HEADER,
    ...ROWS,
    '2026-03-20,Total,-40.00',
    '2026-03-31,Total,1143.05',
  ];
  expect(listAmounts(await readWithAnswer(lines, ['total'], 'entry'))).toEqual([
    ...EXPECTED_AMOUNTS,
    '-40',
  ]);
});

test('a balance column that is always blank is no evidence', async () => {
  const statement = await readLines([
    BALANCE_HEADER,
    ...ROWS,
    '2026-03-31,Lastschrift,66.95',
  ]);
  expect(listAmounts(statement)).toEqual([...EXPECTED_AMOUNTS, '66.95']);
});
