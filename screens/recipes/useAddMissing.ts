import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  useLazyListRecipePurchasesQuery,
  type Recipe,
} from '../../services/api/generated';
import { showErrorToast, showToast } from '../../services/toast';
import { selectIsReadOnly } from '../../store/account';
import { selectToday } from '../../store/device';
import { addPurchasesToList } from '../../store/recipeActions';
import { selectCurrentListId } from '../../store/shopping';
import { deleteItems } from '../../store/sync/edits';

export function useAddMissing(recipe: Recipe, servings: number) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { sync } = useRuntime();
  const dispatch = useAppDispatch();
  const runOnline = useOnlineAction();
  const today = useAppSelector(selectToday);
  const listId = useAppSelector(selectCurrentListId);
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, listId));
  const [fetchPurchases] = useLazyListRecipePurchasesQuery();
  const [isAdding, setIsAdding] = useState(false);

  async function addPurchases(): Promise<void> {
    setIsAdding(true);
    try {
      await sync.drainQueue();
      const purchases = await fetchPurchases({
        recipeId: recipe.id,
        today,
        servings,
      }).unwrap();
      const itemIds = dispatch(addPurchasesToList(recipe, purchases));
      if (itemIds.length > 0) {
        const undo = () => dispatch(deleteItems('list', listId, itemIds));
        showToast(t('recipes.detail.added', { count: itemIds.length }), [
          { label: t('common.undo'), onPress: undo },
        ]);
      }
    } catch (error) {
      showErrorToast(formatError(error));
    }
    setIsAdding(false);
  }

  return {
    isAdding,
    addMissing: () =>
      isReadOnly
        ? showErrorToast(t('errors.read_only'))
        : runOnline(addPurchases),
  };
}
