import { expect, type Page } from '@playwright/test';
import { getButton, getHeading, openFromMore } from './controls';
import { chooseFile } from './pickers';

export function createStatementFile(lines: string[], name = 'statement.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Ends on the first question, or on the review. */
export async function chooseStatement(
  page: Page,
  file: Parameters<typeof chooseFile>[1],
) {
  await openFromMore(page, 'Import statement');
  await chooseFile(page, file, () => getButton(page, 'Choose a file').click());
}

/** Imports the review in view, and ends on the list of past imports. */
export async function finishImport(page: Page, rowCount: number) {
  const countText = rowCount.toLocaleString('en-US');
  await getButton(page, new RegExp(`^Import ${countText} rows?$`)).click();
  await expect(getHeading(page, 'Import finished')).toBeVisible();
  await getButton(page, 'Done').click();
}
