import { PASSWORD } from '../../support/api';
import type { Tour } from '../tour';

export const visitEmpty: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.waitForText('home.staples');
  await phone.inspect('home-empty');
  await phone.openTab('Pantry');
  await phone.inspect('pantry-empty');
  await phone.openTab('Recipes');
  await phone.waitForText('recipes.run.empty_pantry.title');
  await phone.inspect('recipes-empty');
  await phone.selectOption('recipes.tabs.saved');
  await phone.inspect('recipes-saved-empty');
  await phone.openTab('Shopping');
  await phone.inspect('shopping-empty');

  await phone.openTab('Settings');
  await phone.press('savings.title');
  await phone.inspect('food-saved-empty');
  await phone.goBack();
  await phone.press('settings.health');
  await phone.waitForText('health.locked.action');
  await phone.inspect('health-locked');
  await phone.setPanelSetting('Network', 'offline');
  await phone.inspect('health-offline');

  await phone.setPanelSetting('Notification permission', 'denied');
  await phone.page.reload();
  await phone.waitForText('settings.pushDenied');
  await phone.inspect('home-offline-notifications-denied');
};

export const visitLoading: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(null);
  const failSync = await phone.holdRequests('**/api/sync');
  await phone.fillField('auth.email', owner.email);
  await phone.fillField('auth.password', PASSWORD);
  await phone.press('auth.signIn');
  await phone.page.getByRole('progressbar').waitFor();
  await phone.inspect('first-sync-loading');
  failSync();
  await phone.waitForText('common.loadFailed');
  await phone.inspect('first-sync-error');

  const failRequests = await phone.holdRequests(
    /\/api\/(pantries|lists|recipes|family|checkups)/,
  );
  await phone.page.unroute('**/api/sync');
  await phone.page.reload();
  for (const tab of ['Home', 'Pantry', 'Recipes', 'Shopping'] as const) {
    await phone.openTab(tab);
    await phone.inspect(`${tab.toLowerCase()}-loading`);
  }
  failRequests();
  await phone.openTab('Recipes');
  await phone.waitForText('common.loadFailed');
  await phone.inspect('recipes-error');
  await phone.openTab('Pantry');
  await phone.waitForText('sync.failing');
  await phone.inspect('pantry-error');
};

export const visitSyncFailures: Tour = async ({
  api,
  households,
  openPhone,
}) => {
  const user = await households.signUp();
  const name = households.getFoodName('tofu');
  await api.addPantryItems(user, [{ name, foodId: 'tofu' }]);
  const phone = await openPhone(user);
  const otherPhone = await openPhone(user);
  for (const { openTab, findButton } of [phone, otherPhone]) {
    await openTab('Pantry');
    await findButton(name).click();
  }
  await otherPhone.press('common.delete');
  await phone.waitForText('pantry.gone.title');
  await phone.inspect('item-gone');
  await phone.goBack();

  await phone.page.route('**/api/pantries/*/items/*', route =>
    route.fulfill({ status: 403, json: { code: 'read_only', fields: [] } }),
  );
  await phone.openTab('Home');
  await phone.findButton(households.getFoodName('rice')).click();
  await phone.waitForText('sync.recover');
  await phone.inspect('home-change-refused');
  await phone.press('sync.dismiss');

  await phone.setPanelSetting('Network', 'offline');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await phone.openTab('Shopping');
  await phone.findButton(households.getFoodName('milk')).click();
  await phone.waitForText('sync.storageFailed');
  await phone.inspect('shopping-offline-storage-failed');
};

export const visitReadOnly: Tour = async ({ api, households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  await phone.press('settings.family');
  await phone.waitForText('family.invite.copy');
  await phone.inspect('family-owner');

  await api.send(owner, 'POST', '/dev/plan-expiry', { daysFromNow: -1 });
  await phone.waitForText('family.lapsed.renew');
  await phone.inspect('family-read-only');
  await phone.goBack();
  await phone.openTab('Shopping');
  await phone.inspect('shopping-read-only');
  await phone.openTab('Pantry');
  await phone.inspect('pantry-read-only');
  await phone.findButton(households.getFoodName('milk')).click();
  await phone.inspect('item-read-only');
};
