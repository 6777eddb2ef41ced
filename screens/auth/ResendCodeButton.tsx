import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { showErrorToast, showToast } from '../../services/toast';

export function ResendCodeButton({ onSend }: { onSend(): Promise<unknown> }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const [isSending, setIsSending] = useState(false);

  async function sendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onSend();
      showToast(t('auth.code.resent'));
    } catch (error) {
      showErrorToast(formatError(error));
    }
    setIsSending(false);
  }

  return (
    <TextButton
      label={t('auth.code.resend')}
      isDisabled={isSending}
      onPress={sendCode}
    />
  );
}
