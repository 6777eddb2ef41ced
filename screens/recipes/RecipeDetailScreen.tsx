import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { LabelledGroup, Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectRecipe } from '../../store/recipeSelectors';
import { TONES } from '../../theme/colors';
import { AddMissingButton } from './AddMissingButton';
import { HealthNotice } from './HealthNotice';
import { IngredientList } from './IngredientList';
import { hasAvoidedFood } from './ingredients';
import { NutritionCard } from './NutritionCard';
import { OfflineNotice } from './RecipeNotices';
import { DISH_TONES, RecipeScene } from './RecipeScene';
import { SaveButton } from './SaveButton';
import { ServingsStepper } from './ServingsStepper';
import { useRecipesQuery } from './useRecipesQuery';

function StepList({ steps }: { steps: string[] }) {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <View key={index} accessible className="flex-row gap-3 py-3.5">
          <Typography variant="title" color="primary" className="min-w-4">
            {index + 1}
          </Typography>
          <Typography className="flex-1 pt-0.5">{step}</Typography>
        </View>
      ))}
    </RowGroup>
  );
}

export function RecipeDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecipeDetail'>) {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const isShortScreen = useIsShortScreen();
  const { data } = useRecipesQuery();
  const recipe =
    useAppSelector(state => selectRecipe(state, route.params.recipe.id)) ??
    route.params.recipe;
  const healthNotes =
    data?.recipes.find(({ id }) => id === recipe.id)?.healthNotes ?? [];
  const [servings, setServings] = useState(recipe.servings);

  const header = (
    <View
      className={TONES[DISH_TONES[recipe.dishType]].backgroundClass}
      style={{ paddingTop: topInset }}
    >
      <TopBar action={<SaveButton recipe={recipe} variant="surface" />} />
    </View>
  );
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('recipes.detail.cooked')}
        onPress={() =>
          navigation.navigate('CookedReview', { recipe, servings })
        }
      />
      <Button
        label={t('recipes.detail.startCooking')}
        onPress={() => navigation.navigate('Cooking', { recipe, servings })}
      />
    </Columns>
  );

  return (
    <ScrollScreen isFullBleed header={header} footer={footer}>
      <RecipeScene
        recipe={recipe}
        height={isShortScreen ? 112 : 160}
        className="-mx-page -mt-2.5 pb-1"
      />
      <View className="gap-2">
        <Typography role="heading" variant="headline">
          {recipe.title}
        </Typography>
        {hasAvoidedFood(recipe) && (
          <Notice
            icon={TriangleAlert}
            tone="danger"
            message={t('recipes.detail.avoided')}
          />
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Clock} size={16} color="foreground-muted" />
            <Typography color="foreground-muted">
              {t('recipes.minutes', { count: recipe.minutes })}
            </Typography>
          </View>
          <ServingsStepper
            servings={servings}
            maxServings={recipe.maxServings}
            onChange={setServings}
          />
        </View>
        <LabelledGroup label={t('recipes.detail.perServing')}>
          <NutritionCard nutrition={recipe.nutrition} />
        </LabelledGroup>
      </View>
      <HealthNotice notes={healthNotes} />
      {recipe.isGenerated && (
        <Notice
          icon={Sparkles}
          tone="neutral"
          message={t('recipes.detail.generated')}
        />
      )}
      <OfflineNotice />
      <Section
        title={t('recipes.detail.ingredients')}
        action={<AddMissingButton recipe={recipe} servings={servings} />}
      >
        <IngredientList recipe={recipe} servings={servings} />
      </Section>
      <Section title={t('recipes.detail.steps')}>
        <StepList steps={recipe.steps} />
      </Section>
    </ScrollScreen>
  );
}
