import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyView } from '../../components/EmptyView';
import { PageIntro } from '../../components/PageIntro';
import { ScrollScreen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { SyncNotices } from '../../components/SyncNotices';
import { TextButton } from '../../components/TextButton';
import { TopBar } from '../../components/TopBar';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { showToast } from '../../services/toast';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { addPantryItems, selectActiveItems } from '../../store/pantry';
import { SPRING } from '../../theme/effects';
import { DraftCard, formatSourceTexts } from './DraftCard';
import { DraftSheet } from './DraftSheet';
import { indexHeldAmounts, type ReviewRow } from './reviewRows';
import type { ReviewRows } from './useReviewRows';

const ROW_TRANSITION = LinearTransition.duration(SPRING.duration);

interface DraftReviewProps {
  review: ReviewRows;
  title: string;
  hint?: string;
  /** Whether leaving without confirming asks first. */
  hasUnsavedChanges: boolean;
  /** Called after the drafts are added to the pantry. It must leave the screen. */
  onConfirmed(): void;
  onDiscard?(): void;
  /** Shown below the drafts. */
  children: ReactNode;
}

/** The screen on which drafts from any source are edited and confirmed. */
export function DraftReview({
  review: { rows, editRow, removeRows },
  title,
  hint,
  hasUnsavedChanges,
  onConfirmed,
  onDiscard,
  children,
}: DraftReviewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pantryId = useAppSelector(selectPantryId);
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, pantryId));
  const isSavedRef = useRef(false);
  // Once saved, the drafts must not be flagged as held while the screen animates out.
  const items = useAppSelector(
    selectActiveItems,
    (a, b) => isSavedRef.current || a === b,
  );
  const getHeldAmounts = useMemo(() => indexHeldAmounts(items), [items]);
  const [editor, setEditor] = useState<{ key: number; row: ReviewRow }>();

  // A fridge photo shows food that may be in the pantry already, not food that was just bought.
  const heldFridgeRows = rows.filter(
    ({ draft }) => draft.source === 'fridge' && getHeldAmounts(draft),
  );
  const hasEstimates = rows.some(
    ({ draft }) => draft.isExpiryEstimated && draft.expiryDate,
  );

  function removeWithUndo(removedRows: ReviewRow[], name: string): void {
    showToast(t('capture.review.removed', { name }), [
      { label: t('common.undo'), onPress: removeRows(removedRows) },
    ]);
  }

  function confirmDrafts(): void {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      dispatch(addPantryItems(rows.map(row => row.draft)));
      showToast(t('capture.review.added', { count: rows.length }));
      onConfirmed();
    }
  }

  return (
    <ScrollScreen
      header={<TopBar />}
      footer={
        rows.length > 0 && (
          <Button
            label={t('capture.review.confirm', { count: rows.length })}
            isDisabled={isReadOnly}
            onPress={confirmDrafts}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <View>
          <EmptyView
            picture="basket"
            title={t('capture.review.empty.title')}
            message={t('capture.review.empty.message')}
          />
        </View>
      ) : (
        <PageIntro
          title={title}
          message={
            hint ??
            t(`capture.review.${hasEstimates ? 'hintEstimates' : 'hint'}`)
          }
        />
      )}
      <SharedBadge containerId={pantryId} />
      <SyncNotices containerId={pantryId} />
      <View className="gap-2">
        {heldFridgeRows.length > 0 && (
          <TextButton
            label={t('capture.review.removeHeld')}
            className="-mt-2 self-start"
            onPress={() =>
              removeWithUndo(
                heldFridgeRows,
                t('common.itemCount', { count: heldFridgeRows.length }),
              )
            }
          />
        )}
        {rows.map(row => (
          <Animated.View key={row.id} layout={ROW_TRANSITION}>
            <DraftCard
              row={row}
              heldAmounts={getHeldAmounts(row.draft)}
              onPress={() => setEditor({ key: (editor?.key ?? 0) + 1, row })}
              onRemove={() => removeWithUndo([row], row.draft.name)}
            />
          </Animated.View>
        ))}
        {children}
      </View>
      {editor && (
        <DraftSheet
          key={editor.key}
          title={t('pantry.form.editTitle')}
          hint={formatSourceTexts(editor.row, t)}
          draft={editor.row.draft}
          onSave={draft => editRow(editor.row.id, draft)}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges && !isReadOnly}
        isSavedRef={isSavedRef}
        onDiscard={onDiscard}
      />
    </ScrollScreen>
  );
}
