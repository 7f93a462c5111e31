import type { Page } from '@playwright/test';

/** `localDateTime` is `YYYY-MM-DDTHH:mm`. The app then returns to the foreground. */
export function setClock(page: Page, localDateTime: string) {
  return page.evaluate(
    text => window.devControls.setClock(new Date(text).getTime()),
    localDateTime,
  );
}

/** Moves the wall clock. The app then returns to the foreground. */
export function moveClock(
  page: Page,
  duration: { days?: number; hours?: number },
) {
  return page.evaluate(({ days = 0, hours = 0 }) => {
    const instant = window.devControls.device.clock.now();
    instant.setDate(instant.getDate() + days);
    instant.setHours(instant.getHours() + hours);
    window.devControls.setClock(instant.getTime());
  }, duration);
}
