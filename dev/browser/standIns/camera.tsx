import type { Camera } from '../../../services/types';

export const camera: Camera = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  PhotoView: () => null,
  BarcodeView: () => null,
};
