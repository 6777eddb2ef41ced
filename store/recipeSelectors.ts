import { createSelector } from '@reduxjs/toolkit';

import { selectSyncState } from './account';
import { selectToday } from './device';
import type { RootState } from './reducer';
import { selectCurrentListId } from './shopping';
import { selectItems } from './sync/selectors';

const selectCollection = (state: RootState) => state.recipes.collection;

export function selectRecipe(
  state: RootState,
  recipeId: string | null | undefined,
) {
  return selectCollection(state)?.recipes.find(
    recipe => recipe.id === recipeId,
  );
}

export const selectTonightRecipe = (state: RootState) =>
  selectRecipe(state, selectCollection(state)?.tonightId);

export function selectIsRecipeSaved(
  state: RootState,
  recipeId: string,
): boolean {
  return selectCollection(state)?.savedIds.includes(recipeId) ?? false;
}

/** Null until the first response. */
export const selectRecipeLists = createSelector(
  [selectCollection],
  collection => {
    if (!collection) {
      return null;
    }
    const findRecipes = (ids: string[]) =>
      ids.flatMap(id => collection.recipes.filter(recipe => recipe.id === id));
    return {
      suggested: findRecipes(collection.suggestedIds),
      saved: findRecipes(collection.savedIds),
    };
  },
);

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
