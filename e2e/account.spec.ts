import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openSettingsRow, signIn } from './support/account';
import { createEmail, type ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  openTab,
  setPanelSetting,
} from './support/phone';
import { pressSheetButton, readStorage } from './support/sharing';

const RESET_SUBJECT = 'Reset your Ripely password';
const VERIFICATION_SUBJECT = 'Confirm your email for Ripely';

/** Waits for the `mailCount`th mail with `subject` and returns its code. */
async function readMailedCode(
  api: ApiClient,
  email: string,
  subject: string,
  mailCount = 1,
): Promise<string> {
  async function listCodes(): Promise<string[]> {
    const mails = await api.send<{ subject: string; body: string }[]>(
      null,
      'GET',
      `/dev/mail?to=${email}`,
    );
    return mails
      .filter(mail => mail.subject === subject)
      .flatMap(mail => mail.body.match(/^\d{6}$/m) ?? []);
  }
  await expect.poll(listCodes).toHaveLength(mailCount);
  return (await listCodes())[0];
}

const createWrongCode = (code: string) =>
  code === '000000' ? '000001' : '000000';

const getAlert = (phone: Page) => phone.getByRole('alert');

/** The dev panel is hidden at phone width, so the identity is set through its storage key. */
async function continueWith(phone: Page, provider: string, email: string) {
  await phone.evaluate(
    `localStorage.setItem('panel/identityEmail', ${JSON.stringify(email)})`,
  );
  await phone.reload();
  await getButton(phone, `Continue with ${provider}`).click();
}

async function signOut(phone: Page) {
  await openSettingsRow(phone, 'Sign out');
  await pressSheetButton(phone, 'Sign out');
  await getButton(phone, 'Sign in').waitFor();
}

async function confirmDeletion(phone: Page) {
  await openSettingsRow(phone, 'Delete account');
  await getButton(phone, 'Delete my account').click();
  await pressSheetButton(phone, 'Delete permanently');
}

async function deleteAccount(phone: Page) {
  await confirmDeletion(phone);
  await getText(phone, 'Your account has been deleted').waitFor();
}

async function requestReset(phone: Page, email: string) {
  await getField(phone, 'Email').fill(email);
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send code').click();
}

async function submitReset(phone: Page, code: string) {
  await getField(phone, '6-digit code').fill(code);
  await phone.getByLabel('New password').fill('a new password');
  await getButton(phone, 'Save and sign in').click();
}

async function submitVerification(phone: Page, code: string) {
  await getField(phone, '6-digit code').fill(code);
  await getButton(phone, 'Confirm').click();
}

test.describe('social sign-in', () => {
  for (const provider of ['Apple', 'Google']) {
    test(`${provider} creates an account`, async ({ openPhone }) => {
      const email = createEmail();
      const phone = await openPhone(null);

      await continueWith(phone, provider, email);

      await openTab(phone, 'You');
      await expect(getButton(phone, new RegExp(email))).toContainText('Sam');
    });
  }

  test('cancelling shows no error', async ({ openPhone }) => {
    const phone = await openPhone(null);
    await setPanelSetting(phone, 'Sign-in', 'cancelled');

    await getButton(phone, 'Continue with Apple').click();

    await expect(getButton(phone, 'Continue with Apple')).toBeEnabled();
    await expect(getAlert(phone)).toHaveCount(0);
  });

  for (const [outcome, message] of [
    ['fails', 'That sign-in didn’t work'],
    ['invalid token', 'We couldn’t confirm that sign-in'],
  ]) {
    test(`the outcome "${outcome}" shows an error`, async ({ openPhone }) => {
      const phone = await openPhone(null);
      await setPanelSetting(phone, 'Sign-in', outcome);

      await getButton(phone, 'Continue with Google').click();

      await expect(getAlert(phone)).toContainText(message);
    });
  }

  test('an unverified account with the same email needs its password', async ({
    api,
    openPhone,
  }) => {
    const { email } = await api.signUp();
    const phone = await openPhone(null);

    await continueWith(phone, 'Google', email);

    await expect(getAlert(phone)).toContainText('Sign in with your password');
  });
});

test.describe('password reset', () => {
  test('the mailed code sets the password and signs in', async ({
    api,
    openPhone,
  }) => {
    const { email } = await api.signUp();
    const phone = await openPhone(null);
    await requestReset(phone, email);

    await submitReset(phone, await readMailedCode(api, email, RESET_SUBJECT));

    await expect(phone.getByRole('tablist')).toBeVisible();
    await api.send(null, 'POST', '/auth/login', {
      email,
      password: 'a new password',
    });
  });

  test('a wrong code shows an error', async ({ api, openPhone }) => {
    const { email } = await api.signUp();
    const phone = await openPhone(null);
    await requestReset(phone, email);
    const code = await readMailedCode(api, email, RESET_SUBJECT);

    await submitReset(phone, createWrongCode(code));

    await expect(getAlert(phone)).toHaveText(
      'That code is wrong or has expired.',
    );
  });

  test('a request while offline shows an error', async ({ openPhone }) => {
    const phone = await openPhone(null);
    await setPanelSetting(phone, 'Network', 'offline');

    await requestReset(phone, createEmail());

    await expect(getAlert(phone)).toHaveText('Needs connection');
  });
});

test('a resent code verifies the email', async ({ api, openPhone }) => {
  const user = await api.signUp();
  const phone = await openPhone(user);
  await openSettingsRow(phone, 'Confirm your email');
  // The worker sends mail concurrently, so the second mail could otherwise arrive first.
  await readMailedCode(api, user.email, VERIFICATION_SUBJECT);
  await getButton(phone, 'Send a new code').click();
  const code = await readMailedCode(api, user.email, VERIFICATION_SUBJECT, 2);

  await submitVerification(phone, code);

  await expect(getText(phone, 'Your email is confirmed')).toBeVisible();
  await expect(getText(phone, 'Confirm your email')).toHaveCount(0);
});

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

test('signing out revokes the session', async ({ api, openPhone, request }) => {
  const user = await api.signUp();
  const phone = await openPhone(user);

  await signOut(phone);

  const response = await request.get('/api/sync', {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  expect(response.status()).toBe(401);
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
