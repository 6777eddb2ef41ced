import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyView } from '../../components/EmptyView';
import { GroupLabel } from '../../components/Section';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import type { Location } from '../../services/api/generated';
import { selectActiveItems, selectUseSoonCutoff } from '../../store/pantry';
import { PantryItemRow } from './PantryItemRow';
import { PantryNotices } from './PantryNotices';
import {
  filterByLocation,
  insertGroupHeadings,
  searchItems,
  sortItems,
  type PantryRow,
} from './pantryRows';

interface PantryListProps {
  searchText: string;
  location: Location | undefined;
  isReadOnly: boolean;
}

export const PantryList = memo(function PantryListContent({
  searchText,
  location,
  isReadOnly,
}: PantryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const refresh = useRefresh();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<PantryRow>>(null);
  const items = useAppSelector(selectActiveItems);
  const cutoff = useAppSelector(selectUseSoonCutoff);
  const sortOrder = useAppSelector(state => state.preferences.pantrySortOrder);

  const sortedItems = useMemo(
    () => sortItems(items, sortOrder, language),
    [items, sortOrder, language],
  );
  const rows = useMemo(() => {
    const matches = searchItems(
      filterByLocation(sortedItems, location),
      searchText,
      foodIndex,
    );
    return sortOrder === 'expiry'
      ? insertGroupHeadings(matches, cutoff)
      : matches;
  }, [sortedItems, location, searchText, foodIndex, sortOrder, cutoff]);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [searchText, location, sortOrder],
  );

  const searchHint = location ? 'searchInLocation' : 'search';

  return (
    <FlashList<PantryRow>
      ref={listRef}
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <View className="px-page pt-4">
            <GroupLabel label={t(`pantry.${row}`)} />
          </View>
        ) : (
          <PantryItemRow item={row} isReadOnly={isReadOnly} />
        )
      }
      ListHeaderComponent={PantryNotices}
      ListEmptyComponent={
        <View className="px-page pt-2">
          <EmptyView
            picture="magnifying_glass"
            tone="info"
            title={t('pantry.noMatch.title')}
            message={t(
              `pantry.noMatch.${searchText.trim() ? searchHint : 'location'}`,
            )}
          />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...refresh}
    />
  );
});
