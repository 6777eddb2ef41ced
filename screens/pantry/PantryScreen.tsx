import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { SkeletonRows } from '../../components/Skeleton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/types';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { selectActiveItems, selectLocationCounts } from '../../store/pantry';
import {
  preferencesChanged,
  type PantrySortOrder,
} from '../../store/preferences';
import { selectIsContainerLoading } from '../../store/sync/selectors';
import { LOCATIONS } from '../../utils/pantryDraft';
import { AddGroceriesSheet } from '../capture/AddGroceriesSheet';
import { PantryList } from './PantryList';
import { PantryNotices } from './PantryNotices';
import { PantrySearch } from './PantrySearch';

const SORT_ORDERS: PantrySortOrder[] = ['expiry', 'name'];

export function PantryScreen({ navigation, route }: TabScreenProps<'Pantry'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'add' | 'sort' | null>(null);
  const pantryId = useAppSelector(selectPantryId);
  const isLoading = useAppSelector(state =>
    selectIsContainerLoading(state, pantryId),
  );
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, pantryId));
  const count = useAppSelector(state => selectActiveItems(state).length);
  const locationCounts = useAppSelector(selectLocationCounts);
  const sortOrder = useAppSelector(state => state.preferences.pantrySortOrder);
  const location = route.params?.location;
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <PageHeader title={t('pantry.title')}>
        {count > 0 && (
          <IconButton
            icon={ArrowUpDown}
            label={t('pantry.sort.title')}
            onPress={() => setOpenSheet('sort')}
          />
        )}
        {!isReadOnly && (
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('pantry.addGroceries')}
            onPress={() => setOpenSheet('add')}
          />
        )}
      </PageHeader>
      <View className="gap-2.5 px-page pb-1">
        <SharedBadge containerId={pantryId} />

        {count > 0 && (
          <>
            <PantrySearch
              itemCount={count}
              initialText={searchText}
              onSearch={setSearchText}
            />
            <ChipRow>
              <Chip
                label={t('pantry.allLocations')}
                isSelected={!location}
                onPress={() => navigation.setParams({ location: undefined })}
              />
              {LOCATIONS.map(value => (
                <Chip
                  key={value}
                  label={`${t(`pantry.location.${value}`)} ${locationCounts[value]}`}
                  isSelected={value === location}
                  onPress={() => navigation.setParams({ location: value })}
                />
              ))}
            </ChipRow>
          </>
        )}
      </View>
      {count > 0 && (
        <PantryList
          searchText={searchText}
          location={location}
          isReadOnly={isReadOnly}
        />
      )}
      {count === 0 && (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
        >
          <PantryNotices />
          <View className="grow px-page pt-4">
            {isLoading ? (
              <SkeletonRows />
            ) : (
              <EmptyView
                picture="basket"
                tone="warning"
                title={t('pantry.empty.title')}
                message={t('pantry.empty.message')}
              >
                {!isReadOnly && (
                  <Button
                    icon={Plus}
                    label={t('pantry.empty.action')}
                    onPress={() => setOpenSheet('add')}
                  />
                )}
              </EmptyView>
            )}
          </View>
        </ScrollView>
      )}
      <AddGroceriesSheet isOpen={openSheet === 'add'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'sort'}
        onClose={closeSheet}
        title={t('pantry.sort.title')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`pantry.sort.${value}`),
        }))}
        value={sortOrder}
        onChange={pantrySortOrder =>
          dispatch(preferencesChanged({ pantrySortOrder }))
        }
      />
    </Screen>
  );
}
