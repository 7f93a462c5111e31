import {
  loadFixtureBytes,
  readBytes,
  readLines,
} from '../../../../test/fixtures/statements/readFixture';
import { MAX_ROW_COUNT, MAX_STATEMENT_BYTES } from './limits';
import { openStatement } from './openStatement';
import { readStatement } from './readStatement';

function buildCsv(rowCount: number): string {
  return `Date,Payee,Amount\n${'2026-03-16,Corner Coffee,-2.80\n'.repeat(rowCount)}`;
}

test.each([
  ['a PDF', '%PDF-1.7', 'pdf'],
  ['an XLSX workbook', 'PK\x03\x04', 'workbook'],
  ['an XLS workbook', [0xd0, 0xcf, 0x11, 0xe0], 'workbook'],
  ['a web page', '<html><table></table></html>', 'webPage'],
  ['other XML', '<?xml version="1.0"?><Invoice/>', 'unknownFormat'],
  ['plain text', 'Dear customer', 'noColumns'],
  [
    'two tables side by side',
    'Date,Income,,Date,Expense\n2026-03-02,1250,,2026-03-09,2.80',
    'twoTables',
  ],
  [
    'unquoted decimal commas without a header',
    '2026-03-02,Paper,-64,15\n2026-03-09,Ink,-2,80',
    'splitAmount',
  ],
  [
    'an unquoted thousands comma without a header',
    '2026-03-02,Rent,-1,100.00\n2026-03-09,Ink,-2.80',
    'splitAmount',
  ],
  ['an empty file', '', 'empty'],
  ['a header alone', buildCsv(0), 'empty'],
  [
    'a truncated OFX file',
    loadFixtureBytes('two-accounts.ofx').subarray(0, 420),
    'incomplete',
  ],
  [
    'a truncated CAMT file',
    loadFixtureBytes('camt053.xml').subarray(0, 900),
    'incomplete',
  ],
  ['one CSV row too many', buildCsv(MAX_ROW_COUNT + 1), 'tooManyRows'],
  [
    'one QIF row too many',
    `!Type:Bank\n${'T-1\n^\n'.repeat(MAX_ROW_COUNT + 1)}`,
    'tooManyRows',
  ],
  ['501 columns', 'a,'.repeat(501), 'tooManyColumns'],
  ['a row of a million characters', 'a'.repeat(1_000_000), 'rowTooLong'],
])('refuses %s', async (_, content, expectedError) => {
  await expect(readBytes(Buffer.from(content))).rejects.toMatchObject({
    key: `statementReading.errors.${expectedError}`,
  });
});

test('refuses a file above the size limit', async () => {
  await expect(
    readBytes(new Uint8Array(MAX_STATEMENT_BYTES + 1)),
  ).rejects.toMatchObject({
    key: 'common.errors.fileTooLarge',
    params: { megabytes: 20 },
  });
});

test('names the line of a quote that would swallow later rows', async () => {
  await expect(
    readLines([
      'Date,Payee,Amount',
      '2026-03-16,"Paper,-5.00',
      '2026-03-17,Ink,-7.00',
    ]),
  ).rejects.toMatchObject({
    key: 'statementReading.errors.unclosedQuote',
    params: { line: 2 },
  });
});

describe('a file at the row limit', () => {
  const fractions: number[] = [];
  let rowCount = 0;
  let timerTickCount = 0;

  beforeAll(async () => {
    const source = await openStatement(Buffer.from(buildCsv(MAX_ROW_COUNT)));
    const timer = setInterval(() => (timerTickCount += 1), 0);
    const { rows } = await readStatement(source, {}, fraction =>
      fractions.push(fraction),
    );
    clearInterval(timer);
    rowCount = rows.length;
  });

  test('is read in full', () => {
    expect(rowCount).toBe(MAX_ROW_COUNT);
  });

  test('lets timers run while it is read', () => {
    expect(timerTickCount).toBeGreaterThan(0);
  });

  test('reports progress that rises to 1', () => {
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });
});
