import type { Page } from '@playwright/test';
import type { PermissionState } from '../../../src/services/device/notifier';

export function setNotificationPermission(page: Page, state: PermissionState) {
  return page.evaluate(
    permission => window.devControls.notificationPermission.set(permission),
    state,
  );
}

/** Earliest first. The app schedules asynchronously, so use `expect.poll`. */
export function listPendingNotifications(page: Page) {
  return page.evaluate(() => window.devControls.pendingNotifications.get());
}

/** The displayed notification whose title or body contains `text`. */
export function getNotificationBanner(page: Page, text: string | RegExp) {
  return page
    .getByRole('region', { name: 'System banners' })
    .getByRole('listitem')
    .getByRole('button', { name: text });
}
