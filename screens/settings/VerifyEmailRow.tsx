import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/account';

/** Renders until the email is verified. */
export function VerifyEmailRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { emailVerified } = useAppSelector(selectProfile);
  return emailVerified ? null : (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={MailCheck} tone="warning" />}
        title={t('auth.verify.title')}
        subtitle={t('auth.verify.reason')}
        onPress={() => navigation.navigate('VerifyEmail')}
      />
    </RowGroup>
  );
}
