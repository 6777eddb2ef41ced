import { useTranslation } from 'react-i18next';

import type { PantryItem } from '../services/api/generated';
import { showToast, type ToastAction } from '../services/toast';
import {
  addPantryItems,
  deletePantryItems,
  getArchiveUpdate,
  getDeductionUpdate,
  getRestoreUpdate,
  updatePantryItems,
  type ArchivedStatus,
} from '../store/pantry';
import { restockPantryItem } from '../store/shopping';
import type { PantryDraft } from '../utils/pantryDraft';
import { subtractQuantity } from '../utils/quantity';
import { useFormat } from './useFormat';
import { useAppDispatch } from './useStore';

/** Pantry edits that confirm with a toast and offer Undo. */
export function usePantryActions() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const dispatch = useAppDispatch();

  const createUndoAction = (onPress: () => void): ToastAction => ({
    label: t('common.undo'),
    onPress,
  });
  const createRestoreAction = (item: PantryItem) =>
    createUndoAction(() =>
      dispatch(updatePantryItems([getRestoreUpdate(item)])),
    );

  function archiveItem(item: PantryItem, status: ArchivedStatus): void {
    const restock = () => {
      dispatch(restockPantryItem(item));
      showToast(t('pantry.toast.addedToList', { name: item.name }));
    };
    dispatch(updatePantryItems([getArchiveUpdate(item, status)]));
    showToast(t(`pantry.toast.${status}`, { name: item.name }), [
      { label: t('pantry.addToList'), onPress: restock },
      createRestoreAction(item),
    ]);
  }

  return {
    archiveItem,
    addItem(draft: PantryDraft): void {
      const itemIds = dispatch(addPantryItems([draft]));
      showToast(t('pantry.toast.added', { name: draft.name }), [
        createUndoAction(() => dispatch(deletePantryItems(itemIds))),
      ]);
    },
    deductFromItem(item: PantryItem, amount: number): void {
      const remainder = subtractQuantity(item.quantity, amount);
      if (remainder === 0) {
        archiveItem(item, 'used');
        return;
      }
      dispatch(updatePantryItems([getDeductionUpdate(item, amount)]));
      showToast(
        t('pantry.toast.remaining', {
          name: item.name,
          amount: formatQuantity(remainder, item.unit),
        }),
        [createRestoreAction(item)],
      );
    },
    deleteItem(item: PantryItem): void {
      dispatch(deletePantryItems([item.id]));
      showToast(t('pantry.toast.deleted', { name: item.name }), [
        createUndoAction(() => dispatch(addPantryItems([item]))),
      ]);
    },
  };
}
