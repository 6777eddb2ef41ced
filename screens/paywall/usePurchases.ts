import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import { isApiError, isRetryableError } from '../../services/api/errors';
import type { Offer } from '../../services/types';
import { restorePurchases, submitReceipt } from '../../store/billing';
import { selectIsOnline } from '../../store/device';

export type PurchaseAction = 'purchase' | 'restore';

export interface PurchaseOutcome {
  tone: 'success' | 'info' | 'warning' | 'danger';
  message: string;
}

/** Buys and restores plans. Both functions resolve to what the user has to be told. */
export function usePurchases() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const runSynced = useSyncedRequest();
  const isOnline = useAppSelector(selectIsOnline);
  const [pendingAction, setPendingAction] = useState<PurchaseAction | null>(
    null,
  );

  async function runAction(
    name: PurchaseAction,
    action: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    if (!isOnline) {
      return { tone: 'warning', message: t('errors.offline') };
    }
    setPendingAction(name);
    try {
      return await action();
    } catch (error) {
      const message = isApiError(error)
        ? formatError(error)
        : t('paywall.store.unreachable');
      return { tone: 'danger', message };
    } finally {
      setPendingAction(null);
    }
  }

  async function purchaseOffer(offer: Offer): Promise<PurchaseOutcome> {
    const result = await billing.purchase(offer.id);
    if (result.outcome !== 'purchased') {
      return {
        tone: result.outcome === 'cancelled' ? 'info' : 'danger',
        message: t(`paywall.outcome.${result.outcome}`),
      };
    }
    try {
      await runSynced(() => dispatch(submitReceipt(result.receipt)));
      return { tone: 'success', message: t('paywall.outcome.purchased') };
    } catch (error) {
      if (isRetryableError(error)) {
        return { tone: 'warning', message: t('paywall.outcome.unconfirmed') };
      }
      throw error;
    }
  }

  async function restoreReceipts(): Promise<PurchaseOutcome> {
    const outcome = await runSynced(() => dispatch(restorePurchases()));
    return {
      tone: outcome === 'restored' ? 'success' : 'info',
      message: t(`paywall.outcome.${outcome}`),
    };
  }

  return {
    pendingAction,
    purchase: (offer: Offer) =>
      runAction('purchase', () => purchaseOffer(offer)),
    restore: () => runAction('restore', restoreReceipts),
  };
}
