import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card, RowGroup, TouchableCard } from '../../components/Card';
import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodPicture, FoodTile } from '../../components/FoodPicture';
import { ListRow } from '../../components/ListRow';
import { Picture } from '../../components/Picture';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PantryItem } from '../../services/api/generated';
import { selectProfile } from '../../store/account';
import { selectUseSoonItems } from '../../store/pantry';
import { preferencesChanged } from '../../store/preferences';

const MAX_CARDS = 10;
/** Fewer cards than this would not fill the screen's width. */
const MIN_CARDS = 3;
const MAX_ROWS = 4;

function UseSoonCard({ item }: { item: PantryItem }) {
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
      className="min-w-32 max-w-40 items-center px-3 py-3.5"
    >
      <FoodPicture foodId={item.foodId} size={52} />
      <Typography variant="label" numberOfLines={1} className="mt-1.5">
        {item.name}
      </Typography>
      <Typography variant="caption" color="foreground-muted" className="mb-1.5">
        {formatQuantity(item.quantity, item.unit)}
      </Typography>
      <ExpiryBadge expiry={item} />
    </TouchableCard>
  );
}

function UseSoonRow({ item }: { item: PantryItem }) {
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  return (
    <ListRow
      leading={<FoodTile foodId={item.foodId} size={48} />}
      title={item.name}
      subtitle={formatQuantity(item.quantity, item.unit)}
      detail={<ExpiryBadge expiry={item} />}
      onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
    />
  );
}

export function UseSoonCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isTextLarge = useIsTextLarge();
  const items = useAppSelector(selectUseSoonItems);
  const reminderDays = useAppSelector(
    state => selectProfile(state).reminderDays,
  );

  function showAll(): void {
    dispatch(preferencesChanged({ pantrySortOrder: 'expiry' }));
    navigation.navigate('Tabs', {
      screen: 'Pantry',
      params: { location: undefined },
    });
  }

  if (items.length === 0) {
    return (
      <Section title={t('pantry.useSoon')}>
        <Card className="px-4 py-1">
          <ListRow
            leading={<Picture name="seedling" size={44} />}
            title={t('home.allFresh')}
            subtitle={t('home.nothingExpires', { count: reminderDays })}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t('pantry.useSoon')}
      action={
        items.length >= MIN_CARDS && (
          <TextButton
            label={t('home.seeAll', { total: items.length })}
            onPress={showAll}
          />
        )
      }
    >
      {items.length < MIN_CARDS || isTextLarge ? (
        <RowGroup>
          {items.slice(0, MAX_ROWS).map(item => (
            <UseSoonRow key={item.id} item={item} />
          ))}
        </RowGroup>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-page -my-2"
        >
          <View className="flex-row gap-2.5 px-page py-2">
            {items.slice(0, MAX_CARDS).map(item => (
              <UseSoonCard key={item.id} item={item} />
            ))}
          </View>
        </ScrollView>
      )}
    </Section>
  );
}
