import { act } from '@testing-library/react-native';

import { FoodTile } from '../../components/FoodPicture';
import { addPantryItems, updatePantryItems } from '../../store/pantry';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { createDraft } from '../../utils/pantryDraft';
import { PantryList } from './PantryList';

// Each row renders one tile, so the tile's calls count row renders.
jest.mock('../../components/FoodPicture', () => ({
  FoodTile: jest.fn(() => null),
}));

test('one edit re-renders one row', async () => {
  jest.useFakeTimers();
  const runtime = await createTestPhone().signIn();
  const drafts = ['milk', 'rice', 'egg'].map(foodId =>
    createDraft({ name: foodId, foodId }),
  );
  const [, riceId] = runtime.store.dispatch(addPantryItems(drafts));
  renderWithRuntime(
    runtime,
    <PantryList searchText="" location={undefined} isReadOnly={false} />,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  FoodTile.mockClear();

  act(() =>
    runtime.store.dispatch(
      updatePantryItems([{ id: riceId, changes: { quantity: 5 } }]),
    ),
  );

  expect(FoodTile.mock.calls.map(([props]) => props.foodId)).toEqual(['rice']);
});
