import { getDateIn } from '../../support/api';
import { revealSwipeActions, swipeRow } from '../../support/phone';
import type { Tour } from '../tour';

const LONG_PERSON_NAME = 'Maximiliane Featherstonehaugh-Watanabe';
const LONG_FOOD_NAME =
  'Grandmother’s slow-roasted heirloom tomato and smoked paprika relish, extra hot';

export const visitPantry: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.waitForText('recipes.tonight.prompt');
  await phone.inspect('home');
  await phone.openTab('Pantry');
  await phone.inspect('pantry');
  await phone.press('pantry.sort.title');
  await phone.inspect('pantry-sort');
  await phone.closeSheet();

  await phone.findButton(households.getFoodName('milk')).click();
  await phone.inspect('item-edit');
  await phone.press('pantry.useSome.title');
  await phone.inspect('item-use-some');
  await phone.closeSheet();
  await phone.goBack();

  await phone.press('pantry.addGroceries');
  await phone.press('pantry.byHand');
  await phone.fillField('common.quantity', '0');
  await phone.press('common.save');
  await phone.inspect('item-new-invalid');
  await phone.page
    .getByRole('button', { name: `${phone.t('common.unit')}:` })
    .click();
  await phone.inspect('item-unit');
  await phone.closeSheet();
  await phone.goBack();
  await phone.inspect('item-discard');
  await phone.press('common.discard.confirm');

  await phone.setPanelSetting('Network', 'offline');
  await swipeRow(
    phone.findButton(households.getFoodName('milk')),
    phone.t('pantry.used'),
  );
  await phone.waitForText('common.undo');
  await phone.inspect('pantry-offline-undo');
  await phone.press('pantry.addGroceries');
  await phone.inspect('add-groceries-offline');
  await phone.closeSheet();
  await phone.page.getByRole('textbox').fill('zzz');
  await phone.inspect('pantry-no-match');
};

export const visitNewItem: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  const name = households.getFoodName('carrot');
  await phone.press('pantry.empty.action');
  await phone.press('pantry.byHand');
  await phone.fillField('pantry.form.name', name.slice(0, -1));
  await phone.findButton(name).waitFor();
  await phone.inspect('item-new-suggestions');
  await phone.findButton(name).click();
  await phone.inspect('item-new');
  await phone.press('pantry.form.saveAndAddAnother');
  await phone.waitForText('pantry.toast.added', { name });
  await phone.inspect('item-new-another');
  await phone.goBack();
  await phone.waitForText('home.allFresh');
  await phone.inspect('home-nothing-urgent');

  await phone.openTab('Pantry');
  await revealSwipeActions(phone.findButton(name));
  await phone.inspect('pantry-swiped');
  await phone.openTab('Shopping');
  await phone.fillField('shopping.addLabel', name.slice(0, -1));
  await phone.inspect('shopping-suggestions');
};

export const visitLargePantry: Tour = async ({
  api,
  households,
  openPhone,
}) => {
  const { owner } = await households.createStockedFamily(LONG_PERSON_NAME);
  const longItem = {
    name: LONG_FOOD_NAME,
    quantity: 12345.5,
    unit: 'bottle',
  } as const;
  await households.addCatalogItems(owner, 287);
  await api.addPantryItems(owner, [
    { ...longItem, expiryDate: getDateIn(-2), isExpiryEstimated: true },
  ]);
  await api.addListItems(owner, [{ ...longItem, foodId: 'tomato' }]);

  const phone = await openPhone(owner);
  await phone.waitForText('common.itemCount', { count: 300 });
  await phone.inspect('home-long-names');
  await phone.openTab('Pantry');
  await phone.inspect('pantry-300-items');
  await phone.openTab('Shopping');
  await phone.inspect('shopping-long-names');
  await phone.openTab('Settings');
  await phone.inspect('settings-long-names');
};
