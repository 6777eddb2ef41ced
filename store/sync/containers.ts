import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { syncStateReceived } from '../account';
import { editsAcknowledged } from './queue';
import type { ContainerCache, ItemRecord } from './types';

/** Keyed by container ID. */
export type ContainersState = Record<string, ContainerCache>;

const initialState: ContainersState = {};

function mergeRecord(cache: ContainerCache, record: ItemRecord): void {
  if (record.revision > (cache.records[record.id]?.revision ?? -1)) {
    cache.records[record.id] = record;
  }
}

export const containersSlice = createSlice({
  name: 'containers',
  initialState,
  reducers: {
    pageFetched(
      state,
      {
        payload,
      }: PayloadAction<{
        containerId: string;
        records: ItemRecord[];
        cursor: number;
      }>,
    ) {
      const cache = state[payload.containerId];
      if (cache) {
        payload.records.forEach(record => mergeRecord(cache, record));
        cache.cursor = Math.max(cache.cursor, payload.cursor);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(editsAcknowledged, (state, { payload }) => {
        for (const { edit, record } of payload) {
          const cache = state[edit.containerId];
          if (cache) {
            mergeRecord(cache, record);
          }
        }
      })
      .addCase(syncStateReceived, (state, { payload }) => {
        const accessibleIds = payload.containers.map(container => container.id);
        for (const containerId of accessibleIds) {
          state[containerId] ??= { cursor: 0, records: {} };
        }
        for (const containerId of Object.keys(state)) {
          if (!accessibleIds.includes(containerId)) {
            delete state[containerId];
          }
        }
      }),
});

export const { pageFetched } = containersSlice.actions;
