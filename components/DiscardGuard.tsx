import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Set `current` to true just before leaving the screen after a save. */
  isSavedRef: RefObject<boolean>;
  onDiscard?(): void;
}

/** Asks before the back button or gesture discards what the user entered. */
export function DiscardGuard({
  hasUnsavedChanges,
  isSavedRef,
  onDiscard,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    isSavedRef.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
