import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { createFirstBusiness } from './support/books';
import {
  answerDialog,
  chooseDate,
  chooseOption,
  getButton,
  getHeading,
  getRadio,
  getTextbox,
  getVisibleText,
  matchStart,
  saveForm,
} from './support/controls';
import { addLinkedTransaction, addProject } from './support/records';

const RED = 'rgb(239, 68, 68)';

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await addProject(page, { name: 'Website', budget: '1000' });
  await getButton(page, /^Website/).click();
});

async function addMilestone(page: Page, title: string, dueDate: string) {
  await getButton(page, 'Add milestone').click();
  await getTextbox(page, 'Title').fill(title);
  await chooseDate(page, 'Due date', dueDate);
  await saveForm(page);
}

/** Compares positions, because a recycling list does not keep its rows in DOM order. */
async function isCardAbove(page: Page, upperName: string, lowerName: string) {
  const upperBox = await getButton(page, matchStart(upperName)).boundingBox();
  const lowerBox = await getButton(page, matchStart(lowerName)).boundingBox();
  return upperBox.y < lowerBox.y;
}

test('acceptance 7: link expenses of 1200 to a project with budget 1000, and the budget bar is red and project profit is negative', async ({
  page,
}) => {
  await addLinkedTransaction(page, 'expense', '700');
  await addLinkedTransaction(page, 'expense', '500');

  const budgetBar = page.getByRole('progressbar', { name: 'Budget used' });
  await expect(budgetBar.locator('div')).toHaveCSS('background-color', RED);
  await expect(getVisibleText(page, 'Over budget by $200.00')).toBeVisible();
  await expect(getButton(page, 'Profit -$1,200.00')).toBeVisible();
});

test('the card shows the first milestone that is not done', async ({
  page,
}) => {
  await addMilestone(page, 'Launch', '2026-08-01');
  await addMilestone(page, 'Wireframes', '2026-07-01');
  const checkbox = page.getByRole('checkbox', { name: 'Wireframes' });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Website/)).toContainText('Next: Launch');
});

test('a deleted milestone can be restored', async ({ page }) => {
  await addMilestone(page, 'Launch', '2026-08-01');
  await getButton(page, 'Edit Launch').click();
  await answerDialog(page, 'Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('checkbox')).toContainText('Launch');
});

test('projects sort by profit', async ({ page }) => {
  await addLinkedTransaction(page, 'income', '900');
  await addProject(page, { name: 'Brochure' });
  await expect.poll(() => isCardAbove(page, 'Brochure', 'Website')).toBe(true);
  await chooseOption(page, 'Sort by', 'Profit');
  await expect.poll(() => isCardAbove(page, 'Website', 'Brochure')).toBe(true);
});

test('a completed project moves to its own list', async ({ page }) => {
  await getButton(page, 'Edit project').click();
  await getRadio(page, 'Completed').click();
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'No active projects')).toBeVisible();
  await getRadio(page, 'Completed').click();
  await expect(getButton(page, /^Website/)).toBeVisible();
});

test('deleting a project can reassign its entries', async ({ page }) => {
  await addLinkedTransaction(page, 'income', '900');
  await addProject(page, { name: 'Brochure' });
  await getButton(page, /^Website/).click();
  await getButton(page, 'Edit project').click();
  await getButton(page, 'Delete').click();
  await chooseOption(page, 'Reassign to', 'Brochure');
  await answerDialog(page, 'Reassign and delete');
  await expect(getButton(page, /Actual cost/)).toHaveText([
    /Brochure.*\$900\.00/,
  ]);
});
