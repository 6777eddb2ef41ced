import type { Page } from '@playwright/test';

import { getButton, openTab } from './phone';

export async function openHealth(page: Page): Promise<Page> {
  await openTab(page, 'You');
  await getButton(page, /^Health/).click();
  return page;
}

export async function startAddingCheckup(
  page: Page,
  option: RegExp,
): Promise<void> {
  await getButton(page, 'Add a checkup').first().click();
  await getButton(page, option).click();
}
