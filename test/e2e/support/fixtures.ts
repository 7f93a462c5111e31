import { test as base, expect } from '@playwright/test';
import { CLOCK_OFFSET_NAME } from '../../../dev/standIns/clock';
import { toStorageKey } from '../../../dev/standIns/support/storedValue';
import { waitForApp } from './app';
import { collectConsoleErrors } from './consoleErrors';

interface Options {
  /** The local date and time from which the app's clock ticks. */
  startTime: string;
  /** Matches the console or page errors that the test provokes on purpose. */
  expectedErrorPattern: RegExp | null;
}

/** `page` starts on an empty app. An unexpected console error fails the test. */
export const test = base.extend<Options>({
  startTime: ['2026-06-15T10:00', { option: true }],
  expectedErrorPattern: [null, { option: true }],

  storageState: async ({ baseURL, startTime }, provide) => {
    const clockOffset = {
      name: toStorageKey(CLOCK_OFFSET_NAME),
      value: String(new Date(startTime).getTime() - Date.now()),
    };
    const { origin } = new URL(baseURL!);
    await provide({
      cookies: [],
      origins: [{ origin, localStorage: [clockOffset] }],
    });
  },

  page: async ({ page, context, expectedErrorPattern }, provide) => {
    const errors = collectConsoleErrors(context);
    await page.goto('/');
    await waitForApp(page);
    await provide(page);
    const unexpectedErrors = errors.filter(
      error => !expectedErrorPattern?.test(error),
    );
    expect(unexpectedErrors, 'console and page errors').toEqual([]);
  },
});
