import { expect, type Page } from '@playwright/test';
import Papa from 'papaparse';
import { getAlert, getButton, matchStart, openFromMore } from './controls';
import { chooseFile } from './pickers';
import { finishShare, saveFile } from './sharing';

export async function openDataScreen(page: Page, title: string) {
  await openFromMore(page, 'Settings');
  await getButton(page, matchStart(title)).click();
}

/** Saves a backup, returns to Settings, and resolves to the file. */
export async function saveBackupFile(page: Page) {
  await openDataScreen(page, 'Backup');
  await getButton(page, 'Save a backup').click();
  const file = await saveFile(page);
  await expect(getAlert(page, 'Backup saved')).toBeVisible();
  await getButton(page, 'Back').click();
  return file;
}

/** Resolves to the rows of each exported file, by file name. */
export async function exportCsvRows(page: Page) {
  await openDataScreen(page, 'Export CSV');
  await getButton(page, 'Export and share').click();
  const { files } = await finishShare(page);
  await getButton(page, 'Back').click();
  return Object.fromEntries(
    files.map(({ name, buffer }) => [
      name,
      Papa.parse(buffer.toString(), { header: true, skipEmptyLines: true })
        .data,
    ]),
  );
}

export function chooseBackupFile(page: Page, file) {
  return chooseFile(page, file, () =>
    getButton(page, 'Choose a backup file').click(),
  );
}

/** Runs statements on the books file through a second connection. */
export function executeOnBooks(page: Page, statements: string[]) {
  return page.evaluate(async sqlStatements => {
    const connection =
      await window.devControls.device.databases.open('sumleaf.db');
    for (const statement of sqlStatements) {
      await connection.execute(statement);
    }
    await connection.close();
  }, statements);
}
