import { expect, test } from './support';
import { addTransaction, createFirstBusiness } from './support/books';
import {
  fillTextboxes,
  answerDialog,
  chooseOption,
  getAlert,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getSelect,
  getTextbox,
  getVisibleText,
  openTab,
  saveForm,
} from './support/controls';
import { addBusiness, openBusinessEditor } from './support/records';

test.beforeEach(({ page }) => createFirstBusiness(page));

test('a new business becomes the active one', async ({ page }) => {
  await addBusiness(page, { name: 'Elm Shop', currency: 'EUR' });
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Switch business: Elm Shop')).toBeVisible();
});

test("the dashboard's switcher adds a business", async ({ page }) => {
  await getSelect(page, 'Switch business').click();
  await getButton(page, 'Add business').click();
  await getTextbox(page, 'Business name').fill('Elm Shop');
  await saveForm(page);
  await expect(getButton(page, 'Switch business: Elm Shop')).toBeVisible();
});

test('numbering continues from a raised number, with a preview', async ({
  page,
}) => {
  await openBusinessEditor(page, 'Oak Studio', ['Numbering']);
  await fillTextboxes(page, {
    'Invoice prefix': 'FV/2026/',
    'Next invoice number': '214',
  });
  await expect(
    getVisibleText(page, 'Next invoice: FV/2026/0214'),
  ).toBeVisible();
  await saveForm(page);
  await expect(getButton(page, /^Oak Studio/)).toContainText('FV/2026/0214');
});

test('the brand color is saved', async ({ page }) => {
  await openBusinessEditor(page, 'Oak Studio', ['Brand colour']);
  await getRadio(page, 'Violet').click();
  await saveForm(page);

  await openBusinessEditor(page, 'Oak Studio', ['Brand colour']);
  await expect(getTextbox(page, 'Hex code')).toHaveValue('#8B5CF6');
});

test('the start of the financial year is saved', async ({ page }) => {
  await openBusinessEditor(page, 'Oak Studio', ['Financial year']);
  await chooseOption(page, 'Start month', 'April');
  await chooseOption(page, 'Start day', '6');
  await saveForm(page);

  await openBusinessEditor(page, 'Oak Studio');
  await expect(getVisibleText(page, 'Starts on Apr 6')).toBeVisible();
});

test('an invalid IBAN expands its collapsed group', async ({ page }) => {
  await openBusinessEditor(page, 'Oak Studio', ['Getting paid']);
  await getTextbox(page, 'IBAN').fill('DE00 1234');
  await getButton(page, 'Getting paid').click();
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'This IBAN is not valid')).toBeVisible();
});

test('the base currency locks after the first entry', async ({ page }) => {
  await addTransaction(page, 'Income', '500');
  await openBusinessEditor(page, 'Oak Studio');
  await expect(getSelect(page, 'Base currency')).toBeDisabled();
});

test('deleting a business says what goes with it', async ({ page }) => {
  await addBusiness(page, { name: 'Elm Shop' });
  await addTransaction(page, 'Income', '500');
  await openBusinessEditor(page, 'Elm Shop');
  await getButton(page, 'Delete business').click();
  await expect(getDialog(page, 'Delete “Elm Shop”?')).toContainText('1 entry');
  await answerDialog(page, 'Delete');
  await expect(getButton(page, /Next invoice/)).toHaveText([/Oak Studio/]);
});

test('deleting the last business returns to onboarding', async ({ page }) => {
  await openBusinessEditor(page, 'Oak Studio');
  await getButton(page, 'Delete business').click();
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'Welcome to Sumleaf')).toBeVisible();
  await createFirstBusiness(page, { name: 'Elm Shop' });
});
