import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PictureName } from '../../assets/pictures';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Picture, resolvePictureName } from '../../components/Picture';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppSelector } from '../../hooks/useStore';
import { selectTonightRecipe } from '../../store/recipeSelectors';
import { TONES, type Tone } from '../../theme/colors';
import { countIngredients } from './ingredients';
import { DISH_TONES } from './RecipeScene';
import { useRecipesQuery } from './useRecipesQuery';

interface TonightCardProps {
  picture: PictureName;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  onPress(): void;
}

function TonightCard({
  picture,
  tone,
  title,
  subtitle,
  badge,
  onPress,
}: TonightCardProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <Section title={t('recipes.tonight.title')}>
      <TouchableCard
        onPress={onPress}
        className="flex-row items-center gap-3 p-3"
      >
        <View className={`rounded-card p-2.5 ${TONES[tone].backgroundClass}`}>
          <Picture name={picture} size={48} />
        </View>
        <View className="flex-1 items-start gap-0.5">
          <Typography variant={isShortScreen ? 'label' : 'title'}>
            {title}
          </Typography>
          <Typography variant="caption" color="foreground-muted">
            {subtitle}
          </Typography>
          {badge}
        </View>
        <Icon icon={ChevronRight} size={18} color="foreground-muted" />
      </TouchableCard>
    </Section>
  );
}

export function CookTonight() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoading } = useRecipesQuery();
  const recipe = useAppSelector(selectTonightRecipe);
  const hasCollection = useAppSelector(
    state => state.recipes.collection !== null,
  );

  if (!recipe) {
    return isLoading && !hasCollection ? (
      <Section title={t('recipes.tonight.title')}>
        <Skeleton>
          <SkeletonBlock className="h-24" />
        </Skeleton>
      </Section>
    ) : (
      <TonightCard
        picture="pot_of_food"
        tone="primary"
        title={t('recipes.intro.title')}
        subtitle={t('recipes.tonight.prompt')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Recipes' })}
      />
    );
  }

  const { missingCount, expiringCount } = countIngredients(recipe);
  const availability =
    missingCount > 0
      ? t('recipes.card.missing', { count: missingCount })
      : t('recipes.tonight.haveEverything');
  return (
    <TonightCard
      picture={resolvePictureName(recipe.picture)}
      tone={DISH_TONES[recipe.dishType]}
      title={recipe.title}
      subtitle={`${t('recipes.minutes', { count: recipe.minutes })} · ${availability}`}
      badge={
        expiringCount > 0 && (
          <Badge
            tone="success"
            icon={Leaf}
            label={t('recipes.card.expiring', { count: expiringCount })}
          />
        )
      }
      onPress={() => navigation.navigate('RecipeDetail', { recipe })}
    />
  );
}
