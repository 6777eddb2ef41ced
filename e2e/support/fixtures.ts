import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createApiClient, type ApiClient, type TestUser } from './api';

interface Fixtures {
  api: ApiClient;
  /** Opens the app in a browser context of its own, signed in as `user` or signed out for null. */
  openPhone(
    user: TestUser | null,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  api: ({ request }, provide) => provide(createApiClient(request)),

  async openPhone({ browser, baseURL }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, options) => {
      const localStorage = user
        ? [
            {
              name: 'keychain',
              value: JSON.stringify({ uid: user.uid, token: user.token }),
            },
          ]
        : [];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: baseURL, localStorage }],
        },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto('/');
      await page
        .getByRole(user ? 'tablist' : 'heading')
        .first()
        .waitFor();
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
