import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottom } from '../hooks/useBottomInset';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useIsForeground } from '../hooks/useIsForeground';
import type { CameraViewProps } from '../services/types';
import {
  CAMERA_COLORS,
  CameraButton,
  CameraLabel,
  TorchButton,
} from './CameraControls';
import {
  CameraUnavailableView,
  isCameraUnavailable,
} from './CameraUnavailableView';
import { ScrollScreen } from './Screen';
import { TopBar } from './TopBar';

interface CameraScreenProps {
  title: string;
  /** Fixed below the title in every state. */
  banner?: ReactNode;
  renderCamera(props: CameraViewProps): ReactNode;
  /** Buttons shown while the camera is denied or broken. */
  alternatives: ReactNode;
  /** Fixed at the bottom in every state. */
  footer?: ReactNode;
  /** Drawn over the camera image, below the title. */
  children: ReactNode;
}

/** A full-screen camera with its torch and permission states. */
export function CameraScreen({
  title,
  banner,
  renderCamera,
  alternatives,
  footer,
  children,
}: CameraScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useSafeBottom();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isCameraUnavailable(access)) {
    return (
      <ScrollScreen
        header={
          <>
            <TopBar title={title} />
            {banner}
          </>
        }
        footer={footer}
      >
        <CameraUnavailableView access={access}>
          {alternatives}
        </CameraUnavailableView>
      </ScrollScreen>
    );
  }
  return (
    <View
      className="flex-1"
      style={{ backgroundColor: CAMERA_COLORS.background }}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {access.status === 'granted' &&
        renderCamera({ isActive, isTorchOn, onError: access.reportError })}
      <View
        pointerEvents="box-none"
        className="flex-1"
        style={{ paddingTop, paddingBottom }}
      >
        <View className="flex-row items-center justify-between gap-3 px-page py-2">
          <CameraButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <CameraLabel isTitle text={title} />
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
        {banner}
        <View pointerEvents="box-none" className="flex-1 gap-3 px-page pt-3">
          {children}
          {footer}
        </View>
      </View>
    </View>
  );
}
