import type { Page } from '@playwright/test';
import { expect, reopenApp, test } from './support';
import { addTransaction, createFirstBusiness } from './support/books';
import { getButton, getGroup, getSwitch, openTab } from './support/controls';
import { addProject } from './support/records';

function getHandle(page: Page, cardName: string) {
  return page.getByRole('img', { name: `Drag handle for ${cardName}` });
}

async function dragCardAbove(page: Page, cardName: string, targetName: string) {
  const handle = getHandle(page, cardName);
  const target = getHandle(page, targetName);
  const { x, y, width } = await target.boundingBox();
  // The list ignores a press until it has measured its rows. A lifted row grows.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(width);
  }).toPass({ timeout: 15_000 });
  await page.mouse.move(x + width / 2, y, { steps: 20 });
  await expect
    .poll(async () => (await target.boundingBox()).y)
    .toBeGreaterThan(y);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await addTransaction(page, 'Income', '500');
});

test('acceptance 11: dashboard customisation', async ({ page }) => {
  await addProject(page, { name: 'Website' });
  await openTab(page, 'Dashboard');
  await expect(getGroup(page, 'Top projects')).toBeVisible();

  await getButton(page, 'Edit dashboard').click();
  const toggle = getSwitch(page, 'Top projects');
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await reopenApp(page);

  await expect(getGroup(page, 'Top categories')).toBeVisible();
  await expect(getGroup(page, 'Top projects')).toBeHidden();
});

test('a card dragged to the top stays there after a restart', async ({
  page,
}) => {
  await openTab(page, 'Dashboard');
  await getButton(page, 'Edit dashboard').click();
  await dragCardAbove(page, 'Top categories', "Today's profit");
  await expect(page.getByRole('switch').first()).toHaveAccessibleName(
    'Top categories',
  );
  await reopenApp(page);

  await expect(page.getByRole('heading')).toHaveText([
    'Dashboard',
    'Top categories',
    "Today's profit",
    'Income versus expenses',
  ]);
});

test('a card moves down without dragging', async ({ page }) => {
  await openTab(page, 'Dashboard');
  await getButton(page, 'Edit dashboard').click();
  await getButton(page, "Move Today's profit").click();
  await getButton(page, 'Move down').click();
  await expect(page.getByRole('switch').nth(1)).toHaveAccessibleName(
    "Today's profit",
  );
});
