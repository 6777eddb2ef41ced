import { resolvePictureName } from '../../components/Picture';
import { PictureScene } from '../../components/PictureScene';
import type { DishType, Recipe } from '../../services/api/generated';
import type { Tone } from '../../theme/colors';

export const DISH_TONES: Record<DishType, Tone> = {
  soup: 'info',
  stew: 'primary',
  stir_fry: 'success',
  pan_fried: 'danger',
  baked: 'primary',
  steamed: 'info',
  rice: 'warning',
  noodles: 'warning',
  eggs: 'success',
  salad: 'success',
  sandwich: 'warning',
  sweet: 'danger',
};

interface RecipeSceneProps {
  recipe: Recipe;
  height: number;
  className?: string;
}

/** The dish among its main ingredients. A single one is drawn on both sides. */
export function RecipeScene({ recipe, ...props }: RecipeSceneProps) {
  const pictures = recipe.mainFoodPictures.map(resolvePictureName);
  return (
    <PictureScene
      picture={resolvePictureName(recipe.picture)}
      sidePictures={
        pictures.length === 1 ? [...pictures, ...pictures] : pictures
      }
      tone={DISH_TONES[recipe.dishType]}
      {...props}
    />
  );
}
