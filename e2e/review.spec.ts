import type { Page } from '@playwright/test';

import { getDateIn } from './support/api';
import {
  choosePhoto,
  chooseSource,
  expectPantryItems,
  photographReceipt,
  RECOGNITION,
  renderReceipt,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, setPanelSetting } from './support/phone';

const waitForReview = (page: Page) =>
  getText(page, /\d+ items? found/).waitFor(RECOGNITION);

async function reviewReceipt(page: Page, lines?: string[]): Promise<void> {
  if (lines) {
    await chooseSource(page, 'Receipt photo');
    await choosePhoto(
      page,
      await renderReceipt(page, [
        'CORNER MARKET',
        ...lines,
        'TOTAL         9.99',
      ]),
    );
  } else {
    await photographReceipt(page);
  }
  await waitForReview(page);
}

test('shelf life starts on the date of the receipt', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await reviewReceipt(page, [`${getDateIn(-3)} 10:15`, 'SPINACH       9.99']);

  await getButton(page, 'Add 1 item to pantry').click();

  await expectPantryItems(api, user, [
    { purchaseDate: getDateIn(-3), expiryDate: getDateIn(2) },
  ]);
});

test('a doubtful line comes first with the text that was read', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());

  await reviewReceipt(page, ['MILK          4.00', 'ZORBAX KLUX   5.99']);

  await expect(getButton(page, / · /).first()).toContainText(
    'Read as “ZORBAX KLUX”',
  );
});

test('a draft is flagged when the pantry holds its food', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  await api.addPantryItems(user, [{ foodId: 'milk', quantity: 2, unit: 'l' }]);
  const page = await openPhone(user);

  await reviewReceipt(page);

  await expect(getText(page, 'You already have 2 L')).toBeVisible();
});

test('edits, removals and additions are what is saved', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await reviewReceipt(page);

  await getButton(page, /^Milk/).click();
  await getField(page, 'Quantity').fill('3');
  await getButton(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getButton(page, 'Add an item').click();
  await getField(page, 'Name').fill('Butter');
  await getButton(page, 'Done').click();
  await getButton(page, 'Remove Spinach').click();
  await getButton(page, 'Add 3 items to pantry').click();

  await expectPantryItems(api, user, [
    { name: 'Butter', foodId: 'butter' },
    { name: 'Eggs' },
    { name: 'Milk', quantity: 3 },
  ]);
});

test('dismissing the editor keeps its changes', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await reviewReceipt(page);
  await getButton(page, /^Milk/).click();
  await getField(page, 'Name').fill('Goat milk');

  await getButton(page, 'Close').click({ position: { x: 195, y: 4 } });

  await expect(getButton(page, 'Remove Goat milk')).toBeVisible();
});

test('Undo brings a removed draft back', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await reviewReceipt(page);
  await getButton(page, 'Remove Milk').click();
  await getText(page, '2 items found').waitFor();

  await getButton(page, 'Undo').click();

  await expect(getText(page, '3 items found')).toBeVisible();
});

test('a left-out line can be added back', async ({ api, openPhone }) => {
  const page = await openPhone(await api.signUp());
  await reviewReceipt(page, ['MILK          4.00', 'PAPER TOWELS  5.99']);

  await getButton(page, '1 line left out').click();
  await getButton(page, 'Add PAPER TOWELS').click();

  await expect(getButton(page, 'Remove PAPER TOWELS')).toBeVisible();
});

test('leaving asks first, and discarding saves nothing', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await reviewReceipt(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect.poll(() => api.send(user, 'GET', '/scan-jobs')).toEqual([]);
  expect(await api.listPantryItems(user)).toEqual([]);
});

test('a review confirmed offline is saved once after a restart', async ({
  api,
  openPhone,
}) => {
  const user = await api.signUp();
  const page = await openPhone(user);
  await reviewReceipt(page);
  await setPanelSetting(page, 'Network', 'offline');
  await getButton(page, 'Add 3 items to pantry').click();
  await page.getByPlaceholder('Search 3 items').waitFor();

  await page.reload();
  await setPanelSetting(page, 'Network', 'online');

  await expect.poll(() => api.send(user, 'GET', '/scan-jobs')).toEqual([]);
  await expect.poll(() => api.listPantryItems(user)).toHaveLength(3);
});
