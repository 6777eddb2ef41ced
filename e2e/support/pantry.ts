import type { Page } from '@playwright/test';

import { getButton, openTab } from './phone';

export async function openItemForm(page: Page): Promise<void> {
  await getButton(page, /^(Add groceries|食材を追加)$/).click();
  await getButton(page, /^(By hand|手入力)/).click();
}

export async function pickExpiryDate(page: Page, date: string): Promise<void> {
  await getButton(page, /^Expires/).click();
  await page.getByLabel('Date picker').fill(date);
  await getButton(page, 'OK').click();
}

export async function openPantryItem(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Pantry');
  await getButton(page, name).click();
}
