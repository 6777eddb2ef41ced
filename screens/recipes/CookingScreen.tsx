import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { LabelledGroup } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { IngredientList } from './IngredientList';

/** Readable from across a worktop. */
const STEP_TEXT_STYLE = { fontSize: 24, lineHeight: 36 };
const SMALL_STEP_TEXT_STYLE = { fontSize: 20, lineHeight: 30 };

function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}) {
  return (
    <View aria-hidden className="flex-row gap-1.5 px-page py-2">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

export function CookingScreen({ navigation, route }: ScreenProps<'Cooking'>) {
  const { recipe, servings } = route.params;
  const { t } = useTranslation();
  const { system } = useServices();
  const isShortScreen = useIsShortScreen();
  const [stepIndex, setStepIndex] = useState(0);
  const stepCount = recipe.steps.length;

  useEffect(() => {
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system]);

  function showStep(index: number): void {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(recipe.steps[index] ?? '');
  }

  const header = (
    <>
      <TopBar
        title={t('recipes.cooking.step', {
          number: stepIndex + 1,
          total: stepCount,
        })}
      />
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
    </>
  );
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('recipes.cooking.previous')}
        isDisabled={stepIndex === 0}
        onPress={() => showStep(stepIndex - 1)}
      />
      {stepIndex < stepCount - 1 ? (
        <Button
          label={t('recipes.cooking.next')}
          onPress={() => showStep(stepIndex + 1)}
        />
      ) : (
        <Button
          label={t('recipes.detail.cooked')}
          onPress={() =>
            navigation.replace('CookedReview', { recipe, servings })
          }
        />
      )}
    </Columns>
  );

  return (
    <Screen header={header} footer={footer}>
      {/* The key starts each step at the top. */}
      <ScrollView
        key={stepIndex}
        contentContainerClassName="grow gap-3 px-page pb-6 pt-3"
      >
        <Typography variant="captionStrong" color="primary">
          {recipe.title}
        </Typography>
        <Typography
          variant="label"
          style={isShortScreen ? SMALL_STEP_TEXT_STYLE : STEP_TEXT_STYLE}
          maxFontSizeMultiplier={1.5}
          className="grow"
        >
          {recipe.steps[stepIndex]}
        </Typography>
        <LabelledGroup
          label={t('recipes.cooking.ingredientsFor', { count: servings })}
        >
          <IngredientList recipe={recipe} servings={servings} />
        </LabelledGroup>
      </ScrollView>
    </Screen>
  );
}
