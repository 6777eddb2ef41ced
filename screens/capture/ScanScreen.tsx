import { useTranslation } from 'react-i18next';

import { ScanStatusScreen } from '../../components/ScanStatusScreen';
import { TopBar } from '../../components/TopBar';
import { useScan } from '../../hooks/useScans';
import type { ScreenProps } from '../../navigation/types';
import { getScanStatus } from '../../utils/scan';
import { ScanReview } from './ScanReview';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const scan = useScan(route.params.scanId);
  if (!scan || scan.kind === 'checkup') {
    return null;
  }

  const { id, kind, job } = scan;
  if (job && getScanStatus(scan) === 'ready') {
    return <ScanReview scanId={id} job={job} source={kind} />;
  }
  return (
    <ScanStatusScreen
      scan={scan}
      header={<TopBar title={t(`capture.kind.${kind}`)} />}
      onRecapture={() =>
        kind === 'voice'
          ? navigation.replace('Voice')
          : navigation.replace('Photo', { kind })
      }
      onEnterByHand={() => navigation.replace('ItemForm')}
    />
  );
}
