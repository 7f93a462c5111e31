import { expect, test } from './support';
import {
  createFirstBusiness,
  getTransactionRows,
  openNewTransaction,
} from './support/books';
import {
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
  saveForm,
} from './support/controls';

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await openNewTransaction(page, 'Income');
});

test('no tax field shows until a rate has been used', async ({ page }) => {
  await expect(page.getByLabel('Tax rate')).toBeHidden();
});

test.describe('after a sale of 118 that includes 18%', () => {
  test.beforeEach(async ({ page }) => {
    await getTextbox(page, 'Amount').fill('118');
    await getButton(page, 'More details').click();
    await getTextbox(page, 'Tax rate').fill('18');
    await saveForm(page);
  });

  test('the tax follows an edited amount', async ({ page }) => {
    await getTransactionRows(page).click();
    await getTextbox(page, 'Amount').fill('236');
    await expect(
      getVisibleText(page, '$36.00 of the amount is tax.'),
    ).toBeVisible();
  });

  test('another category starts without tax', async ({ page }) => {
    await openNewTransaction(page, 'Income');
    await getRadio(page, 'Other income').click();
    await expect(getRadio(page, 'None')).toBeChecked();
  });

  test('an unchanged entry closes without a question', async ({ page }) => {
    await getTransactionRows(page).click();
    await expect(getRadio(page, '18%')).toBeChecked();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Transactions')).toBeVisible();
  });

  test('an amount above the limit gets its field error', async ({ page }) => {
    await openNewTransaction(page, 'Income');
    await getTextbox(page, 'Amount').fill('999999999999×999999');
    await getButton(page, 'Save').click();
    await expect(getAlert(page, 'too large')).toBeVisible();
  });
});
