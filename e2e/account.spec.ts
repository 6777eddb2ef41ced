import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { continueWith, openSettingsRow, signIn } from './support/account';
import { createEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { getAlert, getButton, getText, setPanelSetting } from './support/phone';
import { pressSheetButton, readStorage } from './support/sharing';

async function confirmDeletion(phone: Page) {
  await openSettingsRow(phone, 'Delete account');
  await getButton(phone, 'Delete my account').click();
  await pressSheetButton(phone, 'Delete permanently');
}

async function deleteAccount(phone: Page) {
  await confirmDeletion(phone);
  await getText(phone, 'Your account has been deleted').waitFor();
}

test('the export holds the profile and the pantry', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: '納豆' }]);
  const phone = await openPhone(user);
  const download = phone.waitForEvent('download');

  await openSettingsRow(phone, 'Export my data');

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({
    profile: { email: user.email },
    records: { pantryItems: [{ name: '納豆' }] },
  });
});

test.describe('deletion', () => {
  test('makes the password stop working', async ({ api, openPhone }) => {
    const user = await api.signUp();
    const phone = await openPhone(user);

    await deleteAccount(phone);

    await signIn(phone, user.email);
    await expect(getAlert(phone)).toHaveText('The email or password is wrong.');
  });

  test('leaves nothing of the user on the phone', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, [{ name: 'Milk' }]);
    const phone = await openPhone(user);
    await expect.poll(() => readStorage(phone)).toContain(user.email);

    await deleteAccount(phone);

    expect(await readStorage(phone)).not.toContain(user.uid);
  });
});

test.describe('deleting an account made with Apple', () => {
  /** Signs in, then gives Apple's next prompt `outcome`. Returns the bodies of the deletion requests. */
  async function arrangeDeletion(phone: Page, outcome: string) {
    await continueWith(phone, 'Apple', createEmail());
    await phone.getByRole('tablist').waitFor();
    await setPanelSetting(phone, 'Sign-in', outcome);
    const bodies: unknown[] = [];
    phone.on('request', request => {
      if (request.url().endsWith('/api/account')) {
        bodies.push(request.postDataJSON());
      }
    });
    return bodies;
  }

  test('sends a new authorization code', async ({ openPhone }) => {
    const phone = await openPhone(null);
    const bodies = await arrangeDeletion(phone, 'succeeds');

    await deleteAccount(phone);

    expect(bodies).toEqual([{ appleAuthorizationCode: expect.any(String) }]);
  });

  test('succeeds without a code when Apple fails', async ({ openPhone }) => {
    const phone = await openPhone(null);
    const bodies = await arrangeDeletion(phone, 'fails');

    await deleteAccount(phone);

    expect(bodies).toEqual([{}]);
  });

  test('stops when Apple’s prompt is cancelled', async ({ openPhone }) => {
    const phone = await openPhone(null);
    const bodies = await arrangeDeletion(phone, 'cancelled');

    await confirmDeletion(phone);

    await expect(phone.getByRole('dialog')).toBeHidden();
    expect(bodies).toEqual([]);
  });
});

test.describe('legal documents', () => {
  test('open from sign-up', async ({ openPhone }) => {
    const phone = await openPhone(null);
    await getButton(phone, 'Create an account').click();

    await getButton(phone, 'Privacy').click();

    await expect(getText(phone, 'What others see')).toBeVisible();
  });

  test('open from Settings', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());

    await openSettingsRow(phone, 'Credits');

    await expect(getText(phone, 'Open Food Facts')).toBeVisible();
  });
});
