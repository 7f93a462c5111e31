import { expect, type Page } from '@playwright/test';
import sumBy from 'lodash/sumBy';
import { resetApp } from './app';
import { chooseBackupFile, saveBackupFile } from './backup';
import { getButton, getHeading, getRadio, openFromMore } from './controls';

export async function openYearReport(page: Page) {
  await openFromMore(page, 'Reports');
  await getRadio(page, 'Year').click();
}

export async function expectFigures(
  page: Page,
  amountsByLabel: Record<string, string>,
) {
  for (const [label, amount] of Object.entries(amountsByLabel)) {
    await expect(getButton(page, `${label} ${amount}`).first()).toBeVisible();
  }
}

/** Sums a column of amounts with two decimals, in minor units. */
export function sumColumn(rows, columnName: string) {
  return sumBy(rows, row => Math.round(row[columnName] * 100));
}

export async function restoreOnNewPhone(page: Page) {
  const backup = await saveBackupFile(page);
  await resetApp(page);
  await getButton(page, 'Restore a backup').click();
  await chooseBackupFile(page, backup);
  await getButton(page, 'Restore').click();
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
}
