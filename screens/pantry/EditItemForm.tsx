import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DraftFormFields } from '../../components/DraftFormFields';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { TopBar } from '../../components/TopBar';
import { useDraftForm, type DraftFields } from '../../hooks/useDraftForm';
import { usePantryActions } from '../../hooks/usePantryActions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PantryItem } from '../../services/api/generated';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { selectPantryItem, updatePantryItems } from '../../store/pantry';
import { DraftDiscardGuard } from './DraftDiscardGuard';
import { ReadOnlyItem } from './ReadOnlyItem';
import { UseSomeSheet } from './UseSomeSheet';

/** Only changed fields are saved, which keeps another member's edit that synced while the form was open. */
function getChangedFields(
  original: PantryItem,
  fields: DraftFields,
): Partial<DraftFields> {
  const changes = Object.entries(fields).filter(
    ([name, value]) => original[name as keyof DraftFields] !== value,
  );
  return Object.fromEntries(changes);
}

interface ActiveItemFormProps {
  item: PantryItem;
  /** Runs `edit` and closes the form, once. */
  closeAfter(edit: () => void): void;
  isSavedRef: RefObject<boolean>;
}

function ActiveItemForm({ item, closeAfter, isSavedRef }: ActiveItemFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { archiveItem, deductFromItem, deleteItem } = usePantryActions();
  const pantryId = useAppSelector(selectPantryId);
  const [original] = useState(item);
  const [editedItem, setEditedItem] = useState(item);
  const [isUsing, setIsUsing] = useState(false);
  const draftForm = useDraftForm(original);
  const { handleSubmit } = draftForm.form;

  function saveChanges(fields: DraftFields): void {
    const changes = getChangedFields(original, fields);
    if (Object.keys(changes).length > 0) {
      dispatch(updatePantryItems([{ id: item.id, changes }]));
    }
  }

  const save = handleSubmit(fields => closeAfter(() => saveChanges(fields)));

  const startUsing = handleSubmit(fields => {
    setEditedItem({ ...item, ...getChangedFields(original, fields) });
    setIsUsing(true);
  });

  function finishUsing(edit: () => void): void {
    setIsUsing(false);
    closeAfter(() => {
      saveChanges(editedItem);
      edit();
    });
  }

  return (
    <ScrollScreen
      header={
        <TopBar
          title={t('pantry.form.editTitle')}
          action={
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              onPress={() => closeAfter(() => deleteItem(item))}
            />
          }
        />
      }
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('pantry.useSome.title')}
            onPress={startUsing}
          />
          <Button label={t('common.save')} onPress={save} />
        </Columns>
      }
    >
      <DraftFormFields draftForm={draftForm} />
      <SharedBadge containerId={pantryId} />
      <UseSomeSheet
        isOpen={isUsing}
        onClose={() => setIsUsing(false)}
        item={editedItem}
        onUse={amount => finishUsing(() => deductFromItem(editedItem, amount))}
        onDiscard={() =>
          finishUsing(() => archiveItem(editedItem, 'discarded'))
        }
      />
      <DraftDiscardGuard draftForm={draftForm} isSavedRef={isSavedRef} />
    </ScrollScreen>
  );
}

export function EditItemForm({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useAppSelector(state => selectPantryItem(state, itemId));
  const isReadOnly = useAppSelector(state =>
    selectIsReadOnly(state, selectPantryId(state)),
  );
  const isSavedRef = useRef(false);
  // Keeps the form on screen while it slides away after its item was deleted or used up.
  const [closingItem, setClosingItem] = useState<PantryItem>();
  const displayedItem = closingItem ?? item;

  function closeAfter(edit: () => void): void {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      setClosingItem(item);
      edit();
      navigation.goBack();
    }
  }

  if (displayedItem?.status !== 'active') {
    return (
      <ScrollScreen header={<TopBar />}>
        <EmptyView
          picture="basket"
          tone="warning"
          title={t('pantry.gone.title')}
          message={t('pantry.gone.message')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyView>
      </ScrollScreen>
    );
  }
  if (isReadOnly) {
    return <ReadOnlyItem item={displayedItem} />;
  }
  return (
    <ActiveItemForm
      item={displayedItem}
      closeAfter={closeAfter}
      isSavedRef={isSavedRef}
    />
  );
}
