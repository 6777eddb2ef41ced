import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/device';
import { selectIsItemQueued } from '../store/sync/selectors';
import { Icon } from './Icon';

/** Marks a row whose edit is waiting for a connection. */
export function UnsentMark({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const isUnsent = useAppSelector(
    state => !selectIsOnline(state) && selectIsItemQueued(state, itemId),
  );
  return isUnsent ? (
    <View role="img" aria-label={t('sync.unsent')}>
      <Icon icon={RefreshCw} size={15} color="foreground-muted" />
    </View>
  ) : null;
}
