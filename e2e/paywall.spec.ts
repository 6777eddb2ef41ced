import type { Page } from '@playwright/test';

import { openSettingsRow } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getText,
  pressPanelButton,
  setPanelSetting,
} from './support/phone';

test.describe('the Paywall', () => {
  const openPaywall = (phone: Page) => openSettingsRow(phone, 'Free plan');

  test('a purchase shows in Settings', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());
    await openPaywall(phone);

    await getButton(phone, 'Continue with Premium').click();
    await getButton(phone, 'Done').click();

    await expect(getButton(phone, /^Premium plan Active until/)).toBeVisible();
  });

  for (const { mode, message } of [
    { mode: 'cancels', message: /^Purchase cancelled/ },
    { mode: 'fails', message: /^The purchase didn’t go through/ },
  ]) {
    test(`grants nothing when the store ${mode}`, async ({
      api,
      openPhone,
    }) => {
      const user = await api.signUp();
      const phone = await openPhone(user);
      await setPanelSetting(phone, 'Store', mode);
      await openPaywall(phone);

      await getButton(phone, 'Continue with Premium').click();

      await expect(getText(phone, message)).toBeVisible();
      expect((await api.getSyncState(user)).profile.tier).toBe('free');
    });
  }

  test('says when purchases are unavailable', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());
    await setPanelSetting(phone, 'Store', 'unavailable');

    await openPaywall(phone);

    await expect(
      getText(phone, /^Plans can’t be bought right now/),
    ).toBeVisible();
  });

  test('restores a purchase that never reached the server', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const phone = await openPhone(user);
    await phone.route('**/subscription/purchases', route =>
      route.fulfill({ status: 503 }),
    );
    await openPaywall(phone);
    await getButton(phone, 'Continue with Premium').click();
    await getText(phone, /^Your payment went through/).waitFor();
    await phone.unrouteAll();

    await getButton(phone, 'Restore purchases').click();

    await expect(getText(phone, 'Your plan is restored')).toBeVisible();
    expect((await api.getSyncState(user)).profile.tier).toBe('premium');
  });

  test('a lapse and a renewal in the store arrive at launch', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const getTier = async () => (await api.getSyncState(user)).profile.tier;
    const phone = await openPhone(user);
    await openPaywall(phone);
    await getButton(phone, 'Continue with Premium').click();
    await getText(phone, 'Your plan is ready').waitFor();

    await pressPanelButton(phone, 'Lapse the plan');
    await expect.poll(getTier).toBe('free');
    await pressPanelButton(phone, 'Renew the plan');

    await expect.poll(getTier).toBe('premium');
  });
});
