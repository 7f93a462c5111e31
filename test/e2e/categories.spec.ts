import { expect, test } from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  answerDialog,
  chooseOption,
  getButton,
  getRadio,
  getSwitch,
  getTextbox,
  openFromMore,
  openTab,
  saveForm,
} from './support/controls';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('a new outside-profit category marks its entries', async ({ page }) => {
  await openFromMore(page, 'Categories');
  await getButton(page, 'Add category').click();
  await getTextbox(page, 'Name').fill('Loan repayment');
  await getSwitch(page, 'Outside profit').click();
  await getRadio(page, 'Teal').click();
  await getRadio(page, 'Bank').click();
  await saveForm(page);

  await addTransaction(page, 'Expense', '300', { category: 'Loan repayment' });
  await expect(getTransactionRows(page)).toContainText('Outside profit');
});

test.describe('deleting a category in use', () => {
  test.beforeEach(async ({ page }) => {
    await addTransaction(page, 'Expense', '40', { category: 'Travel' });
    await openFromMore(page, 'Categories');
    await getButton(page, /^Travel/).click();
    await getButton(page, 'Delete').click();
  });

  test('can reassign its entries', async ({ page }) => {
    await chooseOption(page, 'Reassign to', 'Meals');
    await answerDialog(page, 'Reassign and delete');
    await openTab(page, 'Transactions');
    await expect(getTransactionRows(page)).toContainText('Meals');
  });

  test('can leave its entries unassigned', async ({ page }) => {
    await answerDialog(page, 'Leave unassigned and delete');
    await openTab(page, 'Transactions');
    await expect(getTransactionRows(page)).toContainText('Uncategorised');
  });
});
