import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../theme/colors';

const BAR_HEIGHTS = [10, 22, 38, 26, 52, 64, 40, 56, 30, 46, 20, 12];

function Bar({ height, duration }: { height: number; duration: number }) {
  const { primary } = useColors();
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ scaleY: scale.value }],
  }));

  useEffect(() => {
    scale.value = withRepeat(withTiming(0.45, { duration }), -1, true);
  }, [duration, scale]);

  return (
    <Animated.View
      style={[
        { width: 5, height, borderRadius: 3, backgroundColor: primary },
        style,
      ]}
    />
  );
}

/** Signals that the microphone is on. It does not follow the volume. */
export function SoundWave() {
  return (
    <View aria-hidden className="h-16 flex-row items-center gap-1">
      {BAR_HEIGHTS.map((height, index) => (
        <Bar key={index} height={height} duration={320 + (index % 4) * 90} />
      ))}
    </View>
  );
}
