import { useTranslation } from 'react-i18next';

import { ErrorView } from '../../components/ErrorView';
import { ScrollScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useRefresh } from '../../hooks/useRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { HomeSkeleton } from './HomeSkeleton';

/** Shown between signing in and the first response, while nothing is cached. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { signOut } = useRuntime();
  const { refreshing, onRefresh } = useRefresh();
  const isOnline = useAppSelector(selectIsOnline);
  const hasSyncFailed = useAppSelector(state => state.device.hasSyncFailed);

  return (
    <ScrollScreen>
      {(hasSyncFailed || !isOnline) && !refreshing ? (
        <ErrorView
          error={{ code: isOnline ? 'server_error' : 'offline', fields: [] }}
          onRetry={onRefresh}
        >
          <TextButton label={t('settings.signOut')} onPress={signOut} />
        </ErrorView>
      ) : (
        <HomeSkeleton hasHeader />
      )}
    </ScrollScreen>
  );
}
