import { createSelector } from '@reduxjs/toolkit';

import type {
  ContainerSummary,
  ListItem,
  PantryItem,
} from '../services/api/generated';
import { getFoodKey, getNameKey, type ListEntry } from '../utils/listEntry';
import { selectContainer, selectSyncState } from './account';
import { preferencesChanged } from './preferences';
import type { RootState } from './reducer';
import { addItems, type ItemFields } from './sync/edits';
import { selectItems } from './sync/selectors';
import type { AppThunk } from './types';

/** Returns the selected list, or the default list once access to the selected one is lost. */
export function selectCurrentListId(state: RootState): string {
  const { selectedListId } = state.preferences;
  return selectedListId !== null && selectContainer(state, selectedListId)
    ? selectedListId
    : selectSyncState(state).defaultListId;
}

/** The default list comes first. */
export const selectLists = createSelector(
  [selectSyncState],
  ({ containers, defaultListId }) =>
    containers
      .filter(container => container.kind === 'list')
      .sort(
        (a, b) =>
          Number(b.id === defaultListId) - Number(a.id === defaultListId),
      ),
);

/** Every member of a family owns its list. Anyone else with access is a guest. */
export function selectIsListOwner(
  state: RootState,
  { ownerId }: ContainerSummary,
): boolean {
  const { uid, familyId } = selectSyncState(state).profile;
  return ownerId === uid || ownerId === familyId;
}

/** Selecting the default list stores null, so the selection follows the user into a family. */
export const switchList =
  (listId: string): AppThunk =>
  (dispatch, getState) => {
    const isDefault = listId === selectSyncState(getState()).defaultListId;
    dispatch(preferencesChanged({ selectedListId: isDefault ? null : listId }));
  };

function findUncheckedItems(state: RootState, entry: ListEntry): ListItem[] {
  const foodKey = getFoodKey(entry);
  return [
    ...selectItems<'list'>(state, selectCurrentListId(state)).values(),
  ].filter(
    item =>
      !item.checked &&
      item.foodId === entry.foodId &&
      getFoodKey(item) === foodKey,
  );
}

/** Returns the new ID, or null for an entry that has no quantity and is already still to buy. */
export const addListEntry =
  (entry: ListEntry): AppThunk<string | null> =>
  (dispatch, getState) => {
    const isListed = findUncheckedItems(getState(), entry).some(
      item => getNameKey(item.name) === getNameKey(entry.name),
    );
    if (isListed && entry.quantity === null) {
      return null;
    }
    const fields: ItemFields<'list'> = {
      ...entry,
      checked: false,
      fromRecipeId: null,
      fromRecipeTitle: null,
    };
    const [itemId = null] = dispatch(
      addItems('list', selectCurrentListId(getState()), [fields]),
    );
    return itemId;
  };

/** Adds the item's food to the current list, unless it is already still to buy under any name. */
export const restockPantryItem =
  ({ name, foodId }: PantryItem): AppThunk =>
  (dispatch, getState) => {
    const entry = { name, foodId, quantity: null, unit: null };
    if (findUncheckedItems(getState(), entry).length === 0) {
      dispatch(addListEntry(entry));
    }
  };
