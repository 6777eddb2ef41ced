import type { Billing } from '../types';

/** No store is connected; docs/deployment.md describes how to connect one. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => [],
  status: async () => ({ isAvailable: false, receipt: null }),
};
