import { getDateIn } from './support/api';
import { expect, test } from './support/fixtures';
import { openItemForm, openPantryItem, pickExpiryDate } from './support/pantry';
import { getButton, getField, openTab, swipeRow } from './support/phone';

test('milk that expires in 2 days appears under "Use soon"', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await openItemForm(page);
  await getField(page, 'Name').fill('Milk');
  await getField(page, 'Quantity').fill('2');
  await page.getByRole('radio', { name: 'Fridge' }).click();
  await pickExpiryDate(page, getDateIn(2));
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Use soon' })).toBeVisible();
  await expect(getButton(page, 'Milk 2 bottles 2 days left')).toBeVisible();
});

test('the item form opens with the name field focused', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await openItemForm(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Name')).toBeFocused();
});

test('a quantity of 0 shows an error and stores nothing', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);

  await openItemForm(page);
  await getField(page, 'Name').fill('Milk');
  await getField(page, 'Quantity').fill('0');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'Enter an amount above 0',
  );
  expect(await api.listPantryItems(user)).toEqual([]);
});

const WEEKLY_SHOPPING = [
  {
    language: 'en',
    nameLabel: 'Name',
    saveLabel: 'Save and add another',
    entries: {
      mil: 'Milk',
      egg: 'Eggs',
      spin: 'Spinach',
      'chicken th': 'Chicken thighs',
      bana: 'Bananas',
      brea: 'Bread',
      yogh: 'Yogurt',
      carr: 'Carrots',
    },
  },
  {
    language: 'ja',
    nameLabel: '名前',
    saveLabel: '保存して次へ',
    entries: {
      ぎゅうにゅ: '牛乳',
      たまご: '卵',
      ほうれ: 'ほうれん草',
      なっと: '納豆',
      きゃべ: 'キャベツ',
      もや: 'もやし',
      だいこ: '大根',
      とうふ: '豆腐',
    },
  },
] as const;

for (const { language, nameLabel, saveLabel, entries } of WEEKLY_SHOPPING) {
  test(`a week's shopping in ${language} takes a few letters and two taps an item`, async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp({ language });
    const page = await openPhone(user);

    await openItemForm(page);
    for (const [text, name] of Object.entries(entries)) {
      await expect(getField(page, nameLabel)).toBeEmpty();
      await getField(page, nameLabel).fill(text);
      await getButton(page, name).click();
      await getButton(page, saveLabel).click();
    }

    const listDatedNames = async () =>
      (await api.listPantryItems(user))
        .filter(item => item.expiryDate)
        .map(item => item.name);
    await expect.poll(listDatedNames).toEqual(Object.values(entries));
  });
}

test('a swipe marks an item as used and Undo restores it', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ name: 'Milk', quantity: 2 }]);
  const page = await openPhone(user);
  await openTab(page, 'Pantry');

  await swipeRow(getButton(page, /^Milk 2/), 'Used');
  await expect
    .poll(() => api.listPantryItems(user))
    .toMatchObject([{ status: 'used', quantity: 0 }]);
  await getButton(page, 'Undo').click();

  await expect
    .poll(() => api.listPantryItems(user))
    .toMatchObject([{ status: 'active', quantity: 2 }]);
});

test('"Use some" subtracts an amount', async ({ api, openPhone }) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [
    { name: 'Flour', quantity: 2.5, unit: 'kg' },
  ]);
  const page = await openPhone(user);

  await openPantryItem(page, /^Flour/);
  await getButton(page, 'Use some').click();
  await getField(page, 'Amount used (kg)').fill('1/2');
  await getButton(page, 'Mark as used').click();

  await expect(getButton(page, /^Flour 2 kg/)).toBeVisible();
});

test('opening a screen hides the toast', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await getButton(page, 'Eggs').click();

  await openPantryItem(page, /^Eggs 6/);

  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 1_000 });
});

test('leaving a changed form asks first', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await openItemForm(page);
  await getField(page, 'Name').fill('Plum jam');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Plum jam');
});
