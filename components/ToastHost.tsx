import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { TAB_BAR_HEIGHT, useSafeBottom } from '../hooks/useBottomInset';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import type { ToastMessage } from '../services/toast';
import { SHADOWS, SPRING } from '../theme/effects';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const TOAST_GAP = 10;
const TOAST_ENTRANCE = FadeInDown.duration(SPRING.duration);

function Toast({
  message: { message, type, actions },
}: {
  message: ToastMessage;
}) {
  return (
    <Animated.View entering={TOAST_ENTRANCE}>
      <View
        role="status"
        style={SHADOWS.floating}
        className="mx-page flex-row flex-wrap items-center justify-end gap-x-4 rounded-2xl bg-foreground px-4 py-2"
      >
        <View className="min-h-8 shrink grow flex-row items-center gap-3">
          <Icon
            icon={type === 'success' ? Check : CircleAlert}
            size={18}
            color="background"
          />
          <Typography color="background" numberOfLines={4} className="shrink">
            {message}
          </Typography>
        </View>
        <View className="-my-1 shrink flex-row flex-wrap justify-end gap-x-5">
          {actions.map(({ label, onPress }) => (
            <TextButton
              key={label}
              label={label}
              color="primary-inverse"
              onPress={() => {
                hideMessage();
                onPress();
              }}
            />
          ))}
        </View>
      </View>
    </Animated.View>
  );
}

/** Displays what `showToast` and `showErrorToast` send. */
export function ToastHost() {
  const keyboardHeight = useKeyboardHeight();
  const bottom =
    Math.max(useSafeBottom(), keyboardHeight) + TAB_BAR_HEIGHT + TOAST_GAP;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom }}
    >
      <FlashMessage
        position="bottom"
        animated={false}
        MessageComponent={Toast}
      />
    </View>
  );
}
