import type { Page } from '@playwright/test';
import { expect, getNotificationBanner, test } from './support';
import {
  createFirstBusiness,
  getTransactionRows,
  openNewTransaction,
} from './support/books';
import {
  answerDialog,
  fillTextboxes,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getSelect,
  getSwitch,
  getTextbox,
  getVisibleText,
  openFromMore,
  openTab,
  saveForm,
} from './support/controls';
import { addItem, addSoldItem, sellItem } from './support/records';

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await addItem(page, {
    name: 'Mug',
    unitCost: '8',
    salePrice: '20',
    quantity: '5',
    threshold: '3',
  });
});

function getStockCount(page: Page) {
  return page.getByRole('status', { name: /^Mug: / });
}

async function restockMugs(page: Page, quantity: string, totalCost: string) {
  await getButton(page, /^Mug/).click();
  await getButton(page, 'Restock').click();
  await fillTextboxes(page, { Quantity: quantity, 'Total cost': totalCost });
  await saveForm(page);
}

test('acceptance 5: record income selling 3 units, and the quantity is 2, a low-stock notification fires, and the Dashboard shows the low-stock card', async ({
  page,
}) => {
  await sellItem(page, 'Mug', '3');
  await expect(getNotificationBanner(page, 'Mug')).toBeVisible();

  await openFromMore(page, 'Inventory');
  await expect(getStockCount(page)).toHaveText('2');

  await openTab(page, 'Dashboard');
  await expect(page.getByRole('group', { name: 'Low stock' })).toContainText(
    'Mug',
  );
});

test('acceptance 6: delete that income, and the quantity returns to 5', async ({
  page,
}) => {
  await sellItem(page, 'Mug', '3');
  await openFromMore(page, 'Inventory');
  await expect(getStockCount(page)).toHaveText('2');

  await openTab(page, 'Transactions');
  await getTransactionRows(page).click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await openFromMore(page, 'Inventory');
  await expect(getStockCount(page)).toHaveText('5');
});

test('every fast tap counts, and going below zero warns', async ({ page }) => {
  await getButton(page, 'Decrease stock of Mug').click({ clickCount: 12 });
  await expect(getStockCount(page)).toHaveText('-7');
  await expect(getAlert(page, 'Stock is below zero')).toBeVisible();
});

test('an item stays in the low-stock list while it is counted up', async ({
  page,
}) => {
  await getButton(page, 'Decrease stock of Mug').click({ clickCount: 2 });
  await expect(getButton(page, /^Mug/)).toContainText('Low stock');
  await getRadio(page, 'Low stock').click();
  await getButton(page, 'Increase stock of Mug').click();
  await expect(getStockCount(page)).toHaveText('4');
});

test('counting down a restocked item says what is booked as an expense', async ({
  page,
}) => {
  await restockMugs(page, '15', '180');
  await getButton(page, 'Decrease stock of Mug').click({ clickCount: 2 });
  await expect(getAlert(page, '$22.00 booked today')).toBeVisible();
});

test('a restock is edited from its movement', async ({ page }) => {
  await restockMugs(page, '15', '180');
  await getButton(page, /^Restocked/).click();
  await getTextbox(page, 'Quantity').fill('10');
  await saveForm(page);
  await expect(getStockCount(page)).toHaveText('15');
});

test('deleting a restock takes its units out of stock', async ({ page }) => {
  await restockMugs(page, '15', '180');
  await getButton(page, /^Restocked/).click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getStockCount(page)).toHaveText('5');
});

test('an expense becomes a restock and keeps its amount', async ({ page }) => {
  await openNewTransaction(page, 'Expense');
  await getTextbox(page, 'Amount').fill('80');
  await getButton(page, 'Restock').click();
  await getButton(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await getSelect(page, 'Item').click();
  await getRadio(page, /^Mug/).click();
  await getTextbox(page, 'Quantity').fill('10');
  await saveForm(page);
  await expect(getTransactionRows(page)).toHaveText([
    /Mug.*Restock.*-\$80\.00/,
  ]);
});

test('an archived item leaves the main list', async ({ page }) => {
  await getButton(page, /^Mug/).click();
  await getButton(page, 'Edit item').click();
  await getSwitch(page, 'Archived').click();
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Mug/)).toBeHidden();
  await getRadio(page, 'Archived').click();
  await expect(getButton(page, /^Mug/)).toBeVisible();
});

test('deleting an unsold item returns to the list', async ({ page }) => {
  await getButton(page, /^Mug/).click();
  await getButton(page, 'Edit item').click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'No items yet')).toBeVisible();
});

test.describe('in the income editor', () => {
  test.beforeEach(({ page }) => openNewTransaction(page, 'Income'));

  test('sold items suggest the amount', async ({ page }) => {
    await addSoldItem(page, 'Mug', '3');
    await expect(getTextbox(page, 'Amount')).toHaveValue('60.00');
  });

  test('a typed amount is replaced only on request', async ({ page }) => {
    await getTextbox(page, 'Amount').fill('55');
    await addSoldItem(page, 'Mug', '3');
    await expect(getTextbox(page, 'Amount')).toHaveValue('55');
    await getButton(page, 'Use this amount').click();
    await expect(getTextbox(page, 'Amount')).toHaveValue('60.00');
  });

  test('selling more than the stock warns and is allowed', async ({ page }) => {
    await addSoldItem(page, 'Mug', '7');
    await expect(
      getVisibleText(page, /Stock will go negative: -2/),
    ).toBeVisible();
    await saveForm(page);
    await expect(getTransactionRows(page)).toContainText('+$140.00');
  });
});
