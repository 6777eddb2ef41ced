import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { getErrorCode } from '../services/api/errors';
import type { PermissionStatus } from '../services/types';
import { getToday, type CalendarDate } from '../utils/dates';
import type { RootState } from './reducer';

export interface DeviceState {
  today: CalendarDate;
  isConnected: boolean;
  /** False after a request got no response, until one does. */
  isServerReachable: boolean;
  hasSyncFailed: boolean;
  /** True while the queue cannot be saved, so unsent edits would not survive a restart. */
  hasStorageFailed: boolean;
  pushPermission: PermissionStatus | null;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    today: getToday(),
    isConnected: true,
    isServerReachable: true,
    hasSyncFailed: false,
    hasStorageFailed: false,
    pushPermission: null,
  }),
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isFulfilled, state => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        state.isServerReachable = getErrorCode(payload) !== 'offline';
      }),
});

export const { deviceChanged } = deviceSlice.actions;

export const selectToday = (state: RootState) => state.device.today;

export const selectIsOnline = ({ device }: RootState) =>
  device.isConnected && device.isServerReachable;
