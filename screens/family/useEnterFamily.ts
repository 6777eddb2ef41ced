import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import { selectPantryId } from '../../store/account';
import { selectActiveItems } from '../../store/pantry';
import { preferencesChanged } from '../../store/preferences';
import { selectIsContainerLoading } from '../../store/sync/selectors';

/** Null when the user dismisses the offer, which cancels the request. */
type MergeChoice = boolean | null;

/** Offers to merge the user's pantry, then sends the request that creates or joins a family. */
export function useEnterFamily() {
  const { store, sync } = useRuntime();
  const runSynced = useSyncedRequest();
  const [mergeOffer, setMergeOffer] = useState<{
    resolve(choice: MergeChoice): void;
  } | null>(null);

  async function shouldOfferMerge(): Promise<boolean> {
    const state = store.getState();
    if (selectIsContainerLoading(state, selectPantryId(state))) {
      await sync.synchronize();
    }
    return selectActiveItems(store.getState()).length > 0;
  }

  async function enterFamily(
    request: (mergePantry: boolean) => Promise<unknown>,
  ): Promise<void> {
    const mergePantry =
      (await shouldOfferMerge()) &&
      (await new Promise<MergeChoice>(resolve => setMergeOffer({ resolve })));
    setMergeOffer(null);
    if (mergePantry !== null) {
      await runSynced(() => request(mergePantry));
      store.dispatch(preferencesChanged({ selectedListId: null }));
    }
  }

  return { enterFamily, mergeOffer };
}
