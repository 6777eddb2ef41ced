import clsx from 'clsx';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '../theme/effects';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
    }),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-touch justify-center"
    >
      <View
        className={clsx(
          'w-button rounded-full border-2 p-0.5',
          value
            ? 'border-success bg-success'
            : 'border-foreground-muted bg-surface-muted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={clsx(
              'rounded-full',
              value ? 'h-6 w-6 bg-surface' : 'm-1 h-4 w-4 bg-foreground-muted',
            )}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}
