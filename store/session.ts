import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Credentials } from '../services/types';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  credentials: Credentials | null;
}

const initialState: SessionState = { status: 'restoring', credentials: null };

/** The root reducer also resets every per-user slice on this action. */
export const sessionEnded = createAction<'signedOut' | 'expired'>(
  'session/ended',
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<Credentials>) => ({
      status: 'signedIn' as const,
      credentials: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (_, { payload }) => ({
      status: payload,
      credentials: null,
    })),
});

export const { sessionStarted } = sessionSlice.actions;
