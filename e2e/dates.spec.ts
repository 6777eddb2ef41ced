import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openItemForm, pickExpiryDate } from './support/pantry';
import { getButton, getField, getText, openTab } from './support/phone';

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test(`July 19 picked in ${timezoneId} is stored and shown as July 19`, async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const page = await openPhone(user, { timezoneId });

    await openItemForm(page);
    await getField(page, 'Name').fill('Honey');
    await pickExpiryDate(page, '2040-07-19');
    await getButton(page, 'Save').click();
    await openTab(page, 'Pantry');

    await expect(getText(page, 'Jul 19, 2040')).toBeVisible();
    await expect
      .poll(() => api.listPantryItems(user))
      .toMatchObject([{ expiryDate: '2040-07-19' }]);
  });
}

test.describe('in Paris on the day that the clocks change', () => {
  async function restartAt(page: Page, time: string) {
    await page.clock.install({ time });
    await page.reload();
  }

  test('the next day is "Tomorrow"', async ({ api, openPhone }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, [{ expiryDate: '2026-10-26' }]);
    const page = await openPhone(user, { timezoneId: 'Europe/Paris' });

    await restartAt(page, '2026-10-25T00:30:00+02:00');

    await expect(getText(page, 'Tomorrow')).toBeVisible();
  });

  test('"Today" becomes "Expired" at midnight while the app is open', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, [{ expiryDate: '2026-10-25' }]);
    const page = await openPhone(user, { timezoneId: 'Europe/Paris' });
    await restartAt(page, '2026-10-25T23:55:00+01:00');
    await expect(getText(page, 'Today')).toBeVisible();

    await page.clock.fastForward('06:00');

    await expect(getText(page, 'Expired')).toBeVisible();
  });
});
