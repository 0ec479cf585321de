/** Times are ISO 8601. */
export interface Entitlement {
  active: boolean;
  expiresAt: string | null;
  lastVerifiedAt: string;
}

export interface Product {
  id: string;
  /** Formatted by the store for the user's storefront. */
  displayPrice: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** Waiting for approval or payment; it arrives through addEntitlementListener. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

export const ANNUAL_PRODUCT_ID = 'app.trunkline.config.annual';

/** `unavailable`: this device has no store that the app can use. `unreachable`: the store did not answer. */
export type StoreErrorKind = 'unavailable' | 'unreachable' | 'refused';

export class StoreError extends Error {
  readonly kind: StoreErrorKind;

  constructor(kind: StoreErrorKind, message: string) {
    super(message);
    this.name = 'StoreError';
    this.kind = kind;
  }
}

/** The platform's store. Methods reject with a StoreError. */
export interface EntitlementStore {
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<Entitlement>;
  getCurrentEntitlement(): Promise<Entitlement>;
  /** Reports renewals, revocations and approved pending purchases. Returns a function that removes the listener. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
  /** The store's page for changing or cancelling the subscription; null without a store. */
  managementUrl: string | null;
}
