import type { Billing, KeyValueStorage } from '../../services/types';

export function createFakeBilling(_storage: KeyValueStorage): Billing {
  return {
    getOffers: async () => [],
    purchase: async () => ({ outcome: 'unavailable' }),
    restore: async () => [],
    status: async () => ({ isAvailable: false, receipt: null }),
  };
}
