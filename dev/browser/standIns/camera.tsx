import './camera.css';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import type {
  BarcodeCameraProps,
  Camera,
  CameraViewProps,
  PermissionStatus,
  PhotoCameraProps,
} from '../../../services/types';
import { createObservable } from '../../standIns/observable';
import { SettingSelect } from '../panel/SettingSelect';
import { createPanelSetting } from './panelSetting';
import {
  SAMPLE_BARCODES,
  SAMPLE_PHOTO_URLS,
  type SamplePhotoName,
} from './samples';

/** A phone reports a code in every frame that shows it. */
const FRAMES_PER_SCAN = 3;

export const CAMERA_CONDITIONS = ['working', 'broken'] as const;

export const cameraPermission = createPanelSetting<PermissionStatus>(
  'cameraPermission',
  'undetermined',
);
export const cameraCondition = createPanelSetting<
  (typeof CAMERA_CONDITIONS)[number]
>('cameraCondition', 'working');
const samplePhoto = createPanelSetting<SamplePhotoName>(
  'samplePhoto',
  'receipt-en.jpg',
);
const visibleBarcode = createObservable('');

// On a phone, a permission changes in the system settings and the app then becomes active.
cameraPermission.subscribe(() =>
  document.dispatchEvent(new Event('visibilitychange')),
);

export function showBarcode(code: string): void {
  for (let frame = 0; frame < FRAMES_PER_SCAN; frame += 1) {
    visibleBarcode.set(code);
  }
}

export function SamplePhotoSelect({ label }: { label: string }) {
  return (
    <SettingSelect
      label={label}
      setting={samplePhoto}
      options={Object.keys(SAMPLE_PHOTO_URLS) as SamplePhotoName[]}
    />
  );
}

export function SampleBarcodeSelect({ label }: { label: string }) {
  return (
    <label>
      {label}
      <select
        name={label}
        value=""
        onChange={event => showBarcode(event.target.value)}
      >
        <option value="">Choose to scan</option>
        {Object.entries(SAMPLE_BARCODES).map(([name, code]) => (
          <option key={code} value={code}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

function Viewfinder({
  isTorchOn,
  onError,
  children,
}: CameraViewProps & { children: ReactNode }) {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (cameraCondition.get() === 'broken') {
      reportError(new Error('The dev panel set the camera to "broken".'));
    }
  }, []);
  return (
    <div className="viewfinder" data-torch={isTorchOn}>
      {children}
    </div>
  );
}

function PhotoView({ ref, ...props }: PhotoCameraProps) {
  const name = useSyncExternalStore(samplePhoto.subscribe, samplePhoto.get);
  const uri = SAMPLE_PHOTO_URLS[name];
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri, name, type: 'image/jpeg' }),
  }));
  return (
    <Viewfinder {...props}>
      <img src={uri} alt="" />
      <SamplePhotoSelect label="Sample" />
    </Viewfinder>
  );
}

function BarcodeView({ onScan, ...props }: BarcodeCameraProps) {
  const reportFrame = useEffectEvent(() => onScan(visibleBarcode.get()));
  useEffect(() => {
    if (props.isActive) {
      return visibleBarcode.subscribe(() => reportFrame());
    }
  }, [props.isActive]);
  return (
    <Viewfinder {...props}>
      <SampleBarcodeSelect label="Sample" />
    </Viewfinder>
  );
}

export const camera: Camera = {
  getPermission: async () => cameraPermission.get(),
  async requestPermission() {
    if (cameraPermission.get() === 'undetermined') {
      cameraPermission.set('granted');
    }
    return cameraPermission.get();
  },
  PhotoView,
  BarcodeView,
};
