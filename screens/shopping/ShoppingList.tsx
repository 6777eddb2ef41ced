import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectFoodsById } from '../../store/catalog';
import { EditEntryForm } from './EditEntryForm';
import { EmptyList } from './EmptyList';
import { ListNotices } from './ListNotices';
import { ShoppingItemRow } from './ShoppingItemRow';
import {
  insertHeadings,
  type Heading,
  type ItemGroup,
  type ShoppingRow,
} from './shoppingRows';
import { useListActions } from './useListActions';

const getRowKey = (row: ShoppingRow) =>
  typeof row === 'string' ? row : row[0].id;
const getRowType = (row: ShoppingRow) =>
  typeof row === 'string' ? 'heading' : 'item';

interface ShoppingListProps {
  listId: string;
  groups: ItemGroup[];
  isReadOnly: boolean;
}

export function ShoppingList({
  listId,
  groups,
  isReadOnly,
}: ShoppingListProps) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const bottomInset = useBottomInset();
  const { moveToPantry, clearBasket } = useListActions(listId);
  const foodsById = useAppSelector(selectFoodsById);
  // The group outlives `isEditing`, so that the sheet keeps its content while it closes.
  const [editedGroup, setEditedGroup] = useState<ItemGroup | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  const openEditor = useCallback((group: ItemGroup) => {
    setEditedGroup(group);
    setIsEditing(true);
  }, []);

  const rows = useMemo(
    () => insertHeadings(groups, foodsById),
    [groups, foodsById],
  );
  const basket = groups.filter(([item]) => item.checked);
  const canEmptyBasket = basket.length > 0 && !isReadOnly;

  const renderHeading = (heading: Heading) =>
    heading === 'basket' ? (
      <View className="min-h-touch flex-row items-center justify-between gap-3 px-page pt-2">
        <GroupLabel label={t('shopping.basket')} />
        {canEmptyBasket && (
          <TextButton
            label={t('shopping.moveAll', { count: basket.length })}
            onPress={() => moveToPantry(basket.flat())}
            className="shrink"
          />
        )}
      </View>
    ) : (
      <View className="px-page pt-4">
        <GroupLabel
          label={
            heading === 'other'
              ? t('shopping.otherAisle')
              : t(`common.category.${heading}`)
          }
        />
      </View>
    );

  return (
    <>
      <FlashList<ShoppingRow>
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            renderHeading(row)
          ) : (
            <ShoppingItemRow
              listId={listId}
              group={row}
              isReadOnly={isReadOnly}
              onEdit={openEditor}
            />
          )
        }
        ListHeaderComponent={<ListNotices listId={listId} />}
        ListEmptyComponent={
          <EmptyList listId={listId} isReadOnly={isReadOnly} />
        }
        ListFooterComponent={
          canEmptyBasket ? (
            <TextButton
              color="foreground-muted"
              label={t('shopping.clearBasket')}
              onPress={() => clearBasket(basket.flat())}
              className="mt-2 self-center"
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
        {...refresh}
      />
      <Sheet
        isOpen={isEditing}
        onClose={closeEditor}
        title={t('shopping.editTitle')}
      >
        {editedGroup && (
          <EditEntryForm
            key={editedGroup[0].id}
            listId={listId}
            group={editedGroup}
            onClose={closeEditor}
          />
        )}
      </Sheet>
    </>
  );
}
