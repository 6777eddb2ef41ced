import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { SyncNotices } from '../../components/SyncNotices';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { switchList } from '../../store/shopping';

export function ListNotices({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedListId = useAppSelector(
    state => state.preferences.selectedListId,
  );
  const hasLostSelectedList =
    selectedListId !== null && selectedListId !== listId;
  return (
    <View className="gap-2.5 px-page pt-1">
      {hasLostSelectedList && (
        <Notice
          icon={Info}
          tone="info"
          message={t('shopping.lostAccess.notice')}
        >
          <TextButton
            color="info"
            label={t('sync.dismiss')}
            onPress={() => dispatch(switchList(listId))}
          />
        </Notice>
      )}
      <SyncNotices containerId={listId} />
    </View>
  );
}
