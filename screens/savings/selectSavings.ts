import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../../store/device';
import { selectAllPantryItems } from '../../store/pantry';
import { summarizeSavings } from './savings';

export const selectSavings = createSelector(
  [selectAllPantryItems, selectToday],
  summarizeSavings,
);
