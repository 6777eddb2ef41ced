import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraAccess } from '../hooks/useCameraAccess';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

export const isCameraUnavailable = ({ status }: CameraAccess) =>
  status !== 'granted' && status !== 'checking';

interface CameraUnavailableViewProps {
  access: CameraAccess;
  /** Buttons for the ways that need no camera. */
  children?: ReactNode;
}

export function CameraUnavailableView({
  access: { status, requestAccess },
  children,
}: CameraUnavailableViewProps) {
  const { t } = useTranslation();
  const reason = status === 'failed' ? 'failed' : 'denied';
  const permissionLabel = t(
    status === 'denied' ? 'common.openSettings' : 'capture.camera.allow',
  );
  return (
    <EmptyView
      picture="camera"
      tone={status === 'failed' ? 'warning' : 'info'}
      title={t(`capture.camera.${reason}.title`)}
      message={t(`capture.camera.${reason}.message`)}
    >
      <Button
        label={status === 'failed' ? t('common.retry') : permissionLabel}
        onPress={requestAccess}
      />
      {children}
    </EmptyView>
  );
}
