import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { showErrorToast } from '../../services/toast';
import { startScan } from '../../store/scanActions';

export function AddCheckupSheet({ isOpen, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { pickers } = useServices();

  async function scanPdf(): Promise<void> {
    try {
      const file = await pickers.pickPdf();
      if (file) {
        navigation.navigate('CheckupScan', {
          scanId: dispatch(startScan('checkup', { file })),
        });
      }
    } catch {
      showErrorToast(t('health.add.pickFailed'));
    }
  }

  const closeBefore = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('health.add.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Camera} tone="primary" />}
          title={t('health.add.photo')}
          subtitle={t('health.add.photoHint')}
          onPress={closeBefore(() => navigation.navigate('CheckupPhoto'))}
        />
        <ListRow
          leading={<IconTile icon={FileText} tone="info" />}
          title={t('health.add.pdf')}
          subtitle={t('health.add.pdfHint')}
          onPress={closeBefore(scanPdf)}
        />
        <ListRow
          leading={<IconTile icon={Pencil} tone="success" />}
          title={t('health.add.manual')}
          subtitle={t('health.add.manualHint')}
          onPress={closeBefore(() => navigation.navigate('CheckupForm'))}
        />
      </RowGroup>
    </Sheet>
  );
}
