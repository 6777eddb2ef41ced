import { useTranslation } from 'react-i18next';

import { PhotoCamera } from '../../components/PhotoCamera';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { startScan } from '../../store/scanActions';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind } = route.params;
  return (
    <PhotoCamera
      title={t(`capture.kind.${kind}`)}
      hint={t(`capture.camera.hint.${kind}`)}
      onPhoto={file =>
        navigation.replace('Scan', {
          scanId: dispatch(startScan(kind, { file })),
        })
      }
      onEnterByHand={() => navigation.replace('ItemForm')}
    />
  );
}
