import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import type { RecipeNutrition } from '../../services/api/generated';

const NUTRIENTS = ['protein', 'fat', 'carbs', 'salt'] as const;

export function NutritionCard({ nutrition }: { nutrition: RecipeNutrition }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const entries = [
    {
      label: t('recipes.nutrient.energyUnit'),
      value: formatNumber(nutrition.kcal),
    },
    ...NUTRIENTS.map(nutrient => ({
      label: t(`recipes.nutrient.${nutrient}`),
      value: formatQuantity(nutrition[`${nutrient}G`], 'g'),
    })),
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
