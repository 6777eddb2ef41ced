import { FlashList } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { Screen, ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlements } from '../../store/account';
import { selectRecipeLists } from '../../store/recipeSelectors';
import { RecipeCard, RecipeCardSkeleton } from './RecipeCard';
import { OfflineNotice, SuggestionNotices } from './RecipeNotices';
import { SuggestionsEmptyView } from './SuggestionsEmptyView';
import { useRecipesQuery } from './useRecipesQuery';
import { useSuggest } from './useSuggest';

const TABS = ['suggested', 'saved'] as const;

type Tab = (typeof TABS)[number];

export function RecipesScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isTextLarge = useIsTextLarge();
  const refresh = useRefresh();
  const { data, error, refetch } = useRecipesQuery();
  const { suggest, isSuggesting, runState } = useSuggest();
  const { recipesLeft } = useAppSelector(selectEntitlements);
  const [tab, setTab] = useState<Tab>('suggested');
  const recipes = useAppSelector(selectRecipeLists)?.[tab];
  const isSuggestedTab = tab === 'suggested';
  const isTuned =
    data?.recipes.some(recipe => recipe.healthNotes.length > 0) ?? false;

  function showNewSuggestions(): void {
    setTab('suggested');
    suggest();
  }

  function refreshRecipes(): void {
    void refetch();
    void refresh.onRefresh();
  }

  const header = (
    <>
      <PageHeader title={t('common.tabs.Recipes')}>
        {isTextLarge ? (
          <IconButton
            variant="primary"
            icon={Sparkles}
            label={t('recipes.suggest')}
            isDisabled={isSuggesting}
            onPress={showNewSuggestions}
          />
        ) : (
          <Button
            isCompact
            icon={Sparkles}
            label={t('recipes.suggest')}
            isLoading={isSuggesting}
            onPress={showNewSuggestions}
          />
        )}
      </PageHeader>
      <View className="items-start gap-2.5 px-page pb-2">
        {recipesLeft !== null && (
          <Badge
            tone="primary"
            icon={Sparkles}
            label={t('recipes.runsLeft', { count: recipesLeft })}
          />
        )}
        <View className="self-stretch">
          <SegmentedControl<Tab>
            label={t('common.tabs.Recipes')}
            options={TABS.map(value => ({
              value,
              label: t(`recipes.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      </View>
    </>
  );

  function renderPlaceholder() {
    if (!recipes && error) {
      return <ErrorView error={error} onRetry={refetch} />;
    }
    if (!recipes || (isSuggesting && isSuggestedTab)) {
      return (
        <Skeleton>
          <RecipeCardSkeleton />
          <RecipeCardSkeleton />
        </Skeleton>
      );
    }
    if (recipes.length > 0) {
      return null;
    }
    return isSuggestedTab ? (
      <SuggestionsEmptyView runState={runState} onSuggest={suggest} />
    ) : (
      <EmptyView
        picture="bookmark"
        title={t('recipes.noSaved.title')}
        message={t('recipes.noSaved.message')}
      />
    );
  }

  const placeholder = renderPlaceholder();
  if (placeholder) {
    return (
      <ScrollScreen
        header={header}
        refresh={{ ...refresh, onRefresh: refreshRecipes }}
      >
        {placeholder}
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <FlashList
        key={tab}
        data={recipes}
        keyExtractor={recipe => recipe.id}
        refreshing={refresh.refreshing}
        onRefresh={refreshRecipes}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View className="gap-2 px-page">
            <OfflineNotice />
            {isSuggestedTab && (
              <SuggestionNotices runState={runState} isTuned={isTuned} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <View className="px-page pb-1 pt-2">
            <RecipeCard recipe={item} />
          </View>
        )}
      />
    </Screen>
  );
}
