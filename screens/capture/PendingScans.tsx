import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PendingScanCard } from '../../components/PendingScanCard';
import { usePendingScans } from '../../hooks/useScans';

/** The grocery scans that are still running or waiting for the user. */
export function PendingScans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return usePendingScans(['receipt', 'fridge', 'voice']).map(scan => (
    <PendingScanCard
      key={scan.id}
      scan={scan}
      title={t(`capture.kind.${scan.kind}`)}
      onPress={() => navigation.navigate('Scan', { scanId: scan.id })}
    />
  ));
}
