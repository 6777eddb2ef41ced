import { v4 as createUuid } from 'uuid';

import { selectProfile, selectSyncState } from '../account';
import type { AppThunk } from '../types';
import { editsQueued, refusedEditsDismissed } from './queue';
import { selectItems } from './selectors';
import type {
  ContainerKind,
  Item,
  ItemByKind,
  QueuedEdit,
  RefusedEdit,
} from './types';

export type ItemFields<Kind extends ContainerKind> = Omit<
  ItemByKind[Kind],
  'id' | 'addedBy' | 'updatedAt'
>;

export interface ItemChanges<Kind extends ContainerKind> {
  id: string;
  changes: Partial<ItemFields<Kind>>;
}

/** Returns the later of the clock and 1 ms after the edited version. */
function getNextTimestamp(editedVersion?: Item): string {
  const earliestTime = editedVersion
    ? Date.parse(editedVersion.updatedAt) + 1
    : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

const queueEdits =
  (
    kind: ContainerKind,
    containerId: string,
    writes: { itemId: string; item: Item | null }[],
  ): AppThunk =>
  (dispatch, getState) => {
    const records = getState().containers[containerId]?.records;
    const edits = writes.map(write => ({
      ...write,
      kind,
      containerId,
      editId: createUuid(),
      queuedAt: getNextTimestamp(),
      isNew: !records?.[write.itemId],
    }));
    dispatch(editsQueued(edits as QueuedEdit[]));
  };

/** Returns the new IDs. Passing a deleted item creates a copy of it, which is how a delete is undone. */
export const addItems =
  <Kind extends ContainerKind>(
    kind: Kind,
    containerId: string,
    fieldsList: ItemFields<Kind>[],
  ): AppThunk<string[]> =>
  (dispatch, getState) => {
    const addedBy = selectProfile(getState()).uid;
    const items = fieldsList.map(
      fields =>
        ({
          ...fields,
          id: createUuid(),
          addedBy,
          updatedAt: getNextTimestamp(),
        }) as ItemByKind[Kind],
    );
    dispatch(
      queueEdits(
        kind,
        containerId,
        items.map(item => ({ itemId: item.id, item })),
      ),
    );
    return items.map(item => item.id);
  };

/** Applies each change over the item's current version, and skips items that were deleted. */
export const updateItems =
  <Kind extends ContainerKind>(
    kind: Kind,
    containerId: string,
    updates: ItemChanges<Kind>[],
  ): AppThunk =>
  (dispatch, getState) => {
    const items = selectItems<Kind>(getState(), containerId);
    const writes = updates.flatMap(({ id, changes }) => {
      const item = items.get(id);
      return item
        ? [
            {
              itemId: id,
              item: { ...item, ...changes, updatedAt: getNextTimestamp(item) },
            },
          ]
        : [];
    });
    dispatch(queueEdits(kind, containerId, writes));
  };

export const deleteItems = (
  kind: ContainerKind,
  containerId: string,
  itemIds: string[],
): AppThunk =>
  queueEdits(
    kind,
    containerId,
    itemIds.map(itemId => ({ itemId, item: null })),
  );

export const isRecoverable = (edit: RefusedEdit) =>
  edit.isNew && edit.item !== null;

/** Adds the refused new items to the user's own pantry or default list. */
export const recoverRefusedItems = (): AppThunk => (dispatch, getState) => {
  const { containers, profile } = selectSyncState(getState());
  const ownContainers = containers.filter(
    ({ ownerType, ownerId, name }) =>
      ownerType === 'user' && ownerId === profile.uid && name === null,
  );
  const recoverableEdits = getState().queue.refusedEdits.filter(isRecoverable);
  for (const { id, kind } of ownContainers) {
    dispatch(
      addItems(
        kind,
        id,
        recoverableEdits.flatMap(edit =>
          edit.kind === kind && edit.item ? [edit.item] : [],
        ),
      ),
    );
  }
  dispatch(refusedEditsDismissed());
};
