import { createSelector } from '@reduxjs/toolkit';

import type { Location, PantryItem } from '../services/api/generated';
import { getToday } from '../utils/dates';
import {
  compareByExpiry,
  getUseSoonCutoff,
  isExpiringBy,
} from '../utils/expiry';
import type { PantryDraft } from '../utils/pantryDraft';
import { subtractQuantity } from '../utils/quantity';
import { collectRecentItems } from '../utils/suggestions';
import { selectPantryId, selectProfile } from './account';
import { selectToday } from './device';
import type { RootState } from './reducer';
import {
  addItems,
  deleteItems,
  updateItems,
  type ItemChanges,
  type ItemFields,
} from './sync/edits';
import { selectItems } from './sync/selectors';
import type { AppThunk } from './types';

export type ArchivedStatus = 'used' | 'discarded';

const selectPantryItemMap = (state: RootState) =>
  selectItems<'pantry'>(state, selectPantryId(state));

export const selectPantryItem = (state: RootState, itemId: string) =>
  selectPantryItemMap(state).get(itemId);

/** Includes used and discarded items. */
export const selectAllPantryItems = createSelector(
  [selectPantryItemMap],
  items => [...items.values()],
);

/** Ordered by expiry date. */
export const selectActiveItems = createSelector([selectAllPantryItems], items =>
  items.filter(item => item.status === 'active').sort(compareByExpiry),
);

export const selectUseSoonCutoff = createSelector(
  [selectToday, (state: RootState) => selectProfile(state).reminderDays],
  getUseSoonCutoff,
);

export const selectUseSoonItems = createSelector(
  [selectActiveItems, selectUseSoonCutoff],
  (items, cutoff) => items.filter(item => isExpiringBy(item, cutoff)),
);

export const selectLocationCounts = createSelector(
  [selectActiveItems],
  items => {
    const counts: Record<Location, number> = {
      fridge: 0,
      freezer: 0,
      pantry: 0,
      other: 0,
    };
    for (const item of items) {
      counts[item.location] += 1;
    }
    return counts;
  },
);

/** Returns the new IDs. */
export const addPantryItems =
  (drafts: PantryDraft[]): AppThunk<string[]> =>
  (dispatch, getState) => {
    const fieldsList = drafts.map((draft): ItemFields<'pantry'> => ({
      ...draft,
      status: 'active',
      archiveDate: null,
    }));
    return dispatch(addItems('pantry', selectPantryId(getState()), fieldsList));
  };

export const updatePantryItems =
  (updates: ItemChanges<'pantry'>[]): AppThunk =>
  (dispatch, getState) =>
    dispatch(updateItems('pantry', selectPantryId(getState()), updates));

export const deletePantryItems =
  (itemIds: string[]): AppThunk =>
  (dispatch, getState) =>
    dispatch(deleteItems('pantry', selectPantryId(getState()), itemIds));

export function getArchiveUpdate(
  { id }: PantryItem,
  status: ArchivedStatus,
): ItemChanges<'pantry'> {
  return { id, changes: { status, quantity: 0, archiveDate: getToday() } };
}

/** Subtracts `amount`, in the item's unit, and archives the item when nothing remains. */
export function getDeductionUpdate(
  item: PantryItem,
  amount: number,
): ItemChanges<'pantry'> {
  const quantity = subtractQuantity(item.quantity, amount);
  return quantity > 0
    ? { id: item.id, changes: { quantity } }
    : getArchiveUpdate(item, 'used');
}

/** Reverts an archive or deduction update, given the item as it was before. */
export function getRestoreUpdate({
  id,
  status,
  quantity,
  archiveDate,
}: PantryItem): ItemChanges<'pantry'> {
  return { id, changes: { status, quantity, archiveDate } };
}

export const selectRecentItems = createSelector(
  [selectAllPantryItems],
  collectRecentItems,
);
