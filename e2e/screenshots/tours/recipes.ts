import type { Tour } from '../tour';

export const visitRecipes: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  await households.addCheckups(owner);
  const phone = await openPhone(owner);
  const firstRecipe = phone.page.getByRole('article').getByRole('heading');
  await phone.openTab('Recipes');
  await phone.waitForText('recipes.intro.action');
  await phone.inspect('recipes-intro');
  await phone.press('recipes.intro.action');
  await firstRecipe.first().waitFor();
  await phone.inspect('recipes');

  await firstRecipe.first().click();
  await phone.inspect('recipe');
  await phone.scrollToEnd();
  await phone.inspect('recipe-end');
  await phone.press('recipes.detail.startCooking');
  await phone.inspect('cooking');
  await phone.press('recipes.detail.ingredients');
  await phone.inspect('cooking-ingredients');
  await phone.closeSheet();
  await phone.goBack();
  await phone.press('recipes.detail.cooked');
  await phone.waitForText('recipes.review.title');
  await phone.inspect('cooked-review');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Home');
  await phone.inspect('home-cook-tonight');
  await phone.openTab('Settings');
  await phone.press('recipes.avoid.title');
  await phone.fillField('recipes.avoid.search', households.getFoodName('tofu'));
  await phone.findButton(households.getFoodName('tofu')).click();
  await phone.inspect('foods-to-avoid');
};
