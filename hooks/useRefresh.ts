import { useState } from 'react';

import { showErrorToast } from '../services/toast';
import { useFormat } from './useFormat';
import { useRuntime } from './useRuntime';

/** Returns the props of a pull-to-refresh control that runs a full sync. */
export function useRefresh() {
  const { sync } = useRuntime();
  const { formatError } = useFormat();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await sync.synchronize().catch(error => showErrorToast(formatError(error)));
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
