import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../theme/colors';

export const FADE_HEIGHT = 16;

/** Fades scrolling content into the background just above the top edge of its parent. */
export function BottomFade() {
  const gradientId = useId();
  const { background } = useColors();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0"
      style={{ top: -FADE_HEIGHT }}
    >
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
