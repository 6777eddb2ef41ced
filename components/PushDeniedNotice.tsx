import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useRuntime';
import { useAppSelector } from '../hooks/useStore';
import { selectProfile } from '../store/account';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

/** Renders while the user wants reminders and the system blocks them. */
export function PushDeniedNotice() {
  const { t } = useTranslation();
  const { system } = useServices();
  const isBlocked = useAppSelector(
    state =>
      selectProfile(state).notificationsOn &&
      state.device.pushPermission === 'denied',
  );
  return isBlocked ? (
    <Notice icon={BellOff} tone="warning" message={t('settings.pushDenied')}>
      <TextButton
        color="warning"
        label={t('common.openSettings')}
        onPress={system.openSettings}
      />
    </Notice>
  ) : null;
}
