import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  openTab,
  pressPanelButton,
} from './support/phone';
import {
  addFamilyMember,
  createFamily,
  openFamily,
  pressSheetButton,
  readInviteCode,
  readStorage,
  submitField,
} from './support/sharing';

test.describe('a family', () => {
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

  test('joining offers to merge a pantry that is still loading', async ({
    api,
    openPhone,
  }) => {
    const code = await createFamily(api, await api.signUp());
    const member = await api.signUp({ displayName: 'Ken' });
    await api.addPantryItems(member, [{ name: 'Miso' }]);
    const phone = await openPhone(null);
    let releaseItems = () => {};
    const release = new Promise<void>(resolve => (releaseItems = resolve));
    await phone.route('**/pantries/*/items*', route =>
      release.then(() => route.continue()),
    );
    await signIn(phone, member.email);
    await openFamily(phone);

    await submitField(phone, 'Family code', code);
    releaseItems();

    await expect(getButton(phone, 'Bring my 1 item')).toBeVisible();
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
