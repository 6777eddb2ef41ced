import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../components/DiscardGuard';
import { ProductCredit } from '../../components/ProductCredit';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../navigation/types';
import { BarcodeScanner } from './BarcodeScanner';
import { DraftReview } from './DraftReview';
import { MissedItems } from './MissedItems';
import { createRow } from './reviewRows';
import { useProductLookup } from './useProductLookup';

/** Alternates between the scanner and the review of the same list. */
export function BarcodeScreen({ navigation }: ScreenProps<'Barcode'>) {
  const { t } = useTranslation();
  const lookup = useProductLookup();
  const [isReviewing, setIsReviewing] = useState(false);
  const isSavedRef = useRef(false);
  const { review } = lookup;
  const hasRows = review.rows.length > 0;

  if (!isReviewing) {
    return (
      <>
        <BarcodeScanner lookup={lookup} onReview={() => setIsReviewing(true)} />
        <DiscardGuard hasUnsavedChanges={hasRows} isSavedRef={isSavedRef} />
      </>
    );
  }
  return (
    <DraftReview
      review={review}
      title={t('capture.review.found', { count: review.rows.length })}
      hasUnsavedChanges={hasRows}
      onConfirmed={() => navigation.popTo('Tabs', { screen: 'Pantry' })}
    >
      <MissedItems
        onAdd={draft => review.addRow(createRow(draft))}
        action={
          <TextButton
            icon={ScanBarcode}
            label={t('capture.barcode.scanMore')}
            onPress={() => setIsReviewing(false)}
          />
        }
      />
      {hasRows && lookup.needsCredit && <ProductCredit />}
    </DraftReview>
  );
}
