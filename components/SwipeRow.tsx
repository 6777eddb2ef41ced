import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const REMOVAL_DURATION_MS = 140;
const ACTION_WIDTH = 88;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  backgroundClass: 'bg-success' | 'bg-danger' | 'bg-foreground-muted';
  onPress(): void;
}

interface SwipeRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  /** Identifies the row's item, so that a recycled row closes. */
  itemId: string;
  /** Revealed by a left swipe and offered to screen readers. Each one removes the row. */
  actions: SwipeAction[];
  onPress(): void;
  /** A button over the row's right end. It is a sibling of the row, so screen readers reach it. */
  accessory?: { icon: LucideIcon; label: string; onPress(): void };
  children: ReactNode;
}

export function SwipeRow({
  itemId,
  actions,
  onPress,
  accessory,
  children,
  ...accessibilityProps
}: SwipeRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  // Most rows are never swiped, so their buttons mount only once a drag starts.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  function resetRow(): void {
    if (isSwipedRef.current) {
      swipeableRef.current?.reset();
      isSwipedRef.current = false;
    }
  }

  useEffect(resetRow, [itemId]);

  function startSwipe(): void {
    isSwipedRef.current = true;
    setHasBeenSwiped(true);
  }

  function removeRow(action: SwipeAction): void {
    opacity.value = withTiming(0, { duration: REMOVAL_DURATION_MS });
    setTimeout(() => {
      action.onPress();
      resetRow();
      opacity.value = 1;
    }, REMOVAL_DURATION_MS);
  }

  const renderActions = () => (
    <View
      aria-hidden
      className="flex-row"
      style={{ width: actions.length * ACTION_WIDTH }}
    >
      {hasBeenSwiped &&
        actions.map(action => (
          <Touchable
            key={action.label}
            tabIndex={-1}
            onPress={() => removeRow(action)}
            className={`flex-1 items-center justify-center gap-1 px-1 ${action.backgroundClass}`}
          >
            <Icon icon={action.icon} size={18} color="on-primary" />
            <Typography
              variant="badge"
              color="on-primary"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {action.label}
            </Typography>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Animated.View style={fadeStyle}>
      <Swipeable
        ref={swipeableRef}
        enabled={actions.length > 0}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => (isSwipedRef.current = false)}
      >
        <Pressable
          role="button"
          {...accessibilityProps}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onPress()
          }
          onPress={() => !isSwipedRef.current && onPress()}
          className="bg-background px-page active:bg-surface-muted"
        >
          <View className="min-h-16 flex-row items-center gap-3 border-b border-border py-2.5">
            {children}
          </View>
        </Pressable>
        {accessory && (
          <Touchable
            aria-label={accessory.label}
            onPress={() => !isSwipedRef.current && accessory.onPress()}
            className="absolute inset-y-0 right-2 w-touch items-center justify-center"
          >
            <Icon icon={accessory.icon} size={16} color="foreground-muted" />
          </Touchable>
        )}
      </Swipeable>
    </Animated.View>
  );
}
