import { useEffect, useReducer, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { StoreProduct } from '@/services/Billing';
import { useServices } from '@/services/ServicesContext';

export type StoreStatus = 'loading' | 'ready' | 'offline' | 'unreachable' | 'unavailable';

export interface StoreProducts {
  status: StoreStatus;
  subscription: StoreProduct | undefined;
  findProduct: (productId: string) => StoreProduct | undefined;
  retry: () => void;
}

type ProductsResult = StoreProduct[] | 'loading' | 'unreachable';

function getStatus(result: ProductsResult, isOnline: boolean): StoreStatus {
  if (Array.isArray(result) && result.length === 0) return 'unavailable';
  if (!isOnline) return 'offline';
  return Array.isArray(result) ? 'ready' : result;
}

/** Loads the store's prices, and again on `retry` and when the connection changes. */
export function useStoreProducts(): StoreProducts {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<ProductsResult>('loading');

  useEffect(() => {
    let isCurrent = true;
    billing.getProducts().then(
      (products) => isCurrent && setResult(products),
      () => isCurrent && setResult((previous) => (Array.isArray(previous) ? previous : 'unreachable')),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, attemptCount]);

  const products = Array.isArray(result) ? result : [];
  return {
    status: getStatus(result, isOnline),
    subscription: products.find(({ period }) => period !== undefined),
    findProduct: (productId) => products.find(({ id }) => id === productId),
    retry,
  };
}
