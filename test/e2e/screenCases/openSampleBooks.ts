import type { Page } from '@playwright/test';
import { loadSampleBooks, setNotificationPermission } from '../support';
import { getHeading } from '../support/controls';

export async function openSampleBooks(page: Page) {
  // The stand-in's notification banners would take height from the app.
  await setNotificationPermission(page, 'denied');
  await loadSampleBooks(page);
  await getHeading(page, 'Dashboard').waitFor();
}
