import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import type { RecipeNutrition } from '../../services/api/generated';

export function NutritionCard({ nutrition }: { nutrition: RecipeNutrition }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const entries = [
    { label: 'kcal', value: formatNumber(nutrition.kcal) },
    {
      label: t('recipes.nutrient.protein'),
      value: formatQuantity(nutrition.proteinG, 'g'),
    },
    {
      label: t('recipes.nutrient.fat'),
      value: formatQuantity(nutrition.fatG, 'g'),
    },
    {
      label: t('recipes.nutrient.carbs'),
      value: formatQuantity(nutrition.carbsG, 'g'),
    },
    {
      label: t('recipes.nutrient.salt'),
      value: formatQuantity(nutrition.saltG, 'g'),
    },
  ];

  return (
    <Card className="flex-row flex-wrap gap-y-2 px-1 py-3">
      {entries.map(({ label, value }) => (
        <View key={label} accessible className="grow items-center px-0.5">
          <Typography variant="title">{value}</Typography>
          <Typography variant="caption" color="foreground-muted">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
