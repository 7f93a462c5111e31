import type { Page } from '@playwright/test';
import {
  expect,
  getNotificationBanner,
  listPendingNotifications,
  reopenApp,
  setClock,
  test,
} from './support';
import {
  addTransaction,
  createFirstBusiness,
  getTransactionRows,
  openNewTransaction,
} from './support/books';
import {
  chooseDate,
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getSwitch,
  getTextbox,
  openFromMore,
  saveForm,
} from './support/controls';
import { addSentInvoice, markPaid } from './support/invoices';
import { addItem, addSoldItem } from './support/records';

async function waitForFirstReminder(page: Page, localTime: string) {
  await expect
    .poll(async () => (await listPendingNotifications(page))[0]?.id)
    .toContain(localTime);
}

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
  await openFromMore(page, 'Settings');
});

test('the daily reminder fires at the chosen time and opens a new entry', async ({
  page,
}) => {
  await getSwitch(page, 'Daily reminder').click();
  await chooseDate(page, 'Daily reminder time', '20:30');
  await waitForFirstReminder(page, '2026-06-15T20:30');

  await setClock(page, '2026-06-15T20:30');
  await getNotificationBanner(page, 'Anything to log today?').click();
  await expect(getTextbox(page, 'Amount')).toBeVisible();
});

test.describe('pressing the weekly check-in', () => {
  const CHECK_IN_TIME = '2026-06-17T16:00';
  const SUBJECT_TITLE = 'Income, last 7 days';

  async function pressCheckIn(page: Page) {
    await setClock(page, CHECK_IN_TIME);
    await getNotificationBanner(page, 'Your weekly check-in').click();
  }

  test.beforeEach(async ({ page }) => {
    await getSwitch(page, 'Weekly check-in').click();
    await getRadio(page, 'Wed').click();
    await waitForFirstReminder(page, CHECK_IN_TIME);
  });

  test('lists the income of the week', async ({ page }) => {
    await addTransaction(page, 'Income', '500');
    await pressCheckIn(page);
    await expect(getHeading(page, SUBJECT_TITLE)).toBeVisible();
    await expect(getTransactionRows(page)).toHaveText([/\+\$500\.00/]);
  });

  test('waits for an open sheet and keeps the unsaved form', async ({
    page,
  }) => {
    await openNewTransaction(page, 'Expense');
    await getTextbox(page, 'Amount').fill('42');
    await getButton(page, 'New category').click();
    const sheet = getDialog(page, 'New category');
    await getTextbox(sheet, 'Name').fill('Postage');
    await pressCheckIn(page);
    await getButton(sheet, 'Add').click();

    await expect(getHeading(page, SUBJECT_TITLE)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getTextbox(page, 'Amount')).toHaveValue(/^42/);
    await expect(getRadio(page, 'Postage')).toBeChecked();
  });

  test('opens its subject on a cold launch', async ({ page }) => {
    await setClock(page, CHECK_IN_TIME);
    // Presses the banner as it appears, before the books have opened.
    await page.addInitScript(() => {
      new MutationObserver(() =>
        document.querySelector<HTMLElement>('.banners li button')?.click(),
      ).observe(document, { childList: true, subtree: true });
    });
    await reopenApp(page);
    await expect(getHeading(page, SUBJECT_TITLE)).toBeVisible();
  });
});

test.describe('with a sent invoice', () => {
  test.beforeEach(async ({ page }) => {
    await addSentInvoice(page);
    await waitForFirstReminder(page, '2026-06-30T09:00');
    await reopenApp(page);
    await setClock(page, '2026-06-30T09:00');
    await getNotificationBanner(page, 'INV-0001 is 1 day overdue').click();
  });

  test('pressing its reminder opens it', async ({ page }) => {
    await expect(getHeading(page, 'INV-0001')).toBeVisible();
  });

  test('paying it cancels the later reminders', async ({ page }) => {
    await markPaid(page);

    await expect.poll(() => listPendingNotifications(page)).toEqual([]);
  });
});

test('a low-stock notification opens its item', async ({ page }) => {
  await addItem(page, {
    name: 'Mug',
    salePrice: '20',
    quantity: '4',
    threshold: '3',
  });
  await openNewTransaction(page, 'Income');
  await addSoldItem(page, 'Mug', '1');
  await expect(getTextbox(page, 'Amount')).toHaveValue(/^20/);
  await saveForm(page);

  await getNotificationBanner(page, 'Low stock: Mug').click();
  await expect(getHeading(page, 'Mug')).toBeVisible();
});
