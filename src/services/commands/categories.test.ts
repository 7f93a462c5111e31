import { createLine, createTestBooks } from '../../../test/support/testBooks';
import { deleteCategory, saveCategory } from './categories';

let books;
let category;

function saveExpenseCategory(fields) {
  return saveCategory(books.services, {
    businessId: books.businessId,
    type: 'expense',
    name: 'Van',
    ...fields,
  });
}

beforeEach(async () => {
  books = await createTestBooks();
  category = await saveExpenseCategory({});
  await books.addExpense('100', { categoryId: category.id });
});

describe('moving a category outside profit', () => {
  beforeEach(() =>
    saveExpenseCategory({ id: category.id, isOutsideProfit: true }),
  );

  test('takes its existing transactions out of profit', async () => {
    expect(await books.getFigures()).toMatchObject({ expenses: 0, profit: 0 });
  });

  test('can be reversed', async () => {
    await saveExpenseCategory({ id: category.id, isOutsideProfit: false });
    expect(await books.getFigures()).toMatchObject({ profit: -100_00 });
  });

  test('persists after the category is deleted', async () => {
    await deleteCategory(books.services, { id: category.id });
    expect(await books.getFigures()).toMatchObject({ profit: 0 });
  });
});

describe('deleting a category in use', () => {
  async function reassignTo(name) {
    const replacementId = await books.getCategoryId(name);
    return deleteCategory(books.services, { id: category.id, replacementId });
  }

  test('reassigns its transactions', async () => {
    await reassignTo('Travel');
    expect(await books.listTransactions()).toMatchObject([
      { categoryName: 'Travel' },
    ]);
  });

  test('applies the treatment of the replacement', async () => {
    await reassignTo('Transfer out');
    expect(await books.getFigures()).toMatchObject({ profit: 0 });
  });

  test('refuses a replacement of the other type', async () => {
    await expect(reassignTo('Sales')).rejects.toThrow(
      'categories.errors.notAssignable',
    );
  });

  test('leaves its transactions unassigned without a replacement', async () => {
    await deleteCategory(books.services, { id: category.id });
    expect(await books.listTransactions()).toMatchObject([
      { categoryName: null, amount: 100_00 },
    ]);
  });
});

test('a duplicate name is refused in any letter case', async () => {
  await expect(saveExpenseCategory({ name: 'VAN' })).rejects.toThrow(
    'categories.errors.duplicateName',
  );
});

test('a category outside profit is never deductible by default', async () => {
  expect(
    await saveExpenseCategory({
      name: 'Loan',
      isOutsideProfit: true,
      isDeductibleByDefault: true,
    }),
  ).toMatchObject({
    isDeductibleByDefault: false,
  });
});

test('a category that the figures depend on cannot be deleted', async () => {
  const id = await books.getCategoryId('Transfer out');
  await expect(deleteCategory(books.services, { id })).rejects.toThrow(
    'categories.errors.cannotDelete',
  );
});

test('an invoice payment uses a Sales category that the owner recreated', async () => {
  const { services, businessId } = books;
  await deleteCategory(services, { id: await books.getCategoryId('Sales') });
  const sales = await saveCategory(services, {
    businessId,
    type: 'income',
    name: 'Sales',
  });
  await books.payInvoice((await books.sendInvoice([createLine('1', '50')])).id);
  expect(await books.listTransactions({ categoryId: sales.id })).toHaveLength(
    1,
  );
});
