import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { RowGroup, TouchableCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Picture } from '../../components/Picture';
import { SCAN_PICTURES } from '../../components/ScanProgress';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlements } from '../../store/account';
import { selectIsOnline } from '../../store/device';

const PHOTO_KINDS = ['receipt', 'fridge'] as const;

type PhotoKind = (typeof PHOTO_KINDS)[number];

function AllowanceBadge() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { scansLeft, scanLimit } = useAppSelector(selectEntitlements);
  if (!isOnline) {
    return (
      <Typography
        variant="captionStrong"
        color="foreground-muted"
        className="shrink py-0.5"
      >
        {t('errors.offline')}
      </Typography>
    );
  }
  return (
    <Badge
      icon={scansLeft === 0 ? Lock : Sparkles}
      tone={scansLeft === 0 ? 'warning' : 'primary'}
      label={
        scansLeft === null
          ? t('capture.chooser.unlimited')
          : t('capture.chooser.scansLeft', {
              left: scansLeft,
              limit: scanLimit,
            })
      }
    />
  );
}

function PhotoOption({ kind, onPress }: { kind: PhotoKind; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <TouchableCard
      onPress={() => onPress()}
      className="grow gap-1.5 py-3.5 pl-3.5 pr-2"
    >
      <Picture name={SCAN_PICTURES[kind]} size={46} />
      <View className="grow">
        <Typography variant="label">
          {t(`capture.chooser.${kind}.title`)}
        </Typography>
        <Typography variant="caption" color="foreground-muted">
          {t(`capture.chooser.${kind}.hint`)}
        </Typography>
      </View>
      <View className="flex-row">
        <AllowanceBadge />
      </View>
    </TouchableCard>
  );
}

export function AddGroceriesSheet({ isOpen, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOnline = useOnlineAction();
  const isOnline = useAppSelector(selectIsOnline);
  const { hasPremium, scansLeft } = useAppSelector(selectEntitlements);

  /** Offline, the sheet stays open, because adding by hand still works. */
  const chooseOnline = (navigate: () => void) => () =>
    runOnline(() => {
      onClose();
      navigate();
    });

  const openPhoto = (kind: PhotoKind) =>
    scansLeft === 0
      ? navigation.navigate('Paywall', { reason: 'scans' })
      : navigation.navigate('Photo', { kind });

  const openVoice = () =>
    hasPremium
      ? navigation.navigate('Voice')
      : navigation.navigate('Paywall', { reason: 'voice' });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pantry.addGroceries')}>
      <View className="gap-2.5">
        <Columns>
          {PHOTO_KINDS.map(kind => (
            <PhotoOption
              key={kind}
              kind={kind}
              onPress={chooseOnline(() => openPhoto(kind))}
            />
          ))}
        </Columns>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={ScanBarcode} tone="info" />}
            title={t('capture.kind.barcode')}
            subtitle={t(
              isOnline ? 'capture.chooser.barcodeHint' : 'errors.offline',
            )}
            onPress={chooseOnline(() => navigation.navigate('Barcode'))}
          />
          <ListRow
            leading={<IconTile icon={Mic} tone="warning" />}
            title={t('capture.kind.voice')}
            subtitle={t(
              isOnline ? 'capture.chooser.voiceHint' : 'errors.offline',
            )}
            detail={
              !hasPremium && (
                <Badge
                  icon={Lock}
                  tone="warning"
                  label={t('common.tier.premium')}
                />
              )
            }
            onPress={chooseOnline(openVoice)}
          />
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
      </View>
    </Sheet>
  );
}
