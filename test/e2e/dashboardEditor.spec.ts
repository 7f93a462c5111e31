import { expect, reopenApp, test } from './support';
import { addTransaction, completeOnboarding } from './support/books';
import { getButton, openTab } from './support/controls';
import { getCard } from './support/dashboard';
import { addProject } from './support/records';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await addTransaction(page, 'Income', '500');
});

test('acceptance 11: dashboard customisation', async ({ page }) => {
  await addProject(page, { name: 'Website' });
  await openTab(page, 'Dashboard');
  await expect(getCard(page, 'Top projects')).toBeVisible();

  await getButton(page, 'Edit dashboard').click();
  const toggle = page.getByRole('switch', { name: 'Top projects' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await reopenApp(page);

  await expect(getCard(page, 'Top categories')).toBeVisible();
  await expect(getCard(page, 'Top projects')).toBeHidden();
});

test('a card dragged to the top stays there after a restart', async ({
  page,
}) => {
  await openTab(page, 'Dashboard');
  await getButton(page, 'Edit dashboard').click();
  const firstHandle = getButton(page, "Reorder Today's profit");
  await getButton(page, 'Reorder Top categories').hover();
  const { x, y, width } = await firstHandle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 20, { steps: 30 });
  await expect
    .poll(async () => (await firstHandle.boundingBox()).y)
    .toBeGreaterThan(y);
  await page.mouse.up();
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
