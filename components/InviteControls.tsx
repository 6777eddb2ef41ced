import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineAction } from '../hooks/useOnlineAction';
import { useServices } from '../hooks/useRuntime';
import { showToast } from '../services/toast';
import { Button } from './Button';
import { Columns } from './Columns';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { InviteEmailForm } from './InviteEmailForm';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

interface InviteControlsProps {
  code: string;
  /** The text for the share sheet, which contains the code. */
  shareMessage: string;
  onSendEmail(email: string): Promise<unknown>;
  onRegenerate(): Promise<unknown>;
}

/** The invite code of a list or a family, and every way to pass it on. */
export function InviteControls({
  code,
  shareMessage,
  onSendEmail,
  onRegenerate,
}: InviteControlsProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const runOnline = useOnlineAction();
  const [openSheet, setOpenSheet] = useState<'email' | 'regenerate' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const characters = [...code];

  function copyCode(): void {
    sharing.copyText(code);
    showToast(t('family.invite.copied'));
  }

  return (
    <View className="-mb-2 gap-2">
      <View
        accessible
        role="img"
        aria-label={t('family.invite.codeLabel', {
          code: characters.join(' '),
        })}
        className="flex-row justify-center gap-1.5 pb-2"
      >
        {characters.map((character, index) => (
          <View
            key={index}
            className="h-14 max-w-12 flex-1 items-center justify-center rounded-xl bg-surface-muted"
          >
            <Typography variant="headline" maxFontSizeMultiplier={1.3}>
              {character}
            </Typography>
          </View>
        ))}
      </View>
      <Columns>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('family.invite.copy')}
          onPress={copyCode}
        />
        <Button
          icon={Share}
          label={t('family.invite.share')}
          onPress={() => sharing.shareText(shareMessage)}
        />
      </Columns>
      <Columns>
        <TextButton
          variant="captionStrong"
          label={t('family.invite.byEmail')}
          onPress={() => runOnline(() => setOpenSheet('email'))}
        />
        <TextButton
          variant="captionStrong"
          label={t('family.invite.newCode')}
          onPress={() => runOnline(() => setOpenSheet('regenerate'))}
        />
      </Columns>
      <Sheet
        isOpen={openSheet === 'email'}
        onClose={closeSheet}
        title={t('family.invite.byEmail')}
      >
        <InviteEmailForm onSend={onSendEmail} onSent={closeSheet} />
      </Sheet>
      <ConfirmRequestSheet
        isOpen={openSheet === 'regenerate'}
        onClose={closeSheet}
        title={t('family.invite.newCodeTitle')}
        message={t('family.invite.newCodeMessage')}
        confirmLabel={t('family.invite.newCode')}
        onConfirm={onRegenerate}
      />
    </View>
  );
}
