import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/DateField';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ItemSource, ScanJob } from '../../services/api/generated';
import { selectFoodsById } from '../../store/catalog';
import { selectToday } from '../../store/device';
import { dismissScan } from '../../store/scanActions';
import type { CalendarDate } from '../../utils/dates';
import { DraftReview } from './DraftReview';
import { MissedItems } from './MissedItems';
import {
  changePurchaseDate,
  createRow,
  createScanRows,
  getPurchaseDate,
} from './reviewRows';
import { useReviewRows } from './useReviewRows';

interface ScanReviewProps {
  scanId: string;
  job: ScanJob;
  source: ItemSource;
}

export function ScanReview({ scanId, job, source }: ScanReviewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { flush } = useRuntime();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const foodsById = useAppSelector(selectFoodsById);
  const review = useReviewRows(() => createScanRows(job, source, foodsById));
  const [purchaseDate, setPurchaseDate] = useState(getPurchaseDate(job));
  const isReceipt = source === 'receipt';

  function selectPurchaseDate(selectedDate: CalendarDate): void {
    const date = selectedDate < today ? selectedDate : today;
    setPurchaseDate(date);
    review.mapDrafts(draft => changePurchaseDate(draft, date, foodsById));
  }

  const discardScan = () => dispatch(dismissScan(scanId));

  return (
    <DraftReview
      review={review}
      title={t('capture.review.found', { count: review.rows.length })}
      hint={
        isReceipt && purchaseDate < today
          ? t('capture.review.hintPurchaseDate', {
              date: formatDate(purchaseDate),
            })
          : undefined
      }
      hasUnsavedChanges
      onDiscard={discardScan}
      onConfirmed={() => {
        discardScan();
        // The new items are stored at once. The dismissal must be too, or a restart offers them again.
        void flush();
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Pantry' }));
      }}
    >
      <MissedItems
        skippedLines={job.skippedLines}
        purchaseDate={purchaseDate}
        onAdd={draft => review.addRow(createRow(draft))}
      />
      {isReceipt && review.rows.length > 0 && (
        <DateField
          label={t('capture.review.purchaseDate')}
          value={purchaseDate}
          onChange={selectPurchaseDate}
        />
      )}
    </DraftReview>
  );
}
