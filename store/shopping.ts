import type { PantryItem } from '../services/api/generated';
import { selectSyncState } from './account';
import { addItems } from './sync/edits';
import type { AppThunk } from './types';

export const restockPantryItem =
  ({ name, foodId }: PantryItem): AppThunk =>
  (dispatch, getState) => {
    const fields = {
      name,
      foodId,
      quantity: null,
      unit: null,
      checked: false,
      fromRecipeId: null,
      fromRecipeTitle: null,
    };
    dispatch(
      addItems('list', selectSyncState(getState()).defaultListId, [fields]),
    );
  };
