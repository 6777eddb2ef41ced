import { getDateIn } from './support/api';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  pressPanelButton,
  setPanelSetting,
} from './support/phone';

test('a fired reminder opens its item', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await getButton(page, 'Milk').click();

  await pressPanelButton(page, 'Fire');

  await expect(getField(page, 'Name')).toHaveValue('Milk');
});

test('an item from another phone gets a reminder', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: 'Tofu', expiryDate: getDateIn(9) }]);
  const page = await openPhone(user);

  await pressPanelButton(page, 'Fire');

  await expect(getField(page, 'Name')).toHaveValue('Tofu');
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
