import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useRuntime();
  const hasUnsentEdits = useAppSelector(state => state.queue.edits.length > 0);
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>(
    'idle',
  );
  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone="neutral" />}
        title={t('settings.signOut')}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        isOpen={step !== 'idle'}
        onClose={() => setStep('idle')}
        title={t('settings.signOutTitle')}
        message={t(
          hasUnsentEdits
            ? 'settings.signOutWithEdits'
            : 'settings.signOutMessage',
        )}
        confirmLabel={t('settings.signOut')}
        isLoading={step === 'signingOut'}
        onConfirm={() => {
          setStep('signingOut');
          void signOut();
        }}
      />
    </>
  );
}
