import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { openPantryItem } from './support/pantry';
import {
  getButton,
  getField,
  getText,
  openTab,
  setPanelSetting,
} from './support/phone';

const LIVE_TIMEOUT = { timeout: 2_000 };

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

  await signIn(page, ` ${user.email.toUpperCase()} `);

  const session = await api.logIn(user.email.split('@')[0]);
  await expect
    .poll(() => api.listPantryItems(session))
    .toMatchObject([{ name: 'Eggs' }]);
});
