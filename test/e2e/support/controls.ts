import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { pickDateTime } from './pickers';

// Role locators skip the screens that are mounted but out of view.

type Scope = Page | Locator;
type Name = string | RegExp;

export function matchStart(text: string) {
  return new RegExp(`^${escapeRegExp(text)}`);
}

export function getButton(scope: Scope, name: Name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope: Scope, name: Name) {
  return scope.getByRole('radio', { name, exact: true });
}

export function getSwitch(scope: Scope, name: Name) {
  return scope.getByRole('switch', { name });
}

export function getTextbox(scope: Scope, name: Name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope: Scope, name: Name) {
  return scope.getByRole('heading', { name, exact: true });
}

/** A card, an open line, or a label with its value, such as `Total $132.00`. */
export function getGroup(scope: Scope, name: Name) {
  return scope.getByRole('group', { name, exact: true }).first();
}

export function getDialog(page: Page, name: Name) {
  return page.getByRole('dialog', { name, exact: true });
}

/** A field error or a toast. */
export function getAlert(page: Page, text: Name) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Text on the screen or sheet that is in view. */
export function getVisibleText(page: Page, text: Name) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

/** A select or date field. Its accessible name is `label: value`. */
export function getSelect(scope: Scope, label: string) {
  return getButton(scope, matchStart(`${label}: `));
}

/** Fills each text box, by label, whose value is defined. */
export async function fillTextboxes(
  page: Page,
  valuesByLabel: Record<string, string | undefined>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value !== undefined) {
      await getTextbox(page, label).fill(value);
    }
  }
}

export async function chooseOption(
  page: Page,
  label: string,
  optionName: string,
) {
  await getSelect(page, label).click();
  const picker = getDialog(page, label);
  await expect(picker).toBeVisible();
  if (await getTextbox(picker, 'Search').isVisible()) {
    await getTextbox(picker, 'Search').fill(optionName);
  }
  await getRadio(picker, matchStart(optionName)).first().click();
}

/** Creates a category, client or vendor through the plus beside its field. */
export async function createOption(
  page: Page,
  buttonName: string,
  name: string,
) {
  await getButton(page, buttonName).click();
  const sheet = getDialog(page, buttonName);
  await getTextbox(sheet, 'Name').fill(name);
  await getButton(sheet, 'Add').click();
  await expect(sheet).toBeHidden();
}

export async function chooseDate(page: Page, label: string, date: string) {
  await getSelect(page, label).click();
  await pickDateTime(page, date);
}

export async function answerDialog(page: Page, buttonName: string) {
  const button = getButton(page.getByRole('dialog'), buttonName);
  await button.click();
  await expect(button).toBeHidden();
}

/** Leaves any invoice screens, which hide the tab bar. */
async function revealTabBar(page: Page) {
  // Retried, because a screen may still be opening or closing.
  await expect(async () => {
    if (await getButton(page, 'More actions').isVisible()) {
      await getButton(page, 'Back').click({ timeout: 5000 });
    }
    expect(await page.getByRole('tablist').isVisible()).toBe(true);
  }).toPass({ timeout: 30_000 });
}

/** Opens the first screen of a tab. */
export async function openTab(page: Page, name: string) {
  await revealTabBar(page);
  const tab = page.getByRole('tab', { name });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  // Pressing the active tab empties its stack.
  await tab.click();
  await expect(getHeading(page, name)).toBeVisible();
}

export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await getButton(page, matchStart(title)).click();
}

/** Presses Save and waits until the form has closed. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}
