import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCameraAccess } from '../hooks/useCameraAccess';
import type { DraftForm } from '../hooks/useDraftForm';
import { useFormat } from '../hooks/useFormat';
import { useIsForeground } from '../hooks/useIsForeground';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useRuntime';
import { useAppDispatch } from '../hooks/useStore';
import { showErrorToast } from '../services/toast';
import { lookUpBarcode } from '../store/products';
import type { PantryDraft } from '../utils/pantryDraft';
import { formatQuantityInput } from '../utils/quantity';
import { CAMERA_COLORS, CameraGuide, TorchButton } from './CameraControls';
import {
  CameraUnavailableView,
  isCameraUnavailable,
} from './CameraUnavailableView';
import { Icon } from './Icon';
import { ProductCredit } from './ProductCredit';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const GTIN_PATTERN = /^\d{8,14}$/;

function Scanner({ onScan }: { onScan(code: string): void }) {
  const { camera } = useServices();
  const access = useCameraAccess();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isCameraUnavailable(access)) {
    return <CameraUnavailableView access={access} />;
  }
  return (
    <>
      <View
        className="h-64 justify-center overflow-hidden rounded-card"
        style={{ backgroundColor: CAMERA_COLORS.background }}
      >
        {access.status === 'granted' && (
          <camera.BarcodeView
            isActive={isForeground}
            isTorchOn={isTorchOn}
            onScan={onScan}
            onError={access.reportError}
          />
        )}
        <CameraGuide className="mx-8 h-32" />
        <View className="absolute right-2 top-2">
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
      </View>
      <ProductCredit />
    </>
  );
}

/** Scans a code into the form's barcode field. A form without a name also takes the product. */
export function BarcodeScanButton({ draftForm }: { draftForm: DraftForm }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const hasScannedRef = useRef(false);
  const { form } = draftForm;

  const setText = (field: 'barcode' | 'quantity', text: string) =>
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });

  function fillForm(draft: PantryDraft): void {
    setText('barcode', draft.barcode ?? '');
    if (draft.name && !form.getValues('name').trim()) {
      draftForm.selectSuggestion(draft);
      draftForm.setUnit(draft.unit);
      setText('quantity', formatQuantityInput(draft.quantity, language));
    }
    if (!draft.isExpiryEstimated && form.getValues('isExpiryEstimated')) {
      draftForm.setExpiryDate(draft.expiryDate);
    }
  }

  function handleScan(code: string): void {
    if (hasScannedRef.current) {
      return;
    }
    hasScannedRef.current = true;
    setIsOpen(false);
    // A plain code is useful without the lookup, which needs a connection.
    if (GTIN_PATTERN.test(code)) {
      setText('barcode', code);
    }
    dispatch(lookUpBarcode(code)).then(
      ({ draft }) => fillForm(draft),
      error => showErrorToast(formatError(error)),
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('capture.barcode.scan')}
        onPress={() => {
          hasScannedRef.current = false;
          setIsOpen(true);
        }}
        className="h-touch w-touch items-center justify-center"
      >
        <Icon icon={ScanBarcode} color="primary" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('capture.barcode.scan')}
      >
        <Scanner onScan={handleScan} />
      </Sheet>
    </>
  );
}
