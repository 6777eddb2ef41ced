import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useAppDispatch } from '../../hooks/useStore';
import type { ListItem } from '../../services/api/generated';
import { showErrorToast, showToast } from '../../services/toast';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { selectFood } from '../../store/catalog';
import type { RootState } from '../../store/reducer';
import { addListEntry } from '../../store/shopping';
import { addItems, deleteItems, updateItems } from '../../store/sync/edits';
import { selectItems } from '../../store/sync/selectors';
import type { ListEntry } from '../../utils/listEntry';
import { createDraft } from '../../utils/pantryDraft';
import {
  combineItems,
  getItemIds,
  summarizeGroup,
  type ItemGroup,
} from './shoppingRows';

/** Edits to one list, with their toasts. It subscribes to no state, so every row can use it. */
export function useListActions(listId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();

  const createUndoAction = (onPress: () => void) => ({
    label: t('common.undo'),
    onPress,
  });

  function setChecked(items: ListItem[], checked: boolean): void {
    const updates = items.map(({ id }) => ({ id, changes: { checked } }));
    dispatch(updateItems('list', listId, updates));
  }

  /** A toast or a sheet outlives its row, whose items someone else may have deleted. */
  function getCurrentItems(items: ListItem[]): ListItem[] {
    const currentItems = selectItems<'list'>(store.getState(), listId);
    return items.flatMap(({ id }) => currentItems.get(id) ?? []);
  }

  function moveToPantry(items: ListItem[]): void {
    const state = store.getState();
    const groups = combineItems(getCurrentItems(items));
    if (groups.length === 0) {
      showErrorToast(t('errors.not_found'));
    } else if (selectIsReadOnly(state, selectPantryId(state))) {
      showErrorToast(t('errors.read_only'));
    } else {
      const drafts = groups.map(group => {
        const { quantity, unit, foodId } = summarizeGroup(group);
        const food = selectFood(state, foodId);
        return createDraft(
          {
            name: group[0].name,
            foodId,
            quantity: quantity ?? undefined,
            unit: unit ?? undefined,
            // What the catalog does not know, such as dish soap, is not assumed to be chilled.
            location: food?.location ?? 'other',
          },
          food,
        );
      });
      navigation.navigate('Review', {
        drafts,
        listItems: { listId, itemIdsByDraft: groups.map(getItemIds) },
      });
    }
  }

  function deleteWithUndo(items: ListItem[], message: string): void {
    dispatch(deleteItems('list', listId, getItemIds(items)));
    showToast(message, [
      createUndoAction(() => dispatch(addItems('list', listId, items))),
    ]);
  }

  return {
    moveToPantry,
    addEntry(entry: ListEntry): void {
      const { name } = entry;
      const itemId = dispatch(addListEntry(entry));
      if (itemId === null) {
        showToast(t('shopping.toast.alreadyListed', { name }));
      } else {
        showToast(t('shopping.toast.added', { name }), [
          createUndoAction(() =>
            dispatch(deleteItems('list', listId, [itemId])),
          ),
        ]);
      }
    },
    toggleGroup(group: ItemGroup): void {
      const [{ name, checked }] = group;
      setChecked(group, !checked);
      if (!checked) {
        showToast(t('shopping.toast.checked', { name }), [
          {
            label: t('shopping.moveToPantry'),
            onPress: () => moveToPantry(group),
          },
          createUndoAction(() => setChecked(group, false)),
        ]);
      }
    },
    /** `entry` replaces the whole row, so the first item takes it and the others are deleted. */
    replaceGroup(group: ItemGroup, entry: ListEntry): void {
      const [first, ...others] = getCurrentItems(group);
      if (!first) {
        return showErrorToast(t('errors.not_found'));
      }
      dispatch(updateItems('list', listId, [{ id: first.id, changes: entry }]));
      dispatch(deleteItems('list', listId, getItemIds(others)));
    },
    deleteGroup: (group: ItemGroup) =>
      deleteWithUndo(
        group,
        t('shopping.toast.deleted', { name: group[0].name }),
      ),
    clearBasket: (items: ListItem[]) =>
      deleteWithUndo(items, t('shopping.toast.basketCleared')),
  };
}
