import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '../theme/effects';
import { Icon } from './Icon';

/** The drawing of a checkbox. Its row is the control. */
export function Checkmark({ isChecked }: { isChecked: boolean }) {
  const fillStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: withSpring(isChecked ? 1 : 0, SPRING) }] }),
    [isChecked],
  );
  return (
    <View aria-hidden className="h-7 w-7">
      <View className="m-px flex-1 rounded-full border-2 border-foreground-muted" />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <View className="flex-1 items-center justify-center rounded-full bg-success">
          <Icon icon={Check} size={16} color="on-primary" />
        </View>
      </Animated.View>
    </View>
  );
}
