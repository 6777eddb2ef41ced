import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/device';
import { Notice } from './Notice';

/** Renders while offline, above controls whose requests cannot be queued. */
export function NeedsConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice icon={CloudOff} tone="warning" message={t('errors.offline')} />
  );
}
