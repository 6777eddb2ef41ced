import type { RecipeCollection } from '../../../services/api/generated';
import { getDateIn } from '../../support/api';
import type { Tour } from '../tour';
import type { TourPhone } from '../tourPhone';

const getRecipeTitles = ({ page }: TourPhone) =>
  page.getByRole('article').getByRole('heading');

/** Opens the suggestions of a free user, whose pantry holds part of a potato and mushroom hash. */
async function suggestHash({
  api,
  households,
  openPhone,
}: Parameters<Tour>[0]) {
  const user = await households.signUp();
  await api.addPantryItems(user, [
    {
      foodId: 'potato',
      name: households.getFoodName('potato'),
      quantity: 1,
      unit: 'bag',
    },
    {
      foodId: 'mushroom',
      name: households.getFoodName('mushroom'),
      quantity: 80,
      unit: 'g',
      expiryDate: getDateIn(1),
    },
  ]);
  const phone = await openPhone(user);
  await phone.openTab('Recipes');
  await phone.press('recipes.suggest');
  await getRecipeTitles(phone).first().waitFor();

  const { recipes } = await api.send<RecipeCollection>(
    user,
    'GET',
    `/recipes?today=${getDateIn(0)}`,
  );
  const hash = recipes.find(({ ingredients }) =>
    ['potato', 'mushroom'].every(id =>
      ingredients.some(({ foodId }) => foodId === id),
    ),
  );
  if (!hash) {
    throw new Error('No suggestion has both "potato" and "mushroom".');
  }
  const { title } = hash;
  const openRecipe = () =>
    getRecipeTitles(phone).filter({ hasText: title }).click();
  return { user, phone, title, openRecipe };
}

export const visitRecipes: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  await households.addCheckups(owner);
  const phone = await openPhone(owner);
  const firstRecipe = getRecipeTitles(phone).first();
  await phone.openTab('Recipes');
  await phone.waitForText('recipes.intro.action');
  await phone.inspect('recipes-intro');
  await phone.press('recipes.intro.action');
  await firstRecipe.waitFor();
  await phone.inspect('recipes');

  await firstRecipe.click();
  await phone.inspect('recipe');
  await phone.scrollToEnd();
  await phone.inspect('recipe-end');
  await phone.press('recipes.detail.startCooking');
  await phone.inspect('cooking');
  const nextButton = phone.findButton(phone.t('recipes.cooking.next'));
  while (await nextButton.isVisible()) {
    await nextButton.click();
  }
  await phone.inspect('cooking-last-step');
  await phone.press('recipes.detail.cooked');
  await phone.waitForText('recipes.review.title');
  await phone.inspect('cooked-review');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Home');
  await phone.inspect('home-cook-tonight');
};

export const visitSavedRecipes: Tour = async context => {
  const { user, phone, title, openRecipe } = await suggestHash(context);
  await phone.inspect('recipes-free');
  await phone.press('recipes.save', { title });
  await openRecipe();
  await phone.waitForText('recipes.detail.addMissing', { count: 2 });
  await phone.page
    .getByRole('heading', { name: phone.t('recipes.detail.ingredients') })
    .evaluate(heading => heading.scrollIntoView());
  await phone.inspect('recipe-missing');
  await phone.press('recipes.detail.addMissing', { count: 2 });
  await phone.waitForText('recipes.detail.allListed');
  await phone.inspect('recipe-listed');

  await context.api.send(user, 'PUT', '/foods-to-avoid', {
    allergens: [],
    isVegetarian: false,
    foodIds: ['potato'],
  });
  await phone.page.reload();
  await phone.openTab('Recipes');
  await phone.selectOption('recipes.tabs.saved');
  await phone.waitForText('recipes.card.avoided');
  await phone.setPanelSetting('Network', 'offline');
  await phone.inspect('recipes-saved-offline');
  await openRecipe();
  await phone.inspect('recipe-avoided-offline');
};

export const visitCooked: Tour = async context => {
  const { phone, openRecipe } = await suggestHash(context);
  await openRecipe();
  const failRequest = await phone.holdRequests(/\/deductions/);
  await phone.press('recipes.detail.cooked');
  await phone.inspect('cooked-loading');
  failRequest();
  await phone.waitForText('common.loadFailed');
  await phone.inspect('cooked-error');

  await phone.page.unrouteAll();
  await phone.press('common.retry');
  await phone.waitForText('recipes.review.usedUp');
  await phone.inspect('cooked-packages');
  await phone.page
    .getByRole('button', { name: context.households.getFoodName('potato') })
    .click();
  await phone.inspect('cooked-amount');
  await phone.selectOption('pantry.useSome.all');
  await phone.press('common.done');
  await phone.press('recipes.review.apply', { count: 2 });

  await openRecipe();
  await phone.press('recipes.detail.cooked');
  await phone.waitForText('recipes.review.nothing');
  await phone.inspect('cooked-nothing');
};

export const visitFoodsToAvoid: Tour = async ({
  api,
  households,
  openPhone,
}) => {
  const user = await households.signUp();
  await api.addPantryItems(user, [
    { foodId: 'cola', name: households.getFoodName('cola'), unit: 'can' },
  ]);
  const phone = await openPhone(user);
  const failRequest = await phone.holdRequests('**/api/foods-to-avoid');
  await phone.openTab('Recipes');
  await phone.press('recipes.suggest');
  await phone.waitForText('recipes.run.no_match.title');
  await phone.inspect('recipes-no-match');

  await phone.press('recipes.avoid.title');
  await phone.inspect('foods-to-avoid-loading');
  failRequest();
  await phone.waitForText('common.loadFailed');
  await phone.inspect('foods-to-avoid-error');

  await phone.page.unrouteAll();
  await phone.press('common.retry');
  await phone.fillField('recipes.avoid.search', 'qqq');
  await phone.inspect('foods-to-avoid-no-match');
  await phone.fillField('recipes.avoid.search', households.getFoodName('tofu'));
  await phone.inspect('foods-to-avoid-search');
  await phone.findButton(households.getFoodName('tofu')).click();
  await phone.page
    .getByRole('checkbox', { name: phone.t('recipes.allergen.peanut') })
    .click();
  await phone.inspect('foods-to-avoid');
};

export const visitRecipeNotices: Tour = async ({
  api,
  households,
  openPhone,
}) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  // Only a model server writes recipes, and this pantry never runs out of new ones.
  await phone.page.route(/\/api\/recipes\?/, async route => {
    const json: RecipeCollection = await (await route.fetch()).json();
    json.recipes.forEach(recipe => (recipe.isGenerated = true));
    await route.fulfill({ json });
  });
  await phone.openTab('Recipes');
  await phone.press('recipes.intro.action');
  await getRecipeTitles(phone).first().waitFor();
  await phone.page.route('**/api/recipe-runs', route =>
    route.fulfill({ json: { id: 'run', state: 'no_new_match' } }),
  );
  await phone.press('recipes.suggest');
  await phone.waitForText('recipes.run.no_new_match.message');
  await phone.inspect('recipes-no-new-match');
  await getRecipeTitles(phone).first().click();
  await phone.waitForText('recipes.detail.generated');
  await phone.inspect('recipe-generated');

  await phone.press('recipes.detail.cooked');
  await api.send(owner, 'POST', '/dev/plan-expiry', { daysFromNow: -1 });
  await phone.waitForText('errors.read_only');
  await phone.inspect('cooked-read-only');
  await phone.page.unrouteAll({ behavior: 'wait' });
};
