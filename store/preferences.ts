import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PantrySortOrder = 'expiry' | 'name';

/** View choices that stay on this phone. */
export interface PreferencesState {
  pantrySortOrder: PantrySortOrder;
  selectedListId: string | null;
}

const initialState: PreferencesState = {
  pantrySortOrder: 'expiry',
  selectedListId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<PreferencesState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
