import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import type { Location } from '../../services/api/generated';
import { selectActiveItems, selectLocationCounts } from '../../store/pantry';
import type { ColorName } from '../../theme/colors';
import { LOCATIONS } from '../../utils/pantryDraft';

const LOCATION_ICONS: Record<Location, { icon: LucideIcon; color: ColorName }> =
  {
    fridge: { icon: Refrigerator, color: 'info' },
    freezer: { icon: Snowflake, color: 'info' },
    pantry: { icon: Archive, color: 'warning' },
    other: { icon: Package, color: 'success' },
  };

export function LocationCounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useAppSelector(selectLocationCounts);
  const count = useAppSelector(state => selectActiveItems(state).length);
  const openPantry = (location?: Location) =>
    navigation.navigate('Tabs', { screen: 'Pantry', params: { location } });

  return (
    <Section
      title={t('home.atHome')}
      action={
        <TextButton
          label={t('common.itemCount', { count })}
          onPress={openPantry}
        />
      }
    >
      <Card className="flex-row px-1">
        {LOCATIONS.map(location => (
          <Touchable
            key={location}
            onPress={() => openPantry(location)}
            className="shrink grow items-center py-3.5"
          >
            <Icon {...LOCATION_ICONS[location]} />
            <Typography variant="headline">{counts[location]}</Typography>
            <Typography
              variant="caption"
              color="foreground-muted"
              className="text-center"
            >
              {t(`pantry.location.${location}`)}
            </Typography>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}
