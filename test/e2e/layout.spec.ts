import { waitUntilSettled } from './screenCases/screenCase';
import { expect, test } from './support';
import { createFirstBusiness } from './support/books';
import {
  getAlert,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  openFromMore,
  openTab,
} from './support/controls';
import { addDraft } from './support/invoices';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const ABOVE_KEYBOARD_VIEWPORT = { width: 320, height: 330 };

test.use({ viewport: SMALL_VIEWPORT });

test('an error toast stays above the welcome title', async ({ page }) => {
  await getButton(page, 'Create business').click();
  const toast = getAlert(page, 'Not saved yet');
  await expect(toast).toBeInViewport({ ratio: 1 });
  await waitUntilSettled(page);

  const { y, height } = await toast.boundingBox();
  const titleBox = await getHeading(page, 'Welcome to Sumleaf').boundingBox();
  expect(y + height).toBeLessThan(titleBox.y);
});

test('a name without spaces wraps inside its row', async ({ page }) => {
  const client = 'W'.repeat(60);
  await createFirstBusiness(page);
  await addDraft(page, { client });

  const { x, width } = await getVisibleText(page, client).boundingBox();
  expect(x + width).toBeLessThan(SMALL_VIEWPORT.width);
});

test("an invoice's actions replace the tab bar", async ({ page }) => {
  await createFirstBusiness(page);
  await addDraft(page);

  await expect(getButton(page, 'Send')).toBeInViewport();
  await expect(page.getByRole('tablist')).toBeHidden();
});

test('the filter sheet shows its buttons without scrolling', async ({
  page,
}) => {
  await createFirstBusiness(page);
  await openTab(page, 'Transactions');
  await getButton(page, 'Filters').click();

  await expect(getButton(page, 'Apply filters')).toBeInViewport({ ratio: 1 });
});

test("a field's error scrolls clear of the Save button", async ({ page }) => {
  await createFirstBusiness(page);
  await openFromMore(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getTextbox(page, 'Name').fill('Ana');
  await getTextbox(page, 'E-mail').fill('ana');
  await page.setViewportSize(ABOVE_KEYBOARD_VIEWPORT);

  await getButton(page, 'Save').click();

  await expect(getAlert(page, 'Enter an address')).toBeInViewport({ ratio: 1 });
});
