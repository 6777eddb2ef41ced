import { useFoodIndex } from '../hooks/useFoodIndex';
import { useLanguage } from '../hooks/useLanguage';
import { useAppSelector } from '../hooks/useStore';
import { selectRecentItems } from '../store/pantry';
import { getSuggestions, type Suggestion } from '../utils/suggestions';
import { Chip, ChipRow } from './Chip';
import { FoodPicture } from './FoodPicture';

interface SuggestionChipsProps {
  text: string;
  onSelect(suggestion: Suggestion): void;
}

/** Autocomplete for a food name, from the pantry's history and the catalog. */
export function SuggestionChips({ text, onSelect }: SuggestionChipsProps) {
  const recentItems = useAppSelector(selectRecentItems);
  const suggestions = getSuggestions(
    text,
    recentItems,
    useFoodIndex(),
    useLanguage(),
  );
  return suggestions.length > 0 ? (
    <ChipRow>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.name}
          label={suggestion.name}
          leading={<FoodPicture foodId={suggestion.foodId} size={22} />}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  ) : null;
}
