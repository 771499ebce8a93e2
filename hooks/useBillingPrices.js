import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

const LOADING_STATE = { isLoading: true };

/** Returns a `QueryBoundary` query whose data maps the id of each product on sale to its price in centavos. */
export function useBillingPrices() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (!state.isLoading) return;
    billing.getPlans().then(
      (offers) =>
        setState({ data: new Map(offers.map(({ productId, priceCents }) => [productId, priceCents])) }),
      (error) => setState({ error }),
    );
  }, [billing, state.isLoading]);

  return { ...state, retry: () => setState(LOADING_STATE) };
}
