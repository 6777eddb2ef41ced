import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActiveItems } from '../../store/pantry';
import { requestPushPermission } from '../../store/reminders';

/** Asks once the pantry has a dated item, whether this phone saved it or it was synced. */
export function usePushPermissionRequest(): void {
  const dispatch = useAppDispatch();
  const hasDatedItem = useAppSelector(state =>
    selectActiveItems(state).some(item => item.expiryDate !== null),
  );
  useEffect(() => {
    if (hasDatedItem) {
      void dispatch(requestPushPermission());
    }
  }, [hasDatedItem, dispatch]);
}
