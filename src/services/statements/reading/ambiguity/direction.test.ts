import {
  listAmounts,
  listQuestionIds,
  readFixture,
  readLines,
} from '../../../../../test/fixtures/statements/readFixture';

/** Puts a date column before `header` and each of `rows`. */
function readTable([header, ...rows]: string[], answers = {}) {
  return readLines(
    [`Date,${header}`, ...rows.map(row => `2026-03-16,${row}`)],
    { answers },
  );
}

describe('one amount column', () => {
  test.each([
    ['every amount is positive', ['Payee,Amount', 'Paper,5.00', 'Ink,7.00']],
    [
      'the negative row is a refund',
      ['Payee,Amount', 'Paper,5.00', 'Paper refund,-5.00'],
    ],
    [
      'nearly every amount is positive',
      ['Payee,Amount', 'Paper,5.00', 'Ink,7.00', 'Glue,2.00', 'Ink,-7.00'],
    ],
    [
      'the balance only rises, as a debt does',
      ['Amount,Balance', '5.00,105.00', '7.00,112.00'],
    ],
  ])('asks when %s', async (_, lines) => {
    expect(listQuestionIds(await readTable(lines))).toEqual([
      'amountDirection',
    ]);
  });

  test("the answer inverts a card's purchases and credits alike", async () => {
    const statement = await readFixture('card-positive-spending.csv', {
      answers: { amountDirection: 'out' },
    });
    expect(listAmounts(statement)).toEqual(['-2.8', '-64.15', '10', '300']);
  });

  test("an answer for an expense sheet does not invert a bank's file with the same columns", async () => {
    const statement = await readTable(
      ['Payee,Amount', 'Paper,-5.00', 'Ink,-7.00', 'Ida,9.00'],
      { amountDirection: 'out' },
    );
    expect(listAmounts(statement)).toEqual(['-5', '-7', '9']);
  });
});

describe('flags', () => {
  test.each([
    ['a flag column', ['Amount,D/C', '5.00,D', '7.00,C']],
    ['a type column', ['Type,Amount', 'Expense,5.00', 'INCOME,7.00']],
    ['suffixes', ['Amount', '5.00 Dr', '7.00 Cr']],
    ['a suffix on credits only', ['Amount', '5.00', '7.00 CR']],
    [
      'flags that agree with the signs',
      ['Type,Amount', 'Debit,-5.00', 'Credit,7.00'],
    ],
    [
      'flags that oppose the signs',
      ['Type,Amount', 'Debit,5.00', 'Credit,-7.00'],
    ],
  ])('reads the direction from %s', async (_, lines) => {
    expect(listAmounts(await readTable(lines))).toEqual(['-5', '7']);
  });

  test('asks about D beside W', async () => {
    expect(
      listQuestionIds(await readTable(['Type,Amount', 'W,5.00', 'D,7.00'])),
    ).toEqual(['flagDirection:w', 'flagDirection:d']);
  });

  test('applies the answer for each unknown type', async () => {
    const answers = {
      'flagDirection:stock': 'out',
      'flagDirection:sale': 'in',
    };
    expect(
      listAmounts(
        await readTable(['Type,Amount', 'Stock,5.00', 'Sale,7.00'], answers),
      ),
    ).toEqual(['-5', '7']);
  });

  test('a kind of card is no flag', async () => {
    expect(
      listQuestionIds(
        await readTable(['Payment method,Amount', 'Debit,5.00', 'Credit,7.00']),
      ),
    ).toEqual(['amountDirection']);
  });
});

describe('a running balance beside unsigned amounts', () => {
  const OLDEST_FIRST = [
    'Card,5.00,95.00',
    'Wire,20.00,115.00',
    'Card,7.00,108.00',
  ];

  test('signs rows listed oldest first', async () => {
    expect(
      listAmounts(await readTable(['Type,Amount,Balance', ...OLDEST_FIRST])),
    ).toEqual(['-5', '20', '-7']);
  });

  test('signs rows listed newest first', async () => {
    expect(
      listAmounts(
        await readTable(['Type,Amount,Balance', ...OLDEST_FIRST.toReversed()]),
      ),
    ).toEqual(['-7', '20', '-5']);
  });

  test('asks only about the row with no balance before it', async () => {
    const { questions } = await readTable([
      'Payee,Amount,Balance',
      ...OLDEST_FIRST,
    ]);
    expect(questions).toMatchObject([
      { kind: 'amountDirection', samples: [{ line: 2 }] },
    ]);
  });
});

describe('two amount columns', () => {
  const HEADERLESS_LINES = [
    '2026-03-16,Paper,,5.00',
    '2026-03-17,Ida Brandt,7.00,',
  ];

  test.each([
    ['unsigned', ['Debit,Credit', '5.00,', ',7.00']],
    ['negative debits', ['Debit,Credit', '-5.00,0.00', '0.00,7.00']],
    ['negative credits', ['Debit,Credit', '5.00,', ',-7.00']],
    ['payments and receipts', ['Payments,Receipts', '5.00,-', '-,7.00']],
    ['both on one row', ['Takings,Expenses', '7.00,5.00']],
  ])('%s', async (_, lines) => {
    expect(listAmounts(await readTable(lines))).toEqual(['-5', '7']);
  });

  test('asks which is which without a header or a balance', async () => {
    expect(listQuestionIds(await readLines(HEADERLESS_LINES))).toEqual([
      'columnDirection',
    ]);
  });

  test('saving the displayed roles beside the answer swaps the columns once', async () => {
    const answers = { columnDirection: 'in' };
    const { columns } = await readLines(HEADERLESS_LINES, { answers });
    const roles = columns.map(column => column.role);
    expect(
      listAmounts(await readLines(HEADERLESS_LINES, { answers, roles })),
    ).toEqual(['-5', '7']);
  });
});
