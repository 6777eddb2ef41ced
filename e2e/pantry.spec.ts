import type { Page } from '@playwright/test';

import { createEmail, getDateIn, PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  openTab,
  pressPanelButton,
  setPanelSetting,
  swipeRow,
} from './support/phone';

const LIVE_TIMEOUT = { timeout: 2_000 };

async function openItemForm(page: Page) {
  await getButton(page, /^(Add groceries|食材を追加)$/).click();
  await getButton(page, /^(By hand|手入力)/).click();
}

async function pickExpiryDate(page: Page, date: string) {
  await getButton(page, /^Expires/).click();
  await page.getByLabel('Date picker').fill(date);
  await getButton(page, 'OK').click();
}

async function openPantryItem(page: Page, name: RegExp) {
  await openTab(page, 'Pantry');
  await getButton(page, name).click();
}

async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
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

  await expect(page.getByRole('alert')).toHaveText(
    'The email or password is wrong.',
  );
});

test('milk that expires in 2 days appears under "Use soon"', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await openItemForm(page);
  await getField(page, 'Name').fill('Milk');
  await getField(page, 'Quantity').fill('2');
  await page.getByRole('radio', { name: 'Fridge' }).click();
  await pickExpiryDate(page, getDateIn(2));
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Use soon' })).toBeVisible();
  await expect(getButton(page, 'Milk 2 bottles 2 days left')).toBeVisible();
});

test('the item form opens with the name field focused', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await openItemForm(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Name')).toBeFocused();
});

test('a quantity of 0 shows an error and stores nothing', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);

  await openItemForm(page);
  await getField(page, 'Name').fill('Milk');
  await getField(page, 'Quantity').fill('0');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'Enter an amount above 0',
  );
  expect(await api.listPantryItems(user)).toEqual([]);
});

const WEEKLY_SHOPPING = [
  {
    language: 'en',
    nameLabel: 'Name',
    saveLabel: 'Save and add another',
    entries: {
      mil: 'Milk',
      egg: 'Eggs',
      spin: 'Spinach',
      'chicken th': 'Chicken thighs',
      bana: 'Bananas',
      brea: 'Bread',
      yogh: 'Yogurt',
      carr: 'Carrots',
    },
  },
  {
    language: 'ja',
    nameLabel: '名前',
    saveLabel: '保存して次へ',
    entries: {
      ぎゅうにゅ: '牛乳',
      たまご: '卵',
      ほうれ: 'ほうれん草',
      なっと: '納豆',
      きゃべ: 'キャベツ',
      もや: 'もやし',
      だいこ: '大根',
      とうふ: '豆腐',
    },
  },
] as const;

for (const { language, nameLabel, saveLabel, entries } of WEEKLY_SHOPPING) {
  test(`a week's shopping in ${language} takes a few letters and two taps an item`, async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp({ language });
    const page = await openPhone(user);

    await openItemForm(page);
    for (const [text, name] of Object.entries(entries)) {
      await expect(getField(page, nameLabel)).toBeEmpty();
      await getField(page, nameLabel).fill(text);
      await getButton(page, name).click();
      await getButton(page, saveLabel).click();
    }

    const listDatedNames = async () =>
      (await api.listPantryItems(user))
        .filter(item => item.expiryDate)
        .map(item => item.name);
    await expect.poll(listDatedNames).toEqual(Object.values(entries));
  });
}

test('an item appears on a second device within 2 seconds', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const [page, otherPage] = [await openPhone(user), await openPhone(user)];
  await openTab(otherPage, 'Pantry');

  await getButton(page, 'Eggs').click();

  await expect(getButton(otherPage, /^Eggs/)).toBeVisible(LIVE_TIMEOUT);
});

test('an offline edit survives a restart and reaches the other device', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: 'Milk', unit: 'bottle' }]);
  const [page, otherPage] = [await openPhone(user), await openPhone(user)];
  await openTab(otherPage, 'Pantry');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('bottle');
  await setPanelSetting(page, 'Network', 'offline');

  await openPantryItem(page, /^Milk 1 bottle/);
  await getField(page, 'Quantity').fill('3');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Milk 3 bottles/)).toBeVisible();
  await page.reload();
  await expect(getText(page, /1 change will sync/)).toBeVisible();
  await setPanelSetting(page, 'Network', 'online');

  await expect(getButton(otherPage, /^Milk 3 bottles/)).toBeVisible();
});

test('an offline delete wins over a later edit on another device', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: 'Milk' }]);
  const [page, otherPage] = [await openPhone(user), await openPhone(user)];
  await openPantryItem(page, /^Milk 1/);
  await setPanelSetting(page, 'Network', 'offline');
  await getButton(page, 'Delete').click();

  await openPantryItem(otherPage, /^Milk 1/);
  await getField(otherPage, 'Quantity').fill('3');
  await getButton(otherPage, 'Save').click();
  await expect
    .poll(() => api.listPantryItems(user))
    .toMatchObject([{ quantity: 3 }]);
  await setPanelSetting(page, 'Network', 'online');

  for (const phone of [page, otherPage]) {
    await expect(
      phone.getByRole('heading', { name: 'Your pantry is empty' }),
    ).toBeVisible();
  }
});

test('edits queue while requests hang', async ({ api, openPhone }) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await getButton(page, 'Eggs').waitFor();
  await setPanelSetting(page, 'Network', 'hanging');

  await getButton(page, 'Eggs').click();
  await getButton(page, 'Rice').click();
  await expect(getButton(page, '2 items')).toBeVisible();
  await setPanelSetting(page, 'Network', 'online');

  await expect
    .poll(() => api.listPantryItems(user), { timeout: 40_000 })
    .toHaveLength(2);
});

test('edits queued under a revoked token are sent after signing in again', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await getButton(page, 'Eggs').waitFor();
  await setPanelSetting(page, 'Network', 'offline');
  await getButton(page, 'Eggs').click();
  await api.send(user, 'POST', '/auth/logout');
  await setPanelSetting(page, 'Network', 'online');

  await signIn(page, ` ${user.email.toUpperCase()} `, PASSWORD);

  const session = await api.logIn(user.email.split('@')[0]);
  await expect
    .poll(() => api.listPantryItems(session))
    .toMatchObject([{ name: 'Eggs' }]);
});

test('a swipe marks an item as used and Undo restores it', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: 'Milk', quantity: 2 }]);
  const page = await openPhone(user);
  await openTab(page, 'Pantry');

  await swipeRow(getButton(page, /^Milk 2/), 'Used');
  await expect
    .poll(() => api.listPantryItems(user))
    .toMatchObject([{ status: 'used', quantity: 0 }]);
  await getButton(page, 'Undo').click();

  await expect
    .poll(() => api.listPantryItems(user))
    .toMatchObject([{ status: 'active', quantity: 2 }]);
});

test('"Use some" subtracts an amount', async ({ api, openPhone }) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [
    { name: 'Flour', quantity: 2.5, unit: 'kg' },
  ]);
  const page = await openPhone(user);

  await openPantryItem(page, /^Flour/);
  await getButton(page, 'Use some').click();
  await getField(page, 'Amount used (kg)').fill('1/2');
  await getButton(page, 'Mark as used').click();

  await expect(getButton(page, /^Flour 2 kg/)).toBeVisible();
});

test('opening a screen hides the toast', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await getButton(page, 'Eggs').click();

  await openPantryItem(page, /^Eggs 6/);

  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 1_000 });
});

test('leaving a changed form asks first', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await openItemForm(page);
  await getField(page, 'Name').fill('Plum jam');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Plum jam');
});

test('a fired reminder opens its item', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await getButton(page, 'Milk').click();

  await pressPanelButton(page, 'Fire');

  await expect(getField(page, 'Name')).toHaveValue('Milk');
});

test('a denied notification permission is shown', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await setPanelSetting(page, 'Notification permission', 'denied');
  await page.reload();

  await expect(getText(page, /Notifications are off for Ripely/)).toBeVisible();
});

test('a language change reaches a second device', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const [page, otherPage] = [await openPhone(user), await openPhone(user)];

  await openTab(page, 'You');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(otherPage.getByRole('tab', { name: '보관함' })).toBeVisible();
});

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
