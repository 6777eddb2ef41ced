import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { BarcodeCameraProps } from '../types';

// iOS reports UPC-A as EAN-13 with a leading zero.
const BARCODE_TYPES: ScannedObjectType[] = [
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'gs1-data-bar',
  'gs1-data-bar-expanded',
  'upc-e',
];

/** Reads barcodes with AVFoundation on iOS. Android uses `useBarcodeOutput.android.ts`. */
export function useBarcodeOutput({
  onScan,
}: Pick<BarcodeCameraProps, 'onScan' | 'onError'>): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) {
        onScan(code);
      }
    },
  });
}
