import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  api,
  type FoodsToAvoid,
  type RecipeCollection,
} from '../services/api/generated';

/** The last known server data, which is stored on the phone for offline use. */
export interface RecipesState {
  collection: RecipeCollection | null;
  foodsToAvoid: FoodsToAvoid | null;
  /** Incremented when this phone changes the collection on the server. */
  revision: number;
  /** The only `listRecipes` request whose response is applied. */
  latestRequestId: string | null;
}

const initialState: RecipesState = {
  collection: null,
  foodsToAvoid: null,
  revision: 0,
  latestRequestId: null,
};

const {
  listRecipes,
  getFoodsToAvoid,
  setFoodsToAvoid,
  putCheckup,
  deleteCheckup,
} = api.endpoints;

export const recipesSlice = createSlice({
  name: 'recipes',
  initialState,
  reducers: {
    recipesInvalidated(state) {
      state.revision += 1;
    },
    savedStateChanged(
      state,
      { payload }: PayloadAction<{ recipeId: string; isSaved: boolean }>,
    ) {
      state.latestRequestId = null;
      if (state.collection) {
        const otherIds = state.collection.savedIds.filter(
          id => id !== payload.recipeId,
        );
        state.collection.savedIds = payload.isSaved
          ? [payload.recipeId, ...otherIds]
          : otherIds;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(listRecipes.matchPending, (state, { meta }) => {
        state.latestRequestId = meta.requestId;
      })
      .addMatcher(listRecipes.matchFulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.latestRequestId) {
          // Health notes reveal checkup results, which are never stored on the phone.
          const recipes = payload.recipes.map(recipe => ({
            ...recipe,
            healthNotes: [],
          }));
          state.collection = { ...payload, recipes };
        }
      })
      .addMatcher(getFoodsToAvoid.matchFulfilled, (state, { payload }) => {
        state.foodsToAvoid = payload;
      })
      .addMatcher(setFoodsToAvoid.matchFulfilled, (state, { payload }) => {
        state.foodsToAvoid = payload;
        state.revision += 1;
      })
      // The latest checkup decides the health notes.
      .addMatcher(
        isAnyOf(putCheckup.matchFulfilled, deleteCheckup.matchFulfilled),
        state => {
          state.revision += 1;
        },
      ),
});

export const { recipesInvalidated, savedStateChanged } = recipesSlice.actions;
