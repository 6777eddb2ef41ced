import { addCalendarMonths, getToday } from '../utils/dates';
import { openSettingsRow } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getText, openTab, swipeRow } from './support/phone';

test.describe('Food saved', () => {
  const createArchivedItem = (
    name: string,
    status: 'used' | 'discarded',
    monthOffset = 0,
  ) => ({
    name,
    status,
    quantity: 0,
    archiveDate: addCalendarMonths(getToday(), monthOffset),
  });

  const HISTORY = [
    createArchivedItem('Milk', 'used'),
    createArchivedItem('Eggs', 'used'),
    createArchivedItem('Rice', 'used'),
    createArchivedItem('Spinach', 'discarded'),
    createArchivedItem('Spinach', 'discarded', -1),
  ];

  test('labels each bar with its figures', async ({ api, openPhone }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, HISTORY);
    const phone = await openPhone(user);

    await openSettingsRow(phone, 'Food saved');

    await expect(phone.getByRole('radio').last()).toHaveAccessibleName(
      'This month: 75% used. 3 items used, 1 thrown away',
    );
  });

  test('shows the figures of a tapped month', async ({ api, openPhone }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, HISTORY);
    const phone = await openPhone(user);
    await openSettingsRow(phone, 'Food saved');

    await phone.getByRole('radio', { name: /: 0% used/ }).click();

    await expect(getText(phone, '0 items used, 1 thrown away')).toBeVisible();
  });

  test('counts an item that was just tossed', async ({ api, openPhone }) => {
    const user = await api.signUp();
    await api.addPantryItems(user, [...HISTORY, { name: 'Spinach' }]);
    const phone = await openPhone(user);
    await openTab(phone, 'Pantry');

    await swipeRow(getButton(phone, /Spinach/), 'Tossed');

    await openSettingsRow(phone, 'Food saved');
    await expect(getText(phone, '3 times in 6 months')).toBeVisible();
  });

  test('leads to the pantry while it is empty', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.signUp());
    await openSettingsRow(phone, 'Food saved');

    await getButton(phone, 'Open the pantry').click();

    await expect(phone.getByRole('tab', { selected: true })).toHaveText(
      'Pantry',
    );
  });
});
