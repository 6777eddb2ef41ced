import CreditCard from 'lucide-react-native/icons/credit-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { IconTile } from '../../components/Icon';
import { ScrollScreen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/account';
import { ExportDataRow } from './ExportDataRow';
import { useDeleteAccount } from './useDeleteAccount';

const CONSEQUENCES = [
  { name: 'data', icon: Trash, tone: 'danger' },
  { name: 'subscription', icon: CreditCard, tone: 'warning' },
  { name: 'family', icon: Users, tone: 'info' },
  { name: 'lists', icon: ListChecks, tone: 'info' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email, familyId } = useAppSelector(selectProfile);
  const runOnline = useOnlineAction();
  const { deleteAccount, willPromptApple } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequences = CONSEQUENCES.filter(
    ({ name }) => name !== 'family' || familyId !== null,
  );

  return (
    <ScrollScreen header={<TopBar title={t('account.delete.title')} />}>
      <RowGroup>
        {consequences.map(({ name, icon, tone }) => (
          <View key={name} className="flex-row items-start gap-3 py-4">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1 gap-0.5">
              <Typography variant="label">
                {t(`account.delete.${name}.title`)}
              </Typography>
              <Typography variant="caption" color="foreground-muted">
                {t(`account.delete.${name}.body`)}
              </Typography>
            </View>
          </View>
        ))}
      </RowGroup>
      <RowGroup>
        <ExportDataRow />
      </RowGroup>
      <Button
        variant="danger"
        label={t('account.delete.start')}
        onPress={() => runOnline(() => setIsConfirming(true))}
        className="mt-auto"
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.delete.confirmTitle')}
        message={t(
          willPromptApple
            ? 'account.delete.confirmMessageWithApple'
            : 'account.delete.confirmMessage',
          { email },
        )}
        confirmLabel={t('account.delete.confirm')}
        onConfirm={deleteAccount}
      />
    </ScrollScreen>
  );
}
