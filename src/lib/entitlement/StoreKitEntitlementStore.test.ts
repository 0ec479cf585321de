import { ANNUAL_PRODUCT_ID } from './EntitlementStore';
import { StoreKitEntitlementStore } from './StoreKitEntitlementStore';

// The native module is a stand-in, so these tests cover the decisions and not StoreKit itself.

const NOW = '2027-01-10T00:00:00.000Z';
const LAST_MONTH = Date.parse('2026-12-10');
const YESTERDAY = Date.parse('2027-01-09');
const NEXT_YEAR = Date.parse('2028-01-09');

const unverified = { isVerified: false };
const currentTransaction = { isVerified: true, expiresAt: NEXT_YEAR, isRevoked: false };
const expiredTransaction = { ...currentTransaction, expiresAt: YESTERDAY };
const revokedTransaction = { ...currentTransaction, isRevoked: true };
const activeEntitlement = { active: true, expiresAt: '2028-01-09T00:00:00.000Z', lastVerifiedAt: NOW };

function createStatus(state, overrides = {}) {
  return {
    isVerified: true,
    state,
    expiresAt: YESTERDAY,
    signedAt: Date.parse(NOW),
    willAutoRenew: true,
    ...overrides,
  };
}

function createNativeError(code) {
  return Object.assign(new Error('StoreKit failure'), { code });
}

/** Without `statuses` the App Store is offline. */
function createStore({ transaction = null, statuses, purchase } = {}) {
  const listeners = new Set();
  const storeKit = {
    getProduct: jest.fn(async (id) => ({ id, displayPrice: '49,99 €' })),
    purchaseProduct: jest.fn(async () => purchase),
    synchronizePurchases: jest.fn(async () => undefined),
    getLatestTransaction: jest.fn(async () => transaction),
    getSubscriptionStatuses: jest.fn(
      async () => statuses ?? Promise.reject(createNativeError('unreachable')),
    ),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    store: new StoreKitEntitlementStore(storeKit),
    storeKit,
    emitTransactionUpdate: () => Promise.all([...listeners].map((listener) => listener())),
  };
}

beforeAll(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterAll(() => jest.useRealTimers());

describe('getCurrentEntitlement', () => {
  it.each([
    ['an unexpired transaction while offline', { transaction: currentTransaction }],
    [
      'a renewal that the device has not received',
      { transaction: expiredTransaction, statuses: [createStatus('subscribed', { expiresAt: NEXT_YEAR })] },
    ],
    [
      'a billing grace period',
      {
        transaction: expiredTransaction,
        statuses: [createStatus('inGracePeriod', { expiresAt: NEXT_YEAR })],
      },
    ],
    ['a purchase on another device', { statuses: [createStatus('subscribed', { expiresAt: NEXT_YEAR })] }],
  ])('is active for %s', async (_description, storeState) => {
    await expect(createStore(storeState).store.getCurrentEntitlement()).resolves.toEqual(activeEntitlement);
  });

  it.each([
    ['an account that never bought', { statuses: [] }],
    ['a revoked transaction while offline', { transaction: revokedTransaction }],
  ])('is inactive without an expiry for %s', async (_description, storeState) => {
    const entitlement = await createStore(storeState).store.getCurrentEntitlement();
    expect(entitlement).toEqual({ active: false, expiresAt: null, lastVerifiedAt: NOW });
  });

  it.each([
    ['a lapse confirmed after the expiry', createStatus('expired')],
    [
      'a subscription cancelled before the expiry',
      createStatus('expired', { signedAt: LAST_MONTH, willAutoRenew: false }),
    ],
    ['a failed payment', createStatus('inBillingRetryPeriod')],
    ['a refund', createStatus('revoked')],
  ])('is inactive for %s', async (_description, status) => {
    const { store } = createStore({ transaction: expiredTransaction, statuses: [status] });
    expect(await store.getCurrentEntitlement()).toMatchObject({
      active: false,
      expiresAt: '2027-01-09T00:00:00.000Z',
    });
  });

  it.each([
    ['an expired transaction while offline', { transaction: expiredTransaction }],
    ['no transaction while offline', {}],
    ['an expired transaction without a status', { transaction: expiredTransaction, statuses: [] }],
    [
      'a subscribed status past its expiry',
      { transaction: expiredTransaction, statuses: [createStatus('subscribed')] },
    ],
    [
      'a status issued before the renewal was due',
      { transaction: expiredTransaction, statuses: [createStatus('expired', { signedAt: LAST_MONTH })] },
    ],
    ['an unverified transaction', { transaction: unverified, statuses: [] }],
    [
      'an unverified status',
      { transaction: expiredTransaction, statuses: [unverified, createStatus('expired')] },
    ],
  ])('rejects with unreachable for %s', async (_description, storeState) => {
    await expect(createStore(storeState).store.getCurrentEntitlement()).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('rejects with unreachable when the product is not listed', async () => {
    const { store, storeKit } = createStore({ transaction: expiredTransaction });
    storeKit.getSubscriptionStatuses.mockRejectedValue(createNativeError('unavailable'));
    await expect(store.getCurrentEntitlement()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('getProducts', () => {
  it("returns the annual product with the store's price text", async () => {
    expect(await createStore().store.getProducts()).toEqual([
      { id: ANNUAL_PRODUCT_ID, displayPrice: '49,99 €' },
    ]);
  });
});

describe('purchaseProduct', () => {
  it("grants the entitlement from the purchase's own transaction", async () => {
    const { store } = createStore({ purchase: { outcome: 'purchased', transaction: currentTransaction } });
    expect(await store.purchaseProduct(ANNUAL_PRODUCT_ID)).toEqual({
      outcome: 'purchased',
      entitlement: activeEntitlement,
    });
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (outcome) => {
    const { store } = createStore({ purchase: { outcome } });
    expect(await store.purchaseProduct(ANNUAL_PRODUCT_ID)).toEqual({ outcome });
  });

  it.each([
    ['unverified', unverified],
    ['revoked', revokedTransaction],
  ])('refuses a transaction that is %s', async (_description, transaction) => {
    const { store } = createStore({ purchase: { outcome: 'purchased', transaction } });
    await expect(store.purchaseProduct(ANNUAL_PRODUCT_ID)).rejects.toMatchObject({ kind: 'refused' });
  });

  it.each([
    ['refused', 'refused'],
    ['unavailable', 'unavailable'],
    ['ERR_UNEXPECTED', 'unreachable'],
  ])('maps the native code %s to the kind %s', async (code, kind) => {
    const { store, storeKit } = createStore();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(code));
    await expect(store.purchaseProduct(ANNUAL_PRODUCT_ID)).rejects.toMatchObject({
      name: 'StoreError',
      kind,
    });
  });
});

describe('restorePurchases', () => {
  it('returns the entitlement that synchronisation delivers', async () => {
    const { store, storeKit } = createStore();
    storeKit.synchronizePurchases.mockImplementation(async () => {
      storeKit.getLatestTransaction.mockResolvedValue(currentTransaction);
    });
    await expect(store.restorePurchases()).resolves.toEqual(activeEntitlement);
  });
});

describe('addEntitlementListener', () => {
  it.each([
    ['an active entitlement after a renewal or approval', currentTransaction, [true]],
    ['an inactive entitlement after a revocation', revokedTransaction, [false]],
    ['nothing when the store cannot tell', expiredTransaction, []],
  ])('reports %s', async (_description, transaction, expectedStates) => {
    const { store, emitTransactionUpdate } = createStore({ transaction });
    const states = [];
    store.addEntitlementListener(({ active }) => states.push(active));
    await emitTransactionUpdate();
    expect(states).toEqual(expectedStates);
  });

  it('does not call a listener that was removed during an update', async () => {
    const { store, emitTransactionUpdate } = createStore({ transaction: currentTransaction });
    const listener = jest.fn();
    const removeListener = store.addEntitlementListener(listener);
    const update = emitTransactionUpdate();
    removeListener();
    await update;
    expect(listener).not.toHaveBeenCalled();
  });
});
