import { selectFoodIndex } from '../store/catalog';
import type { FoodIndex } from '../utils/foodSearch';
import { useLanguage } from './useLanguage';
import { useAppSelector } from './useStore';

export function useFoodIndex(): FoodIndex {
  const language = useLanguage();
  return useAppSelector(state => selectFoodIndex(state, language));
}
