import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = [
  'button',
  'checkbox',
  'radio',
  'switch',
  'tab',
  'textbox',
] as const;

/** One line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page: Page) {
  const { violations, passes } = await new AxeBuilder({ page })
    // The default mode opens a second page on each run, which only frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Screens below the one in view stay mounted, and have their own screen cases.
    .exclude('[aria-hidden="true"]')
    .analyze();
  // axe skips the contrast of text under any overlay, even a transparent one.
  if (!passes.some(rule => rule.id === 'color-contrast')) {
    return ['color-contrast: no text could be measured'];
  }
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** One line for each control that is narrower or shorter than `MIN_TARGET_SIZE`. */
export async function listSmallTargets(page: Page) {
  const targets = await TARGET_ROLES.map(role => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}
