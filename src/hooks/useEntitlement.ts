import { useMutation, useQuery } from '@tanstack/react-query';
import { ANNUAL_PRODUCT_ID, StoreError } from '../lib/entitlement/EntitlementStore';
import { isEntitled } from '../lib/entitlement/isEntitled';
import { cacheEntitlement } from '../lib/store/entitlementSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

/** For presentation only. The request layer makes its own check before every write. */
export function useIsEntitled(): boolean {
  const { clock } = useRuntime().services;
  return useAppSelector((state) => isEntitled(state.entitlement, clock.getCurrentTime()));
}

export function useAnnualProduct() {
  const { entitlementStore } = useRuntime().services;
  return useQuery({
    queryKey: ['annualProduct'],
    queryFn: async () => {
      const product = (await entitlementStore.getProducts()).find(({ id }) => id === ANNUAL_PRODUCT_ID);
      if (!product)
        throw new StoreError('unreachable', `The store did not list productId ${ANNUAL_PRODUCT_ID}`);
      return product;
    },
  });
}

export function usePurchaseProduct() {
  const { entitlementStore } = useRuntime().services;
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (productId: string) => entitlementStore.purchaseProduct(productId),
    onSuccess: (result) => {
      if (result.outcome === 'purchased') dispatch(cacheEntitlement(result.entitlement));
    },
  });
}

export function useRestorePurchases() {
  const { entitlementStore } = useRuntime().services;
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => entitlementStore.restorePurchases(),
    onSuccess: (entitlement) => void dispatch(cacheEntitlement(entitlement)),
  });
}
