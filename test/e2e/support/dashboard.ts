import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import {
  getButton,
  getDialog,
  getRadio,
  getSelect,
  matchStart,
} from './controls';

/** A tile or row whose accessible name is its label followed by an amount. */
export function getFigure(scope: Page | Locator, label: string) {
  return getButton(scope, new RegExp(`^${escapeRegExp(label)} -?\\D{0,4}\\d`));
}

export async function switchBusiness(page: Page, name: string) {
  await getSelect(page, 'Switch business').click();
  const sheet = getDialog(page, 'Switch business');
  await getRadio(sheet, matchStart(name)).click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Taps a chart at fractions of its width and height. */
export async function tapChart(chart: Locator, xRatio: number, yRatio = 0.5) {
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: width * xRatio, y: height * yRatio } });
}
