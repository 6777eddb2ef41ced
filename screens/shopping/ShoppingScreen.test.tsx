import { act, fireEvent, screen } from '@testing-library/react-native';

import { SwipeRow } from '../../components/SwipeRow';
import { pageFetched } from '../../store/sync/containers';
import { deleteItems, updateItems } from '../../store/sync/edits';
import { selectItems } from '../../store/sync/selectors';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { createListItem } from '../../test-utils/shopping';
import { ShoppingScreen } from './ShoppingScreen';

jest.mock('../../components/SwipeRow', () => ({
  SwipeRow: jest.fn(jest.requireActual('../../components/SwipeRow').SwipeRow),
}));

const LIST_ID = 'mika-list';

async function renderList(items) {
  jest.useFakeTimers();
  const runtime = await createTestPhone().signIn();
  const records = items.map(item => ({ id: item.id, revision: 1, item }));
  runtime.store.dispatch(
    pageFetched({ containerId: LIST_ID, records, cursor: 1 }),
  );
  renderWithRuntime(runtime, <ShoppingScreen />);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  return runtime.store;
}

const getItems = store => [...selectItems(store.getState(), LIST_ID).values()];
const getRenderedItemIds = () =>
  SwipeRow.mock.calls.map(([props]) => props.itemId);

async function checkRow(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

describe('a list of 2,000 items', () => {
  const items = Array.from({ length: 2_000 }, (_, index) =>
    createListItem({ name: `Item ${1_000 + index}` }),
  );

  test('re-renders no other row when one is checked', async () => {
    await renderList(items);
    const mountedItemIds = new Set(getRenderedItemIds());
    SwipeRow.mockClear();

    await checkRow('Item 1001');

    const rerenderedItemIds = getRenderedItemIds().filter(id =>
      mountedItemIds.has(id),
    );
    expect(new Set(rerenderedItemIds)).toEqual(new Set([items[1].id]));
  });

  test('re-renders only the row whose item changed', async () => {
    const store = await renderList(items);
    SwipeRow.mockClear();

    act(() =>
      store.dispatch(
        updateItems('list', LIST_ID, [
          { id: items[1].id, changes: { quantity: 2 } },
        ]),
      ),
    );

    expect(getRenderedItemIds()).toEqual([items[1].id]);
  });
});

describe('a combined row', () => {
  const items = [2, 3].map(quantity =>
    createListItem({ name: 'Eggs', foodId: 'egg', quantity, unit: 'piece' }),
  );

  test('checks all of its items', async () => {
    const store = await renderList(items);

    await checkRow('Eggs, 5');

    expect(getItems(store).map(item => item.checked)).toEqual([true, true]);
  });

  test('saves an edit although its first item was deleted meanwhile', async () => {
    const store = await renderList(items);
    fireEvent.press(screen.getByRole('button', { name: 'Edit Eggs' }));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    act(() => store.dispatch(deleteItems('list', LIST_ID, [items[0].id])));

    fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(getItems(store)).toMatchObject([{ quantity: 12 }]);
  });

  test('deletes all of its items', async () => {
    const store = await renderList(items);

    fireEvent(screen.getByRole('checkbox'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    });

    expect(getItems(store)).toEqual([]);
  });
});

test('a name over 80 characters stays in the field and is not added', async () => {
  const store = await renderList([]);
  const field = screen.getByLabelText('Add an item');

  fireEvent.changeText(field, 'a'.repeat(81));
  fireEvent(field, 'submitEditing');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 80 characters or fewer.',
  );
  expect(field).toHaveDisplayValue('a'.repeat(81));
  expect(getItems(store)).toEqual([]);
});
