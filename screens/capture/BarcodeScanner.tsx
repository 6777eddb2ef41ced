import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import {
  CameraButton,
  CameraGuide,
  CameraLabel,
} from '../../components/CameraControls';
import { CameraScreen } from '../../components/CameraScreen';
import { Card } from '../../components/Card';
import { FoodTile } from '../../components/FoodPicture';
import { ListRow } from '../../components/ListRow';
import { ProductCredit } from '../../components/ProductCredit';
import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import { DraftSheet } from './DraftSheet';
import { createFrameFilter } from './frameFilter';
import { TypeCodeSheet } from './TypeCodeSheet';
import { getPackageKey, type ProductLookup } from './useProductLookup';

interface BarcodeScannerProps {
  lookup: ProductLookup;
  onReview(): void;
}

/** The product that was scanned last, and the button that opens the review. */
function ScannedProducts({ lookup, onReview }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { review, latestDraft, needsCredit, isLookingUp } = lookup;
  return (
    <Card className="gap-2 p-3">
      {latestDraft && (
        <View className="-my-2">
          <ListRow
            leading={<FoodTile foodId={latestDraft.foodId} size={48} />}
            title={latestDraft.name}
            subtitle={formatQuantity(latestDraft.quantity, latestDraft.unit)}
          />
        </View>
      )}
      <Button
        label={t('capture.barcode.review', { count: review.rows.length })}
        isLoading={isLookingUp}
        onPress={onReview}
      />
      {needsCredit && <ProductCredit />}
    </Card>
  );
}

export function BarcodeScanner({ lookup, onReview }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera } = useServices();
  const [frameFilter] = useState(createFrameFilter);
  const [isTyping, setIsTyping] = useState(false);
  const { unnamedDraft } = lookup;
  const isPaused = isTyping || unnamedDraft !== undefined;
  const hasRows = lookup.review.rows.length > 0;
  const hint = hasRows ? 'hintNext' : 'hint';

  useFocusEffect(
    useCallback(() => {
      if (!isPaused) {
        frameFilter.resume(Date.now());
      }
    }, [isPaused, frameFilter]),
  );

  function handleFrame(code: string): void {
    if (!isPaused && frameFilter.acceptFrame(code, Date.now())) {
      void lookup.lookUp(code);
    }
  }

  const openItemForm = () => navigation.navigate('ItemForm');

  return (
    <>
      <CameraScreen
        title={t('capture.kind.barcode')}
        renderCamera={props => (
          <camera.BarcodeView {...props} onScan={handleFrame} />
        )}
        alternatives={
          <>
            <Button
              variant="secondary"
              icon={Keyboard}
              label={t('capture.barcode.type')}
              onPress={() => setIsTyping(true)}
            />
            <TextButton label={t('capture.addByHand')} onPress={openItemForm} />
          </>
        }
        footer={
          hasRows && <ScannedProducts lookup={lookup} onReview={onReview} />
        }
      >
        <View pointerEvents="none" className="flex-1 justify-center">
          <CameraGuide className="mx-5 h-44 shrink" />
        </View>
        <View className="flex-row items-center justify-between gap-2">
          <CameraButton
            icon={Keyboard}
            label={t('capture.barcode.type')}
            onPress={() => setIsTyping(true)}
          />
          <CameraLabel
            text={t(
              `capture.barcode.${lookup.isLookingUp ? 'lookingUp' : hint}`,
            )}
          />
          <CameraButton
            icon={Pencil}
            label={t('capture.addByHand')}
            onPress={openItemForm}
          />
        </View>
      </CameraScreen>
      <TypeCodeSheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={lookup.lookUp}
      />
      {unnamedDraft && (
        <DraftSheet
          key={getPackageKey(unnamedDraft)}
          title={t('capture.barcode.newProduct')}
          hint={t('capture.barcode.unknown')}
          draft={unnamedDraft}
          onSave={lookup.nameProduct}
          onClose={lookup.closeNaming}
        />
      )}
    </>
  );
}
