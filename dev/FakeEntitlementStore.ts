import {
  ANNUAL_PRODUCT_ID,
  type Entitlement,
  type EntitlementStore,
  type Product,
  type PurchaseResult,
  StoreError,
} from '../src/lib/entitlement/EntitlementStore';
import type { Clock, KeyValueStorage } from '../src/lib/services/AppServices';

export const STORE_BEHAVIOURS = [
  'normal',
  'cancelled',
  'pending',
  'slow',
  'refused',
  'unreachable',
  'unavailable',
] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_PURCHASE_MS = 20_000;
const EXPIRY_KEY = 'fakeStore/expiresAt';

export class FakeEntitlementStore implements EntitlementStore {
  behaviour: StoreBehaviour = 'normal';
  readonly managementUrl = 'https://apps.apple.com/account/subscriptions';
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  /** `storage` keeps the purchase across reloads, as a store account does. */
  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStorage,
  ) {}

  /** A negative `dayCount` gives a subscription that has already expired. */
  setExpiry(dayCount: number): Entitlement {
    this.storage.set(EXPIRY_KEY, new Date(this.clock.getCurrentTime() + dayCount * DAY_MS).toISOString());
    const entitlement = this.readEntitlement();
    for (const listener of this.listeners) listener(entitlement);
    return entitlement;
  }

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return [{ id: ANNUAL_PRODUCT_ID, displayPrice: '$49.99' }];
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.behaviour === 'refused')
      throw new StoreError('refused', `The store refused productId ${productId}`);
    if (this.behaviour === 'cancelled' || this.behaviour === 'pending') return { outcome: this.behaviour };
    if (this.behaviour === 'slow') await this.clock.waitForDelay(SLOW_PURCHASE_MS);
    return { outcome: 'purchased', entitlement: this.setExpiry(365) };
  }

  restorePurchases(): Promise<Entitlement> {
    return this.getCurrentEntitlement();
  }

  async getCurrentEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    return this.readEntitlement();
  }

  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private readEntitlement(): Entitlement {
    const expiresAt = this.storage.getString(EXPIRY_KEY) ?? null;
    const lastVerifiedAt = new Date(this.clock.getCurrentTime()).toISOString();
    return { active: expiresAt !== null && expiresAt > lastVerifiedAt, expiresAt, lastVerifiedAt };
  }

  private assertReachable(): void {
    if (this.behaviour === 'unreachable' || this.behaviour === 'unavailable') {
      throw new StoreError(this.behaviour, `The store's behaviour is ${this.behaviour}`);
    }
  }
}
