import { createEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { getButton, getText, openTab, setPanelSetting } from './support/phone';
import {
  addFamilyMember,
  createFamily,
  getListRow,
  joinList,
  openFamily,
  pressSheetButton,
  readInviteCode,
  readStorage,
  shareDefaultList,
  submitField,
} from './support/sharing';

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

test('a sixth family member is refused', async ({ api, openPhone }) => {
  const code = await createFamily(api, await api.signUp());
  for (const name of ['Ken', 'Aoi', 'Noa', 'Sam', 'Yui']) {
    await addFamilyMember(api, code, name);
  }
  const phone = await openPhone(await api.signUp());
  await openFamily(phone);

  await submitField(phone, 'Family code', code);

  await expect(getText(phone, 'Family is full')).toBeVisible();
});
