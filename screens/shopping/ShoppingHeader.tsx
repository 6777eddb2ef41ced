import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppSelector } from '../../hooks/useStore';
import type { ContainerSummary } from '../../services/api/generated';
import { selectSyncState } from '../../store/account';
import { selectIsListOwner } from '../../store/shopping';
import { useListName } from './useListName';

interface ShoppingHeaderProps {
  list: ContainerSummary;
  onOpenSwitcher(): void;
}

export function ShoppingHeader({ list, onOpenSwitcher }: ShoppingHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOnline = useOnlineAction();
  const listName = useListName(list);
  const isOwner = useAppSelector(state => selectIsListOwner(state, list));
  const isDefault = useAppSelector(
    state => selectSyncState(state).defaultListId === list.id,
  );
  const title = isDefault ? t('shopping.title') : listName;

  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 px-page py-2">
      <Touchable
        aria-label={t('shopping.switchLabel', { name: title })}
        onPress={onOpenSwitcher}
        className="min-h-touch shrink flex-row items-center gap-1.5"
      >
        <Typography
          variant={isDefault ? 'display' : 'headline'}
          numberOfLines={1}
          className="shrink"
        >
          {title}
        </Typography>
        <Icon icon={ChevronDown} />
      </Touchable>
      <IconButton
        icon={isOwner ? UserPlus : Users}
        label={t(isOwner ? 'shopping.share.title' : 'shopping.people')}
        onPress={() =>
          runOnline(() =>
            navigation.navigate('ListDetails', { listId: list.id }),
          )
        }
      />
    </View>
  );
}
