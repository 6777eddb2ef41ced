import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createTestPhone,
} from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { FoodsToAvoidScreen } from './FoodsToAvoidScreen';

const NO_FOODS = { allergens: [], isVegetarian: false, foodIds: [] };

const findAllergen = (name: string) => screen.findByRole('checkbox', { name });

async function renderScreen(respondToSave) {
  const phone = createTestPhone();
  const runtime = await phone.signIn();
  phone.server.intercept = async request =>
    request.method === 'PUT'
      ? respondToSave(await request.json())
      : Response.json(NO_FOODS);
  renderWithRuntime(runtime, <FoodsToAvoidScreen />);
  return runtime.store;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('two quick changes are both saved', async () => {
  const store = await renderScreen(foods => Response.json(foods));

  fireEvent.press(await findAllergen('Peanuts'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Soy' }));

  await waitFor(() =>
    expect(store.getState().recipes.foodsToAvoid?.allergens).toEqual([
      'soy',
      'peanut',
    ]),
  );
});

test('a change that fails to save is reverted', async () => {
  await renderScreen(() => createErrorResponse(500, 'server_error'));

  fireEvent.press(await findAllergen('Peanuts'));

  expect(screen.getByRole('checkbox', { name: 'Peanuts' })).toBeChecked();
  await waitFor(() =>
    expect(screen.getByRole('checkbox', { name: 'Peanuts' })).not.toBeChecked(),
  );
});
