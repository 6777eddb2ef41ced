import { createSelector } from '@reduxjs/toolkit';

import {
  api,
  type ProposedPurchase,
  type Recipe,
  type RecipeRunState,
} from '../services/api/generated';
import { selectSyncState } from './account';
import { selectToday } from './device';
import { recipesInvalidated, savedStateChanged } from './recipes';
import type { RootState } from './reducer';
import { selectCurrentListId } from './shopping';
import { addItems } from './sync/edits';
import { selectItems } from './sync/selectors';
import type { AppThunk } from './types';

const POLL_INTERVAL_MS = 1_500;
const UNCACHED_QUERY = { subscribe: false, forceRefetch: true };

function selectCollectionVersion(state: RootState): string {
  const { pantryId, profile, entitlements } = selectSyncState(state);
  const pantryRevision = state.containers[pantryId]?.cursor;
  return [
    state.recipes.revision,
    pantryId,
    pantryRevision,
    profile.language,
    profile.reminderDays,
    entitlements.hasPremium,
  ].join();
}

/** `version` is not sent. It changes the cache key whenever the server's response would change. */
export const selectRecipesQueryArgument = createSelector(
  [selectToday, selectCollectionVersion],
  (today, version) => ({ today, version }),
);

/** Resolves once the run has ended and the store holds its suggestions. */
export const suggestRecipes =
  (): AppThunk<Promise<RecipeRunState>> => async (dispatch, getState) => {
    const { startRecipeRun, getRecipeRun, listRecipes } = api.endpoints;
    const recipeRunInput = { today: selectToday(getState()) };
    let run = await dispatch(
      startRecipeRun.initiate({ recipeRunInput }, { track: false }),
    ).unwrap();
    while (run.state === 'processing') {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      run = await dispatch(
        getRecipeRun.initiate({ runId: run.id }, UNCACHED_QUERY),
      ).unwrap();
    }
    if (run.state === 'ready') {
      dispatch(recipesInvalidated());
      await dispatch(
        listRecipes.initiate(
          selectRecipesQueryArgument(getState()),
          UNCACHED_QUERY,
        ),
      ).unwrap();
    }
    return run.state;
  };

/** Shows the change at once, and reverts it if the request fails. */
export const setRecipeSaved =
  (recipeId: string, isSaved: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(savedStateChanged({ recipeId, isSaved }));
    try {
      const request = api.endpoints.setRecipeSaved.initiate(
        { recipeId, savedStateInput: { isSaved } },
        { track: false },
      );
      await dispatch(request).unwrap();
    } catch (error) {
      dispatch(savedStateChanged({ recipeId, isSaved: !isSaved }));
      throw error;
    } finally {
      dispatch(recipesInvalidated());
    }
  };

/** Returns the foods that have an unchecked row for the recipe, including unsent rows. */
export const selectListedFoodIds = createSelector(
  [
    (state: RootState) =>
      selectItems<'list'>(state, selectCurrentListId(state)),
    (_: RootState, recipeId: string) => recipeId,
  ],
  (items, recipeId) =>
    new Set(
      [...items.values()]
        .filter(item => item.fromRecipeId === recipeId && !item.checked)
        .map(item => item.foodId),
    ),
);

/** Adds one row per purchase that is not listed yet, and returns the new IDs. */
export const addPurchasesToList =
  (recipe: Recipe, purchases: ProposedPurchase[]): AppThunk<string[]> =>
  (dispatch, getState) => {
    const listedFoodIds = selectListedFoodIds(getState(), recipe.id);
    const rows = purchases
      .filter(purchase => !listedFoodIds.has(purchase.foodId))
      .map(purchase => ({
        ...purchase,
        checked: false,
        fromRecipeId: recipe.id,
        fromRecipeTitle: recipe.title,
      }));
    return dispatch(addItems('list', selectCurrentListId(getState()), rows));
  };
