import { expect, type Page } from '@playwright/test';
import type { RouteParams } from '../../../src/screens/navigation';
import {
  answerDialog,
  getButton,
  getRadio,
  openFromMore,
  openTab,
} from '../support/controls';

type Action = (page: Page) => Promise<unknown>;

interface ScreenCase {
  /** The route in view, then the sheet, dialog or state that it shows. */
  name: `${keyof RouteParams | 'Welcome' | 'Recovery'}${'' | `: ${string}`}`;
  /** These start from the previous case. */
  actions: Action[];
}

export function createScreenCase(
  name: ScreenCase['name'],
  ...actions: Action[]
): ScreenCase {
  return { name, actions };
}

export function pressButton(name: string | RegExp): Action {
  return page => getButton(page, name).first().click();
}

export function pressRadio(name: string | RegExp): Action {
  return page => getRadio(page, name).first().click();
}

export function pressTab(name: string): Action {
  return page => openTab(page, name);
}

export function pressMoreRow(title: string): Action {
  return page => openFromMore(page, title);
}

export function pressDialogButton(name: string): Action {
  return page => answerDialog(page, name);
}

export function waitForText(text: string): Action {
  return page => page.getByText(text).first().waitFor();
}

export const pressBack = pressButton('Back');
export const closeSheet = pressDialogButton('Close');

/** Waits until no spinner shows and two samples of the DOM are identical. */
export async function waitUntilSettled(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  await page.evaluate(async () => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise(resolve => setTimeout(resolve, 100));
      // A deferred render keeps the main thread busy before it changes the DOM.
      await scheduler.postTask(() => {}, { priority: 'background' });
    }
  });
}

export async function openScreenCase(page: Page, { actions }: ScreenCase) {
  for (const runAction of actions) {
    await runAction(page);
  }
  await waitUntilSettled(page);
}
