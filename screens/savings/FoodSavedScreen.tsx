import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ScrollScreen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { TopBar } from '../../components/TopBar';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPantryId } from '../../store/account';
import { selectIsContainerLoading } from '../../store/sync/selectors';
import { DiscardedFoods } from './DiscardedFoods';
import { MonthsCard } from './MonthsCard';
import { SavingsSkeleton } from './SavingsSkeleton';
import { selectSavings } from './selectSavings';

export function FoodSavedScreen({ navigation }: ScreenProps<'FoodSaved'>) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const pantryId = useAppSelector(selectPantryId);
  const isLoading = useAppSelector(state =>
    selectIsContainerLoading(state, pantryId),
  );
  const { months, latestMonth, discardedFoods } = useAppSelector(selectSavings);

  return (
    <ScrollScreen
      header={<TopBar title={t('savings.title')} />}
      refresh={refresh}
    >
      <SharedBadge containerId={pantryId} />
      {isLoading && <SavingsSkeleton />}
      {latestMonth && (
        <>
          <MonthsCard months={months} defaultMonth={latestMonth} />
          <DiscardedFoods foods={discardedFoods} />
        </>
      )}
      {!isLoading && !latestMonth && (
        <EmptyView
          picture="seedling"
          tone="success"
          title={t('savings.empty.title')}
          message={t('savings.empty.message')}
        >
          <Button
            label={t('savings.empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Pantry' })}
          />
        </EmptyView>
      )}
    </ScrollScreen>
  );
}
