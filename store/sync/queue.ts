import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { Acknowledgement, QueuedEdit, RefusedEdit } from './types';

export interface QueueState {
  edits: QueuedEdit[];
  /** The last refused edit of each item, kept until the user has seen it. */
  refusedEdits: RefusedEdit[];
}

const initialState: QueueState = { edits: [], refusedEdits: [] };

// Callers pass `current(edits)`: filtering an Immer draft would create a proxy for every edit.
function removeEdits(
  edits: QueuedEdit[],
  settledEdits: QueuedEdit[],
): QueuedEdit[] {
  const settledIds = new Set(settledEdits.map(edit => edit.editId));
  return edits.filter(edit => !settledIds.has(edit.editId));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    editsQueued(state, { payload }: PayloadAction<QueuedEdit[]>) {
      state.edits.push(...payload);
    },
    editsAcknowledged(state, { payload }: PayloadAction<Acknowledgement[]>) {
      state.edits = removeEdits(
        current(state.edits),
        payload.map(({ edit }) => edit),
      );
    },
    editRefused(state, { payload }: PayloadAction<RefusedEdit>) {
      state.edits = removeEdits(current(state.edits), [payload]);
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
  editsAcknowledged,
  editRefused,
  refusedEditsDismissed,
} = queueSlice.actions;
