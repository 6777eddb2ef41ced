import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';

import { useSafeBottom } from '../hooks/useBottomInset';
import { useColors } from '../theme/colors';
import { SPRING } from '../theme/effects';
import { Typography } from './Typography';

/** A spring comes to rest after 1.5 times its nominal duration. */
const CLOSE_DURATION_MS = SPRING.duration * 1.5;

/** Not part of `topInset`, because after a resize `BottomSheet` ignores a position of 0. */
const TOP_GAP = 12;

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose(): void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function Handle() {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-foreground-muted opacity-40" />
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onClosed,
  title,
  children,
}: SheetProps & { onClosed(): void }) {
  const sheetRef = useRef<BottomSheet>(null);
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const frameHeight = useSafeAreaFrame().height;
  const safeBottom = useSafeBottom();

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
      // A timer, because `BottomSheet` never reports a close that precedes its first layout.
      const timer = setTimeout(onClosed, CLOSE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, onClosed]);

  useEffect(() => {
    if (isOpen) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isOpen, onClose]);

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      onClose={isOpen ? onClose : undefined}
      topInset={topInset}
      maxDynamicContentSize={frameHeight - topInset - TOP_GAP}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SPRING}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={null}
      style={{
        backgroundColor: colors.background,
        borderTopWidth: 1,
        borderColor: colors.border,
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          pointerEvents={isOpen ? 'auto' : 'none'}
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-page pt-2"
          style={{ paddingBottom: safeBottom }}
        >
          <Typography role="heading" variant="headline">
            {title}
          </Typography>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/**
 * `children` mount when the sheet opens and unmount after it has closed.
 * `BottomSheetModal` is not used: it stays mounted when `dismiss` races with its opening or a render.
 */
export function Sheet(props: SheetProps) {
  // Each opening has its own key, so a sheet that reopens while it closes starts afresh.
  const [panelKey, setPanelKey] = useState<string | null>(null);
  const unmountPanel = useCallback(() => setPanelKey(null), []);

  useEffect(() => {
    if (props.isOpen) {
      Keyboard.dismiss();
      // A toast is drawn above sheets and would cover their buttons.
      hideMessage();
      setPanelKey(createUuid());
    }
  }, [props.isOpen]);

  return (
    panelKey !== null && (
      <Portal>
        <SheetPanel key={panelKey} {...props} onClosed={unmountPanel} />
      </Portal>
    )
  );
}
