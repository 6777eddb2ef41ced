import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { CatalogFood, Language } from '../services/api/generated';
import { buildFoodIndex } from '../utils/foodSearch';
import type { RootState } from './reducer';

export interface CatalogState {
  version: string | null;
  foods: CatalogFood[];
}

const initialState: CatalogState = { version: null, foods: [] };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReceived: (_, { payload }: PayloadAction<CatalogState>) => payload,
  },
});

export const { catalogReceived } = catalogSlice.actions;

const selectFoods = (state: RootState) => state.catalog.foods;

export const selectFoodsById = createSelector(
  [selectFoods],
  foods => new Map(foods.map(food => [food.id, food])),
);

export function selectFood(
  state: RootState,
  foodId: string | null,
): CatalogFood | undefined {
  return foodId === null ? undefined : selectFoodsById(state).get(foodId);
}

export const selectFoodIndex = createSelector(
  [selectFoods, (_: RootState, language: Language) => language],
  buildFoodIndex,
);
