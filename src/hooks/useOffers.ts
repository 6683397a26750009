import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { applyBillingTimeout, getBillingErrorCode, type Offer } from '@/services/billing';

export type OffersState = {
  status: 'loading' | 'loaded' | 'failed' | 'unavailable';
  offers: Offer[];
};

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

/** The store's offers, yearly first. */
export function useOffers(): OffersState & { reloadOffers: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    applyBillingTimeout(billing.getOffers()).then(
      (storeOffers) => {
        const offers = ['year', 'month'].flatMap((period) =>
          storeOffers.filter((offer) => offer.period === period),
        );
        setState({ status: offers.length > 0 ? 'loaded' : 'unavailable', offers });
      },
      (error: unknown) => {
        const status = getBillingErrorCode(error) === 'unavailable' ? 'unavailable' : 'failed';
        setState({ status, offers: [] });
      },
    );
  }, [billing, isLoading]);

  return { ...state, reloadOffers: () => setState(LOADING_STATE) };
}
