import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { findFoodByName } from '../../utils/foodSearch';
import { createDraft, type PantryDraft } from '../../utils/pantryDraft';
import type { Suggestion } from '../../utils/suggestions';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { QuickAddSheet } from './QuickAddSheet';

interface MissedItemsProps {
  /** The lines that recognition judged not to be food. */
  skippedLines?: string[];
  purchaseDate?: PantryDraft['purchaseDate'];
  /** Shown beside "Add an item". */
  action?: ReactNode;
  onAdd(draft: PantryDraft): void;
}

/** Adds what recognition missed: by name, or from the lines that it left out. */
export function MissedItems({
  skippedLines = [],
  purchaseDate,
  action,
  onAdd,
}: MissedItemsProps) {
  const { t } = useTranslation();
  const foodIndex = useFoodIndex();
  const [isAdding, setIsAdding] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [lines, setLines] = useState(() => [...new Set(skippedLines)]);

  function addSuggestion({ name, foodId, recentItem }: Suggestion): void {
    const food = foodId
      ? foodIndex.get(foodId)?.food
      : findFoodByName(foodIndex, name);
    const { unit, location } = recentItem ?? {};
    onAdd(createDraft({ name, unit, location, purchaseDate }, food));
  }

  function addLine(line: string): void {
    const name = [...line].slice(0, MAX_NAME_LENGTH).join('').trim();
    addSuggestion({ name, foodId: null });
    setLines(lines.filter(otherLine => otherLine !== line));
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <TextButton
          icon={Plus}
          label={t('capture.review.addItem')}
          onPress={() => setIsAdding(true)}
        />
        {action}
        {lines.length > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-touch flex-row items-center gap-2"
          >
            <Typography variant="caption" color="foreground-muted">
              {t('capture.review.leftOut', { count: lines.length })}
            </Typography>
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color="foreground-muted"
            />
          </Touchable>
        )}
      </View>
      {isExpanded && lines.length > 0 && (
        <RowGroup>
          {lines.map(line => (
            <Touchable
              key={line}
              aria-label={t('capture.review.addBack', { text: line })}
              onPress={() => addLine(line)}
              className="min-h-12 flex-row items-center gap-3 py-2"
            >
              <Typography className="flex-1">{line}</Typography>
              <Icon icon={Plus} color="primary" />
            </Touchable>
          ))}
        </RowGroup>
      )}
      <QuickAddSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdd={addSuggestion}
      />
    </View>
  );
}
