import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectContainer, selectIsReadOnly } from '../../store/account';
import { selectCurrentListId } from '../../store/shopping';
import { selectItems } from '../../store/sync/selectors';
import { AddEntryField } from './AddEntryField';
import { ListProgress } from './ListProgress';
import { ListSwitcher } from './ListSwitcher';
import { ShoppingHeader } from './ShoppingHeader';
import { ShoppingList } from './ShoppingList';
import { combineItems } from './shoppingRows';

export function ShoppingScreen() {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const listId = useAppSelector(selectCurrentListId);
  const list = useAppSelector(state => selectContainer(state, listId));
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, listId));
  const items = useAppSelector(state => selectItems<'list'>(state, listId));
  const groups = useMemo(() => combineItems(items.values()), [items]);

  return (
    <Screen
      header={
        list && (
          <ShoppingHeader
            list={list}
            onOpenSwitcher={() => setIsSwitcherOpen(true)}
          />
        )
      }
    >
      <View className="gap-2.5 px-page pb-1.5">
        {list && <ListProgress list={list} groups={groups} />}
        {!isReadOnly && <AddEntryField listId={listId} />}
      </View>
      <ShoppingList
        key={listId}
        listId={listId}
        groups={groups}
        isReadOnly={isReadOnly}
      />
      <ListSwitcher
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </Screen>
  );
}
