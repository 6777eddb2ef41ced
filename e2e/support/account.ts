import type { Page } from '@playwright/test';

import { PASSWORD } from './api';
import { getButton, getField, openTab } from './phone';

export async function signIn(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openSettingsRow(
  page: Page,
  title: string,
): Promise<void> {
  await openTab(page, 'You');
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** The dev panel is hidden at phone width, so the identity is set through its storage key. */
export async function continueWith(
  page: Page,
  provider: string,
  email: string,
): Promise<void> {
  await page.evaluate(
    `localStorage.setItem('panel/identityEmail', ${JSON.stringify(email)})`,
  );
  await page.reload();
  await getButton(page, `Continue with ${provider}`).click();
}
