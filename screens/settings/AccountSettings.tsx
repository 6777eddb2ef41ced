import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LabelledGroup } from '../../components/Section';
import { SignOutRow } from './SignOutRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LabelledGroup label={t('settings.account')}>
      <RowGroup>
        <SignOutRow />
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('account.delete.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </LabelledGroup>
  );
}
