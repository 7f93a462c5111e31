import {
  createBankFile,
  createStatementBooks,
  listCategoryNames,
  listOutcomes,
} from '../../../../test/support/statementBooks';
import { saveContact } from '../../commands/contacts';
import { getCategory } from '../../storage/repositories/categories';
import { revisePlan } from './revisePlan';

let books;
let travel;
beforeEach(async () => {
  books = await createStatementBooks();
  travel = await getCategory(books.db, await books.getCategoryId('Travel'));
});

const planRows = (...rows) => books.planFile(createBankFile(...rows));
const importRows = (...rows) => books.importFile(createBankFile(...rows));

const FIRST_RAIL_ROW = '2026-04-02,POS 0402 NORTHERN RAIL 8841,-9.40';
const NEXT_RAIL_ROW = '2026-06-09,POS 0609 Northern Rail 1207,-31.00';

function chooseTravel(plan, isForWholePayee = false) {
  const classification = { category: travel, isRefund: false };
  return revisePlan(plan, plan.rows[0], {
    outcome: 'new',
    classification,
    isForWholePayee,
  });
}

describe('a payee takes the category that the owner', () => {
  const listNextCategories = async () =>
    listCategoryNames(await planRows(NEXT_RAIL_ROW));

  test('chose in an earlier review', async () => {
    await books.importPlan(chooseTravel(await planRows(FIRST_RAIL_ROW)));
    expect(await listNextCategories()).toEqual(['Travel']);
  });

  test('gave any of its imported transactions afterwards', async () => {
    await importRows(FIRST_RAIL_ROW, '2026-05-02,NORTHERN RAIL,-5.00');
    await books.editImportedTransaction('8841', { categoryId: travel.id });
    expect(await listNextCategories()).toEqual(['Travel']);
  });

  test('gave a typed transaction that one of its rows matched', async () => {
    await books.addExpense('9.40', {
      date: '2026-04-01',
      categoryId: travel.id,
    });
    await importRows(FIRST_RAIL_ROW);
    expect(await listNextCategories()).toEqual(['Travel']);
  });

  test('used with the contact of that name', async () => {
    const vendor = await saveContact(books.services, {
      businessId: books.businessId,
      kind: 'vendor',
      name: 'Northern Rail Ltd',
    });
    await books.addExpense('5', {
      contactId: vendor.id,
      categoryId: travel.id,
    });
    expect(await listNextCategories()).toEqual(['Travel']);
  });

  test('used with that name as the notes', async () => {
    await books.addExpense('5', {
      notes: 'Northern Rail',
      categoryId: travel.id,
    });
    expect(await listNextCategories()).toEqual(['Travel']);
  });
});

test("the owner's choice wins over the bank's category", async () => {
  await books.importPlan(chooseTravel(await planRows(FIRST_RAIL_ROW)));
  const plan = await books.planFile([
    'Date,Payee,Amount,Category',
    `${NEXT_RAIL_ROW},Shopping`,
  ]);
  expect(listCategoryNames(plan)).toEqual(['Travel']);
});

test('numbered checks teach nothing about each other', async () => {
  await books.importPlan(
    chooseTravel(await planRows('2026-04-02,CHECK 1041,-90.00')),
  );
  expect(
    listCategoryNames(await planRows('2026-05-02,CHECK 1042,-15.00')),
  ).toEqual([null]);
});

describe('a choice in the review', () => {
  let plan;
  beforeEach(async () => {
    plan = await planRows(
      FIRST_RAIL_ROW,
      '2026-05-01,Bakery,-4.00',
      NEXT_RAIL_ROW,
      '2026-06-10,NORTHERN RAIL,9.40',
    );
  });

  test('changes one row', () => {
    expect(listCategoryNames(chooseTravel(plan))).toEqual([
      'Travel',
      null,
      null,
      null,
    ]);
  });

  test('applies to every row of the payee, with its refunds', () => {
    const revised = chooseTravel(plan, true);
    expect(listCategoryNames(revised)).toEqual([
      'Travel',
      null,
      'Travel',
      'Travel',
    ]);
    expect(revised.rows[3].isRefund).toBe(true);
  });

  test("leaves out all of a payee's purchases", () => {
    const revised = revisePlan(plan, plan.rows[0], {
      outcome: 'excluded',
      isForWholePayee: true,
    });
    expect(listOutcomes(revised)).toEqual([
      'excluded',
      'new',
      'excluded',
      'new',
    ]);
  });
});

describe('refunds', () => {
  const PURCHASE = '2026-05-01,Paperworks,-100.00';
  const MONEY_BACK = '2026-06-01,Paperworks,30.00';

  test('money back from a vendor in the same file lowers expenses', async () => {
    await importRows(PURCHASE, MONEY_BACK);
    expect(await books.getFigures()).toMatchObject({
      income: 0,
      expenses: 7000,
    });
  });

  test("money back in a later file takes the purchase's category", async () => {
    await books.importPlan(chooseTravel(await planRows(PURCHASE)));
    expect((await planRows(MONEY_BACK)).rows).toMatchObject([
      { isRefund: true, category: travel },
    ]);
  });

  test('money back to a customer lowers income', async () => {
    await importRows(
      '2026-05-01,Ida Brandt,100.00',
      '2026-05-03,Refund Ida Brandt,-100.00',
      '2026-05-09,Ida Brandt,40.00',
    );
    expect(await books.getFigures()).toMatchObject({
      income: 4000,
      expenses: 0,
    });
  });

  test('a payee who pays far more than was spent with them is income', async () => {
    await importRows('2026-05-01,Craft Market,-15.00');
    await importRows('2026-06-01,Craft Market,900.00');
    expect(await books.getFigures()).toMatchObject({
      income: 90000,
      expenses: 1500,
    });
  });
});
