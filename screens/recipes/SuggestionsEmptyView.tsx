import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { TextButton } from '../../components/TextButton';
import { useAppSelector } from '../../hooks/useStore';
import type { RecipeRunState } from '../../services/api/generated';
import { selectActiveItems } from '../../store/pantry';
import { AddGroceriesSheet } from '../capture/AddGroceriesSheet';

interface SuggestionsEmptyViewProps {
  runState: RecipeRunState | null;
  onSuggest(): void;
}

export function SuggestionsEmptyView({
  runState,
  onSuggest,
}: SuggestionsEmptyViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = useAppSelector(state => selectActiveItems(state).length > 0);
  const [isAdding, setIsAdding] = useState(false);

  if (hasItems && (runState === null || runState === 'ready')) {
    return (
      <EmptyView
        picture="pot_of_food"
        title={t('recipes.intro.title')}
        message={t('recipes.intro.message')}
      >
        <Button
          icon={Sparkles}
          label={t('recipes.intro.action')}
          onPress={onSuggest}
        />
      </EmptyView>
    );
  }

  const reason =
    hasItems && runState !== 'empty_pantry' ? 'no_match' : 'empty_pantry';
  return (
    <EmptyView
      picture={reason === 'no_match' ? 'magnifying_glass' : 'basket'}
      tone="warning"
      title={t(`recipes.run.${reason}.title`)}
      message={t(`recipes.run.${reason}.message`)}
    >
      <Button
        icon={Plus}
        label={t('recipes.addGroceries')}
        onPress={() => setIsAdding(true)}
      />
      {reason === 'no_match' && (
        <TextButton
          label={t('recipes.avoid.title')}
          onPress={() => navigation.navigate('FoodsToAvoid')}
        />
      )}
      <AddGroceriesSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </EmptyView>
  );
}
