import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { FoodTile } from '../../components/FoodPicture';
import { ListRow } from '../../components/ListRow';
import { PictureCard } from '../../components/PictureCard';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectFood } from '../../store/catalog';
import { getFoodName } from '../../utils/foodSearch';
import type { DiscardedFood } from './savings';

function DiscardedFoodRow({ food }: { food: DiscardedFood }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogFood = useAppSelector(state => selectFood(state, food.foodId));
  return (
    <ListRow
      leading={<FoodTile foodId={food.foodId} size={48} />}
      title={catalogFood ? getFoodName(catalogFood, language) : food.name}
      subtitle={t('savings.timesDiscarded', { count: food.count })}
    />
  );
}

export function DiscardedFoods({ foods }: { foods: DiscardedFood[] }) {
  const { t } = useTranslation();
  if (foods.length === 0) {
    return (
      <PictureCard
        picture="party_popper"
        title={t('savings.noWaste.title')}
        message={t('savings.noWaste.message')}
      />
    );
  }
  return (
    <Section title={t('savings.mostDiscarded')}>
      <RowGroup>
        {foods.map(food => (
          <DiscardedFoodRow key={food.key} food={food} />
        ))}
      </RowGroup>
    </Section>
  );
}
