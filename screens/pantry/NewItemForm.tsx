import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DraftFormFields } from '../../components/DraftFormFields';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { TopBar } from '../../components/TopBar';
import { useDraftForm, type DraftFields } from '../../hooks/useDraftForm';
import { usePantryActions } from '../../hooks/usePantryActions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPantryId } from '../../store/account';
import { addPantryItems } from '../../store/pantry';
import type { PantryDraft } from '../../utils/pantryDraft';
import { DraftDiscardGuard } from './DraftDiscardGuard';

interface NewItemFormProps {
  initialDraft: PantryDraft;
  /** The name that "Save and add another" saved last. */
  previousName?: string;
  onAddAnother(savedName: string): void;
}

export function NewItemForm({
  initialDraft,
  previousName,
  onAddAnother,
}: NewItemFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pantryId = useAppSelector(selectPantryId);
  const { addItem } = usePantryActions();
  const draftForm = useDraftForm(initialDraft);
  const isSavedRef = useRef(false);

  /** Ignores a second tap that lands before the form has closed. */
  const handleSave = (save: (draft: PantryDraft) => void) =>
    draftForm.form.handleSubmit((fields: DraftFields) => {
      if (!isSavedRef.current) {
        isSavedRef.current = true;
        save({ ...initialDraft, ...fields });
      }
    });

  const saveAndClose = handleSave(draft => {
    addItem(draft);
    navigation.goBack();
  });

  const saveAndAddAnother = handleSave(draft => {
    dispatch(addPantryItems([draft]));
    onAddAnother(draft.name);
  });

  function renderNotice() {
    if (previousName) {
      return (
        <Notice
          icon={Check}
          tone="success"
          message={t('pantry.toast.added', { name: previousName })}
        />
      );
    }
    if (initialDraft.source === 'barcode') {
      return (
        <Notice
          icon={ScanBarcode}
          tone="info"
          message={t('capture.barcode.notFound')}
        />
      );
    }
  }

  return (
    <ScrollScreen
      header={<TopBar title={t('pantry.form.addTitle')} />}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('pantry.form.saveAndAddAnother')}
            onPress={saveAndAddAnother}
          />
          <Button label={t('common.save')} onPress={saveAndClose} />
        </Columns>
      }
    >
      <DraftFormFields draftForm={draftForm} notice={renderNotice()} />
      <SharedBadge containerId={pantryId} />
      <DraftDiscardGuard draftForm={draftForm} isSavedRef={isSavedRef} />
    </ScrollScreen>
  );
}
