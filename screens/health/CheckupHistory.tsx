import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import type { Checkup } from '../../services/api/generated';
import { countValues } from './measures';
import { useLabFormat } from './useLabFormat';

const SOURCE_ICONS = { pdf: FileText, photo: Image, manual: Pencil };

export function CheckupHistory({ checkups }: { checkups: Checkup[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatVisitDate } = useLabFormat();

  return (
    <Section
      title={t('health.history')}
      action={
        <View className="flex-row items-center gap-1">
          <Icon icon={Lock} size={13} color="foreground-muted" />
          <Typography variant="captionStrong" color="foreground-muted">
            {t('health.private')}
          </Typography>
        </View>
      }
    >
      <RowGroup>
        {checkups.map(({ id, date, values, source }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={SOURCE_ICONS[source]} tone="info" />}
            title={formatVisitDate(date)}
            subtitle={`${t('health.valueCount', { count: countValues(values) })} · ${t(`health.source.${source}`)}`}
            onPress={() => navigation.navigate('Checkup', { checkupId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
