import { addDays } from 'date-fns/addDays';
import { v4 as createUuid } from 'uuid';

import type { Billing, KeyValueStorage, Offer } from '../../services/types';
import { createObservable, type Observable } from './observable';

export const STORE_MODES = [
  'succeeds',
  'cancels',
  'fails',
  'unavailable',
  'unreachable',
  'hangs',
] as const;

export type StoreMode = (typeof STORE_MODES)[number];

export const BILLING_PERIOD_DAYS = 30;

const RECEIPT_KEY = 'fakeBilling/receipt';
const LATENCY_MS = 400;

const OFFERS: Offer[] = [
  { id: 'premium-monthly', tier: 'premium', price: '$3.99' },
  { id: 'family-monthly', tier: 'family', price: '$6.99' },
];

/** The format that the dev server's purchase verifier reads. */
interface Purchase {
  purchaseId: string;
  tier: Offer['tier'];
  expiresAt: string;
}

export interface FakeBilling extends Billing {
  mode: Observable<StoreMode>;
  /** Lapses the subscription for a negative `dayCount`. Resolves to false if none was bought. */
  setDaysUntilExpiry(dayCount: number): Promise<boolean>;
}

/** A store account with at most one subscription, which `storage` keeps across launches. */
export function createFakeBilling(
  storage: KeyValueStorage,
  mode = createObservable<StoreMode>('succeeds'),
): FakeBilling {
  const loadReceipt = () => storage.getItem(RECEIPT_KEY);

  async function loadPurchase(): Promise<Purchase | null> {
    return JSON.parse((await loadReceipt()) ?? 'null');
  }

  async function saveReceipt(
    purchase: Omit<Purchase, 'expiresAt'>,
    dayCount: number,
  ): Promise<string> {
    const expiresAt = addDays(new Date(), dayCount).toISOString();
    const receipt = JSON.stringify({ ...purchase, expiresAt });
    await storage.setItem(RECEIPT_KEY, receipt);
    return receipt;
  }

  async function simulateRequest(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
    if (mode.get() === 'hangs') {
      await new Promise<never>(() => {});
    }
    if (mode.get() === 'unreachable') {
      throw new Error('The fake store is in mode "unreachable"');
    }
  }

  return {
    mode,
    async getOffers() {
      await simulateRequest();
      return mode.get() === 'unavailable' ? [] : OFFERS;
    },
    async purchase(offerId) {
      await simulateRequest();
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer || mode.get() === 'unavailable') {
        return { outcome: 'unavailable' };
      }
      if (mode.get() !== 'succeeds') {
        return { outcome: mode.get() === 'cancels' ? 'cancelled' : 'failed' };
      }
      // As in a real store, a change of plan continues the same subscription.
      const purchaseId = (await loadPurchase())?.purchaseId ?? createUuid();
      const receipt = await saveReceipt(
        { purchaseId, tier: offer.tier },
        BILLING_PERIOD_DAYS,
      );
      return { outcome: 'purchased', receipt };
    },
    async restore() {
      await simulateRequest();
      const receipt = await loadReceipt();
      return receipt === null ? [] : [receipt];
    },
    async status() {
      const isAvailable = mode.get() !== 'unavailable';
      return { isAvailable, receipt: isAvailable ? await loadReceipt() : null };
    },
    async setDaysUntilExpiry(dayCount) {
      const purchase = await loadPurchase();
      if (purchase) {
        await saveReceipt(purchase, dayCount);
      }
      return purchase !== null;
    },
  };
}
