import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LabelledGroup } from '../../components/Section';
import { LEGAL_DOCUMENTS } from '../account/legalDocuments';

const ICONS = {
  terms: FileText,
  privacy: ShieldCheck,
  credits: HeartHandshake,
};

export function AboutSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LabelledGroup label={t('settings.about')}>
      <RowGroup>
        {LEGAL_DOCUMENTS.map(document => (
          <ListRow
            key={document}
            leading={<IconTile icon={ICONS[document]} tone="neutral" />}
            title={t(`account.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </RowGroup>
    </LabelledGroup>
  );
}
