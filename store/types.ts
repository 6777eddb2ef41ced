import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/types';
import type { createStore } from './createStore';
import type { RootState } from './reducer';

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
