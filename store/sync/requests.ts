import { getErrorCode, isRetryableError } from '../../services/api/errors';
import { api } from '../../services/api/generated';
import {
  pendingProfileSettled,
  profileReceived,
  syncStateReceived,
} from '../account';
import { catalogReceived } from '../catalog';
import { UNTRACKED } from '../requestOptions';
import type { AppThunk } from '../types';
import { pageFetched } from './containers';
import { editRefused, editsAcknowledged } from './queue';
import type { Acknowledgement, ItemRecord, QueuedEdit } from './types';

const { endpoints } = api;

/** A batch's replies reach the store together, so a long replay renders once per batch. */
const BATCH_SIZE = 50;

const sendEdit =
  (edit: QueuedEdit): AppThunk<Promise<ItemRecord>> =>
  dispatch => {
    const path = { containerId: edit.containerId, itemId: edit.itemId };
    const deletion = { ...path, updatedAt: edit.queuedAt };
    if (edit.kind === 'pantry') {
      return edit.item
        ? dispatch(
            endpoints.putPantryItem.initiate(
              { ...path, pantryItemInput: edit.item },
              UNTRACKED,
            ),
          ).unwrap()
        : dispatch(
            endpoints.deletePantryItem.initiate(deletion, UNTRACKED),
          ).unwrap();
    }
    return edit.item
      ? dispatch(
          endpoints.putListItem.initiate(
            { ...path, listItemInput: edit.item },
            UNTRACKED,
          ),
        ).unwrap()
      : dispatch(
          endpoints.deleteListItem.initiate(deletion, UNTRACKED),
        ).unwrap();
  };

const sendBatch =
  (edits: QueuedEdit[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const acknowledgements: Acknowledgement[] = [];
    try {
      for (const edit of edits) {
        try {
          acknowledgements.push({
            edit,
            record: await dispatch(sendEdit(edit)),
          });
        } catch (error) {
          if (isRetryableError(error)) {
            throw error;
          }
          dispatch(editRefused({ ...edit, code: getErrorCode(error) }));
        }
      }
    } finally {
      if (acknowledgements.length > 0) {
        dispatch(editsAcknowledged(acknowledgements));
      }
    }
  };

/** Sends the queue in order until it is empty. Rejects at the first retryable failure. */
export const sendQueuedEdits =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    while (getState().queue.edits.length > 0) {
      await dispatch(sendBatch(getState().queue.edits.slice(0, BATCH_SIZE)));
    }
  };

export const sendPendingProfile =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const profileUpdate = getState().account.pendingProfile;
    if (!profileUpdate) {
      return;
    }
    const { data, error } = await dispatch(
      endpoints.updateProfile.initiate({ profileUpdate }, UNTRACKED),
    );
    if (data) {
      dispatch(profileReceived(data));
    } else if (isRetryableError(error)) {
      throw error;
    }
    const hasChangedSince = getState().account.pendingProfile !== profileUpdate;
    if (!hasChangedSince) {
      dispatch(pendingProfileSettled());
    }
  };

export const fetchSyncState = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(
    syncStateReceived(
      await dispatch(
        endpoints.getSyncState.initiate(undefined, UNTRACKED),
      ).unwrap(),
    ),
  );
};

/** Fetches every page after the container's cursor. */
export const fetchContainer =
  (containerId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const kind = getState().account.syncState?.containers.find(
      ({ id }) => id === containerId,
    )?.kind;
    let hasMore = true;
    while (hasMore && getState().containers[containerId]) {
      const query = {
        containerId,
        since: getState().containers[containerId]?.cursor,
      };
      const page = await (
        kind === 'pantry'
          ? dispatch(endpoints.listPantryItems.initiate(query, UNTRACKED))
          : dispatch(endpoints.listListItems.initiate(query, UNTRACKED))
      ).unwrap();
      dispatch(
        pageFetched({
          containerId,
          records: page.records,
          cursor: page.cursor,
        }),
      );
      hasMore = page.hasMore;
    }
  };

export const fetchChangedContainers =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { account, containers } = getState();
    const changedContainers = account.syncState?.containers.filter(
      ({ id, revision }) => revision > (containers[id]?.cursor ?? 0),
    );
    await Promise.all(
      (changedContainers ?? []).map(({ id }) => dispatch(fetchContainer(id))),
    );
  };

export const fetchChangedCatalog =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { account, catalog } = getState();
    if (account.syncState?.catalogVersion !== catalog.version) {
      dispatch(
        catalogReceived(
          await dispatch(
            endpoints.getCatalog.initiate(undefined, UNTRACKED),
          ).unwrap(),
        ),
      );
    }
  };
