import { expect, type Page } from '@playwright/test';
import {
  chooseDate,
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getTextbox,
  matchStart,
  openTab,
  saveForm,
} from './controls';
import { chooseFile, createImageFile } from './pickers';

export async function createFirstBusiness(
  page: Page,
  { name = 'Oak Studio', currency = '' } = {},
) {
  await getTextbox(page, 'Business name').fill(name);
  if (currency) {
    await chooseOption(page, 'Base currency', currency);
  }
  await getButton(page, 'Create business').click();
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
}

export async function openNewTransaction(
  page: Page,
  type: 'Income' | 'Expense',
) {
  await openTab(page, 'Transactions');
  await getButton(page, 'Add transaction').click();
  await expect(getTextbox(page, 'Amount')).toBeVisible();
  await getRadio(page, type).click();
}

export async function chooseCategory(page: Page, name: string) {
  await getButton(page, 'All categories').click();
  const picker = getDialog(page, 'Category');
  await getTextbox(picker, 'Search').fill(name);
  await getRadio(picker, matchStart(name)).first().click();
}

/** Attaches `receipt.png` in the open editor, and resolves to that file. */
export async function attachReceipt(page: Page, source: 'Files' | 'Photos') {
  const receipt = await createImageFile(page, { name: 'receipt.png' });
  await getButton(page, 'More details').click();
  await chooseFile(page, receipt, () => getButton(page, source).click());
  await expect(getButton(page, 'Open receipt.png')).toBeVisible();
  return receipt;
}

interface TransactionFields {
  category?: string;
  date?: string;
  notes?: string;
  /** Makes income pending. */
  dueDate?: string;
}

export async function addTransaction(
  page: Page,
  type: 'Income' | 'Expense',
  amount: string,
  { category, date, notes, dueDate }: TransactionFields = {},
) {
  await openNewTransaction(page, type);
  await getTextbox(page, 'Amount').fill(amount);
  if (category) {
    await chooseCategory(page, category);
  }
  if (date) {
    await chooseDate(page, 'Date', date);
  }
  if (dueDate) {
    await getRadio(page, 'Pending').click();
    await chooseDate(page, 'Due date', dueDate);
  }
  if (notes) {
    await getTextbox(page, 'Notes').fill(notes);
  }
  await saveForm(page);
}

/** The rows of a transaction list: the buttons that hold a signed amount. */
export function getTransactionRows(page: Page) {
  return getButton(page, / [+-]\D{0,4}\d/);
}
