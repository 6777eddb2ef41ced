import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppDispatch } from '../hooks/useStore';
import { dismissScan } from '../store/scanActions';
import { useColors } from '../theme/colors';
import {
  getScanStatus,
  isScanRunning,
  needsRecapture,
  type Scan,
} from '../utils/scan';
import { Card } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { Picture } from './Picture';
import { SCAN_PICTURES } from './ScanProgress';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const STATUS_COLORS = {
  uploading: 'foreground-muted',
  processing: 'foreground-muted',
  ready: 'success',
  empty: 'foreground-muted',
  failed: 'danger',
  locked: 'warning',
  rejected: 'danger',
} as const;

interface PendingScanCardProps {
  scan: Scan;
  title: string;
  onPress(): void;
}

/** Shows a scan that the user has left, and leads back to it. */
export function PendingScanCard({
  scan,
  title,
  onPress,
}: PendingScanCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getScanStatus(scan);
  const discardScan = () => dispatch(dismissScan(scan.id));

  return (
    <Card className="flex-row items-center pr-1">
      <Touchable
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        <View className="h-12 w-12 items-center justify-center rounded-input bg-primary-subtle">
          <Picture name={SCAN_PICTURES[scan.kind]} size={32} />
        </View>
        <View className="flex-1">
          <Typography variant="label">{title}</Typography>
          <Typography
            aria-live="polite"
            variant={status === 'ready' ? 'captionStrong' : 'caption'}
            color={STATUS_COLORS[status]}
          >
            {t(`capture.pending.${status}`)}
          </Typography>
        </View>
        {isScanRunning(status) && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('capture.pending.dismiss')}
        onPress={
          needsRecapture(status) ? discardScan : () => setIsConfirming(true)
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('capture.pending.discardTitle')}
        message={t('capture.pending.discardMessage')}
        confirmLabel={t('capture.pending.dismiss')}
        onConfirm={() => {
          setIsConfirming(false);
          discardScan();
        }}
      />
    </Card>
  );
}
