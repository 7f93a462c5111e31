import {
  expect,
  getNotificationBanner,
  listPendingNotifications,
  reopenApp,
  setNotificationPermission,
  test,
} from '../support';

test.describe('a notification that is due', () => {
  function scheduleForNow() {
    const { notifier, clock } = window.devControls.device;
    return notifier.schedule('test', clock.now(), 'Test title', 'Test body');
  }

  test('stays displayed after a reload', async ({ page }) => {
    await setNotificationPermission(page, 'granted');
    await page.evaluate(scheduleForNow);

    await reopenApp(page);

    await expect(getNotificationBanner(page, 'Test title')).toBeVisible();
  });

  test('is dropped without permission', async ({ page }) => {
    await setNotificationPermission(page, 'denied');

    await page.evaluate(scheduleForNow);

    expect(await listPendingNotifications(page)).toEqual([]);
    await expect(getNotificationBanner(page, 'Test title')).toBeHidden();
  });
});
