import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PendingScanCard } from '../../components/PendingScanCard';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { usePendingScans } from '../../hooks/useScans';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import type { ApiError } from '../../services/api/errors';
import { useListCheckupsQuery } from '../../services/api/generated';
import { selectEntitlements } from '../../store/account';
import { selectIsOnline } from '../../store/device';
import { AddCheckupSheet } from './AddCheckupSheet';
import { CheckupHistory } from './CheckupHistory';
import { HealthHeader } from './HealthHeader';
import { LatestCheckup } from './LatestCheckup';

const OFFLINE_ERROR: ApiError = { code: 'offline', fields: [] };

function HealthSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-3 h-6 w-2/5" />
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="mt-3 h-6 w-1/4" />
      <SkeletonBlock className="h-32" />
    </Skeleton>
  );
}

export function HealthScreen({ navigation, route }: ScreenProps<'Health'>) {
  const { t } = useTranslation();
  const { hasPremium } = useAppSelector(selectEntitlements);
  const isOnline = useAppSelector(selectIsOnline);
  const runOnline = useOnlineAction();
  const { data: checkups, error, refetch } = useListCheckupsQuery();
  const pendingScans = usePendingScans(['checkup']);
  const [refreshing, setRefreshing] = useState(false);
  const failure = isOnline ? error : OFFLINE_ERROR;

  const openPaywall = () =>
    navigation.navigate('Paywall', { reason: 'health' });
  const startAdding = () =>
    runOnline(() => navigation.setParams({ isAdding: true }));

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  function renderContent() {
    if (failure) {
      return <ErrorView error={failure} onRetry={refetch} />;
    }
    if (!checkups) {
      return <HealthSkeleton />;
    }
    if (checkups.length > 0) {
      return (
        <>
          {!hasPremium && (
            <Notice
              icon={Lock}
              tone="warning"
              message={t('health.locked.lapsed')}
            >
              <TextButton
                color="warning"
                label={t('health.locked.action')}
                onPress={openPaywall}
              />
            </Notice>
          )}
          <LatestCheckup checkups={checkups} />
          <CheckupHistory checkups={checkups} />
        </>
      );
    }
    return hasPremium ? (
      <EmptyView
        picture="stethoscope"
        tone="info"
        title={t('health.empty.title')}
        message={t('health.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('health.add.title')}
          onPress={startAdding}
        />
      </EmptyView>
    ) : (
      <EmptyView
        picture="red_heart"
        title={t('health.locked.title')}
        message={t('health.locked.message')}
      >
        <Button
          icon={Lock}
          label={t('health.locked.action')}
          onPress={openPaywall}
        />
      </EmptyView>
    );
  }

  return (
    <ScrollScreen
      header={
        <HealthHeader
          title={t('health.title')}
          action={
            hasPremium && (
              <IconButton
                variant="primary"
                icon={Plus}
                label={t('health.add.title')}
                onPress={startAdding}
              />
            )
          }
        />
      }
      refresh={{ refreshing, onRefresh }}
    >
      {pendingScans.map(scan => (
        <PendingScanCard
          key={scan.id}
          scan={scan}
          title={t('health.scan.title')}
          onPress={() =>
            navigation.navigate('CheckupScan', { scanId: scan.id })
          }
        />
      ))}
      {renderContent()}
      <AddCheckupSheet
        isOpen={route.params?.isAdding ?? false}
        onClose={() => navigation.setParams({ isAdding: false })}
      />
    </ScrollScreen>
  );
}
