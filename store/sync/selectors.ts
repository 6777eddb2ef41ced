import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectContainer } from '../account';
import type { RootState } from '../reducer';
import type {
  ContainerCache,
  ContainerKind,
  Item,
  ItemByKind,
  QueuedEdit,
} from './types';

const MAX_CACHED_CONTAINERS = 8;

function applyEdits(
  records: ContainerCache['records'] | undefined,
  edits: QueuedEdit[],
): Map<string, Item> {
  const items = new Map<string, Item>();
  for (const { id, item } of Object.values(records ?? {})) {
    if (item) {
      items.set(id, item);
    }
  }
  for (const { itemId, item } of edits) {
    const isTombstoned = records?.[itemId]?.item === null;
    if (item && !isTombstoned) {
      items.set(itemId, item);
    } else {
      items.delete(itemId);
    }
  }
  return items;
}

const selectContainerEdits = createSelector(
  [
    (state: RootState) => state.queue.edits,
    (_: RootState, containerId: string) => containerId,
  ],
  (edits, containerId) =>
    edits.filter(edit => edit.containerId === containerId),
  {
    memoize: lruMemoize,
    memoizeOptions: {
      maxSize: MAX_CACHED_CONTAINERS,
      resultEqualityCheck: shallowEqual,
    },
  },
);

const selectItemMap = createSelector(
  [
    (state: RootState, containerId: string) =>
      state.containers[containerId]?.records,
    selectContainerEdits,
  ],
  applyEdits,
);

/** Returns the container's items by ID, with queued edits applied over the server's records. */
export function selectItems<Kind extends ContainerKind>(
  state: RootState,
  containerId: string,
): ReadonlyMap<string, ItemByKind[Kind]> {
  return selectItemMap(state, containerId) as Map<string, ItemByKind[Kind]>;
}

const selectQueuedItemIds = createSelector(
  [(state: RootState) => state.queue.edits],
  edits => new Set(edits.map(edit => edit.itemId)),
);

export const selectIsItemQueued = (state: RootState, itemId: string) =>
  selectQueuedItemIds(state).has(itemId);

/** Returns true while the server has items and this phone has fetched none of them. */
export function selectIsContainerLoading(
  state: RootState,
  containerId: string,
): boolean {
  const revision = selectContainer(state, containerId)?.revision ?? 0;
  return (
    revision > 0 &&
    !state.containers[containerId]?.cursor &&
    selectItemMap(state, containerId).size === 0
  );
}
