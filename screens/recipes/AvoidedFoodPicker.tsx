import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { FoodPicture, FoodTile } from '../../components/FoodPicture';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SearchInput } from '../../components/SearchInput';
import { Typography } from '../../components/Typography';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useLanguage } from '../../hooks/useLanguage';
import { getFoodName, searchFoods } from '../../utils/foodSearch';

const MAX_MATCH_COUNT = 8;

interface AvoidedFoodPickerProps {
  foodIds: string[];
  onToggle(foodId: string): void;
}

export function AvoidedFoodPicker({
  foodIds,
  onToggle,
}: AvoidedFoodPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const [query, setQuery] = useState('');
  const matches = searchFoods(foodIndex, query, MAX_MATCH_COUNT);

  function addFood(foodId: string): void {
    setQuery('');
    if (!foodIds.includes(foodId)) {
      onToggle(foodId);
    }
  }

  return (
    <>
      <SearchInput
        label={t('recipes.avoid.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map(food => (
            <Chip
              key={food.id}
              leading={<FoodPicture foodId={food.id} size={22} />}
              label={getFoodName(food, language)}
              onPress={() => addFood(food.id)}
            />
          ))}
        </ChipRow>
      )}
      {matches.length === 0 && query.trim() !== '' && (
        <Typography variant="caption" color="foreground-muted">
          {t('recipes.avoid.noMatch')}
        </Typography>
      )}
      {foodIds.length > 0 && (
        <RowGroup>
          {foodIds.map(foodId => {
            const food = foodIndex.get(foodId)?.food;
            const name = food ? getFoodName(food, language) : foodId;
            return (
              <ListRow
                key={foodId}
                leading={<FoodTile foodId={foodId} size={40} />}
                title={name}
                trailing={
                  <IconButton
                    variant="plain"
                    icon={X}
                    label={t('recipes.avoid.remove', { name })}
                    onPress={() => onToggle(foodId)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
