import {
  listAmounts,
  listDates,
  listSettledRows,
  loadFixtureBytes,
  readBytes,
  readLines,
} from '../../../../test/fixtures/statements/readFixture';

const CLEAN_TEXT = loadFixtureBytes('bank-signed.csv').toString();

async function readWithoutLines(content: string | Buffer) {
  const statement = await readBytes(Buffer.from(content));
  return listSettledRows(statement).map(({ line, ...row }) => row);
}

test.each([
  [
    'semicolons and decimal commas',
    CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['pipes', CLEAN_TEXT.replaceAll(',', '|')],
  [
    'quotes after spaces',
    CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', '),
  ],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['blank rows', CLEAN_TEXT.replaceAll('\n', '\n,,,,\n \n')],
  [
    'a sep line that names a caret',
    `sep=^\n${CLEAN_TEXT.replaceAll(',', '^')}`,
  ],
  ['each line saved as one quoted cell', CLEAN_TEXT.replace(/.+/g, '"$&"')],
  ['semicolons after each line', CLEAN_TEXT.replace(/.+/g, '$&;;')],
  ['a sep line', `sep=,\n${CLEAN_TEXT}`],
  [
    'a dated balance above the header',
    `Statement\nBalance on,2026-03-31,1083.05\n\n${CLEAN_TEXT}`,
  ],
  ['a footer', `${CLEAN_TEXT}Total,,,83.05,\nEnd of statement`],
  [
    'an upper-case header',
    CLEAN_TEXT.replace(/.*/, header => header.toUpperCase()),
  ],
  [
    'reversed columns',
    CLEAN_TEXT.replace(/.+/g, row => row.split(',').reverse().join(',')),
  ],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a UTF-8 byte-order mark', `\ufeff${CLEAN_TEXT}`],
  ['UTF-16', Buffer.from(CLEAN_TEXT, 'utf16le')],
  ['Latin-1', Buffer.from(CLEAN_TEXT, 'latin1')],
])('a file with %s reads like the clean file', async (_, content) => {
  expect(await readWithoutLines(content)).toEqual(
    await readWithoutLines(CLEAN_TEXT),
  );
});

test.each([
  '16/03/2026',
  '3/16/26',
  '16.03.26',
  '2026/3/16',
  '2026. 03. 16.',
  '20260316',
  '16032026',
  '20260316233000[-8:PST]',
  '16-Mar-26',
  '16MAR2026',
  'March 16th, 2026',
  'Mon, 16 Mar 2026',
  '16. März 2026',
  '16 de marzo de 2026',
  '2026年3月16日',
  '2026-03-16T23:30:00-08:00',
  '3/16/2026 11:30 PM',
  '46097',
  '16\u201103\u20112026',
  '\u200e16/\u200e03/\u200e2026',
  '16\\03\\2026',
  'Mo, 16.03.2026',
  'lundi 16 mars 2026',
  '16.03.2026 r.',
  '2026/03/16(月)',
  '2026-03-16+01:00',
  '16/03/2026 9.30',
  '16/03/2026 9am',
  '16/03/2026 à 09h30',
  'Mon Mar 16 09:30:00 GMT 2026',
])('the date %s is 16 March 2026', async cell => {
  expect(listDates(await readLines(['Date;Amount', `${cell};-5`]))).toEqual([
    '2026-03-16',
  ]);
});

test.each([
  '-1234.50',
  '-1,234.50',
  '-1.234,50',
  '-1\u00a0234,50',
  "-1'234.50",
  '(1,234.50)',
  '($1,234.50)',
  '1234.50-',
  '−1234.50',
  '-£1,234.50',
  '$-1234.50',
  '-1 234,50 kr',
  'EUR -1234,50',
  '-Rs. 1,234.50',
  '-１２３４.５',
  '-1.2345E+03',
  '\u20111\u202f234,50',
  '\u200f-1234.50\u200b',
])('the amount %s is -1234.5', async cell => {
  expect(
    listAmounts(await readLines(['Date;Amount', `2026-03-16;${cell}`])),
  ).toEqual(['-1234.5']);
});

test('a compact date survives the loss of its leading zero', async () => {
  expect(listDates(await readLines(['Date;Amount', '3162026;-5']))).toEqual([
    '2026-03-16',
  ]);
});

test('the dash in 120,- is no minus sign', async () => {
  expect(
    listAmounts(
      await readLines(['Date;Amount', '2026-03-16;120,-', '2026-03-17;-5,-']),
    ),
  ).toEqual(['120', '-5']);
});

test('UTF-8 is recognized from accents that lie far apart', async () => {
  const section = `${'2026-03-16,Corner Coffee,-2.80\n'.repeat(1000)}2026-03-17,Café,-3.10`;
  const { rows } = await readLines([
    'Date,Payee,Amount',
    ...Array(5).fill(section),
  ]);
  expect(rows.at(-1).payee).toBe('Café');
});

test('multi-line cells survive chunk boundaries with their line numbers', async () => {
  const expectedRows = Array.from({ length: 5000 }, (_, index) => ({
    line: 2 + 2 * index,
    payee: `Shop, "${index}" London`,
  }));
  const lines = expectedRows.map(
    (_, index) => `2026-03-16,"Shop, ""${index}""\nLondon",-2.80`,
  );
  const { rows } = await readLines(['Date,Payee,Amount', ...lines]);
  expect(rows.map(({ line, payee }) => ({ line, payee }))).toEqual(
    expectedRows,
  );
});

test('an unescaped quote at the end of a text does not shift the cells', async () => {
  const statement = await readLines([
    'Date,Description,Amount,Balance',
    '2026-03-16,"Payment for "tea"","-20.00","480.00"',
  ]);
  expect(listAmounts(statement)).toEqual(['-20']);
});

test('UTF-8 with a single accented letter keeps that letter', async () => {
  const rows = await readWithoutLines(
    'Date,Payee,Amount\n2026-01-02,Café Nero,-2.80\n2026-01-03,Payment for the consulting and the training,500.00\n',
  );
  expect(rows[0].payee).toBe('Café Nero');
});
