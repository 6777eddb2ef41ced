import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../services/toast';
import { selectIsOnline } from '../store/device';
import { useAppSelector } from './useStore';

/** Returns a function that runs `action` when online and shows "Needs connection" otherwise. */
export function useOnlineAction(): (action: () => void) => void {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return action => (isOnline ? action() : showErrorToast(t('errors.offline')));
}
