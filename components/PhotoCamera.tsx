import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../hooks/useRuntime';
import { showErrorToast } from '../services/toast';
import type { LocalFile, PhotoCameraHandle } from '../services/types';
import { Button } from './Button';
import { CameraButton, CameraGuide, CameraLabel } from './CameraControls';
import { CameraScreen } from './CameraScreen';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

interface PhotoCameraProps {
  title: string;
  banner?: ReactNode;
  hint: string;
  onPhoto(file: LocalFile): void;
  onEnterByHand(): void;
}

/** A whole screen that takes one photo, or picks it from the photo library. */
export function PhotoCamera({
  title,
  banner,
  hint,
  onPhoto,
  onEnterByHand,
}: PhotoCameraProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera, pickers, system, crashReporter } = useServices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);

  async function submitPhoto(
    request: Promise<LocalFile | null> | undefined,
  ): Promise<void> {
    try {
      const file = await request;
      // The user can leave while a photo loads, and `onPhoto` would then replace another screen.
      if (file && navigation.isFocused()) {
        onPhoto(file);
      } else if (file) {
        await system.deleteTemporaryFile(file);
      }
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(t('capture.camera.photoFailed'));
    }
  }

  async function takePhoto(): Promise<void> {
    setIsTakingPhoto(true);
    await submitPhoto(cameraRef.current?.takePhoto());
    setIsTakingPhoto(false);
  }

  const pickPhoto = () => submitPhoto(pickers.pickPhoto());

  return (
    <CameraScreen
      title={title}
      banner={banner}
      renderCamera={props => <camera.PhotoView ref={cameraRef} {...props} />}
      alternatives={
        <>
          <Button
            variant="secondary"
            icon={Image}
            label={t('capture.camera.library')}
            onPress={pickPhoto}
          />
          <TextButton label={t('capture.addByHand')} onPress={onEnterByHand} />
        </>
      }
    >
      <CameraGuide className="mx-5 flex-1" />
      <CameraLabel text={hint} />
      <View className="flex-row items-center justify-between px-6 pb-2">
        <CameraButton
          icon={Image}
          label={t('capture.camera.library')}
          onPress={pickPhoto}
        />
        <Touchable
          aria-label={t('capture.camera.shutter')}
          disabled={isTakingPhoto}
          onPress={takePhoto}
          className="h-20 w-20 rounded-full border-4 border-white bg-black/60 p-1"
        >
          <View className="flex-1 rounded-full bg-white" />
        </Touchable>
        <CameraButton
          icon={Pencil}
          label={t('capture.addByHand')}
          onPress={onEnterByHand}
        />
      </View>
    </CameraScreen>
  );
}
