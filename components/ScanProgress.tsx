import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { PictureName } from '../assets/pictures';
import { useAppSelector } from '../hooks/useStore';
import type { ScanKind } from '../services/api/generated';
import { selectIsOnline } from '../store/device';
import { useColors } from '../theme/colors';
import { getScanStatus, type Scan } from '../utils/scan';
import { EmptyView } from './EmptyView';

export const SCAN_PICTURES: Record<ScanKind, PictureName> = {
  receipt: 'receipt',
  fridge: 'camera',
  voice: 'microphone',
  checkup: 'stethoscope',
};

/** The server reports no percentage, so the bar moves to a fixed point in each stage. */
const STAGES = {
  uploading: { percent: 35, duration: 1_500 },
  processing: { percent: 92, duration: 5_000 },
};

function ProgressBar({
  stage,
  label,
}: {
  stage: keyof typeof STAGES;
  label: string;
}) {
  const { primary } = useColors();
  const percent = useSharedValue(5);
  const style = useAnimatedStyle(() => ({ width: `${percent.value}%` }));

  useEffect(() => {
    const { percent: target, duration } = STAGES[stage];
    percent.value = withTiming(target, { duration });
  }, [stage, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="h-2 w-48 self-center overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[{ flex: 1, borderRadius: 4, backgroundColor: primary }, style]}
      />
    </View>
  );
}

/** The state of a scan that is uploading or processing. */
export function ScanProgress({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const stage =
    getScanStatus(scan) === 'uploading' ? 'uploading' : 'processing';
  const title = t(`capture.scan.${stage === 'uploading' ? stage : scan.kind}`);
  return (
    <EmptyView
      picture={SCAN_PICTURES[scan.kind]}
      title={title}
      message={t(isOnline ? 'capture.scan.canLeave' : 'capture.scan.waiting')}
    >
      <ProgressBar stage={stage} label={title} />
    </EmptyView>
  );
}
