import type { Page } from '@playwright/test';

import { createEmail } from './support/api';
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
import {
  addFamilyMember,
  createFamily,
  getListRow,
  joinList,
  openFamily,
  openListSwitcher,
  pressSheetButton,
  readInviteCode,
  readStorage,
  shareDefaultList,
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

test.describe('sharing a list', () => {
  test('a guest sees a check within 2 s', async ({ api, openPhone }) => {
    const owner = await api.signUp();
    await api.addListItems(owner, [{ name: 'Milk' }]);
    const ownerPhone = await openPhone(owner);
    const guestPhone = await openPhone(
      await api.signUp({ displayName: 'Noa' }),
    );
    await openTab(ownerPhone, 'List');
    await getButton(ownerPhone, 'Share this list').click();
    const code = await readInviteCode(ownerPhone);
    await getButton(ownerPhone, 'Back').click();
    await joinList(
      guestPhone,
      ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    );
    await expect(
      getListRow(guestPhone, 'Milk, added by Mika'),
    ).not.toBeChecked();

    await getListRow(ownerPhone, 'Milk').click();

    await expect(getListRow(guestPhone, 'Milk')).toBeChecked({
      timeout: 2_000,
    });
  });

  test('a replaced code answers "Code not found"', async ({
    api,
    openPhone,
  }) => {
    const ownerPhone = await openPhone(await api.signUp());
    await openTab(ownerPhone, 'List');
    await getButton(ownerPhone, 'Share this list').click();
    const oldCode = await readInviteCode(ownerPhone);
    await getButton(ownerPhone, 'Get a new code').click();
    await pressSheetButton(ownerPhone, 'Get a new code');
    await expect.poll(() => readInviteCode(ownerPhone)).not.toBe(oldCode);

    const guestPhone = await openPhone(await api.signUp());
    await joinList(guestPhone, oldCode);

    await expect(getText(guestPhone, 'Code not found')).toBeVisible();
  });

  test('the code goes to the clipboard, the share sheet and an email', async ({
    api,
    openPhone,
  }) => {
    const phone = await openPhone(await api.signUp());
    const sharedText = phone.getByTestId('shared-text');
    const email = createEmail();
    await openTab(phone, 'List');
    await getButton(phone, 'Share this list').click();
    const code = await readInviteCode(phone);

    await getButton(phone, 'Copy').click();
    await expect(sharedText).toHaveText(code);
    await getButton(phone, 'Share').click();
    await expect(sharedText).toContainText(`enter the code ${code}`);
    await getButton(phone, 'Send by email').click();
    await submitField(phone, 'Their email', email);

    await expect
      .poll(() => api.send(null, 'GET', `/dev/mail?to=${email}`))
      .toEqual([
        expect.objectContaining({ body: expect.stringContaining(code) }),
      ]);
  });

  test('shows "Needs connection" while offline', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());
    await openTab(phone, 'List');
    await setPanelSetting(phone, 'Network', 'offline');

    await getButton(phone, 'Share this list').click();

    await expect(getText(phone, 'Needs connection')).toBeVisible();
  });

  test('a guest who leaves returns to their own list', async ({
    api,
    openPhone,
  }) => {
    const code = await shareDefaultList(api, await api.signUp());
    const phone = await openPhone(await api.signUp({ displayName: 'Noa' }));
    await joinList(phone, code);

    await getButton(phone, 'People').click();
    await getButton(phone, 'Leave list').click();
    await pressSheetButton(phone, 'Leave list');

    await expect(getButton(phone, 'Shopping, switch list')).toBeVisible();
  });

  test("a removed guest's phone drops the list", async ({ api, openPhone }) => {
    const owner = await api.signUp();
    await api.addListItems(owner, [{ name: 'Birthday candles' }]);
    const guestPhone = await openPhone(
      await api.signUp({ displayName: 'Noa' }),
    );
    await joinList(guestPhone, await shareDefaultList(api, owner));
    await expect
      .poll(() => readStorage(guestPhone))
      .toContain('Birthday candles');
    const ownerPhone = await openPhone(owner);
    await openTab(ownerPhone, 'List');
    await getButton(ownerPhone, 'Share this list').click();

    await getButton(ownerPhone, 'Remove Noa').click();
    await pressSheetButton(ownerPhone, 'Remove');

    await expect(
      getText(guestPhone, /no longer shared with you/),
    ).toBeVisible();
    await expect(getListRow(guestPhone, 'Birthday candles')).toBeHidden();
    await expect
      .poll(() => readStorage(guestPhone))
      .not.toContain('Birthday candles');
  });
});

test.describe('a family', () => {
  test('a sixth member is refused', async ({ api, openPhone }) => {
    const code = await createFamily(api, await api.signUp());
    for (const name of ['Ken', 'Aoi', 'Noa', 'Sam', 'Yui']) {
      await addFamilyMember(api, code, name);
    }
    const phone = await openPhone(await api.signUp());
    await openFamily(phone);

    await submitField(phone, 'Family code', code);

    await expect(getText(phone, 'Family is full')).toBeVisible();
  });

  for (const { choice, expectedNames } of [
    { choice: 'Bring my 1 item', expectedNames: ['Miso', 'Rice'] },
    { choice: 'Keep my pantry separate', expectedNames: ['Rice'] },
  ]) {
    test(`joining with "${choice}" leaves ${expectedNames.join(' and ')} in its pantry`, async ({
      api,
      openPhone,
    }) => {
      const [owner, member] = [
        await api.signUp(),
        await api.signUp({ displayName: 'Ken' }),
      ];
      await api.addPantryItems(owner, [{ name: 'Rice' }]);
      await api.addPantryItems(member, [{ name: 'Miso' }]);
      const code = await createFamily(api, owner);
      const phone = await openPhone(member);
      await openFamily(phone);

      await submitField(phone, 'Family code', code);
      await pressSheetButton(phone, choice);

      await expect(getText(phone, 'Ken (you)')).toBeVisible();
      const items = await api.listPantryItems(owner);
      expect(items.map(item => item.name).sort()).toEqual(expectedNames);
    });
  }

  test('joining merges an item that was still queued', async ({
    api,
    openPhone,
  }) => {
    const owner = await api.signUp();
    const code = await createFamily(api, owner);
    const phone = await openPhone(await api.signUp({ displayName: 'Ken' }));
    await phone.route('**/pantries/*/items/*', route =>
      route.fulfill({ status: 503 }),
    );
    await getButton(phone, 'Milk').click();
    await openFamily(phone);
    await submitField(phone, 'Family code', code);
    await getButton(phone, 'Bring my 1 item').waitFor();

    await phone.unrouteAll();
    await pressSheetButton(phone, 'Bring my 1 item');

    await expect(getText(phone, 'Ken (you)')).toBeVisible();
    expect(await api.listPantryItems(owner)).toMatchObject([{ name: 'Milk' }]);
  });

  test('a member who leaves can join another', async ({ api, openPhone }) => {
    const member = await addFamilyMember(
      api,
      await createFamily(api, await api.signUp()),
    );
    const otherCode = await createFamily(
      api,
      await api.signUp({ displayName: 'Aoi' }),
    );
    const phone = await openPhone(member);
    await openFamily(phone);

    await getButton(phone, 'Leave family').click();
    await pressSheetButton(phone, 'Leave family');
    await submitField(phone, 'Family code', otherCode);

    await expect(getText(phone, 'Aoi’s family')).toBeVisible();
    await expect(phone.getByRole('dialog')).toBeHidden();
  });

  test("a removed member's phone drops the shared pantry", async ({
    api,
    openPhone,
  }) => {
    const owner = await api.signUp();
    await api.addPantryItems(owner, [{ name: 'Grandma jam' }]);
    const memberPhone = await openPhone(
      await addFamilyMember(api, await createFamily(api, owner)),
    );
    await openTab(memberPhone, 'Pantry');
    await expect.poll(() => readStorage(memberPhone)).toContain('Grandma jam');
    const ownerPhone = await openPhone(owner);
    await openFamily(ownerPhone);

    await getButton(ownerPhone, 'Remove Ken').click();
    await pressSheetButton(ownerPhone, 'Remove');

    await expect(getText(ownerPhone, '5 places left')).toBeVisible();
    await expect(getText(memberPhone, 'Shared with family')).toHaveCount(0);
    await expect
      .poll(() => readStorage(memberPhone))
      .not.toContain('Grandma jam');
  });

  test("is read-only between the plan's lapse and its renewal", async ({
    api,
    openPhone,
  }) => {
    const ownerPhone = await openPhone(await api.signUp());
    await openFamily(ownerPhone);
    await getButton(ownerPhone, 'Get the Family plan').click();
    await getButton(ownerPhone, 'Continue with Family').click();
    await getButton(ownerPhone, 'Set up your family').click();
    await getButton(ownerPhone, 'Create a family').click();
    const memberPhone = await openPhone(
      await addFamilyMember(api, await readInviteCode(ownerPhone)),
    );
    await openTab(memberPhone, 'List');

    await pressPanelButton(ownerPhone, 'Lapse the plan');
    await expect(getText(memberPhone, /read-only until/).last()).toBeVisible();
    await expect(getField(memberPhone, 'Add an item')).toBeHidden();
    await openFamily(ownerPhone);
    await getButton(ownerPhone, 'Renew the Family plan').click();
    await getButton(ownerPhone, 'Continue with Family').click();

    await expect(getField(memberPhone, 'Add an item')).toBeVisible();
    await expect(getText(memberPhone, /read-only until/)).toHaveCount(0);
  });
});

test.describe('the Paywall', () => {
  async function openPaywall(phone: Page): Promise<void> {
    await openTab(phone, 'You');
    await getButton(phone, /^Free plan/).click();
  }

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
