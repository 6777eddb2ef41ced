import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderSchedule } from '../utils/reminders';
import { selectProfile } from './account';
import { deviceChanged } from './device';
import type { AppThunk } from './types';

const initialState: ReminderSchedule = {};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersPlanned: (_, { payload }: PayloadAction<ReminderSchedule>) =>
      payload,
  },
});

export const { remindersPlanned } = remindersSlice.actions;

export const refreshPushPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { push }) => {
    dispatch(deviceChanged({ pushPermission: await push.getPermission() }));
  };

/** Shows the system prompt if reminders are on and the user has never answered it. */
export const requestPushPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { push }) => {
    const state = getState();
    if (
      selectProfile(state).notificationsOn &&
      state.device.pushPermission === 'undetermined'
    ) {
      dispatch(
        deviceChanged({ pushPermission: await push.requestPermission() }),
      );
    }
  };
