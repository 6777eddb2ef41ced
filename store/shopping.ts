import { createSelector } from '@reduxjs/toolkit';

import type {
  ContainerSummary,
  ListItem,
  PantryItem,
} from '../services/api/generated';
import { normalizeText } from '../utils/search';
import { selectContainer, selectSyncState } from './account';
import type { RootState } from './reducer';
import { addItems, type ItemFields } from './sync/edits';
import { selectItems } from './sync/selectors';
import type { AppThunk } from './types';

export type ListEntry = Pick<ListItem, 'name' | 'foodId' | 'quantity' | 'unit'>;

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

/** Equal for two entries of the same catalog food or, outside the catalog, the same name. */
export function getFoodKey({
  name,
  foodId,
}: Pick<ListEntry, 'name' | 'foodId'>): string {
  return foodId === null ? `name:${normalizeText(name)}` : `food:${foodId}`;
}

/** Returns false, and adds nothing, for an entry without a quantity whose food is still to buy. */
export const addListEntry =
  (entry: ListEntry): AppThunk<boolean> =>
  (dispatch, getState) => {
    const listId = selectCurrentListId(getState());
    const foodKey = getFoodKey(entry);
    const isListed = [...selectItems<'list'>(getState(), listId).values()].some(
      item => !item.checked && getFoodKey(item) === foodKey,
    );
    if (isListed && entry.quantity === null) {
      return false;
    }
    const fields: ItemFields<'list'> = {
      ...entry,
      checked: false,
      fromRecipeId: null,
      fromRecipeTitle: null,
    };
    dispatch(addItems('list', listId, [fields]));
    return true;
  };

export const restockPantryItem = ({ name, foodId }: PantryItem) =>
  addListEntry({ name, foodId, quantity: null, unit: null });
