import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    createDeviceFactory: jest.fn(),
  },
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const onError = jest.fn();
const onScan = jest.fn();

async function renderView(View, props, device) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => device,
  });
  render(<View isActive isTorchOn onError={onError} {...props} />);
  await act(async () => {});
}

async function takePhoto(capturePhotoToFile) {
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  const ref = createRef();
  await renderView(camera.PhotoView, { ref }, {});
  return ref.current.takePhoto();
}

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('maps permission status %s to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.requestPermission()).toBe(expected);
});

test('reports a device without a back camera', async () => {
  await renderView(camera.BarcodeView, { onScan }, undefined);

  expect(onError).toHaveBeenCalledWith(
    new Error('The device has no back camera.'),
  );
});

test('returns a photo as a temporary JPEG file', async () => {
  const photo = await takePhoto(async () => ({ filePath: '/cache/1.jpg' }));

  expect(photo).toEqual({
    uri: expect.stringContaining('file:///cache/ripely-files/'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('rejects when the capture fails', async () => {
  await expect(
    takePhoto(() => Promise.reject(new Error('storage full'))),
  ).rejects.toThrow('storage full');
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'with hasTorch=%s sets the torch mode of a running camera to %s',
  async (hasTorch, expectedMode) => {
    await renderView(camera.BarcodeView, { onScan }, { hasTorch });

    act(() => Camera.mock.lastCall[0].onStarted());

    expect(Camera.mock.lastCall[0].torchMode).toBe(expectedMode);
  },
);

test('sets no torch mode before the camera runs', async () => {
  await renderView(camera.BarcodeView, { onScan }, { hasTorch: true });

  expect(Camera.mock.lastCall[0].torchMode).toBeUndefined();
});

test('reports only frames that contain a barcode', async () => {
  await renderView(camera.BarcodeView, { onScan }, {});
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{ value: '4901234567894' }]);

  expect(onScan.mock.calls).toEqual([['4901234567894']]);
});
