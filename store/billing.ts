import { isApiError } from '../services/api/errors';
import { api, type SubscriptionStatus } from '../services/api/generated';
import { UNTRACKED } from './requestOptions';
import type { AppThunk } from './types';

export const submitReceipt =
  (receipt: string): AppThunk<Promise<SubscriptionStatus>> =>
  dispatch =>
    dispatch(
      api.endpoints.submitPurchase.initiate(
        { purchaseRequest: { receipt } },
        UNTRACKED,
      ),
    ).unwrap();

/**
 * Tells the server of a renewal, a lapse or a purchase whose confirmation was interrupted.
 * An API error is dropped: the receipt may be another account's, and the next launch sends it again.
 */
export const submitStoreReceipt =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { billing, crashReporter }) => {
    try {
      const { receipt } = await billing.status();
      if (receipt !== null) {
        await dispatch(submitReceipt(receipt));
      }
    } catch (error) {
      if (!isApiError(error)) {
        crashReporter.reportError(error);
      }
    }
  };

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';

/** A refused receipt does not block the others. It rejects the call only if none gave a plan. */
export const restorePurchases =
  (): AppThunk<Promise<RestoreOutcome>> =>
  async (dispatch, _, { billing }) => {
    if (!(await billing.status()).isAvailable) {
      return 'unavailable';
    }
    let outcome: RestoreOutcome = 'nothingToRestore';
    let lastError: unknown;
    for (const receipt of await billing.restore()) {
      try {
        const { ownTier } = await dispatch(submitReceipt(receipt));
        outcome = ownTier === 'free' ? 'nothingToRestore' : 'restored';
      } catch (error) {
        lastError = error;
      }
    }
    if (lastError && outcome !== 'restored') {
      throw lastError;
    }
    return outcome;
  };
