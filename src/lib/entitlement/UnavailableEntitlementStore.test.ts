import { UnavailableEntitlementStore } from './UnavailableEntitlementStore';

describe('UnavailableEntitlementStore', () => {
  it('reports an inactive entitlement', async () => {
    const entitlement = await new UnavailableEntitlementStore().getCurrentEntitlement();
    expect(entitlement).toMatchObject({ active: false, expiresAt: null });
  });

  it.each(['getProducts', 'purchaseProduct', 'restorePurchases'])(
    'rejects %s as unavailable',
    async (method) => {
      await expect(new UnavailableEntitlementStore()[method]()).rejects.toMatchObject({
        kind: 'unavailable',
      });
    },
  );
});
