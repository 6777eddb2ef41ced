import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useColors } from '../theme/colors';
import { BottomFade, FADE_HEIGHT } from './BottomFade';

interface ScreenProps {
  /** Fixed above the content, usually a `TopBar` or `PageHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ header, footer, isFullBleed, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View
        className="flex-1"
        style={{ paddingTop: isFullBleed ? 0 : insets.top }}
      >
        {header}
        {children}
        {footer ? (
          <View
            className="gap-2 px-page pt-1"
            style={{ paddingBottom: bottomInset }}
          >
            <BottomFade />
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  refresh?: { refreshing: boolean; onRefresh(): void };
}

/** A `Screen` whose children scroll in one column inside the page margin. */
export function ScrollScreen({
  refresh,
  children,
  ...props
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const colors = useColors();
  return (
    <Screen {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        refreshControl={
          refresh && (
            <RefreshControl
              {...refresh}
              tintColor={colors.primary}
              colors={[colors.primary]}
            />
          )
        }
      >
        <View
          className="grow gap-4 px-page"
          style={{
            paddingTop: props.isFullBleed ? 0 : 8,
            paddingBottom: props.footer ? FADE_HEIGHT : bottomInset,
          }}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
