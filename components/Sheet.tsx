import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottom } from '../hooks/useBottomInset';
import { useColors } from '../theme/colors';
import { SPRING } from '../theme/effects';
import { Typography } from './Typography';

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

/** `children` mount when the sheet opens and unmount after it has closed. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const safeBottom = useSafeBottom();

  useEffect(() => {
    if (isOpen !== isPresentedRef.current) {
      isPresentedRef.current = isOpen;
      if (isOpen) {
        Keyboard.dismiss();
        // A toast is drawn above sheets and would cover their buttons.
        hideMessage();
        sheetRef.current?.present();
      } else {
        sheetRef.current?.dismiss();
      }
    }
  }, [isOpen]);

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

  function handleDismiss(): void {
    const isDismissedByUser = isPresentedRef.current;
    isPresentedRef.current = false;
    if (isDismissedByUser) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset + 12}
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
          aria-modal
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
    </BottomSheetModal>
  );
}
