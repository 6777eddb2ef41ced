import { useTranslation } from 'react-i18next';

import { PageIntro } from '../../components/PageIntro';
import { ScanStatusScreen } from '../../components/ScanStatusScreen';
import { useScan } from '../../hooks/useScans';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { dismissScan } from '../../store/scanActions';
import { getScanStatus } from '../../utils/scan';
import { CheckupForm } from './CheckupForm';
import { HealthHeader } from './HealthHeader';
import { countValues } from './measures';

export function CheckupScanScreen({
  navigation,
  route,
}: ScreenProps<'CheckupScan'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scan = useScan(route.params.scanId);
  if (!scan) {
    return null;
  }

  if (!scan.job?.checkup || getScanStatus(scan) !== 'ready') {
    return (
      <ScanStatusScreen
        scan={scan}
        header={<HealthHeader title={t('health.scan.title')} />}
        onRecapture={() => navigation.popTo('Health', { isAdding: true })}
        onEnterByHand={() => navigation.replace('CheckupForm')}
      />
    );
  }
  return (
    <CheckupForm
      title={t('health.scan.title')}
      draft={scan.job.checkup}
      scanJobId={scan.job.id}
      onSaved={() => dispatch(dismissScan(scan.id))}
    >
      <PageIntro
        title={t('health.form.found', {
          count: countValues(scan.job.checkup.values),
        })}
        message={t('health.form.reviewHint')}
      />
    </CheckupForm>
  );
}
