import { View } from 'react-native';

import { useAppSelector } from '../hooks/useStore';
import type { Category } from '../services/api/generated';
import { selectFood } from '../store/catalog';
import { TONES, type Tone } from '../theme/colors';
import { Picture, resolvePictureName } from './Picture';

const CATEGORY_TONES: Record<Category, Tone> = {
  vegetables: 'success',
  fruit: 'primary',
  meat: 'danger',
  seafood: 'info',
  dairy: 'info',
  chilled: 'success',
  bakery: 'warning',
  grains: 'warning',
  canned: 'neutral',
  condiments: 'primary',
  spices: 'neutral',
  snacks: 'warning',
  drinks: 'info',
  frozen: 'info',
};

const PICTURE_TO_TILE_RATIO = 0.68;
const RADIUS_TO_TILE_RATIO = 0.3;

interface FoodPictureProps {
  foodId: string | null;
  size: number;
}

export function FoodPicture({ foodId, size }: FoodPictureProps) {
  const picture = useAppSelector(state => selectFood(state, foodId)?.picture);
  return <Picture name={resolvePictureName(picture)} size={size} />;
}

/** The food's picture on a tile that is tinted by its category. */
export function FoodTile({ foodId, size }: FoodPictureProps) {
  const category = useAppSelector(state => selectFood(state, foodId)?.category);
  const { backgroundClass } =
    TONES[category ? CATEGORY_TONES[category] : 'neutral'];
  return (
    <View
      className={`items-center justify-center ${backgroundClass}`}
      style={{
        width: size,
        height: size,
        borderRadius: size * RADIUS_TO_TILE_RATIO,
      }}
    >
      <FoodPicture
        foodId={foodId}
        size={Math.round(size * PICTURE_TO_TILE_RATIO)}
      />
    </View>
  );
}
