import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../hooks/useStore';
import { dismissScan, retryScan } from '../store/scanActions';
import {
  getScanStatus,
  isScanRunning,
  needsRecapture,
  type Scan,
} from '../utils/scan';
import { Button } from './Button';
import { ScanFailure } from './ScanFailure';
import { ScanProgress } from './ScanProgress';
import { ScrollScreen } from './Screen';
import { TextButton } from './TextButton';

const PAYWALL_REASONS = {
  receipt: 'scans',
  fridge: 'scans',
  voice: 'voice',
  checkup: 'health',
} as const;

interface ScanStatusScreenProps {
  scan: Scan;
  header: ReactNode;
  /** Called after the scan is dismissed, to capture another input. */
  onRecapture(): void;
  /** Called after the scan is dismissed, to open the manual form. */
  onEnterByHand(): void;
}

/** A whole screen for every status of a scan but `ready`. */
export function ScanStatusScreen({
  scan,
  header,
  onRecapture,
  onEnterByHand,
}: ScanStatusScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = getScanStatus(scan);
  const isFinal = needsRecapture(status);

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
  const failureActions = (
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
      header={header}
      footer={isRunning ? runningActions : failureActions}
    >
      {isRunning ? <ScanProgress scan={scan} /> : <ScanFailure scan={scan} />}
    </ScrollScreen>
  );
}
