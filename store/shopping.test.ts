import { createTestPhone } from '../test-utils/createTestPhone';
import {
  createContainer,
  createPantryItem,
  createSyncState,
} from '../test-utils/factories';
import { syncStateReceived } from './account';
import {
  addListEntry,
  restockPantryItem,
  selectCurrentListId,
  switchList,
} from './shopping';
import { updateItems } from './sync/edits';
import { selectItems } from './sync/selectors';

const MILK_ENTRY = { name: 'Milk', foodId: 'milk', quantity: null, unit: null };

let store;

function receiveLists(listIds, defaultListId = 'mika-list') {
  const syncState = createSyncState();
  syncState.containers.push(
    ...listIds.map(id => createContainer(id, { kind: 'list' })),
  );
  store.dispatch(syncStateReceived({ ...syncState, defaultListId }));
}

const getNames = (listId = 'mika-list') =>
  [...selectItems(store.getState(), listId).values()].map(item => item.name);

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createTestPhone().signIn());
});

describe('the current list', () => {
  test('falls back to the default list when access is lost', () => {
    receiveLists(['party']);
    store.dispatch(switchList('party'));

    receiveLists([]);

    expect(selectCurrentListId(store.getState())).toBe('mika-list');
  });

  test('follows the default list into a family', () => {
    store.dispatch(switchList('mika-list'));

    receiveLists(['family-list'], 'family-list');

    expect(selectCurrentListId(store.getState())).toBe('family-list');
  });
});

test.each([
  ['skips the same name without a quantity', { name: 'milk' }, 1],
  ['adds the same name with a quantity', { quantity: 2, unit: 'l' }, 2],
  ['adds another name of the same food', { name: 'Lactose-free milk' }, 2],
])('addListEntry %s', (_, changes, expectedCount) => {
  store.dispatch(addListEntry(MILK_ENTRY));

  store.dispatch(addListEntry({ ...MILK_ENTRY, ...changes }));

  expect(getNames()).toHaveLength(expectedCount);
});

describe('a finished pantry item', () => {
  const finishedItem = createPantryItem({ name: 'Whole milk', foodId: 'milk' });

  test('goes on the current list once', () => {
    receiveLists(['party']);
    store.dispatch(switchList('party'));

    store.dispatch(restockPantryItem(finishedItem));
    store.dispatch(restockPantryItem(finishedItem));

    expect(getNames('party')).toEqual(['Whole milk']);
  });

  test('is skipped when its food is listed under another name', () => {
    store.dispatch(addListEntry(MILK_ENTRY));

    store.dispatch(restockPantryItem(finishedItem));

    expect(getNames()).toEqual(['Milk']);
  });

  test('is added when its food is already in the basket', () => {
    const id = store.dispatch(addListEntry(MILK_ENTRY));
    store.dispatch(
      updateItems('list', 'mika-list', [{ id, changes: { checked: true } }]),
    );

    store.dispatch(restockPantryItem(finishedItem));

    expect(getNames()).toEqual(['Milk', 'Whole milk']);
  });
});
