import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { JoinForm } from '../../components/JoinForm';
import { NameSheet } from '../../components/NameSheet';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import {
  useCreateListMutation,
  useJoinListMutation,
  type ContainerSummary,
} from '../../services/api/generated';
import {
  selectCurrentListId,
  selectLists,
  switchList,
} from '../../store/shopping';
import { selectItems } from '../../store/sync/selectors';
import { combineItems } from './shoppingRows';
import { useListName } from './useListName';

interface ListOptionProps {
  list: ContainerSummary;
  onSelect(): void;
  onOpenDetails(): void;
}

function ListOption({ list, onSelect, onOpenDetails }: ListOptionProps) {
  const { t } = useTranslation();
  const name = useListName(list);
  const isCurrent = useAppSelector(
    state => selectCurrentListId(state) === list.id,
  );
  const items = useAppSelector(state => selectItems<'list'>(state, list.id));
  const count = useMemo(
    () => combineItems(items.values()).filter(([item]) => !item.checked).length,
    [items],
  );
  const details = [
    count > 0 ? t('shopping.toBuy', { count }) : t('shopping.empty.title'),
    list.members.length > 1 &&
      t('settings.people', { count: list.members.length }),
  ];

  return (
    <View className="-mr-2 flex-row items-center">
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        onPress={onSelect}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <Icon
          icon={isCurrent ? CircleCheck : Circle}
          size={24}
          color={isCurrent ? 'primary' : 'foreground-muted'}
        />
        <View className="flex-1">
          <Typography variant="label" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="caption" color="foreground-muted">
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('shopping.optionsLabel', { name })}
        onPress={onOpenDetails}
      />
    </View>
  );
}

export function ListSwitcher({ isOpen, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runOnline = useOnlineAction();
  const runSynced = useSyncedRequest();
  const lists = useAppSelector(selectLists);
  const [createList] = useCreateListMutation();
  const [joinList] = useJoinListMutation();
  const [isNaming, setIsNaming] = useState(false);

  function openList({ id }: ContainerSummary): void {
    dispatch(switchList(id));
    onClose();
  }

  const closeAndRun = (action: () => void) =>
    runOnline(() => {
      onClose();
      action();
    });

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('shopping.lists')}>
        <RowGroup>
          {lists.map(list => (
            <ListOption
              key={list.id}
              list={list}
              onSelect={() => openList(list)}
              onOpenDetails={() =>
                closeAndRun(() =>
                  navigation.navigate('ListDetails', { listId: list.id }),
                )
              }
            />
          ))}
        </RowGroup>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('shopping.newList')}
          onPress={() => closeAndRun(() => setIsNaming(true))}
        />
        <JoinForm
          label={t('shopping.joinList')}
          onJoin={code =>
            runSynced(() => joinList({ joinRequest: { code } }).unwrap()).then(
              openList,
            )
          }
        />
      </Sheet>
      <NameSheet
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('shopping.newList')}
        label={t('shopping.listName')}
        initialName=""
        onSave={name =>
          runSynced(() => createList({ listInput: { name } }).unwrap()).then(
            openList,
          )
        }
      />
    </>
  );
}
