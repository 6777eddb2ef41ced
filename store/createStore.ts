import {
  configureStore,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';

import { baseApi } from '../services/api/baseApi';
import { getErrorCode } from '../services/api/errors';
import type { AppServices } from '../services/types';
import { reduceState } from './reducer';

export function createStore(services: AppServices, onUnauthorized: () => void) {
  const detectUnauthorized: Middleware = () => next => action => {
    const result = next(action);
    if (
      isRejectedWithValue(action) &&
      getErrorCode(action.payload) === 'unauthorized'
    ) {
      onUnauthorized();
    }
    return result;
  };

  return configureStore({
    reducer: reduceState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole catalog and pantry on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, detectUnauthorized),
  });
}
