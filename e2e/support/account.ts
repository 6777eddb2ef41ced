import type { Page } from '@playwright/test';

import { PASSWORD } from './api';
import { getButton, getField, openTab } from './phone';

export async function signIn(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Sign in').click();
}

export async function openSettingsRow(
  page: Page,
  title: string,
): Promise<void> {
  await openTab(page, 'You');
  await getButton(page, new RegExp(`^${title}`)).click();
}
