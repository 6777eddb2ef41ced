import { useState } from 'react';

import type { PantryDraft } from '../../utils/pantryDraft';
import { addRow, restoreRows, type ReviewRow } from './reviewRows';

export type ReviewRows = ReturnType<typeof useReviewRows>;

/** The drafts under review. Nothing here touches the pantry. */
export function useReviewRows(createInitialRows: () => ReviewRow[]) {
  const [rows, setRows] = useState(createInitialRows);

  const mapRows = (changeRow: (row: ReviewRow) => ReviewRow) =>
    setRows(currentRows => currentRows.map(changeRow));

  return {
    rows,
    addRow: (row: ReviewRow) =>
      setRows(currentRows => addRow(currentRows, row)),
    editRow: (id: string, draft: PantryDraft) =>
      mapRows(row =>
        row.id === id ? { ...row, draft, certainty: null } : row,
      ),
    mapDrafts: (changeDraft: (draft: PantryDraft) => PantryDraft) =>
      mapRows(row => ({ ...row, draft: changeDraft(row.draft) })),
    /** Returns the function that undoes the removal. */
    removeRows(removedRows: ReviewRow[]): () => void {
      setRows(currentRows =>
        currentRows.filter(row => !removedRows.includes(row)),
      );
      return () =>
        setRows(currentRows => restoreRows(currentRows, removedRows, rows));
    },
  };
}
