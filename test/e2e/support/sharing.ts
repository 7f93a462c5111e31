import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { ShareOutcome } from '../../../src/services/device/sharer';

// The app prints a PDF or writes a backup before these dialogs open.
const DIALOG_TIMEOUT_MS = 90_000;

// Chromium silently drops every download beyond 10 in one second.
const DOWNLOAD_DELAY_MS = 120;

const OUTCOME_BUTTONS: Record<ShareOutcome, string> = {
  completed: 'Complete',
  dismissed: 'Dismiss',
  noTarget: 'No target',
};

async function waitForDialog(page: Page, name: string) {
  const dialog = page.getByRole('dialog', { name });
  await dialog.waitFor({ timeout: DIALOG_TIMEOUT_MS });
  return dialog;
}

/** The result can be passed back to `chooseFile`. */
async function downloadFile(container: Locator, buttonName: string) {
  const mimeType = await container.getByTestId('mimeType').innerText();
  const [download] = await Promise.all([
    container.page().waitForEvent('download'),
    container
      .getByRole('button', { name: buttonName })
      .click({ delay: DOWNLOAD_DELAY_MS }),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType, buffer };
}

/** Waits for the share sheet, closes it with `outcome` and returns its content. */
export async function finishShare(
  page: Page,
  outcome: ShareOutcome = 'completed',
) {
  const sheet = await waitForDialog(page, 'System share sheet');
  const [recipientEmail] = await sheet
    .getByTestId('recipientEmail')
    .allTextContents();
  const [subject] = await sheet.getByTestId('subject').allTextContents();
  const [message] = await sheet.getByTestId('message').allTextContents();
  const files = [];
  for (const row of await sheet.getByRole('listitem').all()) {
    files.push(await downloadFile(row, 'Download'));
  }
  await sheet
    .getByRole('button', { name: OUTCOME_BUTTONS[outcome], exact: true })
    .click();
  return { recipientEmail, subject, message, files };
}

/** Waits for the save dialog, accepts it and returns the saved file. */
export async function saveFile(page: Page) {
  return downloadFile(await waitForDialog(page, 'System save dialog'), 'Save');
}

export async function cancelSaveFile(page: Page) {
  const dialog = await waitForDialog(page, 'System save dialog');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
}
