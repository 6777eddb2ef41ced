import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeCameraProps } from '../types';

const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'upc-a',
  'upc-e',
];

/** Reads barcodes with ML Kit, which react-native.config.js links on Android only. */
export function useBarcodeOutput({
  onScan,
  onError,
}: Pick<BarcodeCameraProps, 'onScan' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onError,
    onBarcodeScanned(barcodes) {
      const code = barcodes[0]?.rawValue;
      if (code) {
        onScan(code);
      }
    },
  });
}
