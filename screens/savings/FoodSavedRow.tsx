import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectSavings } from './selectSavings';
import { useMonthLabels } from './useMonthLabels';

/** The Settings row, with the figure that the screen opens on. */
export function FoodSavedRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLabels = useMonthLabels();
  const { latestMonth } = useAppSelector(selectSavings);
  return (
    <ListRow
      leading={<IconTile icon={ChartColumn} tone="success" />}
      title={t('savings.title')}
      value={latestMonth && getLabels(latestMonth).result}
      onPress={() => navigation.navigate('FoodSaved')}
    />
  );
}
