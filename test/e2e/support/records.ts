import type { Page } from '@playwright/test';
import { openNewTransaction } from './books';
import {
  fillTextboxes,
  chooseOption,
  getButton,
  getDialog,
  getRadio,
  getTextbox,
  matchStart,
  openFromMore,
  openTab,
  saveForm,
} from './controls';

/** The new business becomes the active one. */
export async function addBusiness(
  page: Page,
  { name, currency }: { name: string; currency?: string },
) {
  await openFromMore(page, 'Business profile');
  await getButton(page, 'Add business').click();
  await getTextbox(page, 'Business name').fill(name);
  if (currency) {
    await chooseOption(page, 'Base currency', currency);
  }
  await saveForm(page);
}

export const BUSINESS_GROUPS = [
  'Contact details',
  'Brand colour',
  'Getting paid',
  'Invoice wording',
  'Numbering',
  'Financial year',
] as const;

type BusinessGroup = (typeof BUSINESS_GROUPS)[number];

/** Opens the editor of a business and expands `groups`. */
export async function openBusinessEditor(
  page: Page,
  name: string,
  groups: BusinessGroup[] = [],
) {
  await openFromMore(page, 'Business profile');
  await getButton(page, matchStart(name)).click();
  for (const group of groups) {
    await getButton(page, group).click();
  }
}

interface ContactFields {
  name: string;
  kind?: 'Client' | 'Vendor';
  email?: string;
  address?: string;
}

export async function addContact(
  page: Page,
  { name, kind = 'Client', email, address }: ContactFields,
) {
  await openFromMore(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getRadio(page, kind).click();
  await fillTextboxes(page, { Name: name, 'E-mail': email, Address: address });
  await saveForm(page);
}

/** Ends on the list of projects. */
export async function addProject(
  page: Page,
  { name, budget }: { name: string; budget?: string },
) {
  await openTab(page, 'Projects');
  await getButton(page, 'Add project').click();
  await fillTextboxes(page, { Name: name, Budget: budget });
  await saveForm(page);
}

interface ItemFields {
  name: string;
  kind?: 'Physical' | 'Digital';
  unitCost?: string;
  salePrice?: string;
  quantity?: string;
  threshold?: string;
}

/** Ends on the inventory list. */
export async function addItem(page: Page, item: ItemFields) {
  await openFromMore(page, 'Inventory');
  await getButton(page, 'Add item').click();
  await getRadio(page, item.kind ?? 'Physical').click();
  await fillTextboxes(page, {
    Name: item.name,
    'Unit cost': item.unitCost,
    'Sale price': item.salePrice,
    Quantity: item.quantity,
    'Low-stock threshold': item.threshold,
  });
  await saveForm(page);
}

/** Starts and ends on the screen of a contact or a project. */
export async function addLinkedTransaction(
  page: Page,
  type: 'income' | 'expense',
  amount: string,
) {
  await getButton(page, `Add ${type}`).click();
  await getTextbox(page, 'Amount').fill(amount);
  await saveForm(page);
}

/** Adds a sold item in the open income editor. */
export async function addSoldItem(page: Page, name: string, quantity: string) {
  await getButton(page, 'Add item').click();
  await getRadio(getDialog(page, 'Choose an item'), matchStart(name)).click();
  await getTextbox(page, `Quantity of ${name}`).fill(quantity);
}

/** Records income at the item's sale price. Ends on the transaction list. */
export async function sellItem(page: Page, name: string, quantity: string) {
  await openNewTransaction(page, 'Income');
  await addSoldItem(page, name, quantity);
  await saveForm(page);
}
