import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../hooks/useStore';
import { showErrorToast } from '../../services/toast';
import { lookUpBarcode } from '../../store/products';
import type { PantryDraft } from '../../utils/pantryDraft';
import { createRow } from './reviewRows';
import { useReviewRows } from './useReviewRows';

export type ProductLookup = ReturnType<typeof useProductLookup>;

/** Collects scanned products into one review list. */
export function useProductLookup() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const review = useReviewRows(() => []);
  const [pendingCount, setPendingCount] = useState(0);
  const [latestBarcode, setLatestBarcode] = useState<string | null>(null);
  const [needsCredit, setNeedsCredit] = useState(false);
  /** Unknown products in scan order. The first is open for naming. */
  const [unnamedDrafts, setUnnamedDrafts] = useState<PantryDraft[]>([]);
  /** By package key. The server learns a name only when its item is saved. */
  const namedDraftsRef = useRef(new Map<string, PantryDraft>());
  const hasRowsRef = useRef(false);

  useLayoutEffect(() => {
    hasRowsRef.current = review.rows.length > 0;
  });

  function addDraft(draft: PantryDraft): void {
    review.addRow(createRow(draft));
    setLatestBarcode(draft.barcode);
    AccessibilityInfo.announceForAccessibility(draft.name);
  }

  function handleUnknownProduct(draft: PantryDraft): void {
    const namedDraft = namedDraftsRef.current.get(getPackageKey(draft));
    if (namedDraft) {
      addDraft(namedDraft);
    } else if (hasRowsRef.current) {
      setUnnamedDrafts(drafts => [...drafts, draft]);
    } else if (navigation.isFocused()) {
      navigation.navigate('ItemForm', { draft });
    }
  }

  async function lookUp(code: string): Promise<void> {
    setPendingCount(count => count + 1);
    try {
      const { draft, isFromOpenFoodFacts } = await dispatch(
        lookUpBarcode(code),
      );
      setNeedsCredit(value => value || isFromOpenFoodFacts);
      if (draft.name) {
        addDraft(draft);
      } else {
        handleUnknownProduct(draft);
      }
    } catch (error) {
      showErrorToast(formatError(error), [
        { label: t('common.retry'), onPress: () => lookUp(code) },
      ]);
    }
    setPendingCount(count => count - 1);
  }

  const [unnamedDraft] = unnamedDrafts;
  return {
    review,
    lookUp,
    needsCredit,
    isLookingUp: pendingCount > 0,
    latestDraft: review.rows
      .filter(row => row.draft.barcode === latestBarcode)
      .at(-1)?.draft,
    unnamedDraft,
    nameProduct(draft: PantryDraft): void {
      if (unnamedDraft) {
        namedDraftsRef.current.set(getPackageKey(unnamedDraft), draft);
      }
      addDraft(draft);
    },
    closeNaming: () =>
      setUnnamedDrafts(drafts =>
        drafts.filter(draft => draft !== unnamedDraft),
      ),
  };
}

/** GS1 codes of one product differ by weight and date. */
export function getPackageKey({
  barcode,
  quantity,
  expiryDate,
}: PantryDraft): string {
  return [barcode, quantity, expiryDate].join();
}
