import {
  listDates,
  listQuestionIds,
  listSkipReasons,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

const NO_YEAR_ERROR = { key: 'statementReading.errors.noYear' };

function buildTable(...dateCells: string[]): string[] {
  return [
    'Date;Payee;Amount',
    ...dateCells.map(cell => `${cell};Paper Mill;-64.15`),
  ];
}

test.each([
  'Statement period: 15 Dec 2025 to 14 Jan 2026',
  'Period;2025-12-15;2026-01-14',
  'Account 4471 (12/15/25 - 01/14/26)',
  'Umsätze 15.12.2025-14.01.2026',
  'Relevé du 15/12/2025 au 14/01/2026',
  '15 Dec - 14 Jan 2026',
  'December 15 through January 14, 2026',
  'From:;15/12/2025\nTo:;14/01/2026',
  'Printed 3 Feb 2027\nStatement date: 14 January 2026',
  'Statement for January 2026',
])('the title %j puts December in the year before January', async title => {
  const statement = await readLines([title, ...buildTable('28 Dec', '03 Jan')]);
  expect(listDates(statement)).toEqual(['2025-12-28', '2026-01-03']);
});

test.each([
  '16 Mar',
  '16-Mar',
  'March 16th',
  'Mon 16 Mar',
  '03/16',
  '16/3',
  '16.03.',
  '16.03',
  '03/16 14:30',
  '3月16日',
])('the date %s takes its year from the title', async cell => {
  const statement = await readLines(['Expenses 2026', ...buildTable(cell)]);
  expect(listDates(statement)).toEqual(['2026-03-16']);
});

test('a period split by its own commas is read', async () => {
  const statement = await readLines([
    'December 15, 2025 to January 14, 2026',
    'Date,Amount',
    '12/28,-5.00',
  ]);
  expect(listDates(statement)).toEqual(['2025-12-28']);
});

test('a footer can state the period', async () => {
  const statement = await readLines([
    ...buildTable('29 Feb'),
    'Period: 6 Apr 2023 to 5 Apr 2024',
  ]);
  expect(listDates(statement)).toEqual(['2024-02-29']);
});

test('a file without a header takes the year from its title', async () => {
  const statement = await readLines([
    'March 2026',
    '03 Mar,Paper Mill,-64.15',
    '16 Mar,Harbour Studio,1250.00',
  ]);
  expect(listDates(statement)).toEqual(['2026-03-03', '2026-03-16']);
});

test('headings for each month together give the period', async () => {
  const statement = await readLines([
    'November 2025',
    ...buildTable('03 Nov'),
    'February 2026',
    ...buildTable('03 Feb'),
  ]);
  expect(listDates(statement)).toEqual(['2025-11-03', '2026-02-03']);
});

test('the period settles the order of day and month', async () => {
  const statement = await readLines(['January 2026', ...buildTable('01/06')]);
  expect(listDates(statement)).toEqual(['2026-01-06']);
});

test('the order is asked when both fit the period', async () => {
  const statement = await readLines(['Year 2026', ...buildTable('01/06')]);
  expect(listQuestionIds(statement)).toEqual(['dateOrder']);
});

test.each([
  ['no period', 'Business account'],
  ['a card number that resembles a year', 'Card ending 2024'],
  ['only a print date', 'Printed on 5 Jan 2027'],
  ['a tax year', 'Tax year 2026'],
  ['a period that holds a date twice', '1 Jan 2025 to 31 Dec 2026'],
  ['a period that misses a row', '1 Nov 2025 to 10 Dec 2025'],
])('a file with %s is refused', async (_, title) => {
  await expect(
    readLines([title, ...buildTable('28 Dec', '03 Jan')]),
  ).rejects.toMatchObject({ ...NO_YEAR_ERROR, params: { line: 3 } });
});

test('a QIF file without years is refused', async () => {
  await expect(
    readLines(['!Type:Bank', 'D01/15', 'T-5.00', '^']),
  ).rejects.toMatchObject(NO_YEAR_ERROR);
});

test('one date without a year among full dates is skipped as noYear', async () => {
  const statement = await readLines(
    buildTable('2026-03-14', '2026-03-15', '16 Mar'),
  );
  expect(listSkipReasons(statement)).toEqual([[4, 'noYear']]);
});
