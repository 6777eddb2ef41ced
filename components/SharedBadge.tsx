import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../hooks/useStore';
import { selectContainer } from '../store/account';
import { Badge } from './Badge';

/** Renders only for a container that belongs to the user's family. */
export function SharedBadge({ containerId }: { containerId: string }) {
  const { t } = useTranslation();
  const isShared = useAppSelector(
    state => selectContainer(state, containerId)?.ownerType === 'family',
  );
  return isShared ? (
    <View className="flex-row">
      <Badge label={t('common.sharedWithFamily')} tone="info" icon={Users} />
    </View>
  ) : null;
}
