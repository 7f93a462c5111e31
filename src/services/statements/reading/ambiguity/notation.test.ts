import {
  listAmounts,
  listDates,
  listQuestionIds,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

describe('date order', () => {
  const AMBIGUOUS_LINES = [
    'Date,Payee,Amount',
    '03/04/2026,Corner Coffee,-2.80',
  ];
  const MONTH_FIRST = { answers: { dateOrder: 'monthFirst' } };

  test('asks with a sample row read both ways', async () => {
    expect((await readLines(AMBIGUOUS_LINES)).questions).toMatchObject([
      {
        id: 'dateOrder',
        params: { example: '03/04/2026' },
        samples: [{ line: 2, text: '03/04/2026 · Corner Coffee · -2.80' }],
        options: [
          { value: 'dayFirst', rows: [{ date: '2026-04-03' }] },
          { value: 'monthFirst', rows: [{ date: '2026-03-04' }] },
        ],
      },
    ]);
  });

  test('applies the answer', async () => {
    expect(listDates(await readLines(AMBIGUOUS_LINES, MONTH_FIRST))).toEqual([
      '2026-03-04',
    ]);
  });

  test('keeps an answered question available', async () => {
    expect(
      (await readLines(AMBIGUOUS_LINES, MONTH_FIRST)).answeredQuestions,
    ).toMatchObject([{ id: 'dateOrder' }]);
  });

  test('a day above 12 overrides a remembered answer', async () => {
    expect(
      listDates(
        await readLines(
          [...AMBIGUOUS_LINES, '13/04/2026,Rent,-9'],
          MONTH_FIRST,
        ),
      ),
    ).toEqual(['2026-04-03', '2026-04-13']);
  });

  test('a second date column settles it', async () => {
    expect(
      listDates(
        await readLines([
          'Date,Post Date,Amount',
          '03/12/2026,03/13/2026,-2.80',
        ]),
      ),
    ).toEqual(['2026-03-12']);
  });

  test('does not ask when both orders give the same days', async () => {
    expect(
      listDates(await readLines(['Date,Amount', '03/03/2026,-2.80'])),
    ).toEqual(['2026-03-03']);
  });

  test('dots with decimal commas mean day first', async () => {
    expect(
      listDates(await readLines(['Datum;Betrag', '03.04.2026;-2,80'])),
    ).toEqual(['2026-04-03']);
  });

  test.each([
    ['dots with decimal points', ['03.04.2026,-2.80']],
    ['rows that contradict each other', ['13/04/2026,-1', '04/14/2026,-1']],
    ['a two-digit year that may come first', ['26-03-02,-1', '26-03-16,-1']],
  ])('asks about %s', async (_, lines) => {
    expect(listQuestionIds(await readLines(['Date,Amount', ...lines]))).toEqual(
      ['dateOrder'],
    );
  });
});

describe('a mark before three digits', () => {
  const AMBIGUOUS_LINES = ['Date;Amount', '2026-03-16;-1.234'];

  test('asks when no other figure shows the decimal mark', async () => {
    expect(listQuestionIds(await readLines(AMBIGUOUS_LINES))).toEqual([
      'decimalMark:dot',
    ]);
  });

  test.each([
    ['thousands', '-1234'],
    ['decimals', '-1.234'],
  ])('the answer %s gives %s', async (answer, expectedAmount) => {
    expect(
      listAmounts(
        await readLines(AMBIGUOUS_LINES, {
          answers: { 'decimalMark:dot': answer },
        }),
      ),
    ).toEqual([expectedAmount]);
  });

  test('another amount settles it', async () => {
    expect(
      listAmounts(await readLines([...AMBIGUOUS_LINES, '2026-03-17;-2,80'])),
    ).toEqual(['-1234', '-2.8']);
  });

  test('a currency without decimals settles it', async () => {
    expect(
      listAmounts(await readLines(['Date;Amount (JPY)', '2026-03-16;-1,234'])),
    ).toEqual(['-1234']);
  });
});
