import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { hideMessage } from 'react-native-flash-message';

import { baseApi } from '../services/api/baseApi';
import { submitStoreReceipt } from '../store/billing';
import { deviceChanged, selectIsOnline, selectToday } from '../store/device';
import { refreshPushPermission } from '../store/reminders';
import { startLiveSync } from '../store/sync/liveSync';
import { getToday } from '../utils/dates';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

/** Connects the store to the network, the calendar and the app's foreground state. */
export function useAppLifecycle(): void {
  const { store, sync, services, flush, retryRestoration } = useRuntime();
  const isForeground = useIsForeground();
  const token = useAppSelector(state => state.session.credentials?.token);
  const isExpired = useAppSelector(state => state.session.status === 'expired');
  const isConnected = useAppSelector(state => state.device.isConnected);
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectToday);

  useEffect(
    () =>
      services.network.onConnectivityChange(value =>
        store.dispatch(deviceChanged({ isConnected: value })),
      ),
    [services, store],
  );

  useEffect(() => {
    if (token && isForeground && isConnected) {
      void store.dispatch(submitStoreReceipt());
      return startLiveSync(store, sync, services.network, token);
    }
  }, [token, isForeground, isConnected, store, sync, services]);

  useEffect(() => {
    const { onOnline, onOffline } = baseApi.internalActions;
    store.dispatch(isOnline ? onOnline() : onOffline());
  }, [isOnline, store]);

  useEffect(() => {
    if (isForeground) {
      void retryRestoration();
      store.dispatch(refreshPushPermission());
    } else {
      flush();
    }
  }, [isForeground, store, flush, retryRestoration]);

  useEffect(() => {
    if (isExpired) {
      // A toast's actions, such as Undo, throw without an account.
      hideMessage();
    }
  }, [isExpired]);

  useEffect(() => {
    const updateToday = () =>
      store.dispatch(deviceChanged({ today: getToday() }));
    updateToday();
    // The extra second covers a timer that fires slightly early.
    const timer = setTimeout(
      updateToday,
      startOfTomorrow().getTime() - Date.now() + 1_000,
    );
    return () => clearTimeout(timer);
  }, [today, isForeground, store]);
}
