import range from 'lodash/range';
import {
  createBankFile,
  createFileWithIds,
  createStatementBooks,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { deleteTransaction } from '../../commands/transactions/deleteTransaction';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
});

const COFFEES = createBankFile(
  '2026-05-30,Corner Cafe,-2.80',
  '2026-06-01,Corner Cafe,-2.80',
  '2026-06-01,Corner Cafe,-2.80',
);

async function listOutcomesAfter(firstFile, secondFile) {
  await books.importFile(firstFile);
  return listOutcomes(await books.planFile(secondFile));
}

test('equal rows in one file are separate transactions', async () => {
  await books.importFile(COFFEES);
  expect((await books.getFigures()).expenses).toBe(840);
});

test('the same file adds nothing', async () => {
  expect(await listOutcomesAfter(COFFEES, COFFEES)).toEqual(
    Array(3).fill('duplicate'),
  );
});

test('an overlapping file adds only the rows beyond the earlier count', async () => {
  expect(await listOutcomesAfter(COFFEES.slice(0, 3), COFFEES)).toEqual([
    'duplicate',
    'duplicate',
    'new',
  ]);
});

test('an equal row two days later is new', async () => {
  expect(
    await listOutcomesAfter(
      COFFEES.slice(0, 2),
      createBankFile(...COFFEES.slice(2)),
    ),
  ).toEqual(['new', 'new']);
});

test('hundreds of equal rows on one day are all recognized', async () => {
  const file = createBankFile(...Array(300).fill('2026-06-01,Vending,-1.00'));
  expect(await listOutcomesAfter(file, file)).toEqual(
    Array(300).fill('duplicate'),
  );
});

test('an edited transaction still stands for its row', async () => {
  await books.importFile(COFFEES);
  await books.editImportedTransaction('cafe', {
    amount: '9',
    date: '2026-01-01',
    notes: 'Tea',
  });
  expect(listOutcomes(await books.planFile(COFFEES))).not.toContain('new');
});

test('a deleted transaction does not come back', async () => {
  await books.importFile(COFFEES);
  await deleteTransaction(
    books.services,
    (await books.listTransactions()).at(-1),
  );
  expect(listOutcomes(await books.planFile(COFFEES))).toEqual([
    'deleted',
    'duplicate',
    'duplicate',
  ]);
});

test('another business imports the same file in full', async () => {
  await books.importFile(COFFEES);
  const otherBooks = await createStatementBooks(
    { name: 'Shop' },
    books.services,
  );
  expect(listOutcomes(await otherBooks.planFile(COFFEES))).toEqual(
    Array(3).fill('new'),
  );
});

describe('bank ids', () => {
  const FIRST_FILE = createFileWithIds('2026-06-01,Cafe,-2.80,TX90000001,1111');

  test.each([
    [
      'a repeated id with another amount',
      '2026-06-01,Cafe,-3.10,TX90000001,1111',
      'new',
    ],
    [
      'a repeated id in another account',
      '2026-06-01,Cafe,-2.80,TX90000001,2222',
      'new',
    ],
    [
      'another id on a day that two files split',
      '2026-06-01,Cafe,-2.80,TX90000002,1111',
      'new',
    ],
    [
      'the same id with other wording',
      '2026-06-01,Espresso Bar,-2.80,TX90000001,1111',
      'duplicate',
    ],
    [
      'the same id posted two days later',
      '2026-06-03,Cafe,-2.80,TX90000001,1111',
      'duplicate',
    ],
  ])('%s', async (_, row, expectedOutcome) => {
    expect(await listOutcomesAfter(FIRST_FILE, createFileWithIds(row))).toEqual(
      [expectedOutcome],
    );
  });

  test('a row number that restarts in each file drops nothing', async () => {
    const outcomes = await listOutcomesAfter(
      createFileWithIds('2026-05-30,Cafe,-2.80,1,1111'),
      createFileWithIds('2026-06-01,Cafe,-2.80,1,1111'),
    );
    expect(outcomes).toEqual(['new']);
  });

  test('ids that change with each download add nothing', async () => {
    const outcomes = await listOutcomesAfter(
      createFileWithIds(
        '2026-06-01,Cafe,-2.80,A1,1111',
        '2026-06-02,Rail,-9.40,A2,1111',
      ),
      createFileWithIds(
        '2026-06-01,Cafe,-2.80,B1,1111',
        '2026-06-02,Rail,-9.40,B2,1111',
      ),
    );
    expect(outcomes).toEqual(['duplicate', 'duplicate']);
  });
});

describe('a file with other columns', () => {
  const HEADER = 'Posted Date,Description,Amount';

  test('repeats a row with the same name, posted a day later', async () => {
    const outcomes = await listOutcomesAfter(
      createBankFile('2026-06-02,Northern Rail,-9.40'),
      [
        HEADER,
        '2026-06-01,BAKERY,-4.00',
        '2026-06-03,POS NORTHERN RAIL 8841,-9.40',
      ],
    );
    expect(outcomes).toEqual(['new', 'duplicate']);
  });

  test('keeps a row whose amount alone coincides', async () => {
    const outcomes = await listOutcomesAfter(
      createBankFile('2026-06-02,Northern Rail,-9.40'),
      [HEADER, '2026-06-02,BAKERY,-9.40'],
    );
    expect(outcomes).toEqual(['new']);
  });

  test('repeats a spreadsheet in other words when most amounts agree', async () => {
    const outcomes = await listOutcomesAfter(
      createBankFile(
        '2026-06-01,Lunch,-12.10',
        '2026-06-02,Train,-9.40',
        '2026-06-03,Ink,-31.99',
      ),
      [
        HEADER,
        '2026-06-01,DELI 22,-12.10',
        '2026-06-02,NORTHERN RAIL,-9.40',
        '2026-06-04,PAPERWORKS,-31.99',
      ],
    );
    expect(outcomes).toEqual(Array(3).fill('duplicate'));
  });
});

test('the same monthly fee on two unnamed accounts is kept twice', async () => {
  const createAccountFile = payee =>
    createBankFile(
      ...range(1, 10).map(day => `2026-05-0${day},${payee},-${day}.50`),
      '2026-05-31,Monthly fee,-5.00',
    );
  expect(
    await listOutcomesAfter(
      createAccountFile('Bakery'),
      createAccountFile('Garage'),
    ),
  ).toEqual(Array(10).fill('new'));
});

test.each([
  ['15.00', '25.00'],
  ['25.00', '15.00'],
])(
  "a sale's refunded total of %s and then %s counts once",
  async (firstTotal, secondTotal) => {
    for (const total of [firstTotal, secondTotal]) {
      await books.importFile([
        'id,Created date (UTC),Amount,Amount Refunded,Description',
        `ch_a1,2026-03-15,40.00,${total},Poster`,
      ]);
    }
    expect((await books.getFigures()).income).toBe(1500);
  },
);
