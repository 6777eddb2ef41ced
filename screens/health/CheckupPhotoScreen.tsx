import { useTranslation } from 'react-i18next';

import { PhotoCamera } from '../../components/PhotoCamera';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { startScan } from '../../store/scanActions';
import { Disclaimer } from './Disclaimer';

export function CheckupPhotoScreen({
  navigation,
}: ScreenProps<'CheckupPhoto'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <PhotoCamera
      title={t('health.scan.title')}
      banner={<Disclaimer />}
      hint={t('health.scan.cameraHint')}
      onPhoto={file =>
        navigation.replace('CheckupScan', {
          scanId: dispatch(startScan('checkup', { file })),
        })
      }
      onEnterByHand={() => navigation.replace('CheckupForm')}
    />
  );
}
