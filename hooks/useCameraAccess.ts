import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../services/types';
import { useServices } from './useRuntime';

/** `undetermined` follows a refusal after which the system will prompt again. */
type CameraStatus = PermissionStatus | 'checking' | 'failed';

export type CameraAccess = ReturnType<typeof useCameraAccess>;

/** Prompts for the camera on mount, and notices a permission granted in the system settings. */
export function useCameraAccess() {
  const { camera, crashReporter, system } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();
  const [hasFailed, setHasFailed] = useState(false);
  const status: CameraStatus = hasFailed
    ? 'failed'
    : (permission ?? 'checking');

  useEffect(() => {
    void camera
      .getPermission()
      .then(value =>
        value === 'undetermined' ? camera.requestPermission() : value,
      )
      .then(setPermission);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void camera.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    status,
    /** Opens the system settings when `status` is `denied`; otherwise prompts and restarts the camera. */
    requestAccess(): void {
      setHasFailed(false);
      void (status === 'denied'
        ? system.openSettings()
        : camera.requestPermission().then(setPermission));
    },
    reportError(error: Error): void {
      crashReporter.reportError(error);
      setHasFailed(true);
    },
  };
}
