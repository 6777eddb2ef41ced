import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraPreview,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';

import type {
  BarcodeCameraProps,
  Camera,
  CameraViewProps,
  PermissionStatus,
  PhotoCameraProps,
} from '../types';
import { moveToTemporaryDirectory } from './temporaryFiles';
import { useBarcodeOutput } from './useBarcodeOutput';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  'not-determined': 'undetermined',
  restricted: 'denied',
} as const;

async function getPermission(): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<PermissionStatus> {
  await VisionCamera.requestCameraPermission();
  return getPermission();
}

/** The library's `useCameraDevice` does not tell a missing camera from one that is loading. */
async function findBackCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) {
    throw new Error('The device has no back camera.');
  }
  return device;
}

function BackCamera({
  output,
  isActive,
  isTorchOn,
  onError,
}: CameraViewProps & { output: CameraOutput }) {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    findBackCamera().then(setDevice, error => reportError(error));
  }, []);

  if (!device) {
    return null;
  }
  // Setting any torch mode fails on a camera that is stopped or has no torch.
  const canSetTorch = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraPreview
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

function PhotoView({ ref, ...viewProps }: PhotoCameraProps) {
  // The default container is HEIC on iOS; the server takes JPEG.
  const output = usePhotoOutput({ containerFormat: 'jpeg', quality: 0.85 });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return moveToTemporaryDirectory({
          uri: `file://${filePath}`,
          name: 'photo.jpg',
          type: 'image/jpeg',
        });
      },
    }),
    [output],
  );

  return <BackCamera output={output} {...viewProps} />;
}

function BarcodeView({ onScan, ...viewProps }: BarcodeCameraProps) {
  const output = useBarcodeOutput({ onScan, onError: viewProps.onError });
  return <BackCamera output={output} {...viewProps} />;
}

export const camera: Camera = {
  getPermission,
  requestPermission,
  PhotoView,
  BarcodeView,
};
