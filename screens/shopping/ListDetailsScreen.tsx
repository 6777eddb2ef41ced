import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DestructiveRow } from '../../components/DestructiveRow';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NameSheet } from '../../components/NameSheet';
import { NeedsConnectionNotice } from '../../components/NeedsConnectionNotice';
import { PictureCard } from '../../components/PictureCard';
import { ScrollScreen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import type { ScreenProps } from '../../navigation/types';
import {
  useDeleteListMutation,
  useRemoveListMemberMutation,
  useRenameListMutation,
  type ContainerSummary,
} from '../../services/api/generated';
import { selectContainer, selectProfile } from '../../store/account';
import { preferencesChanged } from '../../store/preferences';
import { selectCurrentListId, selectIsListOwner } from '../../store/shopping';
import { ListInviteCard } from './ListInviteCard';
import { ListMembers } from './ListMembers';
import { useListName } from './useListName';

function ListDetails({ list }: { list: ContainerSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runSynced = useSyncedRequest();
  const containerId = list.id;
  const listName = useListName(list);
  const { uid } = useAppSelector(selectProfile);
  const isOwner = useAppSelector(state => selectIsListOwner(state, list));
  const isCurrent = useAppSelector(
    state => selectCurrentListId(state) === containerId,
  );
  const [renameList] = useRenameListMutation();
  const [deleteList] = useDeleteListMutation();
  const [removeListMember] = useRemoveListMemberMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const exitKey = isOwner ? 'delete' : 'leave';
  const isOwnDefaultList = isOwner && list.name === null;

  const deleteOrLeaveList = () =>
    runSynced(async () => {
      await (
        isOwner
          ? deleteList({ containerId })
          : removeListMember({ containerId, uid })
      ).unwrap();
      if (isCurrent) {
        dispatch(preferencesChanged({ selectedListId: null }));
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });

  return (
    <ScrollScreen header={<TopBar title={listName} />}>
      <NeedsConnectionNotice />
      {isOwner ? (
        <ListInviteCard containerId={containerId} />
      ) : (
        <PictureCard
          picture="shopping_bags"
          title={t('shopping.guestIntro.title')}
          message={t('shopping.guestIntro.message')}
        />
      )}
      <ListMembers list={list} isOwner={isOwner} />
      {!isOwnDefaultList && (
        <RowGroup>
          {isOwner && (
            <ListRow
              leading={<IconTile icon={Pencil} tone="neutral" />}
              title={t('shopping.rename')}
              onPress={() => setIsRenaming(true)}
            />
          )}
          <DestructiveRow
            icon={isOwner ? Trash : LogOut}
            label={t(`shopping.${exitKey}.label`)}
            title={t(`shopping.${exitKey}.title`)}
            message={t(`shopping.${exitKey}.message`)}
            onConfirm={deleteOrLeaveList}
          />
        </RowGroup>
      )}
      <NameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('shopping.rename')}
        label={t('shopping.listName')}
        initialName={listName}
        onSave={name =>
          runSynced(() =>
            renameList({ containerId, listInput: { name } }).unwrap(),
          )
        }
      />
    </ScrollScreen>
  );
}

export function ListDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ListDetails'>) {
  const { t } = useTranslation();
  const list = useAppSelector(state =>
    selectContainer(state, route.params.listId),
  );
  return list ? (
    <ListDetails list={list} />
  ) : (
    <ScrollScreen header={<TopBar />}>
      <EmptyView
        picture="locked"
        tone="info"
        title={t('shopping.lostAccess.title')}
        message={t('shopping.lostAccess.message')}
      >
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </EmptyView>
    </ScrollScreen>
  );
}
