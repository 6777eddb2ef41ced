import type { Page } from '@playwright/test';

import type { PantryItemInput } from '../services/api/generated';
import { getDateIn, type ApiClient, type TestUser } from './support/api';
import { expect, test } from './support/fixtures';
import { openHealth, startAddingCheckup } from './support/health';
import {
  getButton,
  getField,
  getText,
  openTab,
  setPanelSetting,
} from './support/phone';
import { addFamilyMember, createFamily } from './support/sharing';

const createItem = (
  name: string,
  foodId: string,
  fields: Partial<PantryItemInput> = {},
) => ({ name, foodId, quantity: 2.5, unit: 'kg' as const, ...fields });

const POTATOES = createItem('Potatoes', 'potato');
const MUSHROOMS = createItem('Mushrooms', 'mushroom', {
  expiryDate: getDateIn(1),
});
const ONIONS = createItem('Onions', 'onion');
const EGGS = createItem('Eggs', 'egg', { quantity: 12, unit: 'piece' });

/** For two servings, this takes 450 g of potatoes, 120 g of mushrooms and half an onion. */
const RECIPE_TITLE = 'Potato hash with mushrooms';

const getRecipeCards = (page: Page) =>
  page.getByRole('article').getByRole('heading');

async function createCook(
  api: ApiClient,
  items = [POTATOES, MUSHROOMS, ONIONS],
): Promise<TestUser> {
  const user = await api.signUp();
  await api.addPantryItems(user, items);
  return user;
}

async function suggestRecipes(page: Page): Promise<void> {
  await openTab(page, 'Recipes');
  await getButton(page, 'Suggest').click();
  await getRecipeCards(page).first().waitFor();
}

async function openRecipe(page: Page): Promise<void> {
  await getRecipeCards(page).filter({ hasText: RECIPE_TITLE }).click();
}

async function getQuantities(api: ApiClient, user: TestUser) {
  const items = await api.listPantryItems(user);
  return Object.fromEntries(items.map(item => [item.name, item.quantity]));
}

test('two missing ingredients appear on the list once', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(
    await createCook(api, [POTATOES, { ...MUSHROOMS, quantity: 0.02 }]),
  );
  await suggestRecipes(page);
  await openRecipe(page);

  await getButton(page, 'Add missing to list (2)').dblclick();

  await expect(getText(page, 'Added to your list')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'List');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: /^Mushrooms/ })).toHaveCount(
    1,
  );
  await expect(page.getByRole('checkbox', { name: /^Onions/ })).toHaveCount(1);
  await expect(getText(page, /^100 g/)).toBeVisible();
});

test('the fourth free run in a month opens the Paywall', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(
    await createCook(api, [POTATOES, MUSHROOMS, ONIONS, EGGS]),
  );
  for (const remainder of [
    '2 free suggestions',
    '1 free suggestion',
    '0 free suggestions',
  ]) {
    await suggestRecipes(page);
    await expect(getText(page, `${remainder} left this month`)).toBeVisible();
  }

  await getButton(page, 'Suggest').click();

  await expect(getText(page, 'Waste less, cook more')).toBeVisible();
});

test('a pantry that fits no recipe says so and keeps the allowance', async ({
  api,
  openPhone,
}) => {
  const user = await createCook(api, [createItem('Cola', 'cola')]);
  const page = await openPhone(user);
  await openTab(page, 'Recipes');

  await getButton(page, 'Suggest').click();

  await expect(getText(page, 'No recipe fits yet')).toBeVisible();
  expect((await api.getSyncState(user)).entitlements.recipesLeft).toBe(3);
});

test('cooking deducts the scaled amounts after review', async ({
  api,
  openPhone,
}) => {
  const user = await createCook(api);
  const page = await openPhone(user);
  await suggestRecipes(page);
  await openRecipe(page);
  await getButton(page, 'More servings').click();
  await getButton(page, 'More servings').click();
  await getButton(page, 'Start cooking').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'I cooked this').click();

  await page.getByRole('checkbox', { name: /Onions/ }).click();
  await getButton(page, 'Update 2 items').click();

  await expect
    .poll(() => getQuantities(api, user))
    .toEqual({ Potatoes: 1.6, Mushrooms: 2.26, Onions: 2.5 });
});

test('cooking with 500 g of 2.5 kg leaves 2 kg', async ({ api, openPhone }) => {
  const user = await createCook(api);
  const page = await openPhone(user);
  await suggestRecipes(page);
  await openRecipe(page);
  await getButton(page, 'I cooked this').click();

  await getButton(page, /Change the amount of Potatoes/).click();
  await getField(page, 'Amount used (kg)').fill('1/2');
  await getButton(page, 'Done').click();
  await getButton(page, 'Update 3 items').click();

  await expect
    .poll(() => getQuantities(api, user))
    .toMatchObject({ Potatoes: 2 });
});

test('Undo restores the pantry after cooking', async ({ api, openPhone }) => {
  const user = await createCook(api);
  const initialItems = await api.listPantryItems(user);
  const page = await openPhone(user);
  await suggestRecipes(page);
  await openRecipe(page);
  await getButton(page, 'I cooked this').click();
  await getButton(page, 'Update 3 items').click();

  await getButton(page, 'Undo').click();

  // `updatedAt` tells a restored item from one whose deduction has not arrived yet.
  await expect
    .poll(() => api.listPantryItems(user))
    .toEqual(
      expect.arrayContaining(
        initialItems.map(({ id, quantity, updatedAt }) =>
          expect.objectContaining({
            id,
            quantity,
            updatedAt: expect.not.stringContaining(updatedAt),
          }),
        ),
      ),
    );
});

test('a missing ingredient turns to "Have" when another phone adds it', async ({
  api,
  openPhone,
}) => {
  const user = await createCook(api, [POTATOES, MUSHROOMS]);
  const page = await openPhone(user);
  await suggestRecipes(page);
  await openRecipe(page);
  await expect(getText(page, 'Missing')).toHaveCount(1);

  await api.addPantryItems(user, [ONIONS]);

  await expect(getText(page, 'Have')).toHaveCount(3);
});

test('Home shows the recipe for what is expiring', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await createCook(api));
  await suggestRecipes(page);

  await openTab(page, 'Home');

  await expect(getButton(page, /mushroom.*Uses 1 expiring/i)).toBeVisible();
});

test('a saved recipe opens offline after a restart', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await createCook(api));
  await suggestRecipes(page);
  const saveResponse = page.waitForResponse(
    response =>
      response.request().method() === 'PUT' &&
      response.url().includes('/recipes/'),
  );
  await getButton(page, `Save ${RECIPE_TITLE}`).click();
  await (await saveResponse).finished();
  await page.waitForFunction(() =>
    /"savedIds":\["/.test(Object.values(localStorage).join()),
  );

  await setPanelSetting(page, 'Network', 'offline');
  await page.reload();
  await openTab(page, 'Recipes');
  await page.getByRole('radio', { name: 'Saved' }).click();
  await openRecipe(page);

  await expect(getText(page, /^Cut the potatoes/)).toBeVisible();
});

test('Suggest needs a connection', async ({ api, openPhone }) => {
  const page = await openPhone(await createCook(api));
  await suggestRecipes(page);
  await setPanelSetting(page, 'Network', 'offline');

  await getButton(page, 'Suggest').click();

  await expect(getText(page, 'Needs connection')).toBeVisible();
});

test('an avoided food disappears from the suggestions', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await createCook(api));
  await suggestRecipes(page);
  await expect(
    getRecipeCards(page).filter({ hasText: RECIPE_TITLE }),
  ).toBeVisible();

  await openTab(page, 'You');
  await getButton(page, /Foods to avoid/).click();
  await page.getByRole('textbox').fill('mushroom');
  await getButton(page, 'Mushrooms').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Recipes');

  await expect(
    getRecipeCards(page).filter({ hasText: /mushroom/i }),
  ).toHaveCount(0);
});

test('a tuned recipe carries a note and the disclaimer', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.logIn('owner'));
  await openTab(page, 'Recipes');

  await getRecipeCards(page).first().click();

  await expect(
    getText(page, /^Salt: [\d.]+ g a serving.*not a medical device/s),
  ).toBeVisible();
});

test("a member's checkup is not visible to another member", async ({
  api,
  openPhone,
}) => {
  const owner = await api.signUp();
  const member = await addFamilyMember(api, await createFamily(api, owner));
  const memberPage = await openHealth(await openPhone(member));

  await startAddingCheckup(memberPage, /^Enter by hand/);
  await getField(memberPage, 'Systolic').fill('138');
  await getField(memberPage, 'Diastolic').fill('88');
  await getButton(memberPage, 'Save').click();
  await expect(getText(memberPage, '138/88')).toBeVisible();
  const ownerPage = await openHealth(await openPhone(owner));

  await expect(getText(ownerPage, 'No checkups yet')).toBeVisible();
});
