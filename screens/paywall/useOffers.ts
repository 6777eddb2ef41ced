import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useRuntime';
import type { Offer } from '../../services/types';

export interface OffersState {
  status: 'loading' | 'ready' | 'unavailable' | 'unreachable';
  offers: Offer[];
}

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

export function useOffers() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadOffers = useCallback(async () => {
    setState(LOADING_STATE);
    try {
      const offers = await billing.getOffers();
      setState({ status: offers.length > 0 ? 'ready' : 'unavailable', offers });
    } catch {
      setState({ status: 'unreachable', offers: [] });
    }
  }, [billing]);

  useEffect(() => {
    void loadOffers();
  }, [loadOffers]);

  return { ...state, loadOffers };
}
