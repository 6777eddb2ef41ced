import type { PantryDraft } from '../../utils/pantryDraft';

export type CaptureParamList = {
  /** Confirming deletes the `listItems` that the drafts came from. */
  Review: {
    drafts: PantryDraft[];
    listItems?: { listId: string; itemIdsByDraft: string[][] };
  };
};

export const captureRoutes = <></>;
