import type { Invite } from '../../../services/api/generated';
import { addFamilyMember, shareDefaultList } from '../../support/sharing';
import type { Tour } from '../tour';

export const visitShopping: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.openTab('Shopping');
  await phone.waitForText('shopping.basket');
  await phone.inspect('shopping');
  await phone.press('shopping.editLabel', {
    name: households.getFoodName('lemon'),
  });
  await phone.inspect('shopping-edit');
  await phone.closeSheet();
  await phone.press('shopping.switchLabel', {
    name: phone.t('shopping.title'),
  });
  await phone.inspect('shopping-lists');
  await phone.closeSheet();

  await phone.press('shopping.share.title');
  await phone.waitForText('family.invite.copy');
  await phone.inspect('list-sharing');
  await phone.press('family.invite.byEmail');
  await phone.inspect('invite-email');
  await phone.closeSheet();
  await phone.goBack();

  await phone.page.getByRole('checkbox').first().click();
  await phone.waitForText('shopping.moveToPantry');
  await phone.inspect('shopping-checked');
  await phone.press('shopping.moveAll', { count: 2 });
  await phone.inspect('review-basket');
};

export const visitListOwner: Tour = async ({ api, households, openPhone }) => {
  const owner = await households.signUp();
  const phone = await openPhone(owner);
  await phone.openTab('Shopping');
  await phone.press('shopping.switchLabel', {
    name: phone.t('shopping.title'),
  });
  await phone.press('shopping.newList');
  await phone.fillField('shopping.listName', 'BBQ');
  await phone.inspect('list-new');
  await phone.press('common.save');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });

  await phone.press('shopping.share.title');
  await phone.waitForText('family.invite.copy');
  const { containers } = await api.getSyncState(owner);
  const listId = containers.find(({ name }) => name === 'BBQ')?.id;
  const { code } = await api.send<Invite>(
    owner,
    'POST',
    `/lists/${listId}/invite`,
  );
  await api.send(await households.signUp('Noa'), 'POST', '/lists/join', {
    code,
  });
  await phone.press('family.member.removeLabel', { name: 'Noa' });
  await phone.inspect('list-guest-removal');
  await phone.closeSheet();
  await phone.inspect('list-details');
  await phone.press('shopping.rename');
  await phone.inspect('list-rename');
  await phone.closeSheet();
  await phone.press('shopping.delete.label');
  await phone.inspect('list-deletion');
  await phone.closeSheet();
  await phone.goBack();

  const failRequests = await phone.holdRequests('**/api/lists/*/invite');
  await phone.press('shopping.share.title');
  await phone.inspect('list-sharing-loading');
  failRequests();
  await phone.waitForText('common.retry');
  await phone.inspect('list-sharing-error');
};

export const visitListGuest: Tour = async ({ api, households, openPhone }) => {
  const owner = await households.signUp('Anna');
  const guest = await households.signUp();
  const code = await shareDefaultList(api, owner);
  const phone = await openPhone(guest);
  await phone.openTab('Shopping');
  await phone.press('shopping.switchLabel', {
    name: phone.t('shopping.title'),
  });
  await phone.fillField('shopping.joinList', 'AAAAAA');
  await phone.press('family.invite.join');
  await phone.waitForText('errors.code_not_found');
  await phone.inspect('list-code-not-found');
  await phone.fillField('shopping.joinList', code);
  await phone.press('family.invite.join');

  await phone.press('shopping.people');
  await phone.waitForText('shopping.guest');
  await phone.inspect('list-guest');
  await phone.press('shopping.leave.label');
  await phone.inspect('list-leave');
  await phone.closeSheet();

  const { defaultListId } = await api.getSyncState(owner);
  await api.send(
    owner,
    'DELETE',
    `/lists/${defaultListId}/members/${guest.uid}`,
  );
  await phone.waitForText('shopping.lostAccess.title');
  await phone.inspect('list-access-lost');
};

export const visitFamilyOwner: Tour = async ({
  api,
  households,
  openPhone,
}) => {
  const { owner, code } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  const failRequests = await phone.holdRequests('**/api/family');
  await phone.press('settings.family');
  await phone.inspect('family-loading');
  failRequests();
  await phone.waitForText('common.loadFailed');
  await phone.inspect('family-error');
  await phone.page.unrouteAll();
  await phone.press('common.retry');

  await phone.press('family.invite.newCode');
  await phone.inspect('invite-new-code');
  await phone.closeSheet();
  for (const name of ['Noa', 'Marie-Charlotte de la Fontaine', 'Yui']) {
    await addFamilyMember(api, code, name);
  }
  await phone.waitForText('family.full');
  await phone.inspect('family-full');
  await phone.press('family.member.removeLabel', { name: 'Ken' });
  await phone.inspect('family-member-removal');
  await phone.closeSheet();
  await phone.press('family.end.label');
  await phone.inspect('family-end');
};

export const visitFamily: Tour = async ({ api, households, openPhone }) => {
  const { owner, code } = await households.createStockedFamily();
  const user = await households.signUp('Noa');
  await households.stockPantry(user);
  const phone = await openPhone(user);
  await phone.waitForText('home.atHome');
  await phone.openTab('Settings');
  await phone.press('settings.family');
  await phone.inspect('family-setup');
  await phone.fillField('family.setup.codeLabel', code);
  await phone.press('family.invite.join');
  await phone.inspect('family-merge');
  await phone.press('family.merge.decline');
  await phone.waitForText('family.members');
  await phone.inspect('family-member');
  await phone.press('family.leave.label');
  await phone.inspect('family-leave');
  await phone.closeSheet();

  await api.send(owner, 'POST', '/dev/plan-expiry', { daysFromNow: -1 });
  await phone.waitForText('family.lapsed.member', { name: 'Mika' });
  await phone.inspect('family-member-read-only');
  await phone.setPanelSetting('Network', 'offline');
  await phone.inspect('family-offline');
};
