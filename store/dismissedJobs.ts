import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DismissedJobsState {
  /** Scan jobs that the user is done with and whose deletion the server has not acknowledged. */
  jobIds: string[];
}

const initialState: DismissedJobsState = { jobIds: [] };

/** Persisted, so that a scan confirmed offline is not offered again after a restart. */
export const dismissedJobsSlice = createSlice({
  name: 'dismissedJobs',
  initialState,
  reducers: {
    jobDismissed(state, { payload }: PayloadAction<string>) {
      state.jobIds.push(payload);
    },
    jobsDeleted(state, { payload }: PayloadAction<string[]>) {
      state.jobIds = state.jobIds.filter(id => !payload.includes(id));
    },
  },
});

export const { jobDismissed, jobsDeleted } = dismissedJobsSlice.actions;
