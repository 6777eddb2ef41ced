import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../services/types';
import { useServices } from './useRuntime';

/** `undetermined` follows a refusal after which the system will prompt again. */
export type CameraStatus = PermissionStatus | 'checking' | 'failed';

export type CameraAccess = ReturnType<typeof useCameraAccess>;

/** Prompts for the camera on mount, and notices a permission granted in the system settings. */
export function useCameraAccess() {
  const { camera, crashReporter, system } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    void camera
      .getPermission()
      .then(permission =>
        permission === 'undetermined' ? camera.requestPermission() : permission,
      )
      .then(setStatus);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void camera.getPermission().then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    status,
    /** Opens the system settings when `status` is `denied`; otherwise prompts and restarts the camera. */
    requestAccess(): void {
      void (status === 'denied'
        ? system.openSettings()
        : camera.requestPermission().then(setStatus));
    },
    reportError(error: Error): void {
      crashReporter.reportError(error);
      setStatus('failed');
    },
  };
}
