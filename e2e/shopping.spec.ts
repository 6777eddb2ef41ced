import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  openTab,
  setPanelSetting,
  swipeRow,
} from './support/phone';
import {
  getListRow,
  openListSwitcher,
  pressSheetButton,
  submitField,
} from './support/sharing';

test.describe('a shopping list', () => {
  test('shows "onion" and "2 Onions" as one row in its aisle', async ({
    api,
    openPhone,
  }) => {
    const phone = await openPhone(await api.signUp());
    await openTab(phone, 'List');
    await getButton(phone, 'Onions').waitFor();

    await submitField(phone, 'Add an item', 'onion');
    await submitField(phone, 'Add an item', '2 Onions');

    await expect(getListRow(phone, /^onions?, 2$/i)).toBeVisible();
    await expect(phone.getByRole('checkbox')).toHaveCount(1);
    await expect(getText(phone, 'Vegetables')).toBeVisible();
  });

  test('keeps the typed amount when a suggestion is chosen', async ({
    api,
    openPhone,
  }) => {
    const phone = await openPhone(await api.signUp());
    await openTab(phone, 'List');

    await getField(phone, 'Add an item').fill('2 kg pota');
    await getButton(phone, 'Potatoes').click();

    await expect(getListRow(phone, 'Potatoes, 2 kg')).toBeVisible();
  });

  test('restores a deleted item with Undo', async ({ api, openPhone }) => {
    const user = await api.signUp();
    await api.addListItems(user, [{ name: 'Foil' }]);
    const phone = await openPhone(user);
    await openTab(phone, 'List');
    await swipeRow(getListRow(phone, 'Foil'), 'Delete');
    await expect(getListRow(phone, 'Foil')).toBeHidden();

    await getButton(phone, 'Undo').click();

    await expect(getListRow(phone, 'Foil')).toBeVisible();
  });

  for (const mode of ['offline', 'hanging']) {
    test(`sends edits made while ${mode} to another phone`, async ({
      api,
      openPhone,
    }) => {
      const user = await api.signUp();
      await api.addListItems(user, [{ name: 'Milk' }, { name: 'Foil' }]);
      const phone = await openPhone(user);
      await openTab(phone, 'List');
      await getListRow(phone, 'Milk').waitFor();
      await setPanelSetting(phone, 'Network', mode);

      await submitField(phone, 'Add an item', '3 lemons');
      await getButton(phone, 'Edit Foil').click();
      await submitField(phone, 'Name', 'Baking foil');
      await getListRow(phone, 'Milk').click();
      await expect(getText(phone, '1 of 3 in the basket')).toBeVisible();
      await setPanelSetting(phone, 'Network', 'online');

      const otherPhone = await openPhone(user);
      await openTab(otherPhone, 'List');
      await expect(getListRow(otherPhone, 'Milk')).toBeChecked({
        timeout: 30_000,
      });
      await expect(getListRow(otherPhone, 'lemons, 3')).toBeVisible();
      await expect(getListRow(otherPhone, 'Baking foil')).toBeVisible();
    });
  }

  test('offers to move an item to the pantry when it is checked', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    await api.addListItems(user, [{ name: 'Milk', foodId: 'milk' }]);
    const phone = await openPhone(user);
    await openTab(phone, 'List');

    await getListRow(phone, 'Milk').click();
    await getButton(phone, 'Move to pantry').click();

    await expect(getButton(phone, 'Add 1 item to pantry')).toBeVisible();
  });

  test('moves the whole basket to the pantry with estimated dates', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const eggs = {
      name: 'Eggs',
      foodId: 'egg',
      unit: 'piece',
      checked: true,
    } as const;
    await api.addListItems(user, [
      { ...eggs, quantity: 2 },
      { ...eggs, quantity: 3 },
      { name: 'Milk', foodId: 'milk', checked: true },
      { name: 'Foil' },
    ]);
    const phone = await openPhone(user);
    await openTab(phone, 'List');

    await getButton(phone, 'Move 2 to pantry').click();
    await getButton(phone, 'Add 2 items to pantry').click();

    await expect(getText(phone, '0 of 1 in the basket')).toBeVisible();
    await expect.poll(() => api.listPantryItems(user)).toHaveLength(2);
    expect(await api.listPantryItems(user)).toContainEqual(
      expect.objectContaining({
        name: 'Eggs',
        quantity: 5,
        isExpiryEstimated: true,
        expiryDate: expect.any(String),
      }),
    );
  });

  test('can be created, renamed and deleted', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());
    await openTab(phone, 'List');

    await openListSwitcher(phone);
    await getButton(phone, 'New list').click();
    await submitField(phone, 'List name', 'Party');
    await getButton(phone, 'Party, switch list').waitFor();
    await getButton(phone, 'Share this list').click();
    await getButton(phone, 'Rename list').click();
    await submitField(phone, 'List name', 'Picnic');
    await expect(phone.getByRole('heading', { name: 'Picnic' })).toBeVisible();
    await getButton(phone, 'Delete list').click();
    await pressSheetButton(phone, 'Delete list');

    await expect(getButton(phone, 'Shopping, switch list')).toBeVisible();
    await expect(phone.getByRole('dialog')).toBeHidden();
  });
});
