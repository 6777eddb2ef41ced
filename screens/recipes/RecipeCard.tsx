import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card, TouchableCard } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import type { Recipe } from '../../services/api/generated';
import { countIngredients, hasAvoidedFood } from './ingredients';
import { RecipeScene } from './RecipeScene';
import { SaveButton } from './SaveButton';

const SCENE_HEIGHT = 132;

export function RecipeCardSkeleton() {
  return (
    <Card className="gap-2.5 p-3">
      <SkeletonBlock className="h-32" />
      <SkeletonBlock className="h-5 w-2/3" />
      <SkeletonBlock className="h-3 w-1/2" />
    </Card>
  );
}

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { haveCount, missingCount, expiringCount } = countIngredients(recipe);
  const facts = [
    t('recipes.minutes', { count: recipe.minutes }),
    t('recipes.servings', { count: recipe.servings }),
    `${formatNumber(recipe.nutrition.kcal)}\u00a0${t('recipes.nutrient.energyUnit')}`,
  ];

  return (
    <View role="article">
      <TouchableCard
        onPress={() => navigation.navigate('RecipeDetail', { recipe })}
      >
        <RecipeScene
          recipe={recipe}
          height={SCENE_HEIGHT}
          className="rounded-t-card"
        />
        <View className="gap-1 px-4 pb-3.5 pt-3">
          <Typography role="heading" variant="title" className="mr-8">
            {recipe.title}
          </Typography>
          <Typography variant="caption" color="foreground-muted">
            {facts.join(' · ')}
          </Typography>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {hasAvoidedFood(recipe) && (
              <Badge
                tone="danger"
                icon={TriangleAlert}
                label={t('recipes.card.avoided')}
              />
            )}
            {haveCount > 0 && (
              <Badge
                tone="success"
                icon={Check}
                label={t(
                  missingCount > 0
                    ? 'recipes.card.have'
                    : 'recipes.card.haveAll',
                  { count: haveCount },
                )}
              />
            )}
            {missingCount > 0 && (
              <Badge
                tone="primary"
                icon={ShoppingBasket}
                label={t('recipes.card.missing', { count: missingCount })}
              />
            )}
            {expiringCount > 0 && (
              <Badge
                tone="warning"
                icon={Leaf}
                label={t('recipes.card.expiring', { count: expiringCount })}
              />
            )}
          </View>
        </View>
      </TouchableCard>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View className="absolute right-1" style={{ top: SCENE_HEIGHT + 2 }}>
        <SaveButton recipe={recipe} variant="plain" />
      </View>
    </View>
  );
}
