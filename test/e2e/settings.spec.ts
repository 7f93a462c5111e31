import {
  expect,
  listDiagnosticReports,
  listPendingNotifications,
  moveClock,
  reopenApp,
  setNotificationPermission,
  test,
} from './support';
import { createFirstBusiness } from './support/books';
import {
  getButton,
  getDialog,
  getHeading,
  getRadio,
  getSwitch,
  getVisibleText,
  openFromMore,
  openTab,
} from './support/controls';

const DENIAL_NOTICE = 'Notifications are off in system settings';
const MAX_PENDING_COUNT = 48;
const DARK_THEME_TEXT_COLOR = 'rgb(249, 250, 251)';

test.beforeEach(async ({ page }) => {
  await createFirstBusiness(page);
});

test('acceptance 12: with notification permission denied, enabling the daily reminder shows a notice that explains that notifications are off and offers to open system settings', async ({
  page,
}) => {
  await setNotificationPermission(page, 'denied');
  await openFromMore(page, 'Settings');
  await getSwitch(page, 'Daily reminder').click();

  await expect(getVisibleText(page, DENIAL_NOTICE)).toBeInViewport();
  await getButton(page, 'Open system settings').click();
  await expect(getDialog(page, 'System settings')).toBeVisible();
});

test('allowing notifications later removes the notice and schedules the reminders', async ({
  page,
}) => {
  await setNotificationPermission(page, 'denied');
  await openFromMore(page, 'Settings');
  await getSwitch(page, 'Daily reminder').click();
  await setNotificationPermission(page, 'granted');

  await expect(getVisibleText(page, DENIAL_NOTICE)).toBeHidden();
  await expect
    .poll(() => listPendingNotifications(page))
    .toHaveLength(MAX_PENDING_COUNT);
});

test('the chosen appearance overrides the system and survives a restart', async ({
  page,
}) => {
  await openFromMore(page, 'Settings');
  await getRadio(page, 'Dark').click();
  await expect(getRadio(page, 'Dark')).toBeChecked();
  await reopenApp(page);

  await expect(getHeading(page, 'Dashboard')).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});

test('after opting out of analytics nothing reaches the crash reporter', async ({
  page,
}) => {
  await openFromMore(page, 'Settings');
  await moveClock(page, { hours: 1 });
  await expect
    .poll(async () => JSON.stringify(await listDiagnosticReports(page)))
    .toContain('settingsViewed');

  const analyticsSwitch = getSwitch(page, 'Share analytics');
  await analyticsSwitch.click();
  await expect(analyticsSwitch).not.toBeChecked();
  const reportsAtOptOut = await listDiagnosticReports(page);
  await openTab(page, 'Transactions');
  await reopenApp(page);
  await openTab(page, 'Transactions');

  expect(await listDiagnosticReports(page)).toEqual(reportsAtOptOut);
});

test.describe('a render error', () => {
  test.use({ expectedErrorPattern: /Acme owes/ });

  test.beforeEach(async ({ page }) => {
    // The About card calls this method while it renders.
    await page.evaluate(() => {
      window.devControls.device.crashReporter.isConfigured = () => {
        throw new TypeError('Acme owes 400');
      };
    });
    await openFromMore(page, 'Settings');
    await expect(getHeading(page, 'This screen stopped working')).toBeVisible();
  });

  test('offers a way back to the dashboard', async ({ page }) => {
    await getButton(page, 'Back to the start').click();
    await expect(getHeading(page, 'Dashboard')).toBeVisible();
  });

  test('is reported without its message', async ({ page }) => {
    await expect
      .poll(() => listDiagnosticReports(page))
      .toMatchObject([{ kind: 'error', text: 'TypeError: render' }]);
  });
});
