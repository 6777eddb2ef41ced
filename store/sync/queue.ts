import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemRecord, QueuedEdit, RefusedEdit } from './types';

export interface QueueState {
  edits: QueuedEdit[];
  /** The last refused edit of each item, kept until the user has seen it. */
  refusedEdits: RefusedEdit[];
}

const initialState: QueueState = { edits: [], refusedEdits: [] };

// Callers pass `current(edits)`: filtering an Immer draft would create a proxy for every edit.
const removeEdit = (edits: QueuedEdit[], { editId }: QueuedEdit) =>
  edits.filter(edit => edit.editId !== editId);

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    editsQueued(state, { payload }: PayloadAction<QueuedEdit[]>) {
      state.edits.push(...payload);
    },
    editAcknowledged(
      state,
      { payload }: PayloadAction<{ edit: QueuedEdit; record: ItemRecord }>,
    ) {
      state.edits = removeEdit(current(state.edits), payload.edit);
    },
    editRefused(state, { payload }: PayloadAction<RefusedEdit>) {
      state.edits = removeEdit(current(state.edits), payload);
      state.refusedEdits = [
        ...state.refusedEdits.filter(edit => edit.itemId !== payload.itemId),
        payload,
      ];
    },
    refusedEditsDismissed(state) {
      state.refusedEdits = [];
    },
  },
});

export const {
  editsQueued,
  editAcknowledged,
  editRefused,
  refusedEditsDismissed,
} = queueSlice.actions;
