import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { deleteItems } from '../../store/sync/edits';
import { DraftReview } from './DraftReview';
import { MissedItems } from './MissedItems';
import { addRow, createRow } from './reviewRows';
import { useReviewRows } from './useReviewRows';

/** Reviews drafts that another screen made, such as the checked items of a shopping list. */
export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { drafts, listItems } = route.params;
  const review = useReviewRows(() =>
    drafts
      .map((draft, index) =>
        createRow(draft, {
          listItemIds: listItems?.itemIdsByDraft[index] ?? [],
        }),
      )
      .reduce(addRow, []),
  );
  const [initialRows] = useState(review.rows);

  function deleteListItemsAndLeave(): void {
    if (listItems) {
      const itemIds = review.rows.flatMap(row => row.listItemIds);
      dispatch(deleteItems('list', listItems.listId, itemIds));
    }
    navigation.goBack();
  }

  return (
    <DraftReview
      review={review}
      title={t('capture.review.toAdd', { count: review.rows.length })}
      hasUnsavedChanges={review.rows.some(row => !initialRows.includes(row))}
      onConfirmed={deleteListItemsAndLeave}
    >
      <MissedItems onAdd={draft => review.addRow(createRow(draft))} />
    </DraftReview>
  );
}
