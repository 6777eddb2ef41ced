import { CookedReviewScreen } from '../../screens/recipes/CookedReviewScreen';
import { CookingScreen } from '../../screens/recipes/CookingScreen';
import { FoodsToAvoidScreen } from '../../screens/recipes/FoodsToAvoidScreen';
import { RecipeDetailScreen } from '../../screens/recipes/RecipeDetailScreen';
import type { Recipe } from '../../services/api/generated';
import { MODAL_OPTIONS, Stack } from '../stack';

/** Screens take the whole recipe, so that it stays open after it leaves the user's collection. */
export type RecipesParamList = {
  RecipeDetail: { recipe: Recipe };
  Cooking: { recipe: Recipe; servings: number };
  CookedReview: { recipe: Recipe; servings: number };
  FoodsToAvoid: undefined;
};

export const recipesRoutes = (
  <>
    <Stack.Screen name="RecipeDetail" getComponent={() => RecipeDetailScreen} />
    <Stack.Screen
      name="Cooking"
      getComponent={() => CookingScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="CookedReview" getComponent={() => CookedReviewScreen} />
    <Stack.Screen name="FoodsToAvoid" getComponent={() => FoodsToAvoidScreen} />
  </>
);
