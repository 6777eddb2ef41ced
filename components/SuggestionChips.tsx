import {
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from 'react';

import { useFoodIndex } from '../hooks/useFoodIndex';
import { useLanguage } from '../hooks/useLanguage';
import { useAppSelector } from '../hooks/useStore';
import { selectRecentItems } from '../store/pantry';
import { getSuggestions, type Suggestion } from '../utils/suggestions';
import { Chip, ChipRow } from './Chip';
import { FoodPicture } from './FoodPicture';

interface SuggestionChipsProps {
  /** Null hides the chips. Unlike mounting, showing them again does not delay a keystroke. */
  text: string | null;
  onSelect(suggestion: Suggestion): void;
}

const Chips = memo(function ChipsContent({
  text,
  onSelect,
}: SuggestionChipsProps & { text: string }) {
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
});

/** Autocomplete for a food name. It renders after the keystroke, so it never delays typing. */
export function SuggestionChips({ text, onSelect }: SuggestionChipsProps) {
  // A stable callback lets `Chips` skip the keystroke's own render.
  const onSelectRef = useRef(onSelect);
  useLayoutEffect(() => {
    onSelectRef.current = onSelect;
  });
  const selectSuggestion = useCallback(
    (suggestion: Suggestion) => onSelectRef.current(suggestion),
    [],
  );

  const deferredText = useDeferredValue(text);

  return text === null || deferredText === null ? null : (
    <Chips text={deferredText} onSelect={selectSuggestion} />
  );
}
