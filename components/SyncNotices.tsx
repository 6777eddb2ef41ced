import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { useRefresh } from '../hooks/useRefresh';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectContainer } from '../store/account';
import { selectIsOnline } from '../store/device';
import { isRecoverable, recoverRefusedItems } from '../store/sync/edits';
import { refusedEditsDismissed } from '../store/sync/queue';
import { toCalendarDate } from '../utils/dates';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

function RetryButton() {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  return (
    <TextButton
      color="warning"
      label={t('common.retry')}
      isDisabled={refreshing}
      onPress={onRefresh}
    />
  );
}

function ConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isSynced = useAppSelector(
    state => isOnline && !state.device.hasSyncFailed,
  );
  const count = useAppSelector(state =>
    isSynced ? 0 : state.queue.edits.length,
  );
  if (isSynced) {
    return null;
  }
  const offlineMessage =
    count > 0 ? t('sync.offlineWithChanges', { count }) : t('sync.offline');
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      message={isOnline ? t('sync.failing') : offlineMessage}
    >
      {isOnline && <RetryButton />}
    </Notice>
  );
}

function RefusalNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edits = useAppSelector(state => state.queue.refusedEdits);
  const lastEdit = edits.at(-1);
  if (!lastEdit) {
    return null;
  }
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      message={t('sync.refused', {
        count: edits.length,
        reason: t(`errors.${lastEdit.code}`),
      })}
    >
      <TextButton
        color="danger"
        label={t('sync.dismiss')}
        onPress={() => dispatch(refusedEditsDismissed())}
      />
      {edits.some(isRecoverable) && (
        <TextButton
          color="danger"
          label={t('sync.recover')}
          onPress={() => dispatch(recoverRefusedItems())}
        />
      )}
    </Notice>
  );
}

/** Everything that keeps the container from being current or editable. */
export function SyncNotices({ containerId }: { containerId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const readOnlyUntil = useAppSelector(
    state => selectContainer(state, containerId)?.readOnlyUntil,
  );
  const hasStorageFailed = useAppSelector(
    state => state.device.hasStorageFailed,
  );
  return (
    <>
      <ConnectionNotice />
      {hasStorageFailed && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          message={t('sync.storageFailed')}
        />
      )}
      {readOnlyUntil && (
        <Notice
          icon={Lock}
          tone="warning"
          message={t('sync.readOnly', {
            date: formatDate(toCalendarDate(new Date(readOnlyUntil))),
          })}
        />
      )}
      <RefusalNotice />
    </>
  );
}
