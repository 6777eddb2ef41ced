import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { baseApi } from '../services/api/baseApi';
import { accountSlice } from './account';
import { catalogSlice } from './catalog';
import { deviceSlice } from './device';
import { dismissedJobsSlice } from './dismissedJobs';
import { preferencesSlice } from './preferences';
import { recipesSlice } from './recipes';
import { remindersSlice } from './reminders';
import { scansSlice } from './scans';
import { sessionEnded, sessionSlice } from './session';
import { containersSlice } from './sync/containers';
import { queueSlice } from './sync/queue';

const reduceSlices = combineSlices(
  baseApi,
  accountSlice,
  catalogSlice,
  containersSlice,
  deviceSlice,
  dismissedJobsSlice,
  preferencesSlice,
  queueSlice,
  recipesSlice,
  remindersSlice,
  scansSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Replaces slices with their stored values. */
export const stateRestored = createAction<Partial<RootState>>('state/restored');

export function reduceState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionEnded.match(action)) {
    return reduceSlices(
      { catalog: state.catalog, device: state.device },
      action,
    );
  }
  if (stateRestored.match(action)) {
    return reduceSlices({ ...state, ...action.payload }, action);
  }
  return reduceSlices(state, action);
}
