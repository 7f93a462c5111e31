import type { Page } from '@playwright/test';
import type { StartupTaskName } from '../../../dev/startupTasks';

const STARTUP_TIMEOUT_MS = 180_000;

/** Waits until the stand-ins are ready, and throws if startup fails. */
export async function waitForApp(page: Page) {
  const result = await page.waitForFunction(
    () => {
      // In a desktop viewport the app runs in the phone frame.
      const appWindow = window.frames[0] ?? window;
      const error = appWindow.document.getElementById('startup-error');
      return error?.textContent ?? 'devControls' in appWindow;
    },
    undefined,
    { timeout: STARTUP_TIMEOUT_MS, polling: 50 },
  );
  const status = await result.jsonValue();
  if (status !== true) {
    throw new Error(`The app did not start: ${status}`);
  }
}

/** Restarts the app. Stored data, the clock and notifications are kept. */
export async function reopenApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}

async function runStartupTask(page: Page, taskName: StartupTaskName) {
  await Promise.all([
    page.waitForEvent('domcontentloaded'),
    // Deferred, so that the reload does not interrupt this call.
    page.evaluate(name => {
      setTimeout(() => window.devControls.requestedTask.set(name));
    }, taskName),
  ]);
  await waitForApp(page);
}

export function loadSampleBooks(page: Page) {
  return runStartupTask(page, 'loadSampleBooks');
}

/** Erases everything, as a reinstall does. The clock keeps its time. */
export async function resetApp(page: Page) {
  await runStartupTask(page, 'reset');
}

/** What the crash reporter has received, oldest first. */
export function listDiagnosticReports(page: Page) {
  return page.evaluate(() => window.devControls.diagnosticReports.get());
}
