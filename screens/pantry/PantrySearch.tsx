import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '../../components/SearchInput';

interface PantrySearchProps {
  itemCount: number;
  initialText: string;
  onSearch(text: string): void;
}

/** Holds the typed text, so that a keystroke renders this field first and the screen afterwards. */
export function PantrySearch({
  itemCount,
  initialText,
  onSearch,
}: PantrySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  return (
    <SearchInput
      label={t('pantry.search', { count: itemCount })}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        startTransition(() => onSearch(nextText));
      }}
    />
  );
}
