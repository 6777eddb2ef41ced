import type { Locator, Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

/** Matches only visible text, because screens below the current one stay mounted. */
export const getText = (page: Page, text: string | RegExp): Locator =>
  page
    .locator('#phone')
    .getByText(text, { exact: true })
    .filter({ visible: true });

export const getAlert = (page: Page): Locator => page.getByRole('alert');

export const getField = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The dev panel is hidden at phone width, so its controls are forced. */
export async function setPanelSetting(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await page
    .locator(`#dev-panel select[name="${label}"]`)
    .selectOption(value, { force: true });
}

export async function pressPanelButton(
  page: Page,
  label: string,
): Promise<void> {
  await page
    .locator('#dev-panel button', { hasText: label })
    .first()
    .dispatchEvent('click');
}

export async function revealSwipeActions(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('row has no bounding box');
  }
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 40, y);
  await mouse.down();
  await mouse.move(box.x + 60, y, { steps: 12 });
  await mouse.up();
}

/** Swipes `row` to the left and taps the action labelled `label`. */
export async function swipeRow(row: Locator, label: string): Promise<void> {
  await revealSwipeActions(row);
  await row
    .locator('xpath=ancestor::*[.//*[@aria-hidden="true"]//button][1]')
    .getByText(label, { exact: true })
    .click();
}
