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

export const visitFamily: Tour = async ({ households, openPhone }) => {
  const { code } = await households.createStockedFamily();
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
};
