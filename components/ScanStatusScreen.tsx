import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppDispatch } from '../hooks/useStore';
import { dismissScan, retryScan } from '../store/scanActions';
import {
  getScanError,
  getScanStatus,
  isScanRunning,
  type Scan,
} from '../utils/scan';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { ScanProgress } from './ScanProgress';
import { ScrollScreen } from './Screen';
import { TextButton } from './TextButton';
import { TopBar } from './TopBar';

const PAYWALL_REASONS = {
  receipt: 'scans',
  fridge: 'scans',
  voice: 'voice',
  checkup: 'health',
} as const;

interface ScanStatusScreenProps {
  scan: Scan;
  title: string;
  /** Replaces the top bar. */
  header?: ReactNode;
  /** Called after the scan is dismissed, to capture another input. */
  onRecapture(): void;
  /** Called after the scan is dismissed, to open the manual form. */
  onEnterByHand(): void;
}

function ScanProblem({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const error = getScanError(scan);
  const isMetered = PAYWALL_REASONS[scan.kind] === 'scans';

  function getContent() {
    if (error === null) {
      return {
        picture: 'magnifying_glass',
        tone: 'primary',
        title: t('capture.scan.empty'),
        message: t(
          isMetered ? 'capture.scan.emptyMetered' : 'capture.scan.emptyHint',
        ),
      } as const;
    }
    if (error === 'offline') {
      return {
        picture: 'cloud',
        tone: 'info',
        title: t('errors.offline'),
        message: t('common.offlineHint'),
      } as const;
    }
    const isLocked = getScanStatus(scan) === 'locked';
    return {
      picture: isLocked ? 'locked' : 'warning',
      tone: 'warning',
      title: t(isLocked ? 'capture.scan.locked' : 'capture.scan.failed'),
      message: t(`errors.${error}`),
    } as const;
  }

  const content = getContent();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(content.title),
    [content.title],
  );
  return <EmptyView {...content} />;
}

/** A whole screen for every status of a scan but `ready`. */
export function ScanStatusScreen({
  scan,
  title,
  header,
  onRecapture,
  onEnterByHand,
}: ScanStatusScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = getScanStatus(scan);
  const isFinal = status === 'empty' || status === 'rejected';

  // Once the user has seen a final status, nothing is left to come back to.
  useEffect(() => {
    if (isFinal) {
      return () => dispatch(dismissScan(scan.id));
    }
  }, [isFinal, scan.id, dispatch]);

  const dismissBefore = (action: () => void) => () => {
    dispatch(dismissScan(scan.id));
    action();
  };

  const runningActions = (
    <>
      <Button
        variant="secondary"
        label={t('capture.scan.leave')}
        onPress={navigation.goBack}
      />
      <TextButton
        label={t('capture.scan.cancel')}
        onPress={dismissBefore(navigation.goBack)}
      />
    </>
  );
  const problemActions = (
    <>
      {status === 'locked' && (
        <Button
          label={t('capture.scan.seePlans')}
          onPress={() =>
            navigation.navigate('Paywall', {
              reason: PAYWALL_REASONS[scan.kind],
            })
          }
        />
      )}
      {isFinal ? (
        <Button
          icon={scan.kind === 'voice' ? Mic : Camera}
          label={t('common.retry')}
          onPress={dismissBefore(onRecapture)}
        />
      ) : (
        <Button
          variant={status === 'locked' ? 'secondary' : 'primary'}
          label={t('common.retry')}
          onPress={() => dispatch(retryScan(scan.id))}
        />
      )}
      <Button
        variant="secondary"
        label={t('capture.addByHand')}
        onPress={dismissBefore(onEnterByHand)}
      />
    </>
  );

  const isRunning = isScanRunning(status);
  return (
    <ScrollScreen
      header={header ?? <TopBar title={title} />}
      footer={isRunning ? runningActions : problemActions}
    >
      {isRunning ? <ScanProgress scan={scan} /> : <ScanProblem scan={scan} />}
    </ScrollScreen>
  );
}
