import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Scan } from '../utils/scan';
import type { RootState } from './reducer';

/** Newest first. Not persisted: the server lists the jobs again after a restart. */
export const scansSlice = createSlice({
  name: 'scans',
  initialState: [] as Scan[],
  reducers: {
    scansAdded: (state, { payload }: PayloadAction<Scan[]>) => [
      ...payload,
      ...state,
    ],
    scanChanged(
      state,
      { payload }: PayloadAction<Pick<Scan, 'id'> & Partial<Scan>>,
    ) {
      return (
        state
          // The server may list a job before the response that created it arrives.
          .filter(({ id }) => id === payload.id || id !== payload.job?.id)
          .map(scan =>
            scan.id === payload.id ? { ...scan, ...payload } : scan,
          )
      );
    },
    scansRemoved: (state, { payload }: PayloadAction<string[]>) =>
      state.filter(scan => !payload.includes(scan.id)),
  },
});

export const { scansAdded, scanChanged, scansRemoved } = scansSlice.actions;

export const selectScans = (state: RootState) => state.scans;

export const selectScan = (state: RootState, scanId: string) =>
  state.scans.find(scan => scan.id === scanId);
