import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {
  ContainerSummary,
  Profile,
  SyncState,
} from '../services/api/generated';
import type { RootState } from './reducer';

export type ProfileChanges = Partial<
  Pick<Profile, 'displayName' | 'language' | 'reminderDays' | 'notificationsOn'>
>;

export interface AccountState {
  /** Null until this phone's first sync. */
  syncState: SyncState | null;
  /** Settings that the server has not acknowledged. */
  pendingProfile: ProfileChanges | null;
}

const initialState: AccountState = { syncState: null, pendingProfile: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    syncStateReceived(state, { payload }: PayloadAction<SyncState>) {
      state.syncState = payload;
    },
    profileChanged(state, { payload }: PayloadAction<ProfileChanges>) {
      state.pendingProfile = { ...state.pendingProfile, ...payload };
    },
    pendingProfileSettled(state) {
      state.pendingProfile = null;
    },
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      if (state.syncState) {
        state.syncState.profile = payload;
      }
    },
  },
});

export const {
  syncStateReceived,
  profileChanged,
  pendingProfileSettled,
  profileReceived,
} = accountSlice.actions;

export const selectHasAccount = (state: RootState) =>
  state.account.syncState !== null;

/** Signed-in screens mount only while `selectHasAccount` is true. */
export function selectSyncState(state: RootState): SyncState {
  if (!state.account.syncState) {
    throw new Error('account.syncState is null; check selectHasAccount first');
  }
  return state.account.syncState;
}

export const selectProfile = createSelector(
  [
    (state: RootState) => selectSyncState(state).profile,
    (state: RootState) => state.account.pendingProfile,
  ],
  (profile, pendingProfile): Profile => ({ ...profile, ...pendingProfile }),
);

export const selectEntitlements = (state: RootState) =>
  selectSyncState(state).entitlements;

export const selectPantryId = (state: RootState) =>
  selectSyncState(state).pantryId;

export function selectContainer(
  state: RootState,
  containerId: string,
): ContainerSummary | undefined {
  return selectSyncState(state).containers.find(
    container => container.id === containerId,
  );
}

export function selectIsReadOnly(
  state: RootState,
  containerId: string,
): boolean {
  return Boolean(selectContainer(state, containerId)?.readOnlyUntil);
}
