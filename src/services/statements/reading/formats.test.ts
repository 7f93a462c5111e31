import {
  listAmounts,
  listQuestionIds,
  listSettledRows,
  listSkipReasons,
  loadFixtureBytes,
  readFixture,
  readLines,
} from '../../../../test/fixtures/statements/readFixture';

describe('bank CSV', () => {
  test.each([
    'bank-signed.csv',
    'bank-two-columns.csv',
    'bank-no-header.csv',
    'bank-flag-windows-1252.csv',
  ])('%s gives signed amounts on ISO dates', async fileName => {
    expect(
      listSettledRows(await readFixture(fileName)).slice(0, 3),
    ).toMatchObject([
      { date: '2026-03-02', amount: '1250' },
      { date: '2026-03-09', amount: '-2.8' },
      { date: '2026-03-16', amount: '-64.15' },
    ]);
  });

  test('decodes Windows-1252 text', async () => {
    const { rows } = await readFixture('bank-flag-windows-1252.csv');
    expect(rows[1]).toMatchObject({
      payee: 'Bäckerei Süß',
      notes: 'Frühstück mit den Kunden',
    });
  });

  test('lists title, balance, pending and total rows with their lines', async () => {
    expect(listSkipReasons(await readFixture('bank-two-columns.csv'))).toEqual([
      [1, 'title'],
      [2, 'title'],
      [5, 'balance'],
      [9, 'pending'],
      [10, 'balance'],
    ]);
  });
});

describe('processor CSV', () => {
  test('reads gross amounts, with a charged fee positive and a returned fee negative', async () => {
    expect(
      listSettledRows(await readFixture('processor-activity.csv')),
    ).toMatchObject([
      {
        amount: '80',
        fee: '2.75',
        payee: 'Ida Brandt',
        bankId: '7AB1',
        hint: null,
      },
      { amount: '-20', fee: '-0.6', hint: 'refund' },
      { amount: '-57.85', fee: null, hint: 'payout' },
    ]);
  });

  test('skips authorizations and denied payments', async () => {
    expect(
      listSkipReasons(await readFixture('processor-activity.csv')),
    ).toEqual([
      [3, 'informational'],
      [5, 'notCompleted'],
    ]);
  });

  test('reads the converted amount, which shares its currency with the fee', async () => {
    const [row] = listSettledRows(await readFixture('processor-payments.csv'));
    expect(row).toMatchObject({ amount: '80', fee: '2.8', currency: 'GBP' });
  });

  test('turns a refunded amount into a second row', async () => {
    const { rows } = await readFixture('processor-payments.csv');
    expect(rows.slice(1)).toMatchObject([
      { amount: '40', fee: '0.8', hint: null },
      { amount: '-15', fee: null, hint: 'refund' },
    ]);
  });
});

describe("Sumleaf's transactions CSV", () => {
  test('passes on the bookkeeping fields', async () => {
    expect(
      listSettledRows(await readFixture('sumleaf-transactions.csv')),
    ).toMatchObject([
      {
        bankId: 't1',
        amount: '200',
        currency: 'USD',
        payee: 'Harbour Studio',
        categoryName: 'Sales',
        sumleaf: {
          type: 'income',
          isRefund: false,
          exchangeRate: '0.805',
          baseCurrency: 'GBP',
          taxAmount: '20',
          projectName: 'Spring catalogue',
          status: 'pending',
          dueDate: '2026-03-30',
        },
      },
      {
        amount: '12.375',
        sumleaf: {
          type: 'expense',
          isRefund: true,
          isDeductible: true,
          status: null,
        },
      },
      { amount: '-500', sumleaf: { isOutsideProfit: true } },
    ]);
  });

  test('restores notes as they were typed', async () => {
    const { rows } = await readFixture('sumleaf-transactions.csv');
    expect(rows[0].notes).toBe('=2 proofs\nand a cover');
  });

  test('skips a write-off', async () => {
    expect(
      listSkipReasons(await readFixture('sumleaf-transactions.csv')),
    ).toEqual([[6, 'zeroAmount']]);
  });
});

describe('OFX', () => {
  function readOfx(...transactions: string[]) {
    return readLines([
      '<OFX>',
      ...transactions.map(
        fields => `<STMTTRN><DTPOSTED>20260316${fields}</STMTTRN>`,
      ),
      '</OFX>',
    ]);
  }

  test('gives each row the account and currency of its statement', async () => {
    expect(
      listSettledRows(await readFixture('two-accounts.ofx')),
    ).toMatchObject([
      {
        line: 9,
        date: '2026-03-02',
        amount: '1250',
        bankId: '00000000000000000000000101',
      },
      {
        amount: '-64.15',
        payee: 'Paper & Ink',
        currency: 'GBP',
        accountId: '00114471',
      },
      { amount: '-9.2', currency: 'EUR', accountId: '5500' },
    ]);
  });

  test('signs unsigned amounts by their type', async () => {
    expect(
      listAmounts(
        await readOfx(
          '<TRNTYPE>DEBIT<TRNAMT>5.00',
          '<TRNTYPE>CREDIT<TRNAMT>7.00',
        ),
      ),
    ).toEqual(['-5', '7']);
  });

  test('asks when card purchases are all positive', async () => {
    expect(listQuestionIds(await readOfx('<TRNTYPE>POS<TRNAMT>5.00'))).toEqual([
      'flagDirection:pos',
    ]);
  });
});

test('QIF gives categories, transfers and the account', async () => {
  expect(listSettledRows(await readFixture('bank.qif'))).toMatchObject([
    {
      date: '2026-03-02',
      amount: '1250',
      notes: 'INV-0012',
      accountId: 'Business current',
    },
    { date: '2026-03-16', amount: '-64.15', categoryName: 'Supplies' },
    { amount: '-200', categoryName: null, hint: 'transfer' },
  ]);
});

describe('CAMT.053', () => {
  test('names the counterparty and splits a batch', async () => {
    expect(listSettledRows(await readFixture('camt053.xml'))).toMatchObject([
      {
        amount: '-64.15',
        currency: 'EUR',
        payee: 'Papiermühle',
        notes: 'Order 881 envelopes',
        bankId: 'R1',
        accountId: 'DE02100100100000004471',
      },
      { date: '2026-03-17', amount: '80', payee: 'Ida Brandt' },
      { date: '2026-03-17', amount: '40', payee: 'Tomas Lind' },
    ]);
  });

  test('keeps a batch whole when its parts do not add up', async () => {
    const text = loadFixtureBytes('camt053.xml')
      .toString()
      .replace('120.00', '118.50');
    expect(listAmounts(await readLines([text]))).toEqual(['-64.15', '118.5']);
  });

  test('skips a pending entry', async () => {
    expect(listSkipReasons(await readFixture('camt053.xml'))).toEqual([
      [32, 'pending'],
    ]);
  });
});

test.each([
  ['bank-signed.csv', 'bank'],
  ['card-positive-spending.csv', 'card'],
  ['processor-activity.csv', 'processor'],
  ['processor-payments.csv', 'processor'],
])('%s has the account kind %s', async (fileName, expectedKind) => {
  expect((await readFixture(fileName)).accountKind).toBe(expectedKind);
});
