import type { FileChooser, Page } from '@playwright/test';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/**
 * Runs `openPicker`, then answers the document or photo picker with `file`:
 * a path, `{ name, mimeType, buffer }`, or null to cancel.
 */
export async function chooseFile<Result>(
  page: Page,
  file: ChosenFile | null,
  openPicker: () => Promise<Result>,
) {
  const answerPicker = page
    .waitForEvent('filechooser')
    .then(chooser =>
      file === null
        ? chooser.element().dispatchEvent('cancel')
        : chooser.setFiles(file),
    );
  const [, result] = await Promise.all([answerPicker, openPicker()]);
  return result;
}

/** A single-color PNG to pass to `chooseFile`. */
export async function createImageFile(
  page: Page,
  { name = 'receipt.png', color = '#F59E0B', width = 300, height = 300 } = {},
) {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      const context = canvas.getContext('2d')!;
      context.fillStyle = image.color;
      context.fillRect(0, 0, image.width, image.height);
      return canvas.toDataURL();
    },
    { color, width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name, mimeType: 'image/png', buffer };
}

/** Confirms the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, value: string) {
  const picker = page.getByTestId('date-time-picker');
  await picker.locator('input').fill(value);
  await picker.locator('[type=submit]').click();
}
