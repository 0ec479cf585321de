import { z } from 'zod';
import type { StoreKitModule, StoreKitTransaction, SubscriptionStatus } from '../../../modules/store-kit';
import {
  ANNUAL_PRODUCT_ID,
  StoreError,
  type Entitlement,
  type EntitlementStore,
  type Product,
  type PurchaseResult,
} from './EntitlementStore';

const nativeErrorSchema = z.object({ code: z.enum(['unavailable', 'unreachable', 'refused']) });

export class StoreKitEntitlementStore implements EntitlementStore {
  readonly managementUrl = 'https://apps.apple.com/account/subscriptions';
  private readonly storeKit: StoreKitModule;

  constructor(storeKit: StoreKitModule) {
    this.storeKit = storeKit;
  }

  async getProducts(): Promise<Product[]> {
    return [await this.storeKit.getProduct(ANNUAL_PRODUCT_ID).catch(throwStoreError)];
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    const purchase = await this.storeKit.purchaseProduct(productId).catch(throwStoreError);
    if (purchase.outcome !== 'purchased') return purchase;
    if (!purchase.transaction.isVerified) {
      throw new StoreError('refused', `The transaction for ${productId} failed verification`);
    }
    const entitlement = await this.resolveEntitlement(purchase.transaction);
    if (!entitlement.active) {
      throw new StoreError('refused', `The transaction for ${productId} is expired or revoked`);
    }
    return { outcome: 'purchased', entitlement };
  }

  async restorePurchases(): Promise<Entitlement> {
    await this.storeKit.synchronizePurchases().catch(throwStoreError);
    return this.getCurrentEntitlement();
  }

  /** An inactive result ends the offline grace period, so any doubt rejects with `unreachable` instead. */
  async getCurrentEntitlement(): Promise<Entitlement> {
    const transaction = await this.storeKit.getLatestTransaction(ANNUAL_PRODUCT_ID).catch(throwUnreachable);
    return this.resolveEntitlement(transaction);
  }

  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void {
    let isListening = true;
    const subscription = this.storeKit.addListener('onTransactionUpdate', async () => {
      // When the store cannot tell, the cached entitlement stands until the next check.
      const entitlement = await this.getCurrentEntitlement().catch(() => null);
      if (entitlement && isListening) listener(entitlement);
    });
    return () => {
      isListening = false;
      subscription.remove();
    };
  }

  private async resolveEntitlement(transaction: StoreKitTransaction | null): Promise<Entitlement> {
    if (transaction?.isVerified) {
      if (transaction.isRevoked) return createEntitlement(false, null);
      if (transaction.expiresAt > Date.now()) return createEntitlement(true, transaction.expiresAt);
    }

    // A missing or expired transaction may only mean that this device has not heard of the latest one.
    const statuses = await this.storeKit.getSubscriptionStatuses(ANNUAL_PRODUCT_ID).catch(throwUnreachable);
    if (!transaction && statuses.length === 0) return createEntitlement(false, null);

    const verifiedStatuses = statuses.filter((status) => status.isVerified);
    const currentStatus = verifiedStatuses.find(
      ({ state, expiresAt }) =>
        (state === 'subscribed' || state === 'inGracePeriod') && expiresAt > Date.now(),
    );
    if (currentStatus) return createEntitlement(true, currentStatus.expiresAt);
    if (statuses.length > 0 && statuses.every(isConfirmedLapse)) {
      return createEntitlement(false, transaction?.isVerified ? transaction.expiresAt : null);
    }
    throw new StoreError('unreachable', 'The App Store has confirmed neither a renewal nor a lapse');
  }
}

function isConfirmedLapse(status: SubscriptionStatus): boolean {
  if (!status.isVerified) return false;
  // A status issued before the expiry cannot show whether the renewal succeeded.
  if (status.state === 'expired') return !status.willAutoRenew || status.signedAt >= status.expiresAt;
  return status.state === 'revoked' || status.state === 'inBillingRetryPeriod';
}

function createEntitlement(active: boolean, expiresAt: number | null): Entitlement {
  return {
    active,
    expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
    lastVerifiedAt: new Date().toISOString(),
  };
}

function throwStoreError(error: unknown): never {
  throw new StoreError(nativeErrorSchema.safeParse(error).data?.code ?? 'unreachable', String(error));
}

function throwUnreachable(error: unknown): never {
  throw new StoreError('unreachable', String(error));
}
