import { StoreError, type Entitlement, type EntitlementStore } from './EntitlementStore';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreError('unavailable', 'This platform has no store that the app can use'));
}

/** For Android, where purchases require Google's billing library. It never grants the entitlement. */
export class UnavailableEntitlementStore implements EntitlementStore {
  readonly managementUrl = null;
  readonly getProducts = rejectAsUnavailable;
  readonly purchaseProduct = rejectAsUnavailable;
  readonly restorePurchases = rejectAsUnavailable;

  async getCurrentEntitlement(): Promise<Entitlement> {
    return { active: false, expiresAt: null, lastVerifiedAt: new Date().toISOString() };
  }

  addEntitlementListener(): () => void {
    return () => undefined;
  }
}
