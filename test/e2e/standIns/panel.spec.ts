import { expect, test } from '../support';

test.use({ viewport: { width: 1280, height: 900 } });

test('the app measures the phone frame as its window', async ({ page }) => {
  const [phone] = page.mainFrame().childFrames();

  const size = await phone!.evaluate(() => [innerWidth, innerHeight]);

  expect(size).toEqual([390, 844]);
});

test("the panel moves the app's clock", async ({ page }) => {
  const [phone] = page.mainFrame().childFrames();

  await page.getByRole('button', { name: '+1 week' }).click();

  await expect
    .poll(() =>
      phone!.evaluate(() =>
        window.devControls.device.clock.now().toDateString(),
      ),
    )
    .toBe('Mon Jun 22 2026');
});

test('the panel denies notification permission', async ({ page }) => {
  const [phone] = page.mainFrame().childFrames();

  await page.getByLabel('Notification permission').selectOption('denied');

  await expect
    .poll(() =>
      phone!.evaluate(() =>
        window.devControls.device.notifier.permissionState(),
      ),
    )
    .toBe('denied');
});
