import {
  listAmounts,
  listSkipReasons,
  readLines,
} from '../../../../test/fixtures/statements/readFixture';

const SECTION_LINES = [
  'Income',
  'Date,Payee,Amount',
  '2026-03-02,Harbour Studio,1250',
  'Expenses',
  'March',
  '2026-03-09,Corner Coffee,2.80',
];

test('Income and Expenses headings sign the rows under them', async () => {
  expect(listAmounts(await readLines(SECTION_LINES))).toEqual(['1250', '-2.8']);
});

test('a row under an unknown heading is skipped as unknownDirection', async () => {
  const statement = await readLines([
    ...SECTION_LINES,
    'Other',
    '2026-03-16,Ida Brandt,40',
  ]);
  expect(listSkipReasons(statement)).toContainEqual([8, 'unknownDirection']);
});

test.each(['Date,Payee,In,Out', 'Date,Payee,Balance'])(
  'a row under the later header %s is skipped as otherColumns',
  async laterHeader => {
    const statement = await readLines([
      'Date,Payee,Out,In',
      '2026-03-09,Corner Coffee,2.80,',
      laterHeader,
      '2026-03-16,Harbour Studio,1250,',
    ]);
    expect(listSkipReasons(statement)).toContainEqual([4, 'otherColumns']);
  },
);

test('a header repeated in another case changes nothing', async () => {
  const statement = await readLines([
    'Date,Amount',
    '2026-03-09,-2.80',
    'DATE,AMOUNT',
    '2026-03-16,-5',
  ]);
  expect(listSkipReasons(statement)).toEqual([[3, 'repeatedHeader']]);
});

test.each([
  ['DR mixed with minus signs', ['1250', '2.80 DR', '-64.15', '(1100)']],
  ['direction words', ['1250 credit', '2.80 Debit', '64.15 out', '1100 OUT']],
  ['a euro sign as the decimal mark', ['1250€', '-2€80', '-64€15', '-1100€']],
  ['rupee notation', ['Rs. 1,250/-', '-2.80', '-64.15', '-1,100/-']],
  ['text and formula prefixes', ["'1250.00", '=-2.80', "'-64.15", '-1100']],
])('amounts with %s keep their signs', async (_, cells) => {
  const statement = await readLines([
    'Date;Amount',
    ...cells.map(cell => `2026-03-16;${cell}`),
  ]);
  expect(listAmounts(statement)).toEqual(['1250', '-2.8', '-64.15', '-1100']);
});

test('the accounting format for zero is a blank cell', async () => {
  const statement = await readLines([
    'Date,Money in,Money out',
    '2026-03-02, $1250.00 , $-   ',
    '2026-03-09, $-   , $2.80 ',
  ]);
  expect(listAmounts(statement)).toEqual(['1250', '-2.8']);
});

test('an id rounded to scientific notation is discarded', async () => {
  const { rows } = await readLines([
    'Date,Transaction ID,Amount',
    '2026-03-09,1.23457E+15,-2.80',
  ]);
  expect(rows[0].bankId).toBeNull();
});

test('whole amounts beside a count are not taken for split amounts', async () => {
  const statement = await readLines([
    '2026-03-02,Paper,-1200,1',
    '2026-03-09,Desk,-48000,12',
  ]);
  expect(listAmounts(statement)).toEqual(['-1200', '-48000']);
});

test.each(['14:30 16/03/2026', '2:30:05 PM, Mar 16 2026'])(
  'the time before the date is ignored in %s',
  async cell => {
    const { rows } = await readLines(['Date;Amount', `${cell};-5`]);
    expect(rows.map(row => row.date)).toEqual(['2026-03-16']);
  },
);
