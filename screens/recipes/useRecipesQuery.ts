import { useAppSelector } from '../../hooks/useStore';
import { useListRecipesQuery } from '../../services/api/generated';
import { selectRecipesQueryArgument } from '../../store/recipeSelectors';

/** Keeps the stored collection current while mounted. Only the query's `data` has health notes. */
export function useRecipesQuery() {
  return useListRecipesQuery(useAppSelector(selectRecipesQueryArgument));
}
