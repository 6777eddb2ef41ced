import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { PageIntro } from '../../components/PageIntro';
import { ScrollScreen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import {
  getDeductionUpdate,
  getRestoreUpdate,
  selectActiveItems,
  updatePantryItems,
} from '../../store/pantry';
import { DeductionRow } from './DeductionRow';
import { buildDeductions, type DeductionEdits } from './deductions';
import { RecipeScene } from './RecipeScene';
import { useProposedDeductions } from './useProposedDeductions';

export function CookedReviewScreen({
  navigation,
  route,
}: ScreenProps<'CookedReview'>) {
  const { recipe, servings } = route.params;
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const dispatch = useAppDispatch();
  const { proposals, error, loadProposals } = useProposedDeductions(
    recipe.id,
    servings,
  );
  const activeItems = useAppSelector(selectActiveItems);
  const isReadOnly = useAppSelector(state =>
    selectIsReadOnly(state, selectPantryId(state)),
  );
  const [edits, setEdits] = useState<DeductionEdits>({});
  const isAppliedRef = useRef(false);
  const deductions = buildDeductions(proposals ?? [], activeItems, edits);
  const selected = deductions.filter(deduction => deduction.isSelected);

  function applyDeductions(): void {
    // The button stays pressable while the screen slides out.
    if (isAppliedRef.current) {
      return;
    }
    isAppliedRef.current = true;
    navigation.popToTop();
    dispatch(
      updatePantryItems(
        selected.map(({ item, amount }) =>
          getDeductionUpdate(item, amount ?? 0),
        ),
      ),
    );
    const undo = () =>
      dispatch(
        updatePantryItems(selected.map(({ item }) => getRestoreUpdate(item))),
      );
    showToast(t('recipes.review.applied'), [
      { label: t('common.undo'), onPress: undo },
    ]);
  }

  const intro = (
    <>
      {!isShortScreen && (
        <RecipeScene recipe={recipe} height={132} className="rounded-card" />
      )}
      <PageIntro
        title={t('recipes.review.title')}
        message={t('recipes.review.message', { count: servings })}
      />
    </>
  );

  if (!proposals) {
    return (
      <ScrollScreen header={<TopBar />}>
        {error ? (
          <ErrorView error={error} onRetry={loadProposals} />
        ) : (
          <>
            {intro}
            <SkeletonRows />
          </>
        )}
      </ScrollScreen>
    );
  }

  const doneButton = (
    <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
  );
  if (isReadOnly || deductions.length === 0) {
    return (
      <ScrollScreen header={<TopBar />}>
        <EmptyView
          picture="fork_and_knife_with_plate"
          tone="success"
          title={t('recipes.review.title')}
          message={t(
            isReadOnly ? 'errors.read_only' : 'recipes.review.nothing',
          )}
        >
          {doneButton}
        </EmptyView>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<TopBar />}
      footer={
        selected.length === 0 ? (
          doneButton
        ) : (
          <Button
            label={t('recipes.review.apply', { count: selected.length })}
            onPress={applyDeductions}
          />
        )
      }
    >
      {intro}
      <RowGroup>
        {deductions.map(deduction => {
          const { id } = deduction.item;
          return (
            <DeductionRow
              key={id}
              deduction={deduction}
              onChange={edit =>
                setEdits({ ...edits, [id]: { ...edits[id], ...edit } })
              }
            />
          );
        })}
      </RowGroup>
    </ScrollScreen>
  );
}
