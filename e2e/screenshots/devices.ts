import type { CDPSession, Page } from '@playwright/test';

import { waitUntilSettled } from './tourPhone';

export const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

/** An override lasts only as long as the session that set it. */
const sessions = new WeakMap<Page, CDPSession>();

export async function emulateDevice(
  page: Page,
  { viewport, insets }: typeof LARGE_PHONE,
): Promise<void> {
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet takes up new insets only at the next resize.
  if ((await page.getByRole('dialog').count()) > 0) {
    await waitUntilSettled(page);
  }
  await page.setViewportSize(viewport);
  await waitUntilSettled(page);
}

export async function emulateColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilSettled(page);
}
