import { useEffect, useState } from 'react';
import { dismissStoreError, reportStoreUnavailable } from '../services/storeNotices';
import { applyStoreTimeout } from '../services/storeTimeout';
import { useRuntime } from './useRuntime';

export type StorePrice =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; text: string };

/** Requests the unlock's price on mounting, because the store account's currency can change. */
export function useStorePrice(): { price: StorePrice; retryPrice: () => void } {
  const runtime = useRuntime();
  const [price, setPrice] = useState<StorePrice>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    let isMounted = true;
    const { billing, lifecycle } = runtime.services;
    applyStoreTimeout(billing.getPrice(), lifecycle).then(
      (text) => setPrice({ status: 'ready', text }),
      () => {
        setPrice({ status: 'unavailable' });
        if (isMounted) reportStoreUnavailable(runtime);
      },
    );
    return () => {
      isMounted = false;
    };
  }, [runtime, isLoading]);

  function retryPrice(): void {
    dismissStoreError(runtime);
    setPrice({ status: 'loading' });
  }

  return { price, retryPrice };
}
