import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';

export function AddGroceriesSheet({ isOpen, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pantry.addGroceries')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Pencil} tone="success" />}
          title={t('pantry.byHand')}
          subtitle={t('pantry.byHandHint')}
          onPress={() => {
            onClose();
            navigation.navigate('ItemForm');
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
