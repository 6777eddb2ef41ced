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

test('a denied notification permission is shown', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await setPanelSetting(page, 'Notification permission', 'denied');
  await page.reload();

  await expect(getText(page, /Notifications are off for Ripely/)).toBeVisible();
});
