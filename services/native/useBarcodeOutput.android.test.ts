import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { useBarcodeOutput } from './useBarcodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const handlers = { onScan: jest.fn(), onError: jest.fn() };

function renderScanner() {
  renderHook(() => useBarcodeOutput(handlers));
  return useBarcodeScannerOutput.mock.lastCall[0];
}

test('reports only frames that contain a readable barcode', () => {
  const { onBarcodeScanned } = renderScanner();

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: undefined }]);
  onBarcodeScanned([{ rawValue: '697929110035' }]);

  expect(handlers.onScan.mock.calls).toEqual([['697929110035']]);
});

test('reports a scanner failure', () => {
  const error = new Error('detector closed');

  renderScanner().onError(error);

  expect(handlers.onError).toHaveBeenCalledWith(error);
});
