import type { Page } from '@playwright/test';

import { continueWith, openSettingsRow, signIn } from './support/account';
import {
  createEmail,
  PASSWORD,
  type ApiClient,
  type TestUser,
} from './support/api';
import { expect, test } from './support/fixtures';
import {
  readMailedCode,
  RESET_SUBJECT,
  VERIFICATION_SUBJECT,
} from './support/mail';
import {
  getAlert,
  getButton,
  getField,
  getText,
  openTab,
  setPanelSetting,
} from './support/phone';
import { pressSheetButton, shareDefaultList } from './support/sharing';

const createWrongCode = (code: string) =>
  code === '000000' ? '000001' : '000000';

/** Returns an unverified user whose default list has "Salt" and a guest. */
async function signUpWithGuest(api: ApiClient): Promise<TestUser> {
  const user = await api.signUp();
  await api.addListItems(user, [{ name: 'Salt' }]);
  const code = await shareDefaultList(api, user);
  await api.send(await api.signUp(), 'POST', '/lists/join', { code });
  return user;
}

async function signOut(phone: Page) {
  await openSettingsRow(phone, 'Sign out');
  await pressSheetButton(phone, 'Sign out');
  await getButton(phone, 'Sign in').waitFor();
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

async function resetPassword(api: ApiClient, phone: Page, email: string) {
  await requestReset(phone, email);
  await submitReset(phone, await readMailedCode(api, email, RESET_SUBJECT));
}

async function submitVerification(phone: Page, code: string) {
  await getField(phone, '6-digit code').fill(code);
  await getButton(phone, 'Confirm').click();
}

test('a new account shows the empty prompt and the free allowance', async ({
  openPhone,
}) => {
  const page = await openPhone(null);

  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill('Mika');
  await getField(page, 'Email').fill(createEmail());
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();

  await expect(getText(page, 'Your pantry is empty')).toBeVisible();
  await expect(getText(page, '5 scans, 3 recipes')).toBeVisible();
});

test('a wrong password shows an inline error', async ({ api, openPhone }) => {
  const { email } = await api.signUp();
  const page = await openPhone(null);

  await signIn(page, email, 'not the password');

  await expect(getAlert(page)).toHaveText('The email or password is wrong.');
});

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

    await resetPassword(api, phone, email);

    await expect(phone.getByRole('tablist')).toBeVisible();
    await api.send(null, 'POST', '/auth/login', {
      email,
      password: 'a new password',
    });
  });

  test('a phone that has used an unverified account, and then another, keeps its sharing', async ({
    api,
    openPhone,
  }) => {
    const user = await signUpWithGuest(api);
    const phone = await openPhone(null);
    for (const { email } of [user, await api.signUp()]) {
      await signIn(phone, email);
      await signOut(phone);
    }

    await resetPassword(api, phone, user.email);

    await openTab(phone, 'List');
    await expect(getText(phone, 'Salt')).toBeVisible();
  });

  test('another phone gets an unverified account without its sharing', async ({
    api,
    openPhone,
  }) => {
    const user = await signUpWithGuest(api);
    const phone = await openPhone(null);
    await resetPassword(api, phone, user.email);

    await pressSheetButton(phone, 'Reset anyway');

    await openTab(phone, 'List');
    await expect(getText(phone, 'Nothing to buy')).toBeVisible();
  });

  test('cancelling the confirmation changes nothing', async ({
    api,
    openPhone,
  }) => {
    const user = await signUpWithGuest(api);
    const phone = await openPhone(null);
    await resetPassword(api, phone, user.email);

    await pressSheetButton(phone, 'Cancel');

    await expect(phone.getByLabel('New password')).toHaveValue(
      'a new password',
    );
    expect((await api.getSyncState(user)).profile.emailVerified).toBe(false);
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

test('signing out revokes the session', async ({ api, openPhone, request }) => {
  const user = await api.signUp();
  const phone = await openPhone(user);

  await signOut(phone);

  const response = await request.get('/api/sync', {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  expect(response.status()).toBe(401);
});
