import { View } from 'react-native';

import { SyncNotices } from '../../components/SyncNotices';
import { useAppSelector } from '../../hooks/useStore';
import { selectPantryId } from '../../store/account';

/** Scrolls with the items, so that a notice takes no fixed room from them. */
export function PantryNotices() {
  const pantryId = useAppSelector(selectPantryId);
  return (
    <View className="gap-2.5 px-page pt-1">
      <SyncNotices containerId={pantryId} />
    </View>
  );
}
