import { expect, test } from './support';
import { createFirstBusiness } from './support/books';
import {
  answerDialog,
  getButton,
  getHeading,
  getRadio,
  getSelect,
  getTextbox,
  saveForm,
} from './support/controls';
import { addContact, addLinkedTransaction } from './support/records';

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await addContact(page, { name: 'Café Noir', email: 'ana@example.com' });
});

test('search finds a contact without its accent', async ({ page }) => {
  await addContact(page, { name: 'Paper Mill', kind: 'Vendor' });
  await getTextbox(page, 'Search contacts').fill('cafe');
  await expect(getButton(page, /Client|Vendor/)).toHaveText([/Café Noir/]);
});

test('income added from a client counts as paid by them', async ({ page }) => {
  await getButton(page, /^Café Noir/).click();
  await addLinkedTransaction(page, 'income', '500');
  await expect(getButton(page, 'Paid you $500.00')).toBeVisible();
});

test('pending income counts as owed by the client', async ({ page }) => {
  await getButton(page, /^Café Noir/).click();
  await getButton(page, 'Add income').click();
  await getTextbox(page, 'Amount').fill('200');
  await getRadio(page, 'Pending').click();
  await saveForm(page);
  await expect(
    page.getByRole('group', { name: 'Owes you $200.00' }),
  ).toBeVisible();
});

test('a new invoice starts with the client', async ({ page }) => {
  await getButton(page, /^Café Noir/).click();
  await getButton(page, 'New invoice').click();
  await expect(getSelect(page, 'Client')).toContainText('Café Noir');
});

test('deleting a contact returns to the list', async ({ page }) => {
  await getButton(page, /^Café Noir/).click();
  await getButton(page, 'Edit contact').click();
  await getTextbox(page, 'Phone').fill('555 0100');
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'No contacts yet')).toBeVisible();
});
