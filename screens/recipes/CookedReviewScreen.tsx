import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { Notice } from '../../components/Notice';
import { PageIntro } from '../../components/PageIntro';
import { ScrollScreen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useLazyListRecipeDeductionsQuery } from '../../services/api/generated';
import { showToast } from '../../services/toast';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { selectToday } from '../../store/device';
import {
  getDeductionUpdate,
  getRestoreUpdate,
  selectActiveItems,
  updatePantryItems,
} from '../../store/pantry';
import { DeductionRow } from './DeductionRow';
import { buildDeductions, type DeductionEdits } from './deductions';

function useProposedDeductions(recipeId: string, servings: number) {
  const { sync } = useRuntime();
  const today = useAppSelector(selectToday);
  const [fetchDeductions, { currentData, error, isSuccess, isFetching }] =
    useLazyListRecipeDeductionsQuery();

  const loadProposals = useCallback(async () => {
    // Unsent edits would make the proposals wrong. If the server is unreachable, the query reports it.
    await Promise.allSettled([sync.drainQueue()]);
    await fetchDeductions({ recipeId, servings, today });
  }, [sync, fetchDeductions, recipeId, servings, today]);

  useEffect(() => {
    void loadProposals();
  }, [loadProposals]);

  // The cache may hold the proposals of an earlier visit, made for a different pantry.
  return {
    proposals: isSuccess && !isFetching ? currentData : undefined,
    error,
    loadProposals,
  };
}

export function CookedReviewScreen({
  navigation,
  route,
}: ScreenProps<'CookedReview'>) {
  const { recipe, servings } = route.params;
  const { t } = useTranslation();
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

  if (!proposals) {
    return (
      <ScrollScreen header={<TopBar />}>
        {error ? (
          <ErrorView error={error} onRetry={loadProposals} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollScreen>
    );
  }
  if (deductions.length === 0) {
    return (
      <ScrollScreen header={<TopBar />}>
        <EmptyView
          picture="fork_and_knife_with_plate"
          tone="success"
          title={t('recipes.review.title')}
          message={t('recipes.review.nothing')}
        >
          <Button
            label={t('common.done')}
            onPress={() => navigation.popToTop()}
          />
        </EmptyView>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<TopBar />}
      footer={
        <Button
          label={t('recipes.review.apply', { count: selected.length })}
          isDisabled={isReadOnly || selected.length === 0}
          onPress={applyDeductions}
        />
      }
    >
      <PageIntro
        title={t('recipes.review.title')}
        message={t('recipes.review.message', { count: servings })}
      />
      {isReadOnly && (
        <Notice icon={Lock} tone="warning" message={t('errors.read_only')} />
      )}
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
