import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
} from './support/books';
import {
  getGroup,
  chooseOption,
  getButton,
  getSelect,
  getTextbox,
  getVisibleText,
  openTab,
  saveForm,
} from './support/controls';
import { switchBusiness } from './support/dashboard';
import { addBusiness, addContact } from './support/records';

/** Returns a function that reads the SQL sent to the SQLite worker since this call. */
async function recordSql(page: Page) {
  const statements = await page.evaluateHandle(() => {
    const recorded: string[] = [];
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (request.method === 'execute') {
        recorded.push(request.args[1]);
      }
      postMessage.call(this, request);
    };
    return recorded;
  });
  return async () => (await statements.jsonValue()).join('\n');
}

test.beforeEach(({ page }) => createFirstBusiness(page));

test('after a save, a tab refetches only once it comes into view', async ({
  page,
}) => {
  await openTab(page, 'Projects');
  await openTab(page, 'Dashboard');
  await getButton(page, 'Add income').click();
  await getTextbox(page, 'Amount').fill('40');
  const readSql = await recordSql(page);

  await saveForm(page);
  await expect(getGroup(page, "Today's profit")).toContainText('$40.00');
  expect(await readSql()).not.toContain('nextMilestoneTitle');

  await openTab(page, 'Projects');
  await expect.poll(readSql).toContain('nextMilestoneTitle');
});

test('a save does not refetch the queries of the editor that it closes', async ({
  page,
}) => {
  const categoryListSql = 'from "categories" where "businessId" in';
  const readOpeningSql = await recordSql(page);
  await getButton(page, 'Add income').click();
  await getTextbox(page, 'Amount').fill('40');
  await expect.poll(readOpeningSql).toContain(categoryListSql);
  const readSavingSql = await recordSql(page);

  await saveForm(page);
  await expect(getGroup(page, "Today's profit")).toContainText('$40.00');
  expect(await readSavingSql()).not.toContain(categoryListSql);
});

test('a tab follows a change of business that was made while it was out of view', async ({
  page,
}) => {
  await addTransaction(page, 'Income', '40');
  await addBusiness(page, { name: 'Pine Shop' });
  await openTab(page, 'Transactions');
  await expect(getVisibleText(page, 'No entries yet')).toBeVisible();

  await openTab(page, 'Dashboard');
  await switchBusiness(page, 'Oak Studio');
  await openTab(page, 'Transactions');
  await expect(getTransactionRows(page)).toHaveText([/\$40\.00/]);
});

test('a client field shows the saved client before its picker is opened', async ({
  page,
}) => {
  await addContact(page, { name: 'Acme' });
  await addTransaction(page, 'Income', '40');
  await getTransactionRows(page).click();
  await getButton(page, 'More details').click();
  await chooseOption(page, 'Client', 'Acme');
  await saveForm(page);

  await getTransactionRows(page).click();
  await expect(getSelect(page, 'Client')).toContainText('Acme');
});
