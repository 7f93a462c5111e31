import {
  createBankFile,
  createStatementBooks,
  listCategoryNames,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { createLine } from '../../../../test/support/testBooks';

let books;
beforeEach(async () => {
  books = await createStatementBooks();
});

const STRIPE_FILE = [
  'id,Created date (UTC),Amount,Fee,Description',
  'ch_a1,2026-03-02,100.00,3.20,Print set',
  'ch_a2,2026-03-20,60.00,2.04,Poster',
];
const PAYOUT_FILE = createBankFile('2026-03-23,STRIPE PAYMENTS,154.76');
const EXPECTED_SALES = { income: 16000, expenses: 524 };

const CARD_FILE = [
  'Date,Description,Debit,Credit',
  '2026-03-02,Paperworks,340.00,',
  '2026-03-25,PAYMENT RECEIVED THANK YOU,,340.00',
];

test("a processor's file and then the bank's count each sale once", async () => {
  await books.importFile(STRIPE_FILE);
  await books.importFile(PAYOUT_FILE);
  expect(await books.getFigures()).toMatchObject(EXPECTED_SALES);
});

test("the bank's file and then the processor's count each sale once", async () => {
  await books.importFile(PAYOUT_FILE);
  await books.importFile(STRIPE_FILE);
  expect(await books.getFigures()).toMatchObject(EXPECTED_SALES);
});

test("undoing the processor's file makes the payout income again", async () => {
  await books.importFile(PAYOUT_FILE);
  await books.undoImport(await books.importFile(STRIPE_FILE));
  expect(await books.listTransactions()).toMatchObject([
    { categoryName: 'Sales', treatment: 'standard' },
  ]);
});

test('a payout is income when its sales were not imported', async () => {
  await books.importFile(PAYOUT_FILE);
  expect((await books.getFigures()).income).toBe(15476);
});

test('payouts of another processor or of later sales stay income', async () => {
  await books.importFile(STRIPE_FILE);
  const plan = await books.planFile([
    ...PAYOUT_FILE,
    '2026-03-24,SUMUP PAYOUT,80.00',
    '2026-04-10,STRIPE PAYMENTS,99.00',
  ]);
  expect(listCategoryNames(plan)).toEqual(['Transfer in', 'Sales', 'Sales']);
});

test('an invoice paid through a processor counts once when the bank comes first', async () => {
  const { id } = await books.sendInvoice([createLine('1', '100')], {
    issueDate: '2026-03-01',
  });
  await books.payInvoice(id, { date: '2026-03-02', fee: '3.20' });
  await books.importFile(createBankFile('2026-03-04,STRIPE PAYMENTS,96.80'));
  await books.importFile(STRIPE_FILE);
  expect(await books.getFigures()).toMatchObject(EXPECTED_SALES);
});

test('a card repayment is outside profit on both statements', async () => {
  await books.importFile(CARD_FILE);
  await books.importFile(
    createBankFile('2026-03-24,CREDIT CARD PAYMENT,-340.00'),
  );
  expect(await books.getFigures()).toMatchObject({
    income: 0,
    expenses: 34000,
  });
});

const REPAYMENT_WITHOUT_HINT = createBankFile(
  '2026-03-24,NORTHBANK EPAY,-340.00',
);

test.each([
  ['card', [CARD_FILE, REPAYMENT_WITHOUT_HINT]],
  ['bank', [REPAYMENT_WITHOUT_HINT, CARD_FILE]],
])(
  'a repayment is recognized by its other side when the %s comes first',
  async (_, files) => {
    for (const file of files) {
      await books.importFile(file);
    }
    expect((await books.getFigures()).expenses).toBe(34000);
  },
);

test('rent that equals a card repayment stays an expense', async () => {
  await books.importFile(CARD_FILE);
  await books.importFile(createBankFile('2026-03-24,Oak Lettings,-340.00'));
  expect((await books.getFigures()).expenses).toBe(68000);
});

test('a card repayment is not matched to the typed purchase', async () => {
  await books.addExpense('340', { date: '2026-03-22', notes: 'Paperworks' });
  const plan = await books.planFile(
    createBankFile('2026-03-24,CREDIT CARD PAYMENT,-340.00'),
  );
  expect(listOutcomes(plan)).toEqual(['new']);
});

describe('a purchase through PayPal that was charged to a card', () => {
  const CHARGED_CARD_FILE = [
    ...CARD_FILE,
    '2026-03-11,PAYPAL *FONTFOUNDRY,19.00,',
  ];
  const PAYPAL_FILE = [
    'Date,Name,Type,Gross,Fee,Net',
    '2026-03-10,Font Foundry,Express Checkout,-19.00,0.00,-19.00',
  ];
  const FUNDING_ROW = '2026-03-10,,General Card Deposit,19.00,0.00,19.00';

  test.each([
    ['the card first', [CHARGED_CARD_FILE, PAYPAL_FILE]],
    ['PayPal first', [PAYPAL_FILE, CHARGED_CARD_FILE]],
    ['a funding row', [[...PAYPAL_FILE, FUNDING_ROW], CHARGED_CARD_FILE]],
  ])('counts once with %s', async (_, files) => {
    for (const file of files) {
      await books.importFile(file);
    }
    expect(await books.getFigures()).toMatchObject({
      income: 0,
      expenses: 35900,
    });
  });

  test('counts once when it was also typed in', async () => {
    await books.addExpense('19', { date: '2026-03-10' });
    await books.importFile(CHARGED_CARD_FILE);
    await books.importFile(PAYPAL_FILE);
    expect((await books.getFigures()).expenses).toBe(35900);
  });
});

test('a repayment stops being an expense once the card is imported too', async () => {
  await books.importFile(
    createBankFile('2026-02-24,NORTHBANK CREDIT CARD PAYMENT,-90.00'),
  );
  await books.editImportedTransaction('credit', {
    categoryId: await books.getCategoryId('General'),
  });
  const nextFile = createBankFile(
    '2026-03-24,NORTHBANK CREDIT CARD PAYMENT,-340.00',
  );
  expect(listCategoryNames(await books.planFile(nextFile))).toEqual([
    'General',
  ]);
  await books.importFile(CARD_FILE);
  expect(listCategoryNames(await books.planFile(nextFile))).toEqual([
    'Transfer out',
  ]);
});
